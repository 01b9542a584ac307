import { clamp } from 'es-toolkit';

import type { Point, Size } from '@/types/geometry';

/** `x` and `y` are the offset of the zoomed content from the view's origin, in key units. */
export interface Viewport extends Point {
  zoom: number;
}

export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

const MAX_ZOOM = 5;

/** Moves the content by `delta`, keeping the view covered. */
export function panViewport({ x, y, zoom }: Viewport, delta: Point, viewSize: Size): Viewport {
  return {
    zoom,
    x: clamp(x + delta.x, viewSize.width * (1 - zoom), 0),
    y: clamp(y + delta.y, viewSize.height * (1 - zoom), 0),
  };
}

/** Multiplies the zoom by `factor`, keeping the content under `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  viewSize: Size,
): Viewport {
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  const delta = { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth };
  return panViewport({ ...viewport, zoom }, delta, viewSize);
}
