import { countCaps } from '@/services/catalog/caps';
import { KITS } from '@/services/catalog/kits';
import { buildPresetPositions } from '@/services/layout/presets';

import { ALL_PRESETS } from '../support/builders';
import { findOverlaps } from '../support/overlaps';

const ANSI_KEY_COUNTS = {
  40: { CLASSIC: 43, TSANGAN: 41, BLOCKER: 45, SPLIT: 44 },
  60: { CLASSIC: 61, TSANGAN: 60, BLOCKER: 58, SPLIT: 63 },
  65: { CLASSIC: 68, TSANGAN: 66, BLOCKER: 67, SPLIT: 70 },
  75: { CLASSIC: 84, TSANGAN: 82, BLOCKER: 83, SPLIT: 86 },
  TKL: { CLASSIC: 87, TSANGAN: 86, BLOCKER: 84, SPLIT: 89 },
  FULL: { CLASSIC: 104, TSANGAN: 103, BLOCKER: 101, SPLIT: 106 },
  SPLIT: { CLASSIC: 63, SPLIT: 64 },
};

test('the catalog has 52 boards', () => {
  expect(ALL_PRESETS).toHaveLength(52);
});

describe.each(ALL_PRESETS)('$layout $standard $bottomRow', (preset) => {
  test('has the expected key count', () => {
    const isoDifference = preset.layout === '40' ? -1 : 1;
    const expected =
      ANSI_KEY_COUNTS[preset.layout][preset.bottomRow] +
      (preset.standard === 'ISO' ? isoDifference : 0);
    expect(buildPresetPositions(preset)).toHaveLength(expected);
  });

  test('has no overlapping keys', () => {
    expect(findOverlaps(buildPresetPositions(preset))).toEqual([]);
  });
});

test('each kit has the expected cap count', () => {
  expect(Object.fromEntries(KITS.map((kit) => [kit.kitType, countCaps(kit.caps)]))).toEqual({
    BASE: 60,
    MODIFIERS: 14,
    ALPHAS_EXTRA: 48,
    NOVELTIES: 10,
    NUMPAD: 17,
    FORTIES: 20,
    SPACEBARS: 6,
    ISO: 4,
    TSANGAN_WKL: 9,
    SPLIT_SPACE: 5,
    ARROWS_NAV: 13,
    EXTENSIONS: 16,
  });
});
