import { buildExportContent, formatExportFileName } from '@/services/export/exportContent';
import { renderExport } from '@/services/export/renderExport';
import { computeFit } from '@/services/fit/computeFit';

import { buildKeyboard, buildSet, KITS_60 } from '../support/builders';
import { createNodePainter } from '../support/nodePainter';
import { decodePng, getPixel } from '../support/pixels';

const LONG_NAME = 'ŴÉ'.repeat(20);
const createFit = (keyboardOverrides, sets) =>
  computeFit(buildKeyboard(keyboardOverrides), sets, 0.5);
const COMPLETE_FIT = createFit({}, [buildSet('Olive', KITS_60)]);
const LARGE_FITS = {
  '107 missing keys': createFit({ layout: 'FULL', standard: 'ISO', bottomRow: 'SPLIT' }, []),
  '40-character accented names': createFit({ name: LONG_NAME }, [buildSet(LONG_NAME, KITS_60)]),
  '200 sets': createFit(
    {},
    Array.from({ length: 200 }, (_, index) => buildSet(`Café crème set number ${index}`, KITS_60)),
  ),
  'other scripts and emoji': createFit({ name: 'キーボード🎹 لوحة' }, [
    buildSet('紫色 😀', ['BASE']),
  ]),
};

let painter;
beforeAll(async () => {
  painter = await createNodePainter();
});

/** The distinct colours on a rectangle 40 px inside the image's edge. */
function listMarginColors(png) {
  const colors = new Set();
  for (let x = 0; x < png.width; x++)
    for (const y of [40, png.height - 40]) colors.add(String(getPixel(png, x, y)));
  for (let y = 0; y < png.height; y++)
    for (const x of [40, png.width - 40]) colors.add(String(getPixel(png, x, y)));
  return [...colors];
}

describe.each(Object.entries(LARGE_FITS))('an export with %s', (_name, fit) => {
  test('draws nothing into its margins', () => {
    const png = decodePng(Buffer.from(renderExport(painter, fit).base64, 'base64'));
    expect(listMarginColors(png)).toEqual(['236,239,241']);
  });

  test('is taller than that of a plain complete fit', () => {
    expect(renderExport(painter, fit).height).toBeGreaterThan(
      renderExport(painter, COMPLETE_FIT).height,
    );
  });
});

test('the missing list reads as an order', () => {
  const [order] = buildExportContent(
    createFit({ bottomRow: 'BLOCKER' }, [buildSet('Olive', KITS_60)]),
  ).sections;
  expect(order.lines).toEqual([
    '2 × Ctrl, 1.5U, bottom row, R4',
    '2 × Alt, 1.5U, bottom row, R4',
    '1 × Space, 7U bar, bottom row, R4',
  ]);
});

test('the subtitle gives layout, stem, profile and slack', () => {
  expect(buildExportContent(COMPLETE_FIT).subtitle).toBe(
    '60% · ANSI · Classic · MX stems · Cherry · slack ±0.5 mm',
  );
});

test.each([
  ['My 60%', 'capwright-my-60.png'],
  ['../../Café: "noir"?', 'capwright-cafe-noir.png'],
  ['キーボード🎹', 'capwright-fit.png'],
])('the keyboard %s exports as %s', (name, expected) => {
  expect(formatExportFileName(name)).toBe(expected);
});
