import type { RouteLine } from './joinTracks';
import { forEachRange, type Task } from '../../task';
import { allocateRoutePoints } from '../routePoints';
import { simplifyPolyline } from './simplifyPolyline';
import type { RoutePoints } from '../types';

/** A line with more points than this is simplified. */
const MAX_UNSIMPLIFIED_POINT_COUNT = 50_000;

export const SIMPLIFICATION_TOLERANCE_M = 2;

/** Number of segments in one unit of work; a few milliseconds on Hermes even for a zigzag. */
const RANGE_SEGMENT_COUNT = 512;

/** Simplifies a very long line. Both ends of every gap are kept, and so is `cumDistM`. */
export function* simplifyRoute(line: RouteLine): Task<RouteLine> {
  const { points } = line;
  const lastIndex = points.lat.length - 1;
  if (lastIndex < MAX_UNSIMPLIFIED_POINT_COUNT) return line;

  const keptIndices: number[] = [];
  const gapIndices: number[] = [];
  let index = 0;
  for (const sectionEndIndex of [...line.gapIndices, lastIndex]) {
    while (index < sectionEndIndex) {
      const endIndex = Math.min(index + RANGE_SEGMENT_COUNT, sectionEndIndex);
      const rangeIndices = simplifyPolyline(points, SIMPLIFICATION_TOLERANCE_M, index, endIndex);
      keptIndices.push(...rangeIndices.slice(0, -1));
      index = endIndex;
      yield;
    }
    if (sectionEndIndex < lastIndex) gapIndices.push(keptIndices.length);
    keptIndices.push(sectionEndIndex);
    index = sectionEndIndex + 1;
  }
  return { points: yield* selectPoints(points, keptIndices), gapIndices };
}

function* selectPoints(points: RoutePoints, indices: number[]): Task<RoutePoints> {
  const selected = allocateRoutePoints(indices.length);
  yield* forEachRange(indices.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const sourceIndex = indices[index];
      selected.lat[index] = points.lat[sourceIndex];
      selected.lon[index] = points.lon[sourceIndex];
      selected.ele[index] = points.ele[sourceIndex];
      selected.cumDistM[index] = points.cumDistM[sourceIndex];
    }
  });
  return selected;
}
