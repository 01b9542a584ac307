import { matchEdge, type CapNode, type Edge, type KeyNode } from './assignmentGraph';
import { getRequiredSlackTenths } from './costs';

type EdgePredicate = (edge: Edge) => boolean;

function getCapRank(edge: Edge | null): number {
  return edge?.capNode.cap?.rank ?? Number.MAX_SAFE_INTEGER;
}

function getEdgeSlack(edge: Edge | null): number {
  return edge ? getRequiredSlackTenths(edge.cost) : 0;
}

/**
 * Moves `startNode` to its first edge that lies on an alternating cycle of edges which satisfy
 * `canUse`. Returns false, changing nothing, if there is no such cycle.
 */
function rotateCycle(startNode: KeyNode, canUse: EdgePredicate): boolean {
  const visitedCapNodes = new Set<CapNode>();

  function releaseCapNode(capNode: CapNode): boolean {
    if (visitedCapNodes.has(capNode)) return false;
    visitedCapNodes.add(capNode);
    return moveKeyNode(capNode.owner);
  }

  function moveKeyNode(keyNode: KeyNode): boolean {
    const { edges } = keyNode;
    const nextEdge =
      edges.find((edge) => edge.capNode.owner === startNode && canUse(edge)) ??
      edges.find((edge) => canUse(edge) && releaseCapNode(edge.capNode));
    if (nextEdge) matchEdge(keyNode, nextEdge);
    return nextEdge !== undefined;
  }

  return moveKeyNode(startNode);
}

/** Without this, more slack could select an equally good matching that moves other caps. */
function minimizeRequiredSlack(keyNodes: KeyNode[]): void {
  let slackLimit = Math.max(...keyNodes.map((node) => getEdgeSlack(node.matchedEdge)));
  const isBelowLimit: EdgePredicate = (edge) => getEdgeSlack(edge) < slackLimit;
  const moveBelowLimit = (node: KeyNode): boolean =>
    getEdgeSlack(node.matchedEdge) < slackLimit || rotateCycle(node, isBelowLimit);

  while (slackLimit > 0 && keyNodes.every(moveBelowLimit)) slackLimit -= 1;
  for (const node of keyNodes) {
    node.edges = node.edges.filter((edge) => getEdgeSlack(edge) <= slackLimit);
  }
}

function orderCapsByKey(keyNodes: KeyNode[]): void {
  for (const node of keyNodes) {
    const currentRank = getCapRank(node.matchedEdge);
    node.edges = node.edges
      .filter((edge) => getCapRank(edge) < currentRank && edge.capNode.owner.index > node.index)
      .sort((left, right) => getCapRank(left) - getCapRank(right));
    if (node.edges.length > 0) rotateCycle(node, () => true);
    // A node without edges cannot be moved by the cycles of later keys.
    node.edges = [];
  }
}

/**
 * Selects one canonical matching among those of minimum cost: the one that needs the least slack,
 * then the one that gives each key, in reading order, the lowest-ranked cap.
 */
export function breakTies(keyNodes: KeyNode[]): void {
  // By complementary slackness, minimum-cost matchings use exactly the edges of zero reduced cost.
  for (const node of keyNodes) {
    node.edges = node.edges
      .concat(node.classNode.edges)
      .filter((edge) => edge.cost === node.potential + edge.capNode.potential);
  }
  minimizeRequiredSlack(keyNodes);
  orderCapsByKey(keyNodes);
}
