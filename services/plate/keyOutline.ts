import { getHeightU, ISO_ENTER_OVERHANG_U } from '@/services/layout/geometry';
import type { KeySize } from '@/types/catalog';
import type { Point, Rectangle } from '@/types/geometry';
import type { ShapeOutline } from '@/types/plate';

export interface Insets {
  side: number;
  back: number;
  front: number;
}

/** The inset area of a key. For an ISO Enter it excludes the overhang. */
export function getInsetRectangle(
  { widthU, shape }: KeySize,
  { side, back, front }: Insets,
): Rectangle {
  return { x: side, y: back, width: widthU - 2 * side, height: getHeightU(shape) - back - front };
}

/** `corners` must form an axis-aligned polygon. */
function formatRoundedPolygon(corners: Point[], radius: number): string {
  function formatPointTowards(corner: Point, target: Point): string {
    const length = Math.hypot(target.x - corner.x, target.y - corner.y);
    const ratio = Math.min(radius / length, 0.5);
    return `${corner.x + (target.x - corner.x) * ratio} ${corner.y + (target.y - corner.y) * ratio}`;
  }
  const segments = corners.map((corner, index) => {
    const entry = formatPointTowards(
      corner,
      corners[(index + corners.length - 1) % corners.length],
    );
    const exit = formatPointTowards(corner, corners[(index + 1) % corners.length]);
    return `${entry} Q${corner.x} ${corner.y} ${exit}`;
  });
  return `M${segments.join(' L')} Z`;
}

export function buildKeyOutline(size: KeySize, insets: Insets, radius: number): ShapeOutline {
  const rectangle = getInsetRectangle(size, insets);
  if (size.shape !== 'ISO_ENTER') return { rectangle, radius };

  const { x: left, y: top, width, height } = rectangle;
  const overhangLeft = left - ISO_ENTER_OVERHANG_U;
  const overhangBottom = 1 - insets.front;
  const corners = [
    { x: overhangLeft, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
    { x: left, y: overhangBottom },
    { x: overhangLeft, y: overhangBottom },
  ];
  return { svgPath: formatRoundedPolygon(corners, radius) };
}
