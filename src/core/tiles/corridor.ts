import { computeTileWidthM, convertLatToTileY, convertLonToTileX } from './mercator';
import type { TileRange } from './types';
import type { LatLon } from '../geo/types';
import { computeModulo } from '../math';
import { getTotalDistanceM, interpolatePosition } from '../route/routePoints';
import type { RoutePoints } from '../route/types';

const SAMPLE_SPACING_M = 200;

/** Bounds the work. Beyond 1,000 km the samples spread out, which widens the corridor. */
const MAX_SAMPLE_COUNT = 5000;

/** A position on the route, in tile units of zoom 0. */
interface RouteSample {
  x: number;
  y: number;
  tileWidthM: number;
}

/** Evenly spaced positions that stand for a route, whatever its point count. */
interface SampledRoute {
  samples: RouteSample[];
  /** No part of the route is farther than this from a sample. */
  maxErrorM: number;
}

export function sampleRoute(points: RoutePoints): SampledRoute {
  const distanceM = getTotalDistanceM(points);
  const spacingM = Math.max(SAMPLE_SPACING_M, distanceM / MAX_SAMPLE_COUNT);
  const samples: RouteSample[] = [];
  for (let index = 0; index <= Math.ceil(distanceM / spacingM); index += 1) {
    samples.push(projectPosition(interpolatePosition(points, index * spacingM)));
  }
  return { samples, maxErrorM: spacingM / 2 };
}

function projectPosition({ lat, lon }: LatLon): RouteSample {
  return {
    x: convertLonToTileX(lon, 0),
    y: convertLatToTileY(lat, 0),
    tileWidthM: computeTileWidthM(lat, 0),
  };
}

/** The wider of the two applies, on each side of the route. */
interface CorridorBuffer {
  bufferM: number;
  bufferTiles: number;
}

/**
 * Returns disjoint ranges, each one column wide, with every tile within the buffer of the route.
 * The corridor is the union of one disk for each sample.
 */
export function computeCorridorRanges(
  { samples, maxErrorM }: SampledRoute,
  z: number,
  { bufferM, bufferTiles }: CorridorBuffer,
): TileRange[] {
  const scale = 2 ** z;
  const ranges: TileRange[] = [];
  const lastRangeByColumn = new Map<number, TileRange>();

  for (const sample of samples) {
    const centerX = sample.x * scale;
    const centerY = sample.y * scale;
    const tilesPerMeter = scale / sample.tileWidthM;
    const radius = Math.max(bufferM * tilesPerMeter, bufferTiles) + maxErrorM * tilesPerMeter;

    for (let column = Math.floor(centerX - radius); column < centerX + radius; column += 1) {
      const columnOffset = Math.max(0, column - centerX, centerX - column - 1);
      const halfChord = Math.sqrt(Math.max(0, radius * radius - columnOffset * columnOffset));
      const minY = Math.max(0, Math.floor(centerY - halfChord));
      const maxY = Math.min(scale - 1, Math.floor(centerY + halfChord));
      const x = computeModulo(column, scale);

      const lastRange = lastRangeByColumn.get(x);
      if (lastRange && minY <= lastRange.maxY && maxY >= lastRange.minY) {
        if (minY < lastRange.minY) lastRange.minY = minY;
        if (maxY > lastRange.maxY) lastRange.maxY = maxY;
      } else {
        const range = { z, minX: x, maxX: x, minY, maxY };
        lastRangeByColumn.set(x, range);
        ranges.push(range);
      }
    }
  }
  return mergeColumnRanges(ranges);
}

/** Joins the overlapping or adjacent ranges of each column. Mutates `ranges`. */
function mergeColumnRanges(ranges: TileRange[]): TileRange[] {
  ranges.sort((first, second) => first.minX - second.minX || first.minY - second.minY);
  const mergedRanges: TileRange[] = [];
  let previous: TileRange | null = null;
  for (const range of ranges) {
    if (previous?.minX === range.minX && range.minY <= previous.maxY + 1) {
      previous.maxY = Math.max(previous.maxY, range.maxY);
    } else {
      mergedRanges.push(range);
      previous = range;
    }
  }
  return mergedRanges;
}
