import { createNoise2D } from 'simplex-noise';

import { interpolate } from '@core/math';

import type { Point } from './grid';
import { createSeededRandom } from './random';

const MAX_SEGMENT_CELLS = 1.5;
const getNoise = createNoise2D(createSeededRandom(3));

/** Rounds the corners of a line between cell centers and adds the small bends of a natural one. */
export function smoothLine(points: Point[]): Point[] {
  return cutCorners(cutCorners(subdivideLine(points))).map(([x, y]) => [
    x + getDisplacementCells(x, y),
    y + getDisplacementCells(-y, x),
  ]);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [interpolate(start[0], end[0], fraction), interpolate(start[1], end[1], fraction)];
}

function getDisplacementCells(x: number, y: number): number {
  return 0.2 * getNoise(x / 5, y / 5) + 0.07 * getNoise(x / 1.8, y / 1.8);
}

function subdivideLine(points: Point[]): Point[] {
  const laterPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const count = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / MAX_SEGMENT_CELLS);
    return Array.from({ length: count }, (_, step) =>
      interpolatePoint(start, end, (step + 1) / count),
    );
  });
  return [points[0], ...laterPoints];
}

/** One round of Chaikin's algorithm that keeps both ends. */
function cutCorners(points: Point[]): Point[] {
  const innerPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((fraction) => interpolatePoint(points[index], end, fraction)),
    );
  return [points[0], ...innerPoints, points[points.length - 1]];
}
