import { useMemo, type ReactElement } from 'react';

import { PlateImage } from '@/components/plate/PlateImage';
import { getPositions } from '@/services/layout/positions';
import { EMPTY_SOCKET_APPEARANCE } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createPlateKey, createResultKey } from '@/services/plate/plateKeys';
import type { FitResult } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';

interface FitThumbnailProps {
  keyboard: Keyboard;
  /** Undefined until the fit is known, which draws a bare plate of the same size. */
  results: FitResult[] | undefined;
}

export function FitThumbnail({ keyboard, results }: FitThumbnailProps): ReactElement {
  const drawing = useMemo(() => {
    const keys =
      results?.map((result) => createResultKey(result)) ??
      getPositions(keyboard).map((position) => createPlateKey(position, EMPTY_SOCKET_APPEARANCE));
    return buildPlateDrawing(keys);
  }, [keyboard, results]);
  return <PlateImage drawing={drawing} subject={keyboard.id} />;
}
