import type { Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import { type Grid, sampleSquare } from '../grid';
import { createNoiseGrid } from '../noise';
import { CELL_SIZE_M } from '../sheet';

/** Pixels sampled beyond each edge of a tile, for the symbols that reach into it. */
export const SURFACE_MARGIN_PX = 8;

/** Slopes are central differences, which need one more pixel on each side. */
const BORDER_PX = SURFACE_MARGIN_PX + 1;
const STRIDE = TILE_SIZE_PX + 2 * BORDER_PX;

const FARMLAND_LIMIT_M = 1100;
const TREE_LINE_M = 1640;
const ROCK_LINE_M = 2020;

const COVER_NOISE = createNoiseGrid({ size: 256, wavelengthCells: 26, octaveCount: 3, seed: 6 });

/** Parallel columns with one entry for each pixel, at `getSurfaceIndex`. */
export interface Surface {
  elevationsM: Float32Array;
  /** Rise per meter toward the east. */
  slopesX: Float32Array;
  /** Rise per meter toward the south. */
  slopesY: Float32Array;
  slopes: Float32Array;
  /** Positive in woods. */
  woodScores: Float32Array;
  /** Positive on bare rock. */
  rockScores: Float32Array;
}

export function getSurfaceIndex(column: number, row: number): number {
  return (row + BORDER_PX) * STRIDE + column + BORDER_PX;
}

export function sampleSurface(elevation: Grid, viewport: Viewport): Surface {
  const elevationsM = samplePixels(elevation, viewport, 1);
  const coarseNoise = samplePixels(COVER_NOISE, viewport, 0.5);
  const fineNoise = samplePixels(COVER_NOISE, viewport, 3);
  const [slopesX, slopesY, slopes, woodScores, rockScores] = Array.from(
    { length: 5 },
    () => new Float32Array(elevationsM.length),
  );
  const runM = 2 * viewport.cellsPerPixel * CELL_SIZE_M;

  for (let index = STRIDE; index < elevationsM.length - STRIDE; index += 1) {
    const elevationM = elevationsM[index];
    const slopeX = (elevationsM[index + 1] - elevationsM[index - 1]) / runM;
    const slopeY = (elevationsM[index + STRIDE] - elevationsM[index - STRIDE]) / runM;
    const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
    const noise = coarseNoise[index] + 0.3 * fineNoise[index];
    // Trees grow below the tree line, on ground that is too steep or too high to farm.
    const roughness = 4 * slope - 0.7 + Math.max(elevationM - FARMLAND_LIMIT_M, 0) / 100;
    const woodScore = noise + Math.min((TREE_LINE_M - elevationM) / 200, roughness, 0.45);
    const exposure = (elevationM - ROCK_LINE_M) / 250 + 2 * (slope - 0.6);
    slopesX[index] = slopeX;
    slopesY[index] = slopeY;
    slopes[index] = slope;
    woodScores[index] = woodScore;
    rockScores[index] = Math.min(noise + exposure, -woodScore);
  }
  return { elevationsM, slopesX, slopesY, slopes, woodScores, rockScores };
}

/** Samples `grid`, shrunk by `frequency`, at the center of each pixel. */
function samplePixels(
  grid: Grid,
  { origin, cellsPerPixel }: Viewport,
  frequency: number,
): Float32Array {
  const [left, top] = origin.map(
    (cells) => (cells + (0.5 - BORDER_PX) * cellsPerPixel) * frequency,
  );
  return sampleSquare(grid, [left, top], cellsPerPixel * frequency, STRIDE);
}
