import { normalizeBearingDeg } from '../geo/angles';

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Returns the nearest of the eight compass directions, in lower case. */
export function formatCompassDirection(bearingDeg: number): string {
  const sectorDeg = 360 / COMPASS_DIRECTIONS.length;
  const index = Math.round(normalizeBearingDeg(bearingDeg) / sectorDeg);
  return COMPASS_DIRECTIONS[index % COMPASS_DIRECTIONS.length];
}
