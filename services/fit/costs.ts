import type { FitState } from '@/types/fit';

import type { ClassMatch } from './matchRules';

// The assignment's lexicographic objective as one integer cost. From the lowest priority up: cap
// rank, height, blanks, own legends, MISSING, EXACT. Each weight exceeds the most that one
// alternating path over 150 keys can change the lower terms. Such a path replaces at most one cap
// and changes the MISSING count by at most one, which keeps every sum below 2^53.
const HEIGHT_TENTH_WEIGHT = 2 ** 20;
const STAND_IN_WEIGHT = 2 ** 32;
const OTHER_LEGEND_WEIGHT = 2 ** 40;
const MISSING_WEIGHT = 2 ** 48;
const INEXACT_WEIGHT = 2 ** 49;

export const MISSING_COST = INEXACT_WEIGHT + MISSING_WEIGHT + OTHER_LEGEND_WEIGHT + STAND_IN_WEIGHT;

/** Costs before the cap's rank is added. Infinity when the cap cannot go on the key. */
export interface MatchCosts {
  ownLegend: number;
  blank: number;
  standIn: number;
}

function getStateCost(state: FitState, offsetTenths: number): number {
  if (state === 'MISSING') return Infinity;
  return state === 'EXACT' ? 0 : INEXACT_WEIGHT + Math.abs(offsetTenths) * HEIGHT_TENTH_WEIGHT;
}

export function computeCosts({ state, standInState, offsetTenths }: ClassMatch): MatchCosts {
  const ownLegend = getStateCost(state, offsetTenths);
  return {
    ownLegend,
    blank: ownLegend + OTHER_LEGEND_WEIGHT,
    standIn: getStateCost(standInState, offsetTenths) + OTHER_LEGEND_WEIGHT + STAND_IN_WEIGHT,
  };
}

/** Extracts the NEIGHBOUR height difference from `cost`; 0 for EXACT and MISSING. */
export function getRequiredSlackTenths(cost: number): number {
  return Math.floor((cost % STAND_IN_WEIGHT) / HEIGHT_TENTH_WEIGHT);
}
