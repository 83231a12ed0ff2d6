import type { FollowSession } from '@core/follow/session';
import { formatOffRouteTitle, formatRouteDirection } from '@core/format/offRouteTexts';
import type { Units } from '@core/settings/settings';
import type { NotificationContent } from '@services/notifier';

/** Android shows this for as long as the background task runs. */
export const BACKGROUND_TASK_TEXT = {
  notificationTitle: 'Following your route',
  notificationBody: 'Handrail will warn you if you leave it.',
};

export function createOffRouteContent(
  { routeId, crossTrackM, wayBack }: FollowSession,
  units: Units,
): NotificationContent {
  return {
    routeId,
    title: formatOffRouteTitle(crossTrackM, units),
    body: wayBack
      ? `${formatRouteDirection(wayBack.bearingDeg)}.`
      : 'No track here. Check the map.',
  };
}

export function createArrivalContent(routeId: string): NotificationContent {
  return { routeId, title: 'You have arrived', body: 'Off-route alerts are paused.' };
}

export function createWatchdogContent(routeId: string): NotificationContent {
  return {
    routeId,
    title: 'Off-route alerts have stopped',
    body: 'Handrail is not getting your position. Open it to check where you are.',
  };
}
