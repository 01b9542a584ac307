import type { Fit } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

import { computeFit } from './computeFit';
import { countResults, countSuppliedCaps } from './fitCounts';
import { evaluateEnablingSet } from './freeFixes';

/** The number of keys that toggling `set`, a member of `fit.sets`, would fill (on) or lose (off). */
export function previewToggle(fit: Fit, set: KeycapSet): number {
  if (set.stem !== fit.keyboard.stem) return 0;
  if (!set.enabled) return evaluateEnablingSet(fit, set).filledCount;
  if (countSuppliedCaps(fit, set.id) === 0) return 0;

  const otherSets = fit.sets.filter(({ id }) => id !== set.id);
  const { results } = computeFit(fit.keyboard, otherSets, fit.slackMm);
  return countResults(results).MISSING - countResults(fit.results).MISSING;
}
