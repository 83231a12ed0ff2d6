import { normalizeBearingDeg, RADIANS_PER_DEGREE, wrapAngleDeg } from './angles';
import type { LatLon } from './types';

/** IUGG mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;

/** Length of one degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function computeDistanceM(start: LatLon, end: LatLon): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), clockwise from true north. */
export function computeBearingDeg(start: LatLon, end: LatLon): number {
  const startLatRad = start.lat * RADIANS_PER_DEGREE;
  const endLatRad = end.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDeltaRad) * Math.cos(endLatRad);
  const north =
    Math.cos(startLatRad) * Math.sin(endLatRad) -
    Math.sin(startLatRad) * Math.cos(endLatRad) * Math.cos(lonDeltaRad);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position `distanceM` from `start` along the great circle at `bearingDeg`. */
export function computeDestination(start: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const arcRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const startLatRad = start.lat * RADIANS_PER_DEGREE;
  const endLatRad = Math.asin(
    Math.sin(startLatRad) * Math.cos(arcRad) +
      Math.cos(startLatRad) * Math.sin(arcRad) * Math.cos(bearingRad),
  );
  const lonDeltaRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(startLatRad),
    Math.cos(arcRad) - Math.sin(startLatRad) * Math.sin(endLatRad),
  );
  return {
    lat: endLatRad / RADIANS_PER_DEGREE,
    lon: wrapAngleDeg(start.lon + lonDeltaRad / RADIANS_PER_DEGREE),
  };
}
