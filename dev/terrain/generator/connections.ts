import type { PathNetwork } from './pathNetwork';
import { type Grid, type Point, samplePoint } from '../grid';
import { computeDistanceCells, unwrapPoint } from '../sheet';
import { interpolatePoint } from '../smoothLine';

const PROFILE_SEGMENT_COUNT = 20;

/** Joins `villages` by a minimum spanning tree, so that few roads cross a pass. */
export function addRoads(network: PathNetwork, villages: Point[], elevation: Grid): void {
  const candidates = listPairs(villages)
    .map(([start, end]) => ({ start, end, cost: estimateRoadCost(elevation, start, end) }))
    .sort((first, second) => first.cost - second.cost);
  const connectedVillages = new Set([villages[0]]);
  while (connectedVillages.size < villages.length) {
    const [{ start, end }] = candidates.filter(
      (candidate) =>
        connectedVillages.has(candidate.start) !== connectedVillages.has(candidate.end),
    );
    network.addPath('road', start, end);
    connectedVillages.add(start).add(end);
  }
}

/** Joins each two of `destinations` unless a third one is nearer to both. */
export function addFootpaths(network: PathNetwork, destinations: Point[]): void {
  for (const [start, end] of listPairs(destinations)) {
    const lengthCells = computeDistanceCells(start, end);
    const hasStopBetween = destinations.some(
      (stop) =>
        computeDistanceCells(start, stop) < lengthCells &&
        computeDistanceCells(end, stop) < lengthCells,
    );
    if (!hasStopBetween) network.addPath('footpath', start, end);
  }
}

function listPairs(points: Point[]): Point[][] {
  return points.flatMap((start, index) => points.slice(index + 1).map((end) => [start, end]));
}

/** Grows with the distance, and with the height of the highest ridge on the straight line. */
function estimateRoadCost(elevation: Grid, start: Point, end: Point): number {
  const elevationsM = Array.from({ length: PROFILE_SEGMENT_COUNT + 1 }, (_, index) =>
    samplePoint(
      elevation,
      interpolatePoint(start, unwrapPoint(end, start), index / PROFILE_SEGMENT_COUNT),
    ),
  );
  return computeDistanceCells(start, end) + Math.max(...elevationsM) / 2;
}
