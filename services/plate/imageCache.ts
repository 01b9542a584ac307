import { LRUCache } from 'lru-cache';

import type { PlateDrawing } from '@/types/plate';

import { getKeySignature } from './keyShapes';
import type { Painter } from './painter';
import { formatPngDataUri, renderPngBase64 } from './rendering';

const MAX_CACHED_CHARACTERS = 8_000_000;

/** PNG data URIs of drawings, for lists: a live canvas per row would exhaust GPU surfaces. */
export interface ImageCache {
  findUri(drawing: PlateDrawing, unitPx: number): string | undefined;
  renderUri(drawing: PlateDrawing, unitPx: number): string;
}

function getCacheKey({ bounds, keys }: PlateDrawing, unitPx: number): string {
  const keySignatures = keys.map((key) => `${key.x},${key.y},${getKeySignature(key)}`);
  return [unitPx, bounds.x, bounds.y, bounds.width, bounds.height, ...keySignatures].join('\n');
}

export function createImageCache(painter: Painter): ImageCache {
  const uris = new LRUCache<string, string>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (uri, cacheKey) => uri.length + cacheKey.length,
  });
  return {
    findUri: (drawing, unitPx) => uris.get(getCacheKey(drawing, unitPx)),
    renderUri(drawing, unitPx) {
      const cacheKey = getCacheKey(drawing, unitPx);
      const size = { width: drawing.bounds.width * unitPx, height: drawing.bounds.height * unitPx };
      const uri =
        uris.get(cacheKey) ??
        formatPngDataUri(
          renderPngBase64(painter.skia, size, (canvas) =>
            painter.drawKeys(canvas, drawing, unitPx),
          ),
        );
      uris.set(cacheKey, uri);
      return uri;
    },
  };
}
