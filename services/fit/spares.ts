import { countCaps } from '@/services/catalog/caps';
import type { Fit } from '@/types/fit';
import type { Cap, KeycapSet } from '@/types/keycapSet';

import { listUsableSets } from './computeFit';
import { countSuppliedCaps, countUsesByCapId } from './fitCounts';

/** The unassigned caps of a usable `set`. Each cap's `count` is the number left over. */
export function listSpareCaps(fit: Fit, set: KeycapSet): Cap[] {
  const useCounts = countUsesByCapId(fit);
  return set.caps
    .map((cap) => ({ ...cap, count: cap.count - (useCounts[cap.id] ?? 0) }))
    .filter((cap) => cap.count > 0);
}

export function countSpareCaps(fit: Fit, set: KeycapSet): number {
  return countCaps(set.caps) - countSuppliedCaps(fit, set.id);
}

export function listSetsWithSpares(fit: Fit): KeycapSet[] {
  return listUsableSets(fit.keyboard, fit.sets).filter((set) => countSpareCaps(fit, set) > 0);
}
