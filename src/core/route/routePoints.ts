import { unwrapLon, wrapAngleDeg } from '../geo/angles';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { clamp, findFloorIndex, interpolate } from '../math';
import type { DistanceRange, RoutePoints } from './types';

export function allocateRoutePoints(pointCount: number): RoutePoints {
  return {
    lat: new Float64Array(pointCount),
    lon: new Float64Array(pointCount),
    ele: new Float64Array(pointCount),
    cumDistM: new Float64Array(pointCount),
  };
}

export function getPosition(points: RoutePoints, index: number): LatLon {
  return { lat: points.lat[index], lon: points.lon[index] };
}

export function getTotalDistanceM({ cumDistM }: RoutePoints): number {
  return cumDistM[cumDistM.length - 1];
}

/** Returns the range of the segment from point `index` to the next. */
export function getSegmentRange({ cumDistM }: RoutePoints, index: number): DistanceRange {
  return { startM: cumDistM[index], endM: cumDistM[index + 1] };
}

/** Returns the position at `fraction` of the segment from point `index` to the next. */
export function interpolateSegment(
  { lat, lon }: RoutePoints,
  index: number,
  fraction: number,
): LatLon {
  return {
    lat: interpolate(lat[index], lat[index + 1], fraction),
    lon: wrapAngleDeg(interpolate(lon[index], unwrapLon(lon[index + 1], lon[index]), fraction)),
  };
}

/** Returns the position at `distanceAlongM`, which is clamped to the route. */
export function interpolatePosition(points: RoutePoints, distanceAlongM: number): LatLon {
  const { cumDistM } = points;
  const index = Math.min(findFloorIndex(cumDistM, distanceAlongM), cumDistM.length - 2);
  const lengthM = cumDistM[index + 1] - cumDistM[index];
  const fraction = lengthM > 0 ? clamp((distanceAlongM - cumDistM[index]) / lengthM, 0, 1) : 0;
  return interpolateSegment(points, index, fraction);
}

/** Returns the straight-line distance between two distances along the route. */
export function computeChordLengthM(
  points: RoutePoints,
  startAlongM: number,
  endAlongM: number,
): number {
  return computeDistanceM(
    interpolatePosition(points, startAlongM),
    interpolatePosition(points, endAlongM),
  );
}
