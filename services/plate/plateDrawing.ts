import { getKeyRectangles } from '@/services/layout/geometry';
import type { Rectangle } from '@/types/geometry';
import type { KeyGeometry } from '@/types/keyboard';
import type { PlateDrawing, PlateKey } from '@/types/plate';

const PLATE_PADDING_U = 0.28;

/** The area from the origin to the far edges of `keys`, plus `paddingU` on every side. */
export function measureBounds(keys: readonly KeyGeometry[], paddingU: number): Rectangle {
  let right = 1;
  let bottom = 1;
  for (const { x, y, width, height } of keys.flatMap(getKeyRectangles)) {
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: -paddingU, y: -paddingU, width: right + 2 * paddingU, height: bottom + 2 * paddingU };
}

export function buildPlateDrawing(keys: PlateKey[], paddingU = PLATE_PADDING_U): PlateDrawing {
  return { keys, bounds: measureBounds(keys, paddingU) };
}
