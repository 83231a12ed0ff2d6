import type { Fix } from '@core/follow/fix';

import { createPosition, type Offset } from './points';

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
