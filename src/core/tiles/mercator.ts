import { computeLonScale, RADIANS_PER_DEGREE } from '../geo/angles';
import { METERS_PER_DEGREE } from '../geo/sphere';
import { clamp } from '../math';

/** Latitude of the top edge of the Web Mercator square; no tile exists beyond it. */
const MAX_LATITUDE_DEG = 85.0511287798;

/** Limits `lat` to the extent of the projection. */
export function clampLatitude(lat: number): number {
  return clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
}

/** Returns the fractional tile column. It is not wrapped: `lon` over 180 gives 2^`zoom` or more. */
export function convertLonToTileX(lon: number, zoom: number): number {
  return ((lon + 180) / 360) * 2 ** zoom;
}

/** Returns the fractional tile row in (0, 2^`zoom`). `lat` is clamped to the projection. */
export function convertLatToTileY(lat: number, zoom: number): number {
  const latRad = clampLatitude(lat) * RADIANS_PER_DEGREE;
  return ((1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2) * 2 ** zoom;
}

/** Returns the longitude of fractional column `x`; an integer gives the tile's west edge. */
export function convertTileXToLon(x: number, zoom: number): number {
  return (x / 2 ** zoom) * 360 - 180;
}

/** Returns the latitude of fractional row `y`; an integer gives the tile's north edge. */
export function convertTileYToLat(y: number, zoom: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) / RADIANS_PER_DEGREE;
}

/** Returns the ground distance across a tile at `lat`. */
export function computeTileWidthM(lat: number, zoom: number): number {
  return (360 * METERS_PER_DEGREE * computeLonScale(clampLatitude(lat))) / 2 ** zoom;
}
