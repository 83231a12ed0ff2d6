import { formatTrekDays } from '@core/format/routeTexts';
import { formatClockTime, formatDuration } from '@core/format/time';
import type { Daylight, FinishForecast } from '@core/route/daylight';
import type { Units } from '@core/settings/settings';
import type { NoticeProps } from '@ui/components/Notice';

import { formatDistanceAhead } from './summaryTexts';

export function formatSunset(daylight: Daylight): string {
  return daylight.kind === 'polarDay' || daylight.kind === 'polarNight'
    ? 'None'
    : formatClockTime(daylight.sunsetMs);
}

export function formatFinishTime({
  finishMs,
  walkingTimeMinutes,
  ascentM,
}: FinishForecast): string {
  if (finishMs === null) return `About ${formatTrekDays(walkingTimeMinutes)}`;
  const omissions = ascentM === null ? 'breaks or climbs' : 'breaks';
  return `Around ${formatClockTime(finishMs)} without ${omissions}`;
}

/** Returns what the hiker should know about today's light, or null when there is enough. */
export function describeDaylight(daylight: Daylight, units: Units): NoticeProps | null {
  switch (daylight.kind) {
    case 'finishBeforeSunset':
      return null;
    case 'finishAfterSunset':
      return {
        icon: 'weather-sunset-down',
        title: `You would finish ${formatDuration(Math.ceil(daylight.overrunMinutes))} after sunset`,
      };
    case 'multiDay':
      return {
        icon: 'weather-sunset-down',
        tone: 'neutral',
        title: `You could walk ${formatDistanceAhead(daylight.reachM, units)} more by sunset`,
      };
    case 'sunHasSet':
      return { icon: 'weather-night', title: 'The sun has already set' };
    case 'polarDay':
      return { icon: 'weather-sunny', tone: 'neutral', title: 'The sun doesn’t set here today' };
    case 'polarNight':
      return { icon: 'weather-night', title: 'The sun doesn’t rise here today' };
  }
}
