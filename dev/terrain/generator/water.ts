import { contours } from 'd3-contour';

import { clamp, interpolate } from '@core/math';

import { filterCells, findMaximumInDisk, selectSpacedCells, visitDisk } from './cellQueries';
import { computeDrainage, type Drainage } from './drainage';
import { OUTLET_ELEVATION_M } from './erosion';
import type { MapLine } from '../features';
import { createGrid, getCellPoint, getCellValue, type Grid, type Point } from '../grid';
import { unwrapPoint } from '../sheet';

const LAKE_LEVEL_M = OUTLET_ELEVATION_M + 50;
const TARN_BASIN_RADIUS_CELLS = 15;
const TARN_SPACING_CELLS = 85;

export const MIN_BROOK_CATCHMENT_KM2 = 0.3;

/** Smallest catchment of each kind of watercourse, largest first. */
const WATERCOURSE_CLASSES = [
  { kind: 'river', minCatchmentKm2: 30 },
  { kind: 'stream', minCatchmentKm2: 3 },
  { kind: 'brook', minCatchmentKm2: MIN_BROOK_CATCHMENT_KM2 },
] as const;

export interface Lakes {
  /** Positive under water, and 0 on the shore. */
  waterMask: Grid;
  tarnCenters: Point[];
}

/** Floods the outlets and some high basins, and levels `elevation` under the water. */
export function floodLakes(elevation: Grid): Lakes {
  const { size, values } = elevation;
  const waterMask = createGrid(size, (x, y) =>
    Math.max((LAKE_LEVEL_M - getCellValue(elevation, x, y)) / 100, -1),
  );
  values.set(values.map((elevationM) => Math.max(elevationM, LAKE_LEVEL_M)));

  const tarnCenters = findTarnCenters(elevation);
  for (const center of tarnCenters) {
    const levelM = getCellValue(elevation, ...center);
    visitDisk(elevation, center, TARN_BASIN_RADIUS_CELLS, (index, radiusFraction) => {
      const maskValue = 1 - 2 * radiusFraction - Math.max(values[index] - levelM, 0) / 110;
      const levelFraction = Math.cos((clamp(maskValue, -1, 0) * Math.PI) / 2) ** 2;
      waterMask.values[index] = maskValue;
      values[index] = interpolate(values[index], levelM, levelFraction);
    });
  }
  return { waterMask, tarnCenters };
}

/** Prefers high, open valley heads. `traceShores` does not wrap, so none touches the edge. */
function findTarnCenters(elevation: Grid): Point[] {
  const { catchmentsKm2 } = computeDrainage(elevation);
  const isInterior = (coordinate: number): boolean =>
    Math.min(coordinate, elevation.size - coordinate) > TARN_BASIN_RADIUS_CELLS;
  const candidates = filterCells(
    elevation,
    (index) =>
      catchmentsKm2[index] > 0.9 &&
      catchmentsKm2[index] < 3 &&
      elevation.values[index] > 1150 &&
      getCellPoint(elevation, index).every(isInterior),
  );
  return selectSpacedCells(elevation, candidates, TARN_SPACING_CELLS, (index) => {
    const wallHeightM = findMaximumInDisk(elevation, index, 8) - elevation.values[index];
    return elevation.values[index] - 4 * wallHeightM;
  });
}

export function traceShores({ size, values }: Grid): MapLine[] {
  const { coordinates } = contours()
    .size([size, size])
    .contour([...values], 0);
  // d3-contour puts the center of a cell at its index plus 0.5.
  return coordinates.map(([outerRing]) => ({
    kind: 'lake',
    points: outerRing.map(([x, y]) => [x - 0.5, y - 0.5]),
  }));
}

/** Returns one line for each reach, from a source or confluence down to the next confluence. */
export function traceWatercourses(grid: Grid, { receivers, catchmentsKm2 }: Drainage): MapLine[] {
  const kindsByIndex = new Map<number, MapLine['kind']>();
  const inflowCounts = new Uint8Array(receivers.length);
  catchmentsKm2.forEach((catchmentKm2, index) => {
    const match = WATERCOURSE_CLASSES.find(
      ({ minCatchmentKm2 }) => catchmentKm2 >= minCatchmentKm2,
    );
    if (!match) return;
    kindsByIndex.set(index, match.kind);
    inflowCounts[receivers[index]] += 1;
  });

  return [...kindsByIndex]
    .filter(([index]) => inflowCounts[index] !== 1 && receivers[index] !== index)
    .map(([startIndex, kind]) => {
      const indices = [startIndex, receivers[startIndex]];
      for (let index = indices[1]; inflowCounts[index] === 1; index = receivers[index]) {
        indices.push(receivers[index]);
      }
      // Every other cell is enough, and reduces the aliasing of the grid.
      const points = indices
        .filter((_, pointIndex) => pointIndex % 2 === 0 || pointIndex === indices.length - 1)
        .map((index) => unwrapPoint(getCellPoint(grid, index), getCellPoint(grid, startIndex)));
      return { kind, points };
    });
}
