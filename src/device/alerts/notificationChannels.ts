import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertSignals } from '@services/alertPlayer';

import { ALERT_SOUND_NAME, NO_SIGNALS, VIBRATION_PATTERN_MS } from './alertSignals';

export const ARRIVAL_CHANNEL_ID = 'arrival';

/**
 * Android fixes a channel's sound and vibration when it is created, so each combination has its
 * own channel. Changing either on an installed app requires a new channel id.
 */
const ALERT_CHANNELS = [
  { name: 'Alerts with sound and vibration', signals: { sound: true, vibration: true } },
  { name: 'Alerts with sound only', signals: { sound: true, vibration: false } },
  { name: 'Alerts with vibration only', signals: { sound: false, vibration: true } },
  { name: 'Silent alerts', signals: NO_SIGNALS },
];

export function getAlertChannelId({ sound, vibration }: AlertSignals): string {
  return `alert${sound ? '-sound' : ''}${vibration ? '-vibration' : ''}`;
}

/** Has no effect on iOS, or on channels that exist. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all([
    ...ALERT_CHANNELS.map(({ name, signals }) => createAlertChannel(name, signals)),
    Notifications.setNotificationChannelAsync(ARRIVAL_CHANNEL_ID, {
      name: 'Arrival',
      importance: Notifications.AndroidImportance.LOW,
      showBadge: false,
    }),
  ]);
}

/** A channel disabled in the system settings drops notifications while permission is granted. */
export async function hasDisabledAlertChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channels = await Promise.all(
    ALERT_CHANNELS.map(({ signals }) =>
      Notifications.getNotificationChannelAsync(getAlertChannelId(signals)),
    ),
  );
  return channels.some((channel) => channel?.importance === Notifications.AndroidImportance.NONE);
}

async function createAlertChannel(name: string, signals: AlertSignals): Promise<void> {
  await Notifications.setNotificationChannelAsync(getAlertChannelId(signals), {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
    sound: signals.sound ? ALERT_SOUND_NAME : null,
    // Unlike the notification stream, the alarm stream is not muted with the ringer.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: signals.vibration,
    vibrationPattern: signals.vibration ? VIBRATION_PATTERN_MS : null,
  });
}
