import { readFileSync } from 'node:fs';

import { colord } from 'colord';
import * as fc from 'fast-check';

import { getReadableColor } from '@/services/palette/colorMath';
import { createPhotoSampler } from '@/services/palette/photoSampler';
import { parseHexColor } from '@/services/validation/paletteForm';

import { checkProperty } from '../support/arbitraries';
import { createNodePainter } from '../support/nodePainter';
import { encodePng } from '../support/pixels';

let skia;
beforeAll(async () => {
  ({ skia } = await createNodePainter());
});

const sampleColor = (bytes, x, y) =>
  createPhotoSampler(skia, bytes).samplePoint({ x, y }).meanColor;

// Red grows by 10 a column and green by 20 a row. The one blue pixel shows the area's size.
const GRADIENT_PNG = encodePng(21, 11, (x, y) => [x * 10, y * 20, x === 12 && y === 7 ? 250 : 0]);

test.each([
  ['centre', 0.5, 0.5, { r: 100, g: 100, b: 10 }],
  ['left edge', 0, 0.5, { r: 10, g: 100, b: 0 }],
  ['right edge', 1, 0.5, { r: 190, g: 100, b: 0 }],
  ['top edge', 0.5, 0, { r: 100, g: 20, b: 0 }],
  ['bottom edge', 0.5, 1, { r: 100, g: 180, b: 0 }],
  ['second column', 1.5 / 21, 0.5, { r: 15, g: 100, b: 0 }],
  ['top left corner', 0, 0, { r: 10, g: 20, b: 0 }],
  ['top right corner', 1, 0, { r: 190, g: 20, b: 0 }],
  ['bottom left corner', 0, 1, { r: 10, g: 180, b: 0 }],
  ['bottom right corner', 1, 1, { r: 190, g: 180, b: 0 }],
])('the mean at the %s is exact', (_name, x, y, expected) => {
  expect(colord(sampleColor(GRADIENT_PNG, x, y)).toRgb()).toMatchObject(expected);
});

test.each([0, 0.5, 1])('a 1×1 image gives its one pixel at %d', (fraction) => {
  expect(
    sampleColor(
      encodePng(1, 1, () => [1, 2, 3]),
      fraction,
      fraction,
    ),
  ).toBe('#010203');
});

// The fixture stores #404040 #808080 over #C0C0C0 #101010, with EXIF "rotate 90° clockwise".
test.each([
  [0, 0, '#C0C0C0'],
  [1, 0, '#404040'],
  [0, 1, '#101010'],
  [1, 1, '#808080'],
])('a rotated JPEG is sampled upright at (%d, %d)', (x, y, expected) => {
  expect(sampleColor(readFileSync('test/fixtures/rotated.jpg'), x, y)).toBe(expected);
});

test('bytes that are not an image give no sampler', () => {
  expect(createPhotoSampler(skia, Buffer.from('not an image'))).toBeNull();
});

test.each(['#ff0000', 'FF0000', '#f00', 'F00', '  # ff 00 00 '])('"%s" parses as red', (text) => {
  expect(parseHexColor(text)).toBe('#FF0000');
});

test.each(['', 'red', '#ff00', '#ff000080', '##f00', '#gg0000'])('"%s" is not a colour', (text) => {
  expect(parseHexColor(text)).toBeNull();
});

test('a legend is readable on any fill', () => {
  const colorArbitrary = fc
    .noBias(fc.nat(0xffffff))
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  checkProperty(fc.tuple(colorArbitrary, colorArbitrary), ([legendColor, fill]) => {
    expect(colord(getReadableColor(legendColor, fill)).contrast(fill)).toBeGreaterThanOrEqual(4.5);
  });
});
