import { getTimes } from 'suncalc';

import type { LatLon } from '../geo/types';
import { MAX_DAY_WALK_MINUTES } from './walkingTime';

const MS_PER_MINUTE = 60_000;
const HALF_DAY_MS = 12 * 60 * MS_PER_MINUTE;

/** `minutesToSunset` is negative once the sun has set. */
export type Daylight =
  | { kind: 'polarDay' }
  | { kind: 'polarNight' }
  | { kind: 'sunset'; sunsetMs: number; minutesToSunset: number };

export interface FinishForecast {
  daylight: Daylight;
  /** Null when the walk takes more than a day, so that a clock time would mislead. */
  finishMs: number | null;
}

/**
 * Relates the remaining walk to the solar day at `position` that contains `timeMs`. The solar day
 * keeps the result independent of the phone's time zone.
 */
export function forecastFinish(
  position: LatLon,
  timeMs: number,
  walkingTimeMinutes: number,
): FinishForecast {
  const { sunset, solarNoon, alwaysDown } = getTimes(new Date(timeMs), position.lat, position.lon);
  const nonstopFinishMs = timeMs + walkingTimeMinutes * MS_PER_MINUTE;
  const isMultiDay =
    walkingTimeMinutes > MAX_DAY_WALK_MINUTES &&
    nonstopFinishMs > solarNoon.getTime() + HALF_DAY_MS;
  const finishMs = isMultiDay ? null : nonstopFinishMs;

  if (sunset === null) {
    return { daylight: { kind: alwaysDown ? 'polarNight' : 'polarDay' }, finishMs };
  }
  const sunsetMs = sunset.getTime();
  const minutesToSunset = (sunsetMs - timeMs) / MS_PER_MINUTE;
  return { daylight: { kind: 'sunset', sunsetMs, minutesToSunset }, finishMs };
}
