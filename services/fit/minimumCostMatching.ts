import {
  addCapNode,
  getCheapestFreeCap,
  getCost,
  type AssignmentGraph,
  type CapNode,
  type Edge,
  type KeyNode,
} from './assignmentGraph';

interface AugmentingPath {
  /** The key at the end of the path, which takes its cheapest unused cap. */
  lastKeyNode: KeyNode;
  length: number;
  visitedKeyNodes: KeyNode[];
}

function removeNearestNode(frontier: CapNode[]): CapNode | undefined {
  let nearestIndex = 0;
  for (let index = 1; index < frontier.length; index++) {
    if (frontier[index].distance < frontier[nearestIndex].distance) nearestIndex = index;
  }
  return frontier.splice(nearestIndex, 1)[0];
}

/** Dijkstra's algorithm over reduced costs, from `startNode` to the nearest unused cap. */
function findAugmentingPath(graph: AssignmentGraph, startNode: KeyNode): AugmentingPath {
  const visitedKeyNodes: KeyNode[] = [];
  const reachedCapNodes: CapNode[] = [];
  const frontier: CapNode[] = [];
  let lastKeyNode = startNode;
  let length = Infinity;

  function visitKeyNode(keyNode: KeyNode, distance: number): void {
    keyNode.distance = distance;
    visitedKeyNodes.push(keyNode);
    const offset = distance - keyNode.potential;
    const exitDistance = offset + getCost(keyNode.key, getCheapestFreeCap(graph, keyNode));
    if (exitDistance < length) {
      length = exitDistance;
      lastKeyNode = keyNode;
    }
    for (const edge of keyNode.edges) {
      const { capNode } = edge;
      const capDistance = offset + edge.cost - capNode.potential;
      if (capDistance >= length || capDistance >= capNode.distance) continue;
      if (capNode.distance === Infinity) {
        reachedCapNodes.push(capNode);
        frontier.push(capNode);
      }
      capNode.distance = capDistance;
      capNode.parentEdge = edge;
    }
  }

  visitKeyNode(startNode, 0);
  let nearestNode = removeNearestNode(frontier);
  while (nearestNode && nearestNode.distance < length) {
    visitKeyNode(nearestNode.owner, nearestNode.distance);
    nearestNode = removeNearestNode(frontier);
  }
  for (const capNode of reachedCapNodes) capNode.distance = Infinity;
  return { lastKeyNode, length, visitedKeyNodes };
}

function updatePotentials({ length, visitedKeyNodes }: AugmentingPath): void {
  for (const keyNode of visitedKeyNodes) {
    const delta = length - keyNode.distance;
    keyNode.potential += delta;
    if (keyNode.matchedEdge) keyNode.matchedEdge.capNode.potential -= delta;
  }
}

function augmentMatching(graph: AssignmentGraph, { lastKeyNode }: AugmentingPath): void {
  let edge: Edge | null = addCapNode(graph, getCheapestFreeCap(graph, lastKeyNode), lastKeyNode);
  while (edge) {
    const releasedEdge: Edge | null = edge.keyNode.matchedEdge;
    matchEdge(edge);
    edge = releasedEdge && releasedEdge.capNode.parentEdge;
  }
}

export function matchEdge(edge: Edge): void {
  edge.keyNode.matchedEdge = edge;
  edge.capNode.owner = edge.keyNode;
}

/** The Hungarian algorithm by successive shortest paths. Sets every key node's `matchedEdge`. */
export function findMinimumCostMatching(graph: AssignmentGraph): void {
  for (const keyNode of graph.keyNodes) {
    const path = findAugmentingPath(graph, keyNode);
    updatePotentials(path);
    augmentMatching(graph, path);
  }
}
