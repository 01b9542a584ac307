import { orderBy } from 'es-toolkit';

import type { Fit, FreeFix } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

import { countSuppliedCaps } from './fitCounts';

/** Suppliers first, then sets that would fill keys, then those of the board's stem and profile. */
export function sortByUsefulness(fit: Fit, freeFixes: readonly FreeFix[]): KeycapSet[] {
  const filledCounts = new Map(
    freeFixes
      .filter((fix) => fix.kind === 'ENABLE_SET')
      .map((fix) => [fix.set.id, fix.filledCount]),
  );
  const scoredSets = fit.sets.map((set) => ({
    set,
    suppliedCount: countSuppliedCaps(fit, set.id),
    filledCount: filledCounts.get(set.id) ?? 0,
    hasStem: set.stem === fit.keyboard.stem,
    hasProfile: set.profile === fit.keyboard.profile,
  }));
  return orderBy(
    scoredSets,
    ['suppliedCount', 'filledCount', 'hasStem', 'hasProfile'],
    ['desc'],
  ).map(({ set }) => set);
}
