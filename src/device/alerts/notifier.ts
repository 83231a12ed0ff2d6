import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSerialQueue } from '@core/serialQueue';
import type { AlertSignals } from '@services/alertPlayer';
import type { NotificationKind, Notifier } from '@services/notifier';
import type { Services } from '@services/services';

import { NO_SIGNALS } from './alertSignals';
import { getNotificationAccess, requestNotificationAccess } from './notificationAccess';
import { createChannels } from './notificationChannels';
import {
  buildArrivalRequest,
  buildOffRouteRequest,
  buildWatchdogRequest,
} from './notificationRequests';
import { registerMuteAction, watchResponses } from './notificationResponses';

/** Without a handler, a notification that arrives in the foreground is discarded. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldPlaySound: true,
  shouldSetBadge: false,
  shouldShowBanner: true,
  shouldShowList: true,
};

export function createNotifier({
  alertPlayer,
  logger,
}: Pick<Services, 'alertPlayer' | 'logger'>): Notifier {
  let isConfigured = false;
  // Keeps call order, so that a cancellation cannot overtake the request that it cancels.
  const enqueueOperation = createSerialQueue();

  async function ensureConfigured(): Promise<void> {
    if (isConfigured) return;
    await Promise.all([createChannels(), registerMuteAction()]);
    isConfigured = true;
  }

  async function submitRequest(request: Notifications.NotificationRequestInput): Promise<void> {
    await ensureConfigured();
    await Notifications.scheduleNotificationAsync(request);
  }

  /**
   * The iOS mute switch silences notifications but not the app's own playback. Returns the
   * signals that the notification must still produce.
   */
  async function playSignalsInApp(signals: AlertSignals): Promise<AlertSignals> {
    try {
      await alertPlayer.playOffRouteAlert(signals);
      // Without an active audio session, iOS may ignore a vibration from the background.
      return signals.sound ? NO_SIGNALS : signals;
    } catch (error) {
      logger.logError('Alert playback failed; using the notification sound', error);
      return signals;
    }
  }

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    handleError: (id, error) => logger.logError(`Failed to present notification ${id}`, error),
  });

  return {
    getAccess: getNotificationAccess,
    async requestAccess() {
      // Android shows the permission prompt only after a channel has been created.
      await ensureConfigured();
      return requestNotificationAccess();
    },
    presentOffRouteAlert: (content, signals) =>
      enqueueOperation(async () => {
        const remainingSignals = Platform.OS === 'ios' ? await playSignalsInApp(signals) : signals;
        await submitRequest(buildOffRouteRequest(content, remainingSignals));
      }),
    presentArrival: (content) =>
      enqueueOperation(() => submitRequest(buildArrivalRequest(content))),
    scheduleWatchdog: (content, signals, delayMs) =>
      enqueueOperation(() => submitRequest(buildWatchdogRequest(content, signals, delayMs))),
    cancelNotification: (kind) => enqueueOperation(() => removeNotification(kind)),
    watchResponses,
  };
}

async function removeNotification(kind: NotificationKind): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(kind);
  await Notifications.dismissNotificationAsync(kind);
}
