import { computeFit } from '@/services/fit/computeFit';
import { buildPullRun } from '@/services/pullRun/buildPullRun';
import { computeFingerprint } from '@/services/pullRun/fingerprint';

import {
  ALL_PRESETS,
  buildCap,
  buildKeyboard,
  buildSet,
  KITS_104,
  KITS_60,
} from '../support/builders';

describe.each(ALL_PRESETS)('$layout $standard $bottomRow', (preset) => {
  const fit = computeFit(buildKeyboard(preset), [buildSet('Olive', KITS_104)], 0.5);
  const listStepIds = (...tools) =>
    buildPullRun(fit)
      .filter(({ tool }) => tools.includes(tool))
      .flatMap((step) => step.positionIds)
      .sort();
  const listIds = (positions) => positions.map(({ id }) => id).sort();
  const stabilizedIds = listIds(
    fit.positions.filter(
      ({ widthU, shape }) => widthU >= 2 || shape === 'TALL' || shape === 'ISO_ENTER',
    ),
  );

  test('removes every position once', () => {
    expect(listStepIds('WIRE_PULLER', 'RING_PULLER')).toEqual(listIds(fit.positions));
  });

  test.each(['WIRE_PULLER', 'STABILIZER_CHECK'])(
    'uses %s on exactly the stabilized keys',
    (tool) => {
      expect(listStepIds(tool)).toEqual(stabilizedIds);
    },
  );

  test('installs every position once', () => {
    expect(listStepIds('HAND')).toEqual(listIds(fit.positions));
  });
});

describe('a run from two sets', () => {
  const sets = [
    buildSet('Olive', KITS_60, { omittedLegends: ['E', 'Tab'] }),
    buildSet('Spare', [], { extraCaps: [buildCap('F', 3)] }),
  ];
  const steps = buildPullRun(computeFit(buildKeyboard(), sets, 0.6));

  test('has the four phases in order', () => {
    const phases = steps
      .map(({ tool }) => tool)
      .filter((tool, index, tools) => tool !== tools[index - 1]);
    expect(phases).toEqual(['WIRE_PULLER', 'RING_PULLER', 'STABILIZER_CHECK', 'HAND']);
  });

  test('mentions once that a wire puller is gentler', () => {
    expect(
      steps.flatMap(({ notes }) => notes).filter((note) => note.includes('gentler')),
    ).toHaveLength(1);
  });

  test('names sources, neighbours, stand-ins and missing keys in the install step', () => {
    expect(steps.find(({ title }) => title === 'Install the top row').notes).toEqual([
      'From Olive: 12 caps',
      'From Spare: F',
      'E takes a home-row cap, 0.6 mm lower',
      'F stands in for E',
      'Missing, so the old cap goes back on: Tab (1.5U)',
    ]);
  });
});

describe('the fingerprint', () => {
  const getFingerprint = (set, slackMm = 0.5) =>
    computeFingerprint(computeFit(buildKeyboard(), [set], slackMm));
  const original = getFingerprint(buildSet('Olive', KITS_60));

  test('ignores slack that changes no key', () => {
    expect(getFingerprint(buildSet('Olive', KITS_60), 2)).toBe(original);
  });

  test('ignores a rename and added spares', () => {
    expect(getFingerprint(buildSet('Moss', ['NUMPAD', ...KITS_60], { id: 'Olive' }))).toBe(
      original,
    );
  });

  test('changes when the caps come from another set', () => {
    expect(getFingerprint(buildSet('Moss', KITS_60))).not.toBe(original);
  });
});
