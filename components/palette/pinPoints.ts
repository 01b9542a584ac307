import { clamp } from 'react-native-reanimated';

import type { Point } from '@/types/geometry';
import { PALETTE_ROLES } from '@/types/keycapSet';

/** Evenly spaced along the diagonal, in fractions of the photo's size. */
export const START_POINTS: Point[] = PALETTE_ROLES.map((_role, index) => {
  const fraction = (index + 1) / (PALETTE_ROLES.length + 1);
  return { x: fraction, y: fraction };
});

/** Returns `points` with the pin at `pinIndex` moved to `target`, but kept inside the photo. */
export function movePin(points: Point[], pinIndex: number, target: Point): Point[] {
  'worklet';
  const clampedTarget = { x: clamp(target.x, 0, 1), y: clamp(target.y, 0, 1) };
  return points.map((point, index) => (index === pinIndex ? clampedTarget : point));
}
