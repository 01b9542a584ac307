import { writeFileSync } from 'node:fs';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { Painter } from '@/services/plate/painter';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createUnitKey } from '@/services/plate/plateKeys';
import { renderPngBase64 } from '@/services/plate/rendering';
import { drawOutlineShape } from '@/services/plate/shapePainter';
import { createNodePainter } from '@/test/support/nodePainter';

const ICON_SIZE_PX = 1024;
const BRAND_BLUE = '#1F45C4';
const LETTER_PATH = 'M0.625 0.325A0.175 0.175 0 1 0 0.625 0.555';
const DIMENSION_PATH =
  'M0.055 1.05v0.14M0.945 1.05v0.14M0.075 1.12H0.925M0.15 1.07l-0.075 0.05 0.075 0.05M0.85 1.07l0.075 0.05-0.075 0.05';
const CAP_OUTLINE_PATH =
  'M0.15 0.055h0.7q0.095 0 0.095 0.095v0.7q0 0.095-0.095 0.095h-0.7q-0.095 0-0.095-0.095v-0.7q0-0.095 0.095-0.095ZM0.2 0.79h0.6';

const ICONS = [
  { fileName: 'icon.png', unitPx: 600, background: BRAND_BLUE },
  // Android's adaptive icon may be cropped to the central 61% circle.
  { fileName: 'adaptive-icon.png', unitPx: 390 },
  { fileName: 'monochrome-icon.png', unitPx: 390, isOutline: true },
  { fileName: 'splash-icon.png', unitPx: 640 },
];

function drawLogo(painter: Painter, canvas: SkCanvas, isOutline = false): void {
  const strokePath = (svgPath: string, color: string, width: number): void =>
    drawOutlineShape(painter.skia, canvas, {
      outline: { svgPath },
      paint: { kind: 'stroke', color, width },
    });
  const key = createUnitKey({ form: 'CYLINDRICAL', fill: '#F4F7FF', legendColor: BRAND_BLUE });
  if (isOutline) strokePath(CAP_OUTLINE_PATH, '#FFFFFF', 0.05);
  else painter.drawKeys(canvas, buildPlateDrawing([key], 0), 1);
  strokePath(LETTER_PATH, isOutline ? '#FFFFFF' : BRAND_BLUE, 0.095);
  strokePath(DIMENSION_PATH, '#FFFFFF', 0.028);
}

async function renderIcons(): Promise<void> {
  const painter = await createNodePainter();
  for (const { fileName, unitPx, background, isOutline } of ICONS) {
    const base64 = renderPngBase64(
      painter.skia,
      { width: ICON_SIZE_PX, height: ICON_SIZE_PX },
      (canvas) => {
        if (background) canvas.clear(painter.skia.Color(background));
        canvas.translate((ICON_SIZE_PX - unitPx) / 2, (ICON_SIZE_PX - unitPx * 1.19) / 2);
        canvas.scale(unitPx, unitPx);
        drawLogo(painter, canvas, isOutline);
      },
    );
    writeFileSync(`assets/${fileName}`, base64, 'base64');
  }
}

void renderIcons();
