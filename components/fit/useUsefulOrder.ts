import { useMemo, useState } from 'react';

import { LONG_LIST_LENGTH } from '@/components/toggle/useSetFilter';
import { sortByUsefulness } from '@/services/fit/usefulness';
import type { Fit, FreeFix } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

interface Ranking {
  fit: Fit;
  freeFixes: readonly FreeFix[] | undefined;
  viewKey: unknown;
}

/** True if the fits' inputs differ in nothing but `enabled` flags. */
function differsOnlyByToggles(left: Fit, right: Fit): boolean {
  return (
    left.keyboard === right.keyboard &&
    left.sets.length === right.sets.length &&
    left.sets.every((set, index) => set.caps === right.sets[index].caps)
  );
}

/**
 * Returns `fit.sets`, with the useful ones first if the list is long. Toggles keep the order, so
 * that rows stay under the finger; any other change, or a new `viewKey`, ranks the sets again.
 */
export function useUsefulOrder(
  fit: Fit,
  freeFixes: readonly FreeFix[] | undefined,
  viewKey: unknown,
): readonly KeycapSet[] {
  const [ranking, setRanking] = useState<Ranking>({ fit, freeFixes, viewKey });
  const hasNewFixes = ranking.fit === fit && ranking.freeFixes !== freeFixes;
  const isStale =
    hasNewFixes || ranking.viewKey !== viewKey || !differsOnlyByToggles(ranking.fit, fit);
  if (isStale) setRanking({ fit, freeFixes, viewKey });

  const rankedSets = useMemo(
    () => sortByUsefulness(ranking.fit, ranking.freeFixes ?? []),
    [ranking],
  );
  return useMemo(() => {
    if (fit.sets.length < LONG_LIST_LENGTH) return fit.sets;
    const setsById = new Map(fit.sets.map((set) => [set.id, set]));
    return rankedSets.flatMap(({ id }) => setsById.get(id) ?? []);
  }, [fit.sets, rankedSets]);
}
