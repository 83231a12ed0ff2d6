import { findMaximumInDisk } from './cellQueries';
import type { PathNetwork } from './pathNetwork';
import type { Landmark, MapLine } from '../features';
import { getCellIndex, getCellValue, type Grid, type Point, samplePoint } from '../grid';
import { createSeededRandom } from '../random';
import { CELL_SIZE_M, computeDistanceCells, unwrapPoint } from '../sheet';
import { interpolatePoint, smoothLine } from '../smoothLine';

const VILLAGE_RADIUS_CELLS = 11;
const LANE_ATTEMPT_COUNT = 16;

export function listLandmarkPoints(landmarks: Landmark[], ...kinds: Landmark['kind'][]): Point[] {
  return landmarks.filter(({ kind }) => kinds.includes(kind)).map(({ point }) => point);
}

/** Joins neighboring villages, and gives each some lanes. */
export function addRoads(
  network: PathNetwork,
  villages: Point[],
  elevation: Grid,
  waterMask: Grid,
): void {
  const pairs = listNeighborPairs(villages, (start, end) =>
    measureRoadEffort(elevation, start, end),
  );
  for (const [start, end] of pairs) network.addPath('road', start, end);

  const getRandom = createSeededRandom(4);
  const getOffset = (): number => Math.round((2 * getRandom() - 1) * VILLAGE_RADIUS_CELLS);
  for (const village of villages) {
    for (let attempt = 0; attempt < LANE_ATTEMPT_COUNT; attempt += 1) {
      const end: Point = [village[0] + getOffset(), village[1] + getOffset()];
      const riseM = getCellValue(elevation, ...end) - getCellValue(elevation, ...village);
      const isDry = findMaximumInDisk(waterMask, getCellIndex(waterMask, ...end), 3) < 0;
      if (isDry && riseM < 45) network.addPath('lane', village, end);
    }
  }
}

export function addFootpaths(network: PathNetwork, destinations: Point[]): void {
  for (const [start, end] of listNeighborPairs(destinations, computeDistanceCells))
    network.addPath('footpath', start, end);
}

/** Lines roads and lanes with houses, densest at the centers of `villages`. */
export function createBuildings(lines: MapLine[], villages: Point[]): MapLine[] {
  const getRandom = createSeededRandom(5);
  const buildings: MapLine[] = [];
  for (const line of lines.filter(({ kind }) => kind !== 'footpath')) {
    const points = smoothLine(line.points);
    for (let index = 3; index < points.length; index += 2) {
      const distancesCells = villages.map((village) =>
        computeDistanceCells(village, points[index]),
      );
      const probability = Math.max(
        0.9 - (0.7 * Math.min(...distancesCells)) / VILLAGE_RADIUS_CELLS,
        0.008,
      );
      for (const side of [-1, 1]) {
        if (getRandom() > probability) continue;
        const setbackM = side * (19 + 12 * getRandom());
        buildings.push(
          createBuilding(points[index - 1], points[index], setbackM, 12 + 9 * getRandom()),
        );
      }
    }
  }
  return buildings;
}

/** Returns the ridge line of a house that is parallel to the road from `start` to `end`. */
function createBuilding(start: Point, end: Point, setbackM: number, lengthM: number): MapLine {
  const angleRad = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const alongX = Math.cos(angleRad) / CELL_SIZE_M;
  const alongY = Math.sin(angleRad) / CELL_SIZE_M;
  const [x, y] = [start[0] - alongY * setbackM, start[1] + alongX * setbackM];
  return {
    kind: 'building',
    points: [
      [x, y],
      [x + alongX * lengthM, y + alongY * lengthM],
    ],
  };
}

/** Grows with the distance, and faster with the height of any ridge on the straight line. */
function measureRoadEffort(elevation: Grid, start: Point, end: Point): number {
  const elevationsM = Array.from({ length: 21 }, (_, index) =>
    samplePoint(elevation, interpolatePoint(start, unwrapPoint(end, start), index / 20)),
  );
  return computeDistanceCells(start, end) + Math.max(...elevationsM) / 2;
}

/** Returns the edges of the relative neighborhood graph: no third point is nearer to both ends. */
function listNeighborPairs(
  points: Point[],
  measureDistance: (start: Point, end: Point) => number,
): Point[][] {
  const distances = points.map((start) => points.map((end) => measureDistance(start, end)));
  const areNeighbors = (first: number, second: number): boolean =>
    distances[first].every(
      (distance, third) =>
        third === first || Math.max(distance, distances[second][third]) >= distances[first][second],
    );
  return points.flatMap((start, first) =>
    points
      .filter((_, second) => second > first && areNeighbors(first, second))
      .map((end) => [start, end]),
  );
}
