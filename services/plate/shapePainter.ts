import type {
  PaintStyle,
  SkCanvas,
  SkPaint,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type { OutlineShape, ShapePaint, TextShape } from '@/types/plate';

import type { ShapeText, SkiaApi } from './textShaper';

// Skia is imported for its types only, so that this module also loads in Node.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;
const CLAMP_TILE_MODE: TileMode.Clamp = 0;

/** Text is shaped at this size and scaled down, since glyph metrics round badly below 1 px. */
const SHAPING_FONT_SIZE = 64;
const UNBOUNDED_WIDTH = 100_000;
/** From the top of a line of Overpass to the middle of its capitals, as a ratio of the font size. */
const CAPITAL_CENTER_RATIO = 0.53;

function createPaint(skia: SkiaApi, shapePaint: ShapePaint): SkPaint {
  const paint = skia.Paint();
  if (shapePaint.kind === 'gradient') {
    const { top, bottom, colors } = shapePaint;
    const shader = skia.Shader.MakeLinearGradient(
      { x: 0, y: top },
      { x: 0, y: bottom },
      colors.map((color) => skia.Color(color)),
      null,
      CLAMP_TILE_MODE,
    );
    paint.setShader(shader);
    shader.dispose();
    return paint;
  }

  paint.setColor(skia.Color(shapePaint.color));
  if (shapePaint.kind === 'stroke') {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(shapePaint.width);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
  }
  return paint;
}

export function drawOutlineShape(
  skia: SkiaApi,
  canvas: SkCanvas,
  shape: Omit<OutlineShape, 'kind'>,
): void {
  const { outline } = shape;
  const paint = createPaint(skia, shape.paint);
  if ('rectangle' in outline) {
    canvas.drawRRect({ rect: outline.rectangle, rx: outline.radius, ry: outline.radius }, paint);
  } else {
    const path = skia.Path.MakeFromSVGString(outline.svgPath);
    if (!path) throw new Error(`invalid svgPath "${outline.svgPath}"`);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

export function drawTextShape(shapeText: ShapeText, canvas: SkCanvas, shape: TextShape): void {
  const { text, color } = shape;
  const paragraph = shapeText(
    { text, color, font: 'bold', fontSize: SHAPING_FONT_SIZE },
    UNBOUNDED_WIDTH,
  );
  const textWidth = Math.max(paragraph.getLongestLine(), 1);
  const scale = Math.min(shape.fontSize / SHAPING_FONT_SIZE, shape.maxWidth / textWidth);
  canvas.save();
  canvas.translate(shape.x, shape.y);
  canvas.scale(scale, scale);
  paragraph.paint(
    canvas,
    shape.align === 'center' ? -textWidth / 2 : 0,
    -CAPITAL_CENTER_RATIO * SHAPING_FONT_SIZE,
  );
  canvas.restore();
  paragraph.dispose();
}
