import {
  findOtherLegendOption,
  findOwnLegendOption,
  getOtherLegendCost,
  getOwnLegendCost,
  type CapOption,
} from './capOptions';
import type { PoolCap } from './capPool';
import type { Candidates, FitKey } from './fitKeys';

export interface Edge {
  capNode: CapNode;
  cost: number;
}

/** Keys of one row and shape have the same costs for blanks and stand-ins, and share those edges. */
export interface ClassNode {
  candidates: Candidates;
  edges: Edge[];
  option: CapOption;
  /** The lowest offset at which the current search has relaxed `edges`. */
  relaxedOffset: number;
}

export interface KeyNode {
  key: FitKey;
  index: number;
  classNode: ClassNode;
  /** Edges to the caps with this key's legend. */
  edges: Edge[];
  option: CapOption;
  matchedEdge: Edge | null;
  potential: number;
  distance: number;
}

/** One physical cap in use, or with `cap` null, one MISSING result. */
export interface CapNode {
  cap: PoolCap | null;
  owner: KeyNode;
  potential: number;
  distance: number;
  /** The last key and edge on the shortest path to this node in the current search. */
  parentNode: KeyNode;
  parentEdge: Edge | null;
}

/**
 * The bipartite graph of open keys and caps. It holds only the caps in use: of the unused ones,
 * each key needs just its cheapest, so the graph's size does not depend on the number of sets.
 */
export interface AssignmentGraph {
  keyNodes: KeyNode[];
  classNodes: ClassNode[];
  keyNodesByLegendKey: Map<string, KeyNode[]>;
}

export function createAssignmentGraph(keys: FitKey[]): AssignmentGraph {
  const classNodes = new Map<Candidates, ClassNode>();
  const keyNodesByLegendKey = new Map<string, KeyNode[]>();
  const keyNodes = keys.map((key, index): KeyNode => {
    const { candidates, legendKey } = key;
    const classNode = classNodes.get(candidates) ?? {
      candidates,
      edges: [],
      option: findOtherLegendOption(candidates),
      relaxedOffset: Infinity,
    };
    classNodes.set(candidates, classNode);
    const keyNode = {
      key,
      index,
      classNode,
      edges: [],
      option: findOwnLegendOption(key),
      matchedEdge: null,
      potential: 0,
      distance: 0,
    };
    keyNodesByLegendKey.set(legendKey, (keyNodesByLegendKey.get(legendKey) ?? []).concat(keyNode));
    return keyNode;
  });
  return { keyNodes, classNodes: [...classNodes.values()], keyNodesByLegendKey };
}

/** Returns the key's cheapest unused cap, searching again only if the last one was used up. */
export function getCheapestOption(keyNode: KeyNode): CapOption {
  const { classNode } = keyNode;
  if (keyNode.option.cap?.freeCount === 0) keyNode.option = findOwnLegendOption(keyNode.key);
  if (classNode.option.cap?.freeCount === 0)
    classNode.option = findOtherLegendOption(classNode.candidates);
  return keyNode.option.cost < classNode.option.cost ? keyNode.option : classNode.option;
}

/** Moves `owner`'s cheapest unused cap into the graph and returns `owner`'s edge to it. */
export function addCapNode(graph: AssignmentGraph, owner: KeyNode): Edge {
  const { cap, cost: ownerCost } = getCheapestOption(owner);
  const capNode: CapNode = {
    cap,
    owner,
    potential: 0,
    distance: Infinity,
    parentNode: owner,
    parentEdge: null,
  };
  graph.classNodes.forEach(({ candidates, edges }) => {
    const cost = getOtherLegendCost(candidates, cap);
    if (cost < Infinity) edges.push({ capNode, cost });
  });
  if (cap) {
    cap.freeCount -= 1;
    graph.keyNodesByLegendKey.get(cap.legendKey)?.forEach(({ key, edges }) => {
      edges.push({ capNode, cost: getOwnLegendCost(key.candidates, cap) });
    });
  }
  return { capNode, cost: ownerCost };
}

export function matchEdge(keyNode: KeyNode, edge: Edge): void {
  keyNode.matchedEdge = edge;
  edge.capNode.owner = keyNode;
}
