/** A WGS 84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** `minLon` is within ±180. `maxLon` exceeds 180 when the box crosses the antimeridian. */
export type BoundingBox = [minLon: number, minLat: number, maxLon: number, maxLat: number];
