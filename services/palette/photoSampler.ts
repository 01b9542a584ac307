import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkImage,
} from '@shopify/react-native-skia';
import { colord, type RgbColor } from 'colord';
import { clamp, meanBy, range } from 'es-toolkit';

import { renderImage } from '@/services/plate/rendering';
import type { SkiaApi } from '@/services/plate/textShaper';
import type { Point, Size } from '@/types/geometry';

// Skia is imported for its types only, so that this module also loads in Node.
const RGBA_8888: ColorType.RGBA_8888 = 4;
const UNPREMULTIPLIED: AlphaType.Unpremul = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
const JPEG_FORMAT: ImageFormat.JPEG = 3;

const SAMPLE_RADIUS_PX = 2;
const MAX_PREVIEW_SIDE_PX = 1400;
const PREVIEW_QUALITY = 92;

export interface PhotoSample {
  /** The mean of the pixels in the 5×5 area that lie inside the photo. */
  meanColor: string;
  /** The area's colours by row; null where it extends past an edge. */
  pixelRows: (string | null)[][];
}

export interface PhotoSampler extends Size {
  previewUri: string;
  /** `point` is in fractions of the photo's width and height. */
  samplePoint(point: Point): PhotoSample;
  dispose(): void;
}

function formatHex(color: RgbColor): string {
  return colord(color).toHex().toUpperCase();
}

function sampleImage(image: SkImage, point: Point): PhotoSample {
  const maxX = image.width() - 1;
  const maxY = image.height() - 1;
  const centerX = clamp(Math.floor(point.x * image.width()), 0, maxX);
  const centerY = clamp(Math.floor(point.y * image.height()), 0, maxY);
  const left = Math.max(centerX - SAMPLE_RADIUS_PX, 0);
  const top = Math.max(centerY - SAMPLE_RADIUS_PX, 0);
  const width = Math.min(centerX + SAMPLE_RADIUS_PX, maxX) - left + 1;
  const height = Math.min(centerY + SAMPLE_RADIUS_PX, maxY) - top + 1;
  const bytes = image.readPixels(left, top, {
    width,
    height,
    colorType: RGBA_8888,
    alphaType: UNPREMULTIPLIED,
  });
  if (!bytes) throw new Error(`cannot read ${width}x${height} pixels at (${left}, ${top})`);

  const offsets = range(-SAMPLE_RADIUS_PX, SAMPLE_RADIUS_PX + 1);
  const rgbRows = offsets.map((offsetY) =>
    offsets.map((offsetX) => {
      const x = centerX + offsetX - left;
      const y = centerY + offsetY - top;
      if (x < 0 || y < 0 || x >= width || y >= height) return null;
      const byteIndex = (y * width + x) * 4;
      return { r: bytes[byteIndex], g: bytes[byteIndex + 1], b: bytes[byteIndex + 2] };
    }),
  );
  const pixels = rgbRows.flat().filter((pixel) => pixel !== null);
  return {
    meanColor: formatHex({
      r: meanBy(pixels, ({ r }) => r),
      g: meanBy(pixels, ({ g }) => g),
      b: meanBy(pixels, ({ b }) => b),
    }),
    pixelRows: rgbRows.map((row) => row.map((pixel) => pixel && formatHex(pixel))),
  };
}

/** Draws `image` over white at `scale`, so transparent areas are sampled as they are shown. */
function rasterizeImage(skia: SkiaApi, image: SkImage, scale: number): SkImage {
  const size = {
    width: Math.ceil(image.width() * scale),
    height: Math.ceil(image.height() * scale),
  };
  return renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('#FFFFFF'));
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);
  });
}

/** Returns null if `encodedBytes` is not an image. The caller must dispose the sampler. */
export function createPhotoSampler(skia: SkiaApi, encodedBytes: Uint8Array): PhotoSampler | null {
  const data = skia.Data.fromBytes(encodedBytes);
  const encodedImage = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!encodedImage) return null;

  // An encoded image may be decoded again by every read, so it is decoded once here.
  const image = rasterizeImage(skia, encodedImage, 1);
  encodedImage.dispose();
  const size = { width: image.width(), height: image.height() };
  const preview = rasterizeImage(
    skia,
    image,
    Math.min(1, MAX_PREVIEW_SIDE_PX / Math.max(size.width, size.height)),
  );
  const previewUri = `data:image/jpeg;base64,${preview.encodeToBase64(JPEG_FORMAT, PREVIEW_QUALITY)}`;
  preview.dispose();
  return {
    ...size,
    previewUri,
    samplePoint: (point) => sampleImage(image, point),
    dispose: () => image.dispose(),
  };
}
