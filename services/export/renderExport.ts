import { chunk } from 'es-toolkit';

import { countResults } from '@/services/fit/fitCounts';
import type { Painter } from '@/services/plate/painter';
import { PLATE_COLOR } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createResultKey, createUnitKey, SAMPLE_APPEARANCES } from '@/services/plate/plateKeys';
import type { TextRun } from '@/services/plate/textShaper';
import { formatAnswer, getOverallState, STATE_NAMES } from '@/services/text/fitText';
import { formatCount } from '@/services/text/format';
import { FIT_STATES, type Fit, type FitCounts } from '@/types/fit';
import type { Size } from '@/types/geometry';

import { buildExportContent, type ExportSection } from './exportContent';
import { createExportPage, type ExportPage } from './exportPage';

const PAGE_WIDTH = 2000;
const MARGIN = 90;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BLOCK_GAP = 36;
const PANEL_PADDING = 48;
const PANEL_RADIUS = 32;
const MAX_UNIT_PX = 140;
const SAMPLE_KEY_PX = 64;
const MAX_SINGLE_COLUMN_LINES = 6;

// The image keeps the light theme's colours, whatever the phone's setting.
const PAGE_COLOR = '#ECEFF1';
const PANEL_COLOR = '#FBFCFD';
const TEXT_COLOR = '#151B21';
const MUTED_COLOR = '#4F5B66';
const ACCENT_COLOR = '#1F45C4';
const STATE_TEXT_COLORS = { EXACT: '#0A6A55', NEIGHBOUR: '#7D5200', MISSING: '#B3202C' };

export interface ExportImage extends Size {
  base64: string;
}

// Each `add` function places its block at `top` and returns the block's bottom edge.

function addLine(page: ExportPage, top: number, run: TextRun, inset = 0): number {
  return top + page.addText(run, { x: MARGIN + inset, y: top }, CONTENT_WIDTH - 2 * inset).height;
}

function addPlate(page: ExportPage, top: number, fit: Fit): number {
  const drawing = buildPlateDrawing(fit.results.map((result) => createResultKey(result)));
  const unitPx = Math.min(CONTENT_WIDTH / drawing.bounds.width, MAX_UNIT_PX);
  const height = drawing.bounds.height * unitPx;
  page.addPanel({ x: MARGIN, y: top, width: CONTENT_WIDTH, height }, PLATE_COLOR, PANEL_RADIUS);
  page.addKeys(drawing, unitPx, { x: (PAGE_WIDTH - drawing.bounds.width * unitPx) / 2, y: top });
  return top + height;
}

function addLegend(page: ExportPage, top: number, counts: FitCounts): number {
  const entries = [
    ...FIT_STATES.map((state) => ({
      appearance: SAMPLE_APPEARANCES[state],
      text: `${counts[state]} ${STATE_NAMES[state]}`,
      color: STATE_TEXT_COLORS[state],
    })),
    {
      appearance: SAMPLE_APPEARANCES.STAND_IN,
      text: formatCount(counts.standIns, 'stand-in'),
      color: MUTED_COLOR,
    },
  ];
  let x = MARGIN;
  for (const { appearance, text, color } of entries) {
    page.addKeys(buildPlateDrawing([createUnitKey(appearance)], 0), SAMPLE_KEY_PX, { x, y: top });
    x += SAMPLE_KEY_PX + 18;
    x +=
      page.addText({ text, color, font: 'bold', fontSize: 44 }, { x, y: top + 8 }, CONTENT_WIDTH)
        .width + 64;
  }
  return top + SAMPLE_KEY_PX;
}

function addSection(
  page: ExportPage,
  top: number,
  { title, lines, isOrder, footnote }: ExportSection,
): number {
  const titleRun: TextRun = {
    text: title,
    font: 'bold',
    fontSize: 50,
    color: isOrder ? STATE_TEXT_COLORS.MISSING : TEXT_COLOR,
  };
  const linesTop = addLine(page, top + PANEL_PADDING, titleRun, PANEL_PADDING);

  const columnCount = lines.length > MAX_SINGLE_COLUMN_LINES ? 2 : 1;
  const columnWidth = (CONTENT_WIDTH - PANEL_PADDING) / columnCount;
  const fontSize = columnCount === 1 ? 46 : 40;
  const columnBottoms = chunk(lines, Math.ceil(lines.length / columnCount)).map(
    (columnLines, columnIndex) => {
      const origin = { x: MARGIN + PANEL_PADDING + columnIndex * columnWidth, y: linesTop };
      for (const text of columnLines) {
        origin.y += 12;
        origin.y += page.addText(
          { text, fontSize, font: isOrder ? 'bold' : 'regular', color: TEXT_COLOR },
          origin,
          columnWidth - PANEL_PADDING,
        ).height;
      }
      return origin.y;
    },
  );

  let bottom = Math.max(...columnBottoms);
  if (footnote)
    bottom = addLine(
      page,
      bottom + 16,
      { text: footnote, font: 'regular', fontSize: 32, color: MUTED_COLOR },
      PANEL_PADDING,
    );
  bottom += PANEL_PADDING - 8;
  page.addPanel(
    { x: MARGIN, y: top, width: CONTENT_WIDTH, height: bottom - top },
    PANEL_COLOR,
    PANEL_RADIUS,
  );
  return bottom;
}

function addBrandMark(page: ExportPage, top: number): number {
  const key = createUnitKey(
    { form: 'SPHERICAL', fill: ACCENT_COLOR, legendColor: PANEL_COLOR },
    'C',
  );
  page.addKeys(buildPlateDrawing([key], 0), SAMPLE_KEY_PX, { x: MARGIN, y: top });
  addLine(
    page,
    top + 10,
    { text: 'Capwright', font: 'bold', fontSize: 40, color: ACCENT_COLOR },
    SAMPLE_KEY_PX + 18,
  );
  return top + SAMPLE_KEY_PX;
}

/** Renders `fit` as one PNG, PAGE_WIDTH wide and as tall as its content. */
export function renderExport(painter: Painter, fit: Fit): ExportImage {
  const page = createExportPage(painter);
  const { title, subtitle, sections } = buildExportContent(fit);
  const counts = countResults(fit.results);

  let y = addLine(page, MARGIN, { text: title, font: 'bold', fontSize: 92, color: TEXT_COLOR });
  y = addLine(page, y, { text: subtitle, font: 'mono', fontSize: 38, color: MUTED_COLOR });
  y = addLine(page, y + BLOCK_GAP, {
    text: formatAnswer(counts),
    font: 'bold',
    fontSize: 64,
    color: STATE_TEXT_COLORS[getOverallState(counts)],
  });
  y = addPlate(page, y + BLOCK_GAP / 2, fit);
  y = addLegend(page, y + BLOCK_GAP, counts);
  for (const section of sections) y = addSection(page, y + BLOCK_GAP, section);
  y = addBrandMark(page, y + BLOCK_GAP);

  const size = { width: PAGE_WIDTH, height: Math.ceil(y + 2 * BLOCK_GAP) };
  return { ...size, base64: page.renderPng(size, PAGE_COLOR) };
}
