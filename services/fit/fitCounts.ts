import { countBy, uniq } from 'es-toolkit';

import { memoizeWeak } from '@/services/memoizeWeak';
import type { AssignedResult, Fit, FitCounts, FitResult } from '@/types/fit';
import type { Position } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

export function countResults(results: readonly FitResult[]): FitCounts {
  const counts = { EXACT: 0, NEIGHBOUR: 0, MISSING: 0, standIns: 0, total: results.length };
  for (const { state, isStandIn } of results) {
    counts[state] += 1;
    if (isStandIn) counts.standIns += 1;
  }
  return counts;
}

export function listAssignedResults(results: readonly FitResult[]): AssignedResult[] {
  return results.filter((result) => result.state !== 'MISSING');
}

export function listStandIns(results: readonly FitResult[]): AssignedResult[] {
  return listAssignedResults(results).filter((result) => result.isStandIn);
}

export function listNeighbours(results: readonly FitResult[]): AssignedResult[] {
  return listAssignedResults(results).filter((result) => result.state === 'NEIGHBOUR');
}

export function listMissingPositions(results: readonly FitResult[]): Position[] {
  return results.filter((result) => result.state === 'MISSING').map((result) => result.position);
}

/** MISSING keys, then neighbours, then exact stand-ins, each in reading order. */
export function listProblemResults(results: readonly FitResult[]): FitResult[] {
  const missingResults = results.filter((result) => result.state === 'MISSING');
  return uniq([...missingResults, ...listNeighbours(results), ...listStandIns(results)]);
}

type CountsById = Partial<Record<string, number>>;

export const countUsesByCapId = memoizeWeak((fit: Fit): CountsById =>
  countBy(listAssignedResults(fit.results), (result) => result.capId),
);

const countUsesBySetId = memoizeWeak((fit: Fit): CountsById =>
  countBy(listAssignedResults(fit.results), (result) => result.sourceSet.id),
);

export function countSuppliedCaps(fit: Fit, setId: string): number {
  return countUsesBySetId(fit)[setId] ?? 0;
}

export function listSupplyingSets(fit: Fit): KeycapSet[] {
  return fit.sets.filter((set) => countSuppliedCaps(fit, set.id) > 0);
}
