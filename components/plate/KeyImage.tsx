import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Column } from '@/components/ui/Flex';
import { getKeyRectangles } from '@/services/layout/geometry';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import type { PlateKey } from '@/types/plate';

import { KeysImage } from './KeysImage';

interface KeyImageProps {
  plateKey: PlateKey;
  height: number;
  width?: number;
}

function moveToOrigin(key: PlateKey): PlateKey {
  return { ...key, x: key.x - getKeyRectangles(key)[0].x, y: 0 };
}

/** One key, scaled to fit a box. */
export function KeyImage({ plateKey, height, width = height }: KeyImageProps): ReactElement {
  // Callers build `plateKey` inline, so it is memoized by value.
  const key = useShallow(moveToOrigin)(plateKey);
  const drawing = useMemo(() => buildPlateDrawing([key], 0), [key]);
  const unitSize = Math.min(width / drawing.bounds.width, height / drawing.bounds.height);
  return (
    <Column align="center" justify="center" style={{ width, height }}>
      <KeysImage drawing={drawing} unitSize={unitSize} />
    </Column>
  );
}
