import {
  type NotificationContentInput,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertSignals } from '@services/alertPlayer';
import type { NotificationContent, NotificationKind } from '@services/notifier';

import {
  ALERT_SOUND_NAME,
  NO_SIGNALS,
  SILENT_SOUND_NAME,
  VIBRATION_PATTERN_MS,
} from './alertSignals';
import { ARRIVAL_CHANNEL_ID, getAlertChannelId } from './notificationChannels';
import { OFF_ROUTE_CATEGORY_ID } from './notificationResponses';

/** Both platforms replace a notification that has the same identifier. */
type NotificationRequest = NotificationRequestInput & { identifier: NotificationKind };

export function buildOffRouteRequest(
  content: NotificationContent,
  signals: AlertSignals,
): NotificationRequest {
  return {
    identifier: 'offRoute',
    content: {
      ...buildContent(content, signals),
      categoryIdentifier: OFF_ROUTE_CATEGORY_ID,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: getAlertChannelId(signals) },
  };
}

export function buildArrivalRequest(content: NotificationContent): NotificationRequest {
  return {
    identifier: 'arrival',
    content: buildContent(content, NO_SIGNALS),
    trigger: { channelId: ARRIVAL_CHANNEL_ID },
  };
}

export function buildWatchdogRequest(
  content: NotificationContent,
  signals: AlertSignals,
  delayMs: number,
): NotificationRequest {
  return {
    identifier: 'watchdog',
    content: { ...buildContent(content, signals), interruptionLevel: 'timeSensitive' },
    trigger: {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      // iOS rejects an interval of 0.
      seconds: Math.max(1, Math.ceil(delayMs / 1000)),
      channelId: getAlertChannelId(signals),
    },
  };
}

/** On Android, content with neither `sound` nor `vibrate` is silent whatever its channel. */
function buildContent(
  { title, body, routeId }: NotificationContent,
  signals: AlertSignals,
): NotificationContentInput {
  return {
    title,
    body,
    data: { routeId },
    sound: selectSound(signals),
    ...(signals.vibration && { vibrate: VIBRATION_PATTERN_MS }),
  };
}

/** Returns false for no sound; an omitted value selects the system's default sound. */
function selectSound({ sound, vibration }: AlertSignals): string | false {
  if (sound) return ALERT_SOUND_NAME;
  // iOS vibrates only for a notification that has a sound.
  return vibration && Platform.OS === 'ios' ? SILENT_SOUND_NAME : false;
}
