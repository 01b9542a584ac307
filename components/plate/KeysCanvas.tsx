import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';

import { recordPicture } from '@/services/plate/rendering';
import { DEFAULT_VIEWPORT, type Viewport } from '@/services/plate/viewport';
import type { PlateDrawing } from '@/types/plate';

import { useGraphics } from './graphicsContext';

export interface KeysCanvasProps {
  drawing: PlateDrawing;
  /** Points per key unit, before zoom. */
  unitSize: number;
  viewport?: Viewport;
}

/** A drawing on a live Skia view, redrawn in the same commit as the change. */
export function KeysCanvas({
  drawing,
  unitSize,
  viewport = DEFAULT_VIEWPORT,
}: KeysCanvasProps): ReactElement {
  const { painter } = useGraphics();
  const width = drawing.bounds.width * unitSize;
  const height = drawing.bounds.height * unitSize;
  const picture = useMemo(
    () =>
      recordPicture(painter.skia, { x: 0, y: 0, width, height }, (canvas) =>
        painter.drawKeys(canvas, drawing, unitSize * viewport.zoom, {
          x: viewport.x * unitSize,
          y: viewport.y * unitSize,
        }),
      ),
    [painter, drawing, unitSize, viewport, width, height],
  );
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView picture={picture} style={{ width, height }} />;
}
