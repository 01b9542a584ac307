import { memoizeWeak } from '@/services/memoizeWeak';
import { mixColors } from '@/services/palette/colorMath';
import type { Rectangle } from '@/types/geometry';
import type { KeyMark, PlateKey, PlateShape, ShapeOutline, ShapePaint } from '@/types/plate';

import { buildKeyOutline, getInsetRectangle, type Insets } from './keyOutline';
import { DARK_LEGEND_COLOR, LIGHT_LEGEND_COLOR } from './plateColors';

const HALF_GAP = 0.04;
const SKIRT_INSETS: Insets = { side: HALF_GAP, back: HALF_GAP, front: HALF_GAP };
const FACE_INSETS: Insets = {
  side: HALF_GAP + 0.11,
  back: HALF_GAP + 0.04,
  front: HALF_GAP + 0.16,
};
const SOCKET_INSETS: Insets = { side: 0.06, back: 0.06, front: 0.06 };
const SOCKET_CONTENT_INSETS: Insets = { side: 0.11, back: 0.08, front: 0.12 };
const SKIRT_RADIUS = 0.09;
const CYLINDRICAL_FACE_RADIUS = 0.08;
const SPHERICAL_FACE_RADIUS = 0.2;
/** One character, or a number. */
const LARGE_LEGEND = /^(.|[\d.]+)$/u;

/** Relative to the mark's centre. */
const MARK_PATHS: Record<KeyMark, string> = {
  TALLER: 'm-0.12 0.06 l0.12 -0.12 l0.12 0.12',
  LOWER: 'm-0.12 -0.06 l0.12 0.12 l0.12 -0.12',
  LEVEL: 'm-0.12 0 h0.24',
  CROSS: 'm-0.09 -0.09 l0.18 0.18 m0 -0.18 l-0.18 0.18',
  PLUS: 'm-0.13 0 h0.26 m-0.13 -0.13 v0.26',
};

function createShape(outline: ShapeOutline, paint: ShapePaint): PlateShape {
  return { kind: 'outline', outline, paint };
}

function buildSocketShapes(key: PlateKey): PlateShape[] {
  const outline = buildKeyOutline(key, SOCKET_INSETS, SKIRT_RADIUS);
  return [
    createShape(outline, { kind: 'fill', color: key.fill }),
    createShape(outline, { kind: 'stroke', color: key.outlineColor ?? key.fill, width: 0.045 }),
  ];
}

function buildCapShapes(key: PlateKey, face: Rectangle): PlateShape[] {
  const radius = key.form === 'SPHERICAL' ? SPHERICAL_FACE_RADIUS : CYLINDRICAL_FACE_RADIUS;
  const faceOutline = buildKeyOutline(key, FACE_INSETS, radius);
  // A dished face lit from the back is shaded at the top and bright at the bottom.
  const colors = [
    mixColors(key.fill, '#000000', 0.05),
    key.fill,
    mixColors(key.fill, '#FFFFFF', 0.12),
  ];
  const skirtOutline = buildKeyOutline(key, SKIRT_INSETS, SKIRT_RADIUS);
  return [
    createShape(skirtOutline, { kind: 'fill', color: mixColors(key.fill, '#000000', 0.2) }),
    // A faint edge keeps a near-black cap visible on the plate.
    createShape(skirtOutline, { kind: 'stroke', color: '#FFFFFF2E', width: 0.014 }),
    createShape(faceOutline, {
      kind: 'gradient',
      colors,
      top: face.y,
      bottom: face.y + face.height,
    }),
    createShape(faceOutline, {
      kind: 'stroke',
      color: mixColors(key.fill, '#FFFFFF', 0.22),
      width: 0.018,
    }),
  ];
}

/** Two words go on two lines of a narrow key, unless the second would run into a mark. */
function splitLegend({ legend, widthU, mark, hasDot }: PlateKey): string[] {
  const words = legend.split(' ');
  if (widthU >= 1.5 || words.length !== 2) return [legend];
  return hasDot || (mark && words[1].length > 1) ? [legend] : words;
}

function buildLegendShapes(key: PlateKey, face: Rectangle): PlateShape[] {
  if (!key.legend) return [];
  const lines = splitLegend(key);
  const fontSize = LARGE_LEGEND.test(key.legend) ? 0.38 : 0.26;
  const isCentered = key.form === 'SPHERICAL' && !(key.mark && lines.length > 1);
  const top = isCentered && !key.mark ? (face.height - lines.length * fontSize) / 2 : 0.06;
  return lines.map((text, index) => ({
    kind: 'text',
    text,
    color: key.legendColor,
    fontSize,
    maxWidth: face.width - 0.12,
    align: isCentered ? 'center' : 'left',
    x: face.x + (isCentered ? face.width / 2 : 0.07),
    y: face.y + top + (index + 0.5) * fontSize,
  }));
}

function buildMarkShapes(key: PlateKey, face: Rectangle): PlateShape[] {
  if (!key.mark) return [];
  const isUnprinted = !key.legend && key.shape !== 'BAR';
  const x = face.x + (isUnprinted ? face.width / 2 : face.width - 0.2);
  const y = face.y + (isUnprinted ? face.height / 2 + 0.02 : face.height - 0.16);
  return [
    createShape(
      { svgPath: `M${x} ${y} ${MARK_PATHS[key.mark]}` },
      { kind: 'stroke', color: key.legendColor, width: 0.07 },
    ),
  ];
}

function buildDotShapes(face: Rectangle): PlateShape[] {
  const outline = {
    rectangle: { x: face.x, y: face.y + face.height - 0.17, width: 0.22, height: 0.22 },
    radius: 0.11,
  };
  return [
    createShape(outline, { kind: 'fill', color: LIGHT_LEGEND_COLOR }),
    createShape(outline, { kind: 'stroke', color: DARK_LEGEND_COLOR, width: 0.045 }),
  ];
}

function buildSelectionShape(key: PlateKey): PlateShape {
  return createShape(buildKeyOutline(key, SKIRT_INSETS, SKIRT_RADIUS), {
    kind: 'stroke',
    color: LIGHT_LEGEND_COLOR,
    width: 0.09,
  });
}

export function buildKeyShapes(key: PlateKey): PlateShape[] {
  const isSocket = key.form === 'SOCKET';
  const face = getInsetRectangle(key, isSocket ? SOCKET_CONTENT_INSETS : FACE_INSETS);
  return [
    ...(isSocket ? buildSocketShapes(key) : buildCapShapes(key, face)),
    ...buildLegendShapes(key, face),
    ...buildMarkShapes(key, face),
    ...(key.isSelected ? [buildSelectionShape(key)] : []),
    ...(key.hasDot ? buildDotShapes(face) : []),
  ];
}

/** Keys with equal signatures have equal shapes. */
export const getKeySignature = memoizeWeak((key: PlateKey): string => {
  const { widthU, shape, form, fill, legendColor, outlineColor, mark, hasDot, isSelected, legend } =
    key;
  return [
    widthU,
    shape,
    form,
    fill,
    legendColor,
    outlineColor,
    mark,
    !hasDot,
    !isSelected,
    legend,
  ].join('|');
});
