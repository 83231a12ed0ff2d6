import { computeModulo } from '../math';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return computeModulo(angleDeg, 360);
}

/** Returns the equivalent angle in [-180, 180): the shorter turn, or a wrapped longitude. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the longitude equivalent to `lon` that is within 180° of `referenceLon`. */
export function unwrapLon(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Returns the length of a degree of longitude at `lat`, as a fraction of a degree of latitude. */
export function computeLonScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
