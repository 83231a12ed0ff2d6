import Flatbush from 'flatbush';

import { findMaximumInDisk } from './cellQueries';
import type { PathNetwork } from './pathNetwork';
import type { MapLine } from '../features';
import { getCellIndex, getCellValue, type Grid, type Point } from '../grid';
import { createSeededRandom } from '../random';
import { CELL_SIZE_M, computeDistanceCells } from '../sheet';
import { interpolatePoint, smoothLine } from '../smoothLine';

const VILLAGE_RADIUS_CELLS = 11;
const LANE_ATTEMPT_COUNT = 9;
const MAX_LANE_OFFSET_CELLS = 6;
const MAX_LANE_RISE_M = 35;

/** Minimum distance from the center of a building to a road, a stream or another building. */
const BUILDING_CLEARANCE_CELLS = 0.33;

/** Branches lanes from the road through each of `villages`, onto dry ground of low grade. */
export function addLanes(
  network: PathNetwork,
  villages: Point[],
  elevation: Grid,
  waterMask: Grid,
): void {
  const getRandom = createSeededRandom(4);
  const getOffset = (): number => Math.round((2 * getRandom() - 1) * MAX_LANE_OFFSET_CELLS);
  const roadPoints = network.lines.flatMap(({ points }) => points);
  for (const village of villages) {
    const junctions = roadPoints.filter(
      (point) => computeDistanceCells(village, point) < VILLAGE_RADIUS_CELLS,
    );
    for (let attempt = 0; attempt < LANE_ATTEMPT_COUNT; attempt += 1) {
      const start = junctions[attempt % junctions.length];
      const end: Point = [start[0] + getOffset(), start[1] + getOffset()];
      const isLowGrade =
        getCellValue(elevation, ...end) - getCellValue(elevation, ...start) < MAX_LANE_RISE_M;
      const isDry =
        findMaximumInDisk(waterMask, getCellIndex(waterMask, ...end), MAX_LANE_OFFSET_CELLS) < 0;
      const isOffRoad = roadPoints.every((point) => computeDistanceCells(point, end) > 2);
      if (isLowGrade && isDry && isOffRoad) network.addPath('lane', start, end);
    }
  }
}

/** Returns buildings along the roads and lanes of `lines`, densest in `villages`. */
export function createBuildings(lines: MapLine[], villages: Point[]): MapLine[] {
  const getRandom = createSeededRandom(5);
  const buildings: MapLine[] = [];
  for (const line of lines.filter(({ kind }) => kind === 'road' || kind === 'lane')) {
    const points = smoothLine(line.points);
    for (let index = 1; index < points.length; index += 1) {
      const distancesCells = villages.map((village) =>
        computeDistanceCells(village, points[index]),
      );
      const probability = Math.max(
        1.2 - (0.8 * Math.min(...distancesCells)) / VILLAGE_RADIUS_CELLS,
        0.01,
      );
      if (getRandom() > probability) continue;
      const setbackM = (index % 2 === 0 ? 1 : -1) * (19 + 12 * getRandom());
      buildings.push(
        createBuilding(points[index - 1], points[index], setbackM, 12 + 7 * getRandom()),
      );
    }
  }
  return removeCollisions(buildings, lines);
}

/** Returns the ridge line of a building that is parallel to the road from `start` to `end`. */
function createBuilding(start: Point, end: Point, setbackM: number, lengthM: number): MapLine {
  const angleRad = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const alongX = Math.cos(angleRad) / CELL_SIZE_M;
  const alongY = Math.sin(angleRad) / CELL_SIZE_M;
  const front: Point = [start[0] - alongY * setbackM, start[1] + alongX * setbackM];
  const back: Point = [front[0] + alongX * lengthM, front[1] + alongY * lengthM];
  return { kind: 'building', points: [front, back] };
}

function removeCollisions(buildings: MapLine[], lines: MapLine[]): MapLine[] {
  const centers = buildings.map(({ points }) => interpolatePoint(points[0], points[1], 0.5));
  const obstacles = [...centers, ...lines.flatMap(({ points }) => smoothLine(points))];
  const spatialIndex = new Flatbush(obstacles.length);
  for (const [x, y] of obstacles) spatialIndex.add(x, y);
  spatialIndex.finish();
  // The nearest obstacle to a center is that center itself.
  return buildings.filter(
    (_, index) =>
      spatialIndex.neighbors(...centers[index], 2, BUILDING_CLEARANCE_CELLS).length === 1,
  );
}
