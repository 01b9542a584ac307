import type { CanvasKit, GrDirectContext, Surface } from 'canvaskit-wasm';

/**
 * Skia's web view asks for a new surface and GPU context at every layout, which includes hiding
 * and showing its screen, and frees neither. This gives each canvas one context and one surface.
 */
export function reuseWebGlContexts(canvasKit: CanvasKit): void {
  const resourcesByCanvas = new WeakMap<
    object,
    { context: GrDirectContext; surface: Surface | null }
  >();

  function createSurface(canvas: HTMLCanvasElement): Surface | null {
    const previous = resourcesByCanvas.get(canvas);
    const context =
      previous?.context ?? canvasKit.MakeWebGLContext(canvasKit.GetWebGLContext(canvas));
    if (!context) return null;
    const surface = canvasKit.MakeOnScreenGLSurface(
      context,
      canvas.width,
      canvas.height,
      canvasKit.ColorSpace.SRGB,
    );
    previous?.surface?.delete();
    resourcesByCanvas.set(canvas, { context, surface });
    return surface;
  }

  canvasKit.MakeWebGLCanvasSurface = createSurface;
}
