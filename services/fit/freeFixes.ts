import { convertToTenths } from '@/services/catalog/profiles';
import type { EnableSetFix, Fit, FitResult, FreeFix, RaiseSlackFix } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';
import { MAX_SLACK_TENTHS } from '@/types/limits';
import type { Task } from '@/types/task';

import { listUsableSets } from './computeFit';
import { countResults, listAssignedResults, listMissingPositions } from './fitCounts';
import { reduceToAssignedCaps, refitIncompleteWidths } from './refit';

function measureFill(
  fit: Fit,
  refitResults: FitResult[],
): Pick<FreeFix, 'filledCount' | 'filledResults'> {
  const missingPositions = new Set(listMissingPositions(fit.results));
  return {
    filledCount: missingPositions.size - countResults(refitResults).MISSING,
    filledResults: listAssignedResults(refitResults).filter(({ position }) =>
      missingPositions.has(position),
    ),
  };
}

/** The effect of enabling `set`, which must be a disabled member of `fit.sets` with its stem. */
export function evaluateEnablingSet(fit: Fit, set: KeycapSet): EnableSetFix {
  const setsById = new Map(
    [...reduceToAssignedCaps(fit), set].map((member) => [member.id, member]),
  );
  const usableSets = fit.sets.flatMap(({ id }) => setsById.get(id) ?? []);
  const refitResults = refitIncompleteWidths(fit, usableSets, fit.slackMm);
  return { kind: 'ENABLE_SET', set, ...measureFill(fit, refitResults) };
}

/** The disabled sets that would fill MISSING keys, the most effective first. */
function* findEnableSetFixes(fit: Fit): Task<EnableSetFix[]> {
  const fixes: EnableSetFix[] = [];
  for (const set of fit.sets) {
    if (set.enabled || set.stem !== fit.keyboard.stem) continue;
    const fix = evaluateEnablingSet(fit, set);
    if (fix.filledCount > 0) fixes.push(fix);
    yield;
  }
  return fixes.sort((left, right) => right.filledCount - left.filledCount);
}

/** Each higher slack that fills more MISSING keys than every lower one, in ascending order. */
function* findRaiseSlackFixes(fit: Fit): Task<RaiseSlackFix[]> {
  const usableSets = listUsableSets(fit.keyboard, fit.sets);
  function evaluateSlack(slackTenths: number): RaiseSlackFix {
    const slackMm = slackTenths / 10;
    const refitResults = refitIncompleteWidths(fit, usableSets, slackMm);
    return { kind: 'RAISE_SLACK', slackMm, ...measureFill(fit, refitResults) };
  }

  const fixes: RaiseSlackFix[] = [];
  const maxFilledCount = evaluateSlack(MAX_SLACK_TENTHS).filledCount;
  let filledCount = 0;
  for (let tenths = convertToTenths(fit.slackMm) + 1; filledCount < maxFilledCount; tenths++) {
    yield;
    const fix = evaluateSlack(tenths);
    if (fix.filledCount > filledCount) fixes.push(fix);
    filledCount = fix.filledCount;
  }
  return fixes;
}

export function* findFreeFixes(fit: Fit): Task<FreeFix[]> {
  if (countResults(fit.results).MISSING === 0) return [];
  return [...(yield* findEnableSetFixes(fit)), ...(yield* findRaiseSlackFixes(fit))];
}
