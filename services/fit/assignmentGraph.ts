import { BLANK_LEGEND_KEY } from '@/services/catalog/legends';

import { findFreeCap, type CapGroup, type PoolCap } from './capPool';
import { MISSING_COST } from './costs';
import type { FitKey } from './fitKeys';

export interface KeyNode {
  key: FitKey;
  index: number;
  edges: Edge[];
  matchedEdge: Edge | null;
  /** Undefined until looked up; null when no unused cap can go on the key. */
  cheapestFreeCap: PoolCap | null | undefined;
  potential: number;
  distance: number;
}

/** One physical cap in use, or with `cap` null, one MISSING result. */
export interface CapNode {
  cap: PoolCap | null;
  owner: KeyNode;
  potential: number;
  distance: number;
  /** The last edge of the shortest path to this node in the current search. */
  parentEdge: Edge | null;
}

export interface Edge {
  keyNode: KeyNode;
  capNode: CapNode;
  cost: number;
}

/** A group's first unused blank and first unused cap. Null once the group has none. */
interface GroupHeads {
  blank: PoolCap | null;
  any: PoolCap | null;
}

/**
 * The bipartite graph of open keys and caps. It holds only the caps in use: of the unused ones,
 * each key needs just its cheapest, so the graph's size does not depend on the number of sets.
 */
export interface AssignmentGraph {
  keyNodes: KeyNode[];
  headsByGroupIndex: GroupHeads[];
}

export function createAssignmentGraph(keys: FitKey[]): AssignmentGraph {
  const keyNodes = keys.map((key, index) => ({
    key,
    index,
    edges: [],
    matchedEdge: null,
    cheapestFreeCap: undefined,
    potential: 0,
    distance: 0,
  }));
  return { keyNodes, headsByGroupIndex: [] };
}

export function getCost(key: FitKey, cap: PoolCap | null): number {
  if (!cap) return MISSING_COST;
  const costs = key.matchesByGroupIndex[cap.groupIndex]?.costs;
  if (!costs) return Infinity;
  if (cap.legendKey === key.legendKey) return costs.ownLegend + cap.rank;
  return (cap.legendKey === BLANK_LEGEND_KEY ? costs.blank : costs.standIn) + cap.rank;
}

function getGroupHeads(graph: AssignmentGraph, group: CapGroup): GroupHeads {
  const heads = (graph.headsByGroupIndex[group.index] ??= {
    blank: findFreeCap(group, BLANK_LEGEND_KEY),
    any: findFreeCap(group, null),
  });
  if (heads.blank?.freeCount === 0) heads.blank = findFreeCap(group, BLANK_LEGEND_KEY);
  if (heads.any?.freeCount === 0) heads.any = findFreeCap(group, null);
  return heads;
}

function findCheapestFreeCap(graph: AssignmentGraph, key: FitKey): PoolCap | null {
  let cheapestCap: PoolCap | null = null;
  let lowestCost = MISSING_COST;
  function considerCap(cap: PoolCap | null): void {
    const cost = getCost(key, cap);
    if (cost >= lowestCost) return;
    cheapestCap = cap;
    lowestCost = cost;
  }

  for (const { group, costs } of key.matches) {
    if (costs.ownLegend > lowestCost) break;
    const heads = getGroupHeads(graph, group);
    if (!heads.any) continue;
    considerCap(findFreeCap(group, key.legendKey));
    considerCap(heads.blank);
    considerCap(heads.any);
  }
  return cheapestCap;
}

export function getCheapestFreeCap(graph: AssignmentGraph, keyNode: KeyNode): PoolCap | null {
  if (keyNode.cheapestFreeCap === undefined || keyNode.cheapestFreeCap?.freeCount === 0) {
    keyNode.cheapestFreeCap = findCheapestFreeCap(graph, keyNode.key);
  }
  return keyNode.cheapestFreeCap;
}

/** Takes one `cap` from the pool, connects it to every key it suits, and returns `owner`'s edge. */
export function addCapNode(graph: AssignmentGraph, cap: PoolCap | null, owner: KeyNode): Edge {
  if (cap) cap.freeCount -= 1;
  const capNode: CapNode = { cap, owner, potential: 0, distance: Infinity, parentEdge: null };
  for (const keyNode of graph.keyNodes) {
    const cost = getCost(keyNode.key, cap);
    if (cost < Infinity) keyNode.edges.push({ keyNode, capNode, cost });
  }
  return owner.edges[owner.edges.length - 1];
}
