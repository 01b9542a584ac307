import * as fc from 'fast-check';

import { createKitCaps } from '@/services/catalog/kits';
import { KIT_TYPES, PROFILES } from '@/types/catalog';

import { ALL_PRESETS, buildCap, buildKeyboard, buildSet } from './builders';

export function checkProperty(arbitrary, assertProperty, numRuns = 150) {
  fc.assert(fc.property(arbitrary, assertProperty), { seed: 20270108, numRuns });
}

const slackArbitrary = fc.integer({ min: 0, max: 20 }).map((tenths) => tenths / 10);

/** Weighted towards profiles of similar height, whose caps compete for the same keys. */
const profileArbitrary = fc.constantFrom(
  ...PROFILES,
  'CHERRY',
  'CHERRY',
  'OEM',
  'OEM',
  'XDA',
  'KAM',
);

const KIT_LEGENDS = [...new Set(createKitCaps(KIT_TYPES).map((cap) => cap.legend))];

function createCapArbitrary(legends, minRow, maxRow) {
  return fc
    .record({
      legend: fc.constantFrom(...legends),
      row: fc.integer({ min: minRow, max: maxRow }),
      widthU: fc.constantFrom(1, 1, 1, 1, 1, 1.25),
      shape: fc.constantFrom('STANDARD', 'STANDARD', 'STANDARD', 'STANDARD', 'BAR'),
      count: fc.constantFrom(1, 1, 2),
    })
    .map(({ legend, row, ...overrides }) => buildCap(legend, row, overrides));
}

/** A preset keyboard and up to five kit-based sets with lost and added caps. */
export const collectionArbitrary = fc
  .record({
    preset: fc.constantFrom(...ALL_PRESETS),
    profile: profileArbitrary,
    slackMm: slackArbitrary,
    setOptions: fc.array(
      fc.record({
        kitTypes: fc.subarray([...KIT_TYPES]),
        otherProfile: fc.option(profileArbitrary, { freq: 2 }),
        stem: fc.constantFrom('MX', 'MX', 'MX', 'MX', 'MX', 'ALPS'),
        enabled: fc.constantFrom(true, true, false),
        omittedLegends: fc.subarray(KIT_LEGENDS, { maxLength: 8 }),
        extraCaps: fc.array(createCapArbitrary(['', '', 'E', 'End', 'Art'], 0, 5), {
          maxLength: 4,
        }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
  })
  .map(({ preset, profile, slackMm, setOptions }) => ({
    keyboard: buildKeyboard({ ...preset, profile, slackMm }),
    slackMm,
    sets: setOptions.map(({ kitTypes, otherProfile, ...options }, index) =>
      buildSet(`Set ${index}`, kitTypes, { ...options, profile: otherProfile ?? profile }),
    ),
  }));

/** At most six keys and nine cap lines: small enough for exhaustive search. */
export const smallBoardArbitrary = fc
  .record({
    profile: profileArbitrary,
    slackMm: slackArbitrary,
    keys: fc.array(createCapArbitrary(['A', 'B', 'C', 'D'], 2, 5), { minLength: 2, maxLength: 6 }),
    setOptions: fc.array(
      fc.record({
        otherProfile: fc.option(profileArbitrary, { freq: 3 }),
        extraCaps: fc.array(createCapArbitrary(['', 'A', 'B', 'X', 'Y'], 2, 5), {
          minLength: 1,
          maxLength: 3,
        }),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  })
  .map(({ profile, slackMm, keys, setOptions }) => ({
    slackMm,
    keyboard: buildKeyboard({
      profile,
      slackMm,
      positions: [...keys]
        .sort((left, right) => left.row - right.row)
        .map(({ legend, row, widthU, shape }, index) => ({
          id: `key${index}`,
          keyboardId: 'board',
          label: legend,
          row,
          widthU,
          shape,
          x: index * 2,
          y: row,
        })),
    }),
    sets: setOptions.map(({ otherProfile, extraCaps }, index) =>
      buildSet(`Set ${index}`, [], { extraCaps, profile: otherProfile ?? profile }),
    ),
  }));

export function toggleSet(sets, toggledSet) {
  return sets.map((set) => (set.id === toggledSet.id ? { ...set, enabled: !set.enabled } : set));
}
