import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import type { Rectangle, Size } from '@/types/geometry';

import type { SkiaApi } from './textShaper';

type DrawCallback = (canvas: SkCanvas) => void;

/** The caller must dispose the picture. */
export function recordPicture(skia: SkiaApi, bounds: Rectangle, draw: DrawCallback): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Draws on an offscreen raster surface. The caller must dispose the image. */
export function renderImage(skia: SkiaApi, size: Size, draw: DrawCallback): SkImage {
  const surface = skia.Surface.Make(Math.ceil(size.width), Math.ceil(size.height));
  if (!surface) throw new Error(`cannot allocate a ${size.width}x${size.height} surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function renderPngBase64(skia: SkiaApi, size: Size, draw: DrawCallback): string {
  const image = renderImage(skia, size, draw);
  const base64 = image.encodeToBase64();
  image.dispose();
  return base64;
}

export function formatPngDataUri(base64: string): string {
  return `data:image/png;base64,${base64}`;
}
