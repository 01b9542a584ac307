import { BLANK_LEGEND_KEY } from '@/services/catalog/legends';
import type { FitResult } from '@/types/fit';
import type { Position } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { createAssignmentGraph } from './assignmentGraph';
import { getWidthKey } from './capIndex';
import { createCapGroups, findFreeCap, type PoolCap } from './capPool';
import { createFitKeys, type FitKey, type GroupMatch } from './fitKeys';
import type { FitTarget } from './matchRules';
import { findMinimumCostMatching } from './minimumCostMatching';
import { breakTies } from './tieBreak';

function isPreferredCap(cap: PoolCap, other: PoolCap | null): boolean {
  if (!other) return true;
  return (cap.setRank - other.setRank || cap.cap.row - other.cap.row || cap.rank - other.rank) < 0;
}

/** Gives each open key, in reading order, a cap with its legend from an eligible group. */
function assignOwnLegends(
  keys: FitKey[],
  isEligible: (groupMatch: GroupMatch, key: FitKey) => boolean,
): void {
  for (const key of keys) {
    if (key.assignedCap) continue;
    let bestCap: PoolCap | null = null;
    for (const groupMatch of key.candidates.matches) {
      // Matches are sorted by cost, so no EXACT match follows an inexact one.
      if (groupMatch.match.state !== 'EXACT') break;
      const cap = isEligible(groupMatch, key) ? findFreeCap(groupMatch.group, key.legendKey) : null;
      if (cap && isPreferredCap(cap, bestCap)) bestCap = cap;
    }
    if (bestCap) bestCap.freeCount -= 1;
    key.assignedCap = bestCap;
  }
}

function assignRemainingKeys(keys: FitKey[]): void {
  const openKeys = keys.filter((key) => !key.assignedCap && key.candidates.matches.length > 0);
  const graph = createAssignmentGraph(openKeys);
  findMinimumCostMatching(graph);
  breakTies(graph.keyNodes);
  for (const { key, matchedEdge } of graph.keyNodes) {
    key.assignedCap = matchedEdge?.capNode.cap ?? null;
  }
}

function createResult({ position, legendKey, assignedCap, candidates }: FitKey): FitResult {
  const positionId = position.id;
  const match = assignedCap && candidates.matchesByGroupIndex[assignedCap.groupIndex]?.match;
  if (!match) {
    return {
      positionId,
      position,
      state: 'MISSING',
      capId: null,
      cap: null,
      sourceSet: null,
      heightDiffMm: 0,
      heightOffsetMm: 0,
      isStandIn: false,
    };
  }

  const { cap, set } = assignedCap;
  const isStandIn =
    assignedCap.legendKey !== legendKey && assignedCap.legendKey !== BLANK_LEGEND_KEY;
  const isExact = (isStandIn ? match.standInState : match.state) === 'EXACT';
  return {
    positionId,
    position,
    state: isExact ? 'EXACT' : 'NEIGHBOUR',
    capId: cap.id,
    cap,
    sourceSet: { id: set.id, name: set.name, profile: set.profile, palette: set.palette },
    heightDiffMm: Math.abs(match.offsetTenths) / 10,
    heightOffsetMm: match.offsetTenths / 10,
    isStandIn,
  };
}

/**
 * Fits `positions`, which share one width and are in reading order, from `usableSets` in list
 * order. Keys of different widths never compete for a cap, so each width is solved separately.
 */
export function fitWidth(
  positions: Position[],
  usableSets: readonly KeycapSet[],
  target: FitTarget,
): FitResult[] {
  const rankedSets = [
    ...usableSets.filter((set) => set.profile === target.profile),
    ...usableSets.filter((set) => set.profile !== target.profile),
  ];
  const groups = createCapGroups(rankedSets, getWidthKey(positions[0].widthU));
  const keys = createFitKeys(positions, groups, target);
  assignOwnLegends(keys, ({ group }, key) => group.row === key.position.row);
  assignOwnLegends(keys, ({ match }) => match.isTwin);
  assignRemainingKeys(keys);
  return keys.map(createResult);
}
