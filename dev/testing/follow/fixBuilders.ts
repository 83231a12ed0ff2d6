import type { Fix } from '@core/follow/fix';

import { createPosition, type Offset } from '../routeBuilders';

/** Returns the corners of a path written as `eastM,northM` pairs, as in `'0,0 0,500 300,500'`. */
export function parsePath(path: string): Offset[] {
  return path.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

/** Runs north, so that the `eastM` of a position is its cross-track distance. */
export const STRAIGHT_PATH = '0,0 0,5000';

/** Returns a position beside the 500 m point of `STRAIGHT_PATH`. */
export function createSideOffset(crossTrackM: number): Offset {
  return [crossTrackM, 500];
}

export function createFix(offset: Offset, overrides: Partial<Fix> = {}): Fix {
  return {
    ...createPosition(offset),
    accuracyM: 5,
    altM: null,
    headingDeg: null,
    speedMps: null,
    time: Date.now(),
    ...overrides,
  };
}
