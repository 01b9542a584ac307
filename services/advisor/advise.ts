import { without } from 'es-toolkit';

import { computeFit } from '@/services/fit/computeFit';
import { countResults } from '@/services/fit/fitCounts';
import { runTask } from '@/services/tasks/runTask';
import type { LegendKit, Suggestion } from '@/types/advice';
import type { Fit } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';
import type { Task } from '@/types/task';

import { createKitEvaluator, type KitEvaluator } from './kitEvaluator';
import { compareSubsetSizes, listKitSubsets, listUnownedKits, type KitSubset } from './kitSubsets';

const MAX_SUGGESTION_COUNT = 3;

interface Candidate {
  subset: KitSubset;
  coveredCount: number;
}

function isDominatedBy(candidate: Candidate, other: Candidate): boolean {
  return (
    candidate.coveredCount < other.coveredCount &&
    compareSubsetSizes(candidate.subset, other.subset) >= 0
  );
}

/**
 * The best subsets in which every kit is needed and that no other subset dominates. Subsets are
 * tried in descending order of their coverage bound, so most are never refitted.
 */
function* rankSubsets(subsets: KitSubset[], evaluator: KitEvaluator): Task<KitSubset[]> {
  const { getCoverageBound, countCovered, countStandIns } = evaluator;
  const compareCandidates = (left: Candidate, right: Candidate): number =>
    right.coveredCount - left.coveredCount ||
    compareSubsetSizes(left.subset, right.subset) ||
    countStandIns(left.subset.kits) - countStandIns(right.subset.kits) ||
    subsets.indexOf(left.subset) - subsets.indexOf(right.subset);
  const bounds = subsets
    .map((subset) => ({ subset, coveredCount: getCoverageBound(subset.kits) }))
    .sort((left, right) => right.coveredCount - left.coveredCount);

  let ranked: Candidate[] = [];
  for (const bound of bounds) {
    if (bound.coveredCount < (ranked.at(MAX_SUGGESTION_COUNT - 1)?.coveredCount ?? 1)) break;
    if (ranked.some((other) => isDominatedBy(bound, other))) continue;
    yield;
    const { kits } = bound.subset;
    const candidate = { ...bound, coveredCount: countCovered(kits) };
    if (ranked.some((other) => isDominatedBy(candidate, other))) continue;
    if (kits.some((kit) => countCovered(without(kits, kit)) === candidate.coveredCount)) continue;
    ranked = [...ranked.filter((other) => !isDominatedBy(other, candidate)), candidate].sort(
      compareCandidates,
    );
  }
  return ranked.slice(0, MAX_SUGGESTION_COUNT).map(({ subset }) => subset);
}

/** The smallest subset with the fewest stand-ins at `base`'s coverage, if it improves on `base`. */
function* findLegendAlternative(
  base: KitSubset,
  subsets: KitSubset[],
  evaluator: KitEvaluator,
): Task<KitSubset | null> {
  const { getCoverageBound, countCovered, countStandIns } = evaluator;
  const coveredCount = countCovered(base.kits);
  let fewestStandIns = countStandIns(base.kits);
  let alternative: KitSubset | null = null;
  for (const subset of subsets) {
    const { kits } = subset;
    if (fewestStandIns === 0) break;
    if (getCoverageBound(kits) < coveredCount) continue;
    yield;
    if (countCovered(kits) < coveredCount || countStandIns(kits) >= fewestStandIns) continue;
    fewestStandIns = countStandIns(kits);
    alternative = subset;
  }
  return alternative;
}

export function* findSuggestions(fit: Fit): Task<Suggestion[]> {
  if (countResults(fit.results).MISSING === 0) return [];
  const evaluator = createKitEvaluator(fit);
  const subsets = listKitSubsets(listUnownedKits(fit));
  const [first, ...others] = yield* rankSubsets(subsets, evaluator);
  if (!first) return [];

  const alternative = yield* findLegendAlternative(first, subsets, evaluator);
  const orderedSubsets = alternative
    ? [first, alternative, ...without(others, alternative)]
    : [first, ...others];
  return orderedSubsets.slice(0, MAX_SUGGESTION_COUNT).map((subset) => {
    const results = evaluator.refitBoard(subset.kits);
    return {
      ...subset,
      coveredCount: evaluator.countCovered(subset.kits),
      standInCount: countResults(results).standIns,
      isLegendAlternative: subset === alternative,
      coveredPositionIds: results
        .filter(({ state }, index) => state !== 'MISSING' && fit.results[index].state === 'MISSING')
        .map(({ positionId }) => positionId),
      results,
    };
  });
}

/** The single kit that would replace the most stand-ins in `fit`, if any would. */
export function* findLegendKit(fit: Fit): Task<LegendKit | null> {
  const evaluator = createKitEvaluator(fit);
  const singleKits = listKitSubsets(listUnownedKits(fit)).filter(({ kits }) => kits.length === 1);
  const best = yield* findLegendAlternative({ kits: [], capCount: 0 }, singleKits, evaluator);
  if (!best) return null;
  return {
    kitType: best.kits[0],
    replacedCount: evaluator.countStandIns([]) - evaluator.countStandIns(best.kits),
  };
}

/** Up to three purchases that fill MISSING keys, by the rules in docs/fit-rules.md. */
export function advise(
  keyboard: Keyboard,
  sets: readonly KeycapSet[],
  slackMm: number,
): Suggestion[] {
  return runTask(findSuggestions(computeFit(keyboard, sets, slackMm)));
}
