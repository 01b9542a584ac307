import { BLANK_LEGEND_KEY } from '@/services/catalog/legends';

import { findFreeCap, findSubstituteCap, type PoolCap } from './capPool';
import { MISSING_COST } from './costs';
import type { Candidates, FitKey } from './fitKeys';

/** An unused cap and its cost on a key. A null `cap` leaves the key MISSING. */
export interface CapOffer {
  cap: PoolCap | null;
  cost: number;
}

const MISSING_OFFER: CapOffer = { cap: null, cost: MISSING_COST };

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

export function findOwnLegendOffer({ candidates, legendKey }: FitKey): CapOffer {
  let offer = MISSING_OFFER;
  for (const { group, costs } of candidates.matches) {
    if (costs.ownLegend > offer.cost) break;
    const cap = findFreeCap(group, legendKey);
    const cost = cap ? getOwnLegendCost(candidates, cap) : Infinity;
    if (cost < offer.cost) offer = { cap, cost };
  }
  return offer;
}

export function findOtherLegendOffer(candidates: Candidates): CapOffer {
  let offer = MISSING_OFFER;
  for (const { group, costs } of candidates.matches) {
    if (costs.blank > offer.cost) break;
    const cap = findSubstituteCap(group);
    const cost = getOtherLegendCost(candidates, cap);
    if (cost < offer.cost) offer = { cap, cost };
  }
  return offer;
}
