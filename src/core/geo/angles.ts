export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180): the shorter turn, or a wrapped longitude. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
