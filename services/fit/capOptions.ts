import { BLANK_LEGEND_KEY } from '@/services/catalog/legends';

import { findFreeCap, findSubstituteCap, type PoolCap } from './capPool';
import { MISSING_COST } from './costs';
import type { Candidates, FitKey } from './fitKeys';

/** An unused cap and its cost on a key. A null `cap` leaves the key MISSING. */
export interface CapOption {
  cap: PoolCap | null;
  cost: number;
}

const MISSING_OPTION: CapOption = { cap: null, cost: MISSING_COST };

/** The cost of `cap` on a key that has its legend. */
export function getOwnLegendCost({ matchesByGroupIndex }: Candidates, cap: PoolCap): number {
  return (matchesByGroupIndex[cap.groupIndex]?.costs.ownLegend ?? Infinity) + cap.rank;
}

/** The cost of `cap` as a blank or a stand-in, which is the same for every key of a class. */
export function getOtherLegendCost(
  { matchesByGroupIndex }: Candidates,
  cap: PoolCap | null,
): number {
  if (!cap) return MISSING_COST;
  const costs = matchesByGroupIndex[cap.groupIndex]?.costs;
  if (!costs) return Infinity;
  return (cap.legendKey === BLANK_LEGEND_KEY ? costs.blank : costs.standIn) + cap.rank;
}

export function findOwnLegendOption({ candidates, legendKey }: FitKey): CapOption {
  let option = MISSING_OPTION;
  for (const { group, costs } of candidates.matches) {
    if (costs.ownLegend > option.cost) break;
    const cap = findFreeCap(group, legendKey);
    const cost = cap ? getOwnLegendCost(candidates, cap) : Infinity;
    if (cost < option.cost) option = { cap, cost };
  }
  return option;
}

export function findOtherLegendOption(candidates: Candidates): CapOption {
  let option = MISSING_OPTION;
  for (const { group, costs } of candidates.matches) {
    if (costs.blank > option.cost) break;
    const cap = findSubstituteCap(group);
    const cost = getOtherLegendCost(candidates, cap);
    if (cost < option.cost) option = { cap, cost };
  }
  return option;
}
