import { sumBy } from 'es-toolkit';

import { countCaps } from '@/services/catalog/caps';
import { computeFit, listUsableSets } from '@/services/fit/computeFit';
import { countResults, countSuppliedCaps, listNeighbours } from '@/services/fit/fitCounts';
import { findFreeFixes } from '@/services/fit/freeFixes';
import { listSetsWithSpares, listSpareCaps } from '@/services/fit/spares';
import { previewToggle } from '@/services/fit/togglePreview';
import { computeVerdict } from '@/services/fit/verdict';
import { runTask } from '@/services/tasks/runTask';

import {
  checkProperty,
  collectionArbitrary,
  smallBoardArbitrary,
  toggleSet,
} from '../support/arbitraries';
import { computeBruteForceFit } from '../support/bruteForceFit';

const countFit = (keyboard, sets, slackMm) =>
  countResults(computeFit(keyboard, sets, slackMm).results);
const listCapIds = (fit) => fit.results.map((result) => result.capId);

test('the assignment equals an exhaustive search on small boards', () => {
  checkProperty(
    smallBoardArbitrary,
    ({ keyboard, sets, slackMm }) => {
      const { results } = computeFit(keyboard, sets, slackMm);
      expect(results.map(({ state, capId }) => ({ state, capId }))).toEqual(
        computeBruteForceFit(keyboard, sets, slackMm),
      );
    },
    3000,
  );
});

test('no cap is used more often than its count', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const capIds = listCapIds(computeFit(keyboard, sets, slackMm));
    const overusedCaps = sets
      .flatMap((set) => set.caps)
      .filter((cap) => capIds.filter((id) => id === cap.id).length > cap.count);
    expect(overusedCaps).toEqual([]);
  });
});

test('assigned and spare caps add up to the usable sets', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const fit = computeFit(keyboard, sets, slackMm);
    const spareCount = sumBy(listSetsWithSpares(fit), (set) => countCaps(listSpareCaps(fit, set)));
    const usableCount = sumBy(listUsableSets(keyboard, sets), (set) => countCaps(set.caps));
    expect(listCapIds(fit).filter(Boolean).length + spareCount).toBe(usableCount);
  });
});

test('more slack never adds a missing key and never changes the exact count', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const before = countFit(keyboard, sets, slackMm / 2);
    const after = countFit(keyboard, sets, slackMm);
    expect(after.MISSING).toBeLessThanOrEqual(before.MISSING);
    expect(after.EXACT).toBe(before.EXACT);
  });
});

test('more slack that improves nothing moves no cap', () => {
  const summarizeQuality = (fit) =>
    JSON.stringify([
      countResults(fit.results),
      sumBy(listNeighbours(fit.results), (result) => Math.round(result.heightDiffMm * 10)),
      fit.results.filter((result) => result.cap?.legend === '').length,
      fit.sets.map((set) => countSuppliedCaps(fit, set.id)),
    ]);
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const before = computeFit(keyboard, sets, slackMm);
    const after = computeFit(keyboard, sets, 2);
    const isQualityEqual = summarizeQuality(before) === summarizeQuality(after);
    expect(String(listCapIds(before)) === String(listCapIds(after))).toBe(isQualityEqual);
  });
});

test('enabling a set never adds a missing key and never loses an exact one', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const before = countFit(keyboard, sets, slackMm);
    const after = countFit(
      keyboard,
      sets.map((set) => ({ ...set, enabled: true })),
      slackMm,
    );
    expect(after.MISSING).toBeLessThanOrEqual(before.MISSING);
    expect(after.EXACT).toBeGreaterThanOrEqual(before.EXACT);
  });
});

test('toggling a set twice gives the same results', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const expected = listCapIds(computeFit(keyboard, sets, slackMm));
    const toggledSets = toggleSet(sets, sets[0]);
    computeFit(keyboard, toggledSets, slackMm);
    expect(listCapIds(computeFit(keyboard, toggleSet(toggledSets, sets[0]), slackMm))).toEqual(
      expected,
    );
  });
});

test('removing the sets that supply nothing moves no cap', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const fit = computeFit(keyboard, sets, slackMm);
    const supplyingSets = sets.filter((set) => countSuppliedCaps(fit, set.id) > 0);
    expect(listCapIds(computeFit(keyboard, supplyingSets, slackMm))).toEqual(listCapIds(fit));
  });
});

test('every toggle preview equals what the toggle does', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const fit = computeFit(keyboard, sets, slackMm);
    const missingCount = countResults(fit.results).MISSING;
    for (const set of sets) {
      const change = set.enabled ? previewToggle(fit, set) : -previewToggle(fit, set);
      expect(missingCount + change).toBe(countFit(keyboard, toggleSet(sets, set), slackMm).MISSING);
    }
  });
});

test('every free fix fills the number of keys that it states', () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    const fit = computeFit(keyboard, sets, slackMm);
    for (const fix of runTask(findFreeFixes(fit))) {
      const after =
        fix.kind === 'ENABLE_SET'
          ? countFit(keyboard, toggleSet(sets, fix.set), slackMm)
          : countFit(keyboard, sets, fix.slackMm);
      expect(countResults(fit.results).MISSING - after.MISSING).toBe(fix.filledCount);
    }
  });
});

test("every verdict equals the set's own fit", () => {
  checkProperty(collectionArbitrary, ({ keyboard, sets, slackMm }) => {
    for (const set of sets) {
      const counts = countFit(
        { ...keyboard, profile: set.profile },
        [{ ...set, enabled: true }],
        slackMm,
      );
      const otherProfile = set.profile === keyboard.profile ? null : set.profile;
      expect(computeVerdict(keyboard, set)).toEqual(
        set.stem === keyboard.stem
          ? { kind: 'JUDGED', counts, otherProfile }
          : { kind: 'STEM_MISMATCH' },
      );
    }
  });
});
