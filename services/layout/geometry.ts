import { minBy } from 'es-toolkit';

import type { KeySize, Shape } from '@/types/catalog';
import type { Point, Rectangle } from '@/types/geometry';
import type { KeyGeometry } from '@/types/keyboard';

/** How far the ISO Enter's upper part extends to the left of its lower part. */
export const ISO_ENTER_OVERHANG_U = 0.25;

/** Two-row shapes exist in one width only. */
export const FIXED_WIDTHS_U: Partial<Record<Shape, number>> = { ISO_ENTER: 1.25, TALL: 1 };

export function getHeightU(shape: Shape): number {
  return shape === 'ISO_ENTER' || shape === 'TALL' ? 2 : 1;
}

/** The width of a key's upper row, which for an ISO Enter includes the overhang. */
export function getFullWidthU({ widthU, shape }: KeySize): number {
  return shape === 'ISO_ENTER' ? widthU + ISO_ENTER_OVERHANG_U : widthU;
}

/** The area that a key occupies: one rectangle per row, the upper row first. */
export function getKeyRectangles({ x, y, widthU, shape }: KeyGeometry): Rectangle[] {
  const width = getFullWidthU({ widthU, shape });
  const upper = { x: x + widthU - width, y, width, height: 1 };
  return getHeightU(shape) === 1 ? [upper] : [upper, { x, y: y + 1, width: widthU, height: 1 }];
}

function measureDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

export function findNearestKey<Key extends KeyGeometry>(
  keys: readonly Key[],
  point: Point,
): Key | undefined {
  return minBy(keys, (key) =>
    Math.min(...getKeyRectangles(key).map((rectangle) => measureDistance(point, rectangle))),
  );
}
