import { countCaps } from '@/services/catalog/caps';
import { computeFit } from '@/services/fit/computeFit';
import { countResults, countSuppliedCaps, listMissingPositions } from '@/services/fit/fitCounts';
import { listSpareCaps } from '@/services/fit/spares';
import { KIT_TYPES, PROFILES } from '@/types/catalog';

import {
  ALL_PRESETS,
  buildCap,
  buildKeyboard,
  buildSet,
  KITS_104,
  KITS_60,
  KITS_TKL,
} from '../support/builders';

const listMissingKeys = (fit) =>
  listMissingPositions(fit.results).map(({ label, widthU }) => `${label}:${widthU}`);
const findResult = (fit, label) => fit.results.find((result) => result.position.label === label);

describe('worked cases', () => {
  test('Base and Modifiers fit a Cherry 60% exactly and leave 13 spares', () => {
    const set = buildSet('Olive', KITS_60);
    const fit = computeFit(buildKeyboard(), [set], 0.5);
    expect(countResults(fit.results)).toMatchObject({ EXACT: 61, total: 61, standIns: 0 });
    expect(countCaps(listSpareCaps(fit, set))).toBe(13);
  });

  describe('an SA set with a second F in place of E', () => {
    const keyboard = buildKeyboard({ profile: 'SA' });
    const sets = [
      buildSet('SA', KITS_60, {
        profile: 'SA',
        omittedLegends: ['E'],
        extraCaps: [buildCap('F', 3)],
      }),
    ];

    test.each([0, 0.5, 1])('leaves E missing at slack %d', (slackMm) => {
      expect(listMissingKeys(computeFit(keyboard, sets, slackMm))).toEqual(['E:1']);
    });

    test.each([1.1, 2])('uses F as a neighbour at slack %d', (slackMm) => {
      expect(findResult(computeFit(keyboard, sets, slackMm), 'E')).toMatchObject({
        state: 'NEIGHBOUR',
        heightDiffMm: 1.1,
        heightOffsetMm: -1.1,
        isStandIn: true,
        cap: { legend: 'F' },
      });
    });
  });

  test.each(PROFILES)('a %s ISO TKL without the ISO kit misses the four ISO keys', (profile) => {
    const keyboard = buildKeyboard({ layout: 'TKL', standard: 'ISO', profile });
    const fit = computeFit(keyboard, [buildSet('Set', KITS_TKL, { profile })], 0.5);
    expect(listMissingKeys(fit)).toEqual(['Enter:1.25', '#:1', 'Shift:1.25', '\\:1']);
  });

  test('an ISO TKL with every other kit misses the Enter and the short Shift', () => {
    const set = buildSet(
      'Set',
      KIT_TYPES.filter((kitType) => kitType !== 'ISO'),
    );
    const fit = computeFit(buildKeyboard({ layout: 'TKL', standard: 'ISO' }), [set], 0.5);
    expect(listMissingKeys(fit)).toEqual(['Enter:1.25', 'Shift:1.25']);
  });

  test('a Tsangan 65% misses three 1.5U keys and the 7U bar', () => {
    const keyboard = buildKeyboard({ layout: '65', bottomRow: 'TSANGAN' });
    const fit = computeFit(keyboard, [buildSet('Set', [...KITS_TKL, 'EXTENSIONS'])], 0.5);
    expect(listMissingKeys(fit)).toEqual(['Ctrl:1.5', 'Alt:1.5', 'Space:7', 'Ctrl:1.5']);
  });

  test.each([
    ['CHERRY', 6],
    ['DSA', 3],
  ])('a %s 104 on a 65%% uses %d stand-ins', (profile, standIns) => {
    const fit = computeFit(
      buildKeyboard({ layout: '65', profile }),
      [buildSet('Set', KITS_104, { profile })],
      0.5,
    );
    expect(countResults(fit.results)).toMatchObject({ EXACT: 65, NEIGHBOUR: 2, standIns });
    expect(listMissingKeys(fit)).toEqual(['Shift:1.75']);
  });

  test.each([
    [0.5, { MISSING: 61 }],
    [2, { NEIGHBOUR: 61, standIns: 0 }],
  ])('a Cherry 104 on an OEM 60%% at slack %d gives %j', (slackMm, expected) => {
    const fit = computeFit(buildKeyboard({ profile: 'OEM' }), [buildSet('Set', KITS_104)], slackMm);
    expect(countResults(fit.results)).toMatchObject(expected);
  });
});

test.each(ALL_PRESETS)(
  'the twelve kits fit $layout $standard $bottomRow with no stand-in',
  (preset) => {
    const fit = computeFit(buildKeyboard(preset), [buildSet('Everything', KIT_TYPES)], 0);
    expect(countResults(fit.results)).toMatchObject({ MISSING: 0, NEIGHBOUR: 0, standIns: 0 });
  },
);

test.each([...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'])('losing %s changes only that key', (letter) => {
  const summarizeKeys = (set) =>
    computeFit(buildKeyboard(), [set], 0.5).results.map(({ position, state, cap }) =>
      [position.label, state, cap?.legend].join(),
    );
  const before = summarizeKeys(buildSet('Set', KITS_104));
  const after = summarizeKeys(buildSet('Set', KITS_104, { omittedLegends: [letter] }));
  expect(before.filter((summary, index) => summary !== after[index])).toEqual([
    `${letter},EXACT,${letter}`,
  ]);
});

test("a set of the keyboard's profile outranks an earlier set of another profile", () => {
  const sets = [
    buildSet('XDA', KITS_60, { profile: 'XDA' }),
    buildSet('OEM', KITS_60, { profile: 'OEM' }),
  ];
  expect(countSuppliedCaps(computeFit(buildKeyboard({ profile: 'OEM' }), sets, 0.5), 'OEM')).toBe(
    61,
  );
});

test('a height difference of exactly 0.1 mm is exact', () => {
  const set = buildSet('DSA', [], { profile: 'DSA', extraCaps: [buildCap('A', 3)] });
  expect(findResult(computeFit(buildKeyboard(), [set], 0), 'A').state).toBe('EXACT');
});

test.each([
  [1.01, 'EXACT'],
  [1.02, 'MISSING'],
])('a %dU cap on a 1U key is %s', (widthU, expected) => {
  const set = buildSet('Set', [], { extraCaps: [buildCap('A', 3, { widthU })] });
  expect(findResult(computeFit(buildKeyboard(), [set], 0), 'A').state).toBe(expected);
});

test('a bar never goes on a Shift of the same width', () => {
  const fit = computeFit(buildKeyboard(), [buildSet('Bars', ['SPACEBARS'])], 2);
  expect(findResult(fit, 'Shift').state).toBe('MISSING');
});

test.each([
  [' page UP ', 'PgUp', 1],
  ['ESCAPE', 'Esc', 0],
  ['←', 'Left', 5],
  ['Ａ', 'A', 3],
])('the legend "%s" is the own legend of %s', (legend, label, row) => {
  const set = buildSet('Set', [], { extraCaps: [buildCap(legend, row)] });
  const fit = computeFit(buildKeyboard({ layout: 'TKL' }), [set], 0);
  expect(findResult(fit, label)).toMatchObject({ state: 'EXACT', isStandIn: false });
});
