import { groupBy } from '@safi/core/primitives';

/** A possible pairing of a statement row with what the ledger records. */
export interface Edge {
  rowId: string;
  targetId: string;
  cost: number;
}

/**
 * Returns a largest one-to-one subset of `edges`. The cheapest edges are taken first, and are exchanged only to match a
 * further row, as when a run of equal fares is booked two days late.
 */
export function findMaximumMatching<Value extends Edge>(edges: readonly Value[]): Value[] {
  const sortedEdges = [...edges].sort((first, second) => first.cost - second.cost);
  const edgesByRow = groupBy(sortedEdges, ({ rowId }) => rowId);
  const matchByRow = new Map<string, Value>();
  const matchByTarget = new Map<string, Value>();
  // A target that a failed search reached cannot help a later search until the matching changes.
  const reachingEdgeByTarget = new Map<string, Value>();

  function addMatch(edge: Value): void {
    matchByRow.set(edge.rowId, edge);
    matchByTarget.set(edge.targetId, edge);
  }

  /** Searches breadth-first for an augmenting path, and returns its last edge. */
  function findFreeTarget(startRowId: string): Value | undefined {
    const rowQueue = [startRowId];
    for (const rowId of rowQueue) {
      for (const edge of edgesByRow.get(rowId) ?? []) {
        if (reachingEdgeByTarget.has(edge.targetId)) continue;
        reachingEdgeByTarget.set(edge.targetId, edge);
        const currentMatch = matchByTarget.get(edge.targetId);
        if (!currentMatch) return edge;
        rowQueue.push(currentMatch.rowId);
      }
    }
    return undefined;
  }

  function augmentMatching(lastEdge: Value): void {
    let edge: Value | undefined = lastEdge;
    while (edge) {
      const replacedEdge = matchByRow.get(edge.rowId);
      addMatch(edge);
      edge = replacedEdge && reachingEdgeByTarget.get(replacedEdge.targetId);
    }
    reachingEdgeByTarget.clear();
  }

  for (const edge of sortedEdges) if (!matchByRow.has(edge.rowId) && !matchByTarget.has(edge.targetId)) addMatch(edge);
  for (const rowId of edgesByRow.keys()) {
    const lastEdge = matchByRow.has(rowId) ? undefined : findFreeTarget(rowId);
    if (lastEdge) augmentMatching(lastEdge);
  }
  return [...matchByRow.values()];
}
