import { getKeyRectangles } from '@/services/layout/geometry';

/** Returns the label pairs of the keys in `positions` that overlap. */
export function findOverlaps(positions) {
  const areas = positions.flatMap((position) =>
    getKeyRectangles(position).map((rectangle) => ({ ...rectangle, label: position.label })),
  );
  return areas.flatMap((area, index) =>
    areas
      .slice(index + 1)
      .filter(
        (other) =>
          Math.abs(area.y - other.y) < 1 &&
          area.x < other.x + other.width &&
          other.x < area.x + area.width,
      )
      .map((other) => [area.label, other.label]),
  );
}
