import { interpolate } from '@core/math';

import { visitDisk } from './cellQueries';
import { computeDrainage, OUTLETS } from './drainage';
import {
  createGrid,
  getCellPoint,
  type Grid,
  getCellValue,
  samplePoint,
  sampleSquare,
} from '../grid';
import { createNoiseGrid } from '../noise';
import { computeDistanceCells, SHEET_SIZE_CELLS } from '../sheet';

export const OUTLET_ELEVATION_M = 520;
const COARSEST_SIZE_CELLS = 64;
const ITERATIONS_PER_SIZE = 8;
const RELAXATION_FACTOR = 0.4;
const WARP_CELLS = 3;
const MIN_VALLEY_CATCHMENT_KM2 = 2;

/** Returns elevations in meters: noise eroded into ridges and valleys, from coarse to fine. */
export function generateElevation(): Grid {
  const hardness = createNoiseGrid({ size: 512, wavelengthCells: 130, octaveCount: 5, seed: 2 });
  let elevation = createInitialSurface();
  for (let size = COARSEST_SIZE_CELLS; size <= SHEET_SIZE_CELLS; size *= 2) {
    elevation = warpGrid(resampleGrid(elevation, size));
    const resampledHardness = resampleGrid(hardness, size);
    for (let iteration = 0; iteration < ITERATIONS_PER_SIZE; iteration += 1) {
      erodeSurface(elevation, resampledHardness);
      // Resampling at the same size blurs, which lets streams leave their beds.
      if (iteration % 3 === 0) elevation = resampleGrid(elevation, size);
    }
  }
  widenValleys(elevation);
  return elevation;
}

function resampleGrid(grid: Grid, size: number): Grid {
  return { size, values: sampleSquare(grid, [0, 0], grid.size / size, size) };
}

/** Displaces `grid` by a few cells, which bends its straight valleys. */
function warpGrid(grid: Grid): Grid {
  const { size } = grid;
  const noise = createNoiseGrid({ size, wavelengthCells: 22, octaveCount: 1, seed: size });
  return createGrid(size, (x, y) =>
    samplePoint(grid, [
      x + WARP_CELLS * getCellValue(noise, x, y),
      y + WARP_CELLS * getCellValue(noise, x + size / 2, y + size / 2),
    ]),
  );
}

/** Returns a rough bowl around each outlet. */
function createInitialSurface(): Grid {
  const size = COARSEST_SIZE_CELLS;
  const scale = SHEET_SIZE_CELLS / size;
  const noise = createNoiseGrid({ size, wavelengthCells: 10, octaveCount: 3, seed: 1 });
  return createGrid(size, (x, y) => {
    const distances = OUTLETS.map((outlet) => computeDistanceCells(outlet, [x * scale, y * scale]));
    return OUTLET_ELEVATION_M + Math.min(...distances) + 300 * (1 + noise.values[y * size + x]);
  });
}

/** The stream power law, flattened for hillsides, where soil slides, and for silted-up rivers. */
function computeSteadySlope(catchmentKm2: number): number {
  return (0.29 * (catchmentKm2 + 0.1) ** -0.33) / (1 + Math.sqrt(catchmentKm2 / 30));
}

/** Moves `elevation` toward the surface on which uplift and erosion balance. */
function erodeSurface(elevation: Grid, hardness: Grid): void {
  const { upstreamOrder, receivers, receiverDistancesM, catchmentsKm2 } =
    computeDrainage(elevation);
  const { values } = elevation;
  const steadyStateM = new Float32Array(values.length).fill(OUTLET_ELEVATION_M);
  for (const index of upstreamOrder) {
    const slope = computeSteadySlope(catchmentsKm2[index]) * (1 + 0.55 * hardness.values[index]);
    steadyStateM[index] = steadyStateM[receivers[index]] + slope * receiverDistancesM[index];
    values[index] = interpolate(values[index], steadyStateM[index], RELAXATION_FACTOR);
  }
}

/** Carves the U-shaped floor of a glacial valley along each river. */
function widenValleys(elevation: Grid): void {
  const originalM = elevation.values.slice();
  computeDrainage(elevation).catchmentsKm2.forEach((catchmentKm2, riverIndex) => {
    if (catchmentKm2 < MIN_VALLEY_CATCHMENT_KM2) return;
    const radiusCells = Math.min(3 * catchmentKm2 ** 0.38, 22);
    visitDisk(elevation, getCellPoint(elevation, riverIndex), radiusCells, (index, fraction) => {
      const wallFraction = Math.sin((fraction * Math.PI) / 2) ** 2;
      const carvedM = interpolate(
        originalM[riverIndex],
        originalM[index],
        0.05 + 0.95 * wallFraction,
      );
      elevation.values[index] = Math.min(elevation.values[index], carvedM);
    });
  });
}
