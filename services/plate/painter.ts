import type { SkCanvas, SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import type { Point } from '@/types/geometry';
import type { PlateDrawing, PlateKey } from '@/types/plate';

import { buildKeyShapes, getKeySignature } from './keyShapes';
import { recordPicture } from './rendering';
import { drawOutlineShape, drawTextShape } from './shapePainter';
import { createTextShaper, type ShapeText, type SkiaApi } from './textShaper';

const MAX_CACHED_KEY_COUNT = 1500;

export interface Painter {
  skia: SkiaApi;
  shapeText: ShapeText;
  /** Draws the keys at `unitPx` pixels per key unit, with the drawing's bounds starting at `origin`. */
  drawKeys(canvas: SkCanvas, drawing: PlateDrawing, unitPx: number, origin?: Point): void;
}

/** The one painter behind the live plate, thumbnails, trays and the exported image. */
export function createPainter(skia: SkiaApi, fontProvider: SkTypefaceFontProvider): Painter {
  const shapeText = createTextShaper(skia, fontProvider);
  const keyPictures = new LRUCache<string, SkPicture>({
    max: MAX_CACHED_KEY_COUNT,
    dispose: (picture) => picture.dispose(),
  });

  function getKeyPicture(key: PlateKey): SkPicture {
    const signature = getKeySignature(key);
    const cachedPicture = keyPictures.get(signature);
    if (cachedPicture) return cachedPicture;

    const picture = recordPicture(
      skia,
      { x: -1, y: -1, width: key.widthU + 2, height: 4 },
      (canvas) => {
        for (const shape of buildKeyShapes(key)) {
          if (shape.kind === 'text') drawTextShape(shapeText, canvas, shape);
          else drawOutlineShape(skia, canvas, shape);
        }
      },
    );
    keyPictures.set(signature, picture);
    return picture;
  }

  return {
    skia,
    shapeText,
    drawKeys(canvas, { keys, bounds }, unitPx, origin = { x: 0, y: 0 }) {
      for (const key of keys) {
        canvas.save();
        canvas.translate(
          origin.x + (key.x - bounds.x) * unitPx,
          origin.y + (key.y - bounds.y) * unitPx,
        );
        canvas.scale(unitPx, unitPx);
        canvas.drawPicture(getKeyPicture(key));
        canvas.restore();
      }
    },
  };
}
