import { getTimes, type SunTimes } from 'suncalc';

import { estimateReachM, estimateSection, type SectionEstimate } from './ahead';
import type { RouteModel } from './routeModel';
import { MAX_DAY_WALK_MINUTES } from './walkingTime';
import type { LatLon } from '../geo/types';
import { MS_PER_MINUTE } from '../timeUnits';

const HALF_DAY_MS = 12 * 60 * MS_PER_MINUTE;

export type Daylight =
  | { kind: 'polarDay' }
  | { kind: 'polarNight' }
  | { kind: 'sunHasSet' | 'finishBeforeSunset'; sunsetMs: number }
  | { kind: 'finishAfterSunset'; sunsetMs: number; overrunMinutes: number }
  | { kind: 'multiDay'; sunsetMs: number; reachM: number };

/** The estimate for the rest of the route, compared with today's sunset. */
export interface FinishForecast extends SectionEstimate {
  /** Null when the walk takes more than a day, so that a clock time would mislead. */
  finishMs: number | null;
  daylight: Daylight;
}

interface Progress {
  distanceAlongM: number;
  position: LatLon;
  timeMs: number;
}

/** "Today" is the solar day at `position`, which does not depend on the phone's time zone. */
export function forecastFinish(model: RouteModel, progress: Progress): FinishForecast {
  const { distanceAlongM, position, timeMs } = progress;
  const remainder = estimateSection(model, distanceAlongM, model.distanceM);
  const sunTimes = getTimes(new Date(timeMs), position.lat, position.lon);
  const nonstopFinishMs = timeMs + remainder.walkingTimeMinutes * MS_PER_MINUTE;
  const isMultiDay =
    remainder.walkingTimeMinutes > MAX_DAY_WALK_MINUTES &&
    nonstopFinishMs > sunTimes.solarNoon.getTime() + HALF_DAY_MS;
  const finishMs = isMultiDay ? null : nonstopFinishMs;
  return {
    ...remainder,
    finishMs,
    daylight: classifyDaylight(model, progress, sunTimes, finishMs),
  };
}

function classifyDaylight(
  model: RouteModel,
  { distanceAlongM, timeMs }: Progress,
  { sunset, alwaysDown }: SunTimes,
  finishMs: number | null,
): Daylight {
  if (sunset === null) return { kind: alwaysDown ? 'polarNight' : 'polarDay' };

  const sunsetMs = sunset.getTime();
  if (timeMs >= sunsetMs) return { kind: 'sunHasSet', sunsetMs };
  if (finishMs === null) {
    const reachM = estimateReachM(model, distanceAlongM, (sunsetMs - timeMs) / MS_PER_MINUTE);
    return { kind: 'multiDay', sunsetMs, reachM };
  }
  const overrunMinutes = (finishMs - sunsetMs) / MS_PER_MINUTE;
  return overrunMinutes > 0
    ? { kind: 'finishAfterSunset', sunsetMs, overrunMinutes }
    : { kind: 'finishBeforeSunset', sunsetMs };
}
