import {
  addCapNode,
  getCheapestOption,
  matchEdge,
  type AssignmentGraph,
  type CapNode,
  type Edge,
  type KeyNode,
} from './assignmentGraph';

/** The state of one run of Dijkstra's algorithm over reduced costs. */
interface PathSearch {
  /** The key at the end of the shortest path so far, which takes its cheapest unused cap. */
  lastKeyNode: KeyNode;
  length: number;
  visitedKeyNodes: KeyNode[];
  /** Reached but unvisited nodes, the nearest last. */
  frontier: CapNode[];
}

function compareByDistanceDescending(left: CapNode, right: CapNode): number {
  return right.distance - left.distance;
}

function relaxEdges({ frontier, length }: PathSearch, keyNode: KeyNode, edges: Edge[]): void {
  const offset = keyNode.distance - keyNode.potential;
  let hasChanged = false;
  edges.forEach((edge) => {
    const { capNode } = edge;
    const distance = offset + edge.cost - capNode.potential;
    if (distance >= length || distance >= capNode.distance) return;
    if (capNode.distance === Infinity) frontier.push(capNode);
    capNode.distance = distance;
    capNode.parentNode = keyNode;
    capNode.parentEdge = edge;
    hasChanged = true;
  });
  if (hasChanged) frontier.sort(compareByDistanceDescending);
}

function visitKeyNode(search: PathSearch, keyNode: KeyNode, distance: number): void {
  keyNode.distance = distance;
  search.visitedKeyNodes.push(keyNode);
  const offset = distance - keyNode.potential;
  const exitDistance = offset + getCheapestOption(keyNode).cost;
  if (exitDistance < search.length) {
    search.length = exitDistance;
    search.lastKeyNode = keyNode;
  }

  const { edges, classNode } = keyNode;
  if (edges.length > 0) relaxEdges(search, keyNode, edges);
  if (offset < classNode.relaxedOffset) {
    classNode.relaxedOffset = offset;
    relaxEdges(search, keyNode, classNode.edges);
  }
}

function findAugmentingPath(startNode: KeyNode): PathSearch {
  const search: PathSearch = {
    lastKeyNode: startNode,
    length: Infinity,
    visitedKeyNodes: [],
    frontier: [],
  };
  visitKeyNode(search, startNode, 0);
  for (let capNode = search.frontier.pop(); capNode; capNode = search.frontier.pop()) {
    if (capNode.distance < search.length) visitKeyNode(search, capNode.owner, capNode.distance);
    else capNode.distance = Infinity;
  }
  return search;
}

/** Updates the potentials, and resets the distances that the search left on visited nodes. */
function finishSearch({ length, visitedKeyNodes }: PathSearch): void {
  visitedKeyNodes.forEach((keyNode) => {
    const delta = length - keyNode.distance;
    keyNode.potential += delta;
    keyNode.classNode.relaxedOffset = Infinity;
    const capNode = keyNode.matchedEdge?.capNode;
    if (!capNode) return;
    capNode.potential -= delta;
    capNode.distance = Infinity;
  });
}

function augmentMatching(graph: AssignmentGraph, { lastKeyNode }: PathSearch): void {
  let edge: Edge | null | undefined = addCapNode(graph, lastKeyNode);
  while (edge) {
    const keyNode: KeyNode = edge.capNode.parentNode;
    const releasedNode = keyNode.matchedEdge?.capNode;
    matchEdge(keyNode, edge);
    edge = releasedNode?.parentEdge;
  }
}

/** The Hungarian algorithm by successive shortest paths. Sets every key node's `matchedEdge`. */
export function findMinimumCostMatching(graph: AssignmentGraph): void {
  for (const keyNode of graph.keyNodes) {
    const search = findAugmentingPath(keyNode);
    finishSearch(search);
    augmentMatching(graph, search);
  }
}
