import { type Grid, type Point, sampleSquare } from '../grid';
import { createNoiseGrid } from '../noise';
import { CELL_SIZE_M } from '../sheet';

const TREE_LINE_M = 1620;
const ROCK_LINE_M = 2020;

const COVER_NOISE = createNoiseGrid({ size: 256, wavelengthCells: 26, octaveCount: 3, seed: 6 });

export interface SurfaceSample {
  elevationM: number;
  /** Rise per meter toward the east. */
  slopeX: number;
  /** Rise per meter toward the south. */
  slopeY: number;
  slope: number;
  /** Positive in woods. */
  woodScore: number;
  /** Positive on bare rock. */
  rockScore: number;
}

/** Samples `count` × `count` positions, `step` cells apart, and returns a reader for them. */
export function sampleSurface(
  elevation: Grid,
  [left, top]: Point,
  step: number,
  count: number,
): (column: number, row: number) => SurfaceSample {
  // Slopes are central differences, which need one more sample on each side.
  const stride = count + 2;
  const sampleScaled = (grid: Grid, scale: number): Float32Array =>
    sampleSquare(grid, [(left - step) * scale, (top - step) * scale], step * scale, stride);
  const elevationsM = sampleScaled(elevation, 1);
  const coarseNoise = sampleScaled(COVER_NOISE, 0.5);
  const fineNoise = sampleScaled(COVER_NOISE, 3);
  const runM = 2 * step * CELL_SIZE_M;

  return (column, row) => {
    const index = (row + 1) * stride + column + 1;
    const elevationM = elevationsM[index];
    const slopeX = (elevationsM[index + 1] - elevationsM[index - 1]) / runM;
    const slopeY = (elevationsM[index + stride] - elevationsM[index - stride]) / runM;
    const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
    const noise = coarseNoise[index] + 0.3 * fineNoise[index];
    // Gentle ground is cleared for pasture.
    const woodScore = noise + Math.min((TREE_LINE_M - elevationM) / 200, 4 * slope - 0.7, 0.4);
    const rockScore = Math.min(
      noise + (elevationM - ROCK_LINE_M) / 250 + 2 * (slope - 0.6),
      -woodScore,
    );
    return { elevationM, slopeX, slopeY, slope, woodScore, rockScore };
  };
}

export function sampleSurfacePoint(elevation: Grid, point: Point, step: number): SurfaceSample {
  return sampleSurface(elevation, point, step, 1)(0, 0);
}
