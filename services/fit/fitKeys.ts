import { getLegendKey } from '@/services/catalog/legends';
import type { Position } from '@/types/keyboard';

import type { CapGroup, PoolCap } from './capPool';
import { computeCosts, type MatchCosts } from './costs';
import { matchClasses, type ClassMatch, type FitTarget } from './matchRules';

export interface GroupMatch {
  group: CapGroup;
  match: ClassMatch;
  costs: MatchCosts;
}

/** Shared by the keys of one row and shape. */
export interface Candidates {
  /** The groups whose caps can go on the key, cheapest first. */
  matches: GroupMatch[];
  matchesByGroupIndex: (GroupMatch | null)[];
}

/** One position during a fit. */
export interface FitKey {
  candidates: Candidates;
  position: Position;
  legendKey: string;
  assignedCap: PoolCap | null;
}

function findCandidates(position: Position, groups: CapGroup[], target: FitTarget): Candidates {
  const matchesByGroupIndex = groups.map((group) => {
    const match = matchClasses(group, position, target);
    return match && { group, match, costs: computeCosts(match) };
  });
  const matches = matchesByGroupIndex
    .filter((groupMatch) => groupMatch !== null)
    .sort((left, right) => left.costs.ownLegend - right.costs.ownLegend);
  return { matches, matchesByGroupIndex };
}

export function createFitKeys(
  positions: Position[],
  groups: CapGroup[],
  target: FitTarget,
): FitKey[] {
  const candidatesByKeyClass: Record<string, Candidates> = {};
  return positions.map((position) => {
    const keyClass = position.row + position.shape;
    const candidates = (candidatesByKeyClass[keyClass] ??= findCandidates(
      position,
      groups,
      target,
    ));
    const legendKey = getLegendKey(position.label);
    return { position, legendKey, candidates, assignedCap: null };
  });
}
