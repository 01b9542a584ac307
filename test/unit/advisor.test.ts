import { advise, findLegendKit } from '@/services/advisor/advise';
import { computeFit } from '@/services/fit/computeFit';
import { runTask } from '@/services/tasks/runTask';
import { KIT_TYPES, PROFILES } from '@/types/catalog';

import { checkProperty, collectionArbitrary } from '../support/arbitraries';
import { buildKeyboard, buildSet, KITS_104, KITS_60, KITS_TKL } from '../support/builders';
import { computePlainAdvice } from '../support/plainAdvice';

const ISO_TKL = buildKeyboard({ layout: 'TKL', standard: 'ISO' });
const listAdvisedKits = (keyboard, ...sets) => advise(keyboard, sets, 0.5).map(({ kits }) => kits);

test('advice equals a plain search of all subsets', () => {
  checkProperty(
    collectionArbitrary,
    ({ keyboard, sets, slackMm }) => {
      expect(advise(keyboard, sets, slackMm)).toMatchObject(
        computePlainAdvice(keyboard, sets, slackMm),
      );
    },
    30,
  );
});

test('a complete fit gets no suggestion', () => {
  expect(listAdvisedKits(buildKeyboard(), buildSet('Set', KITS_60))).toEqual([]);
});

test.each(PROFILES)('a %s ISO TKL needs the ISO kit alone', (profile) => {
  expect(listAdvisedKits({ ...ISO_TKL, profile }, buildSet('Set', KITS_TKL, { profile }))).toEqual([
    ['ISO'],
  ]);
});

test('an ISO TKL with every other kit needs the ISO kit alone', () => {
  expect(
    listAdvisedKits(
      ISO_TKL,
      buildSet(
        'Set',
        KIT_TYPES.filter((kit) => kit !== 'ISO'),
      ),
    ),
  ).toEqual([['ISO']]);
});

test('a Tsangan 65% needs TSANGAN_WKL, and SPACEBARS covers one key', () => {
  const keyboard = buildKeyboard({ layout: '65', bottomRow: 'TSANGAN' });
  expect(advise(keyboard, [buildSet('Set', [...KITS_TKL, 'EXTENSIONS'])], 0.5)).toMatchObject([
    { kits: ['TSANGAN_WKL'], coveredCount: 4 },
    { kits: ['SPACEBARS'], coveredCount: 1 },
  ]);
});

test.each(['CHERRY', 'DSA'])('a %s 104 on a 65%% needs EXTENSIONS, then FORTIES', (profile) => {
  expect(
    listAdvisedKits(
      buildKeyboard({ layout: '65', profile }),
      buildSet('Set', KITS_104, { profile }),
    ),
  ).toEqual([['EXTENSIONS'], ['FORTIES']]);
});

test('for a lost E, the kit with the right legend follows the smallest', () => {
  const suggestions = advise(
    buildKeyboard(),
    [buildSet('Set', KITS_60, { omittedLegends: ['E'] })],
    0.5,
  );
  expect(suggestions.slice(0, 2)).toMatchObject([
    { kits: ['NOVELTIES'], standInCount: 1 },
    { kits: ['ALPHAS_EXTRA'], standInCount: 0, isLegendAlternative: true },
  ]);
});

test.each([{ profile: 'SA' }, { enabled: false }, { stem: 'ALPS' }, { omittedLegends: ['Enter'] }])(
  'an ISO kit with %j does not count as owned',
  (options) => {
    expect(
      listAdvisedKits(ISO_TKL, buildSet('Set', KITS_TKL), buildSet('Kit', ['ISO'], options)),
    ).toEqual([['ISO']]);
  },
);

test('a complete fit with stand-ins names the kit that replaces most of them', () => {
  const fit = computeFit(
    buildKeyboard({ layout: '65' }),
    [buildSet('Set', [...KITS_104, 'FORTIES'])],
    0.5,
  );
  expect(runTask(findLegendKit(fit))).toEqual({ kitType: 'EXTENSIONS', replacedCount: 3 });
});
