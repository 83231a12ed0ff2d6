import { findFloorIndex, interpolate } from '../math';
import { computeLonScale, wrapAngleDeg } from './angles';
import { computeDistanceM } from './sphere';
import type { LatLon } from './types';
import { interpolateSegment } from '../route/routePoints';
import type { RoutePoints } from '../route/types';

/** The point of a route, or of a part of it, that is nearest to a position. */
export interface RouteProjection {
  /** Index of the first point of the segment that holds `position`. */
  nearestIndex: number;
  position: LatLon;
  distanceAlongM: number;
  crossTrackM: number;
}

/**
 * Projects `position` onto the polyline from point `firstIndex` to point `lastIndex`. Both indices
 * are clamped to the route. Segments are compared in an equirectangular plane centered on
 * `position`, and `crossTrackM` is the haversine distance to the result.
 */
export function projectOntoRange(
  points: RoutePoints,
  position: LatLon,
  firstIndex: number,
  lastIndex: number,
): RouteProjection {
  const { lat, lon } = points;
  const { lat: originLat, lon: originLon } = position;
  const lonScale = computeLonScale(originLat);
  const startIndex = Math.min(Math.max(firstIndex, 0), lat.length - 2);
  const endIndex = Math.min(Math.max(lastIndex, startIndex + 1), lat.length - 1);

  let nearestIndex = startIndex;
  let nearestFraction = 0;
  let minSquaredDistance = Infinity;
  let startX = wrapAngleDeg(lon[startIndex] - originLon) * lonScale;
  let startY = lat[startIndex] - originLat;
  // This loop runs for every fix on an engine without a JIT, so it avoids calls and allocations.
  for (let index = startIndex; index < endIndex; index += 1) {
    const lonDelta = lon[index + 1] - originLon;
    const endX = (lonDelta > 180 || lonDelta < -180 ? wrapAngleDeg(lonDelta) : lonDelta) * lonScale;
    const endY = lat[index + 1] - originLat;
    const deltaX = endX - startX;
    const deltaY = endY - startY;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    let fraction = squaredLength > 0 ? -(startX * deltaX + startY * deltaY) / squaredLength : 0;
    if (fraction < 0) fraction = 0;
    if (fraction > 1) fraction = 1;
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const squaredDistance = x * x + y * y;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
      nearestFraction = fraction;
    }
    startX = endX;
    startY = endY;
  }
  return createProjection(points, position, nearestIndex, nearestFraction);
}

/** Projects `position` onto the segments within `rangeM` of `distanceAlongM`, along the route. */
export function projectOntoPass(
  points: RoutePoints,
  position: LatLon,
  distanceAlongM: number,
  rangeM: number,
): RouteProjection {
  const firstIndex = findFloorIndex(points.cumDistM, distanceAlongM - rangeM);
  const lastIndex = findFloorIndex(points.cumDistM, distanceAlongM + rangeM) + 1;
  return projectOntoRange(points, position, firstIndex, lastIndex);
}

function createProjection(
  points: RoutePoints,
  origin: LatLon,
  index: number,
  fraction: number,
): RouteProjection {
  const { cumDistM } = points;
  const position = interpolateSegment(points, index, fraction);
  return {
    nearestIndex: index,
    position,
    distanceAlongM: interpolate(cumDistM[index], cumDistM[index + 1], fraction),
    crossTrackM: computeDistanceM(origin, position),
  };
}
