import type { AlertPlayer, AlertSignals } from '@services/alertPlayer';
import type { NotificationKind, Notifier } from '@services/notifier';

import { NOTIFICATION_PROMPT, showSettingsDialog } from './systemDialogs';
import { toAsync } from '../../fakes/toAsync';
import type { PhoneNotification } from '../phoneStore';
import type { Simulator } from '../simulator';

export function createBrowserNotifier(
  { phoneStore, notificationResponses }: Simulator,
  alertPlayer: AlertPlayer,
): Notifier {
  const { addNotification, removeNotification, recordEvent } = phoneStore.getState();
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;

  async function presentNotification(
    notification: PhoneNotification,
    signals?: AlertSignals,
  ): Promise<void> {
    if (phoneStore.getState().notificationAccess !== 'granted') return;
    addNotification(notification);
    recordEvent('notification', notification.title);
    if (signals) await alertPlayer.playOffRouteAlert(signals);
  }

  return {
    getAccess: () => Promise.resolve(phoneStore.getState().notificationAccess),
    async requestAccess() {
      if (phoneStore.getState().notificationAccess === 'undetermined') {
        await showSettingsDialog(phoneStore, NOTIFICATION_PROMPT);
      }
      return phoneStore.getState().notificationAccess;
    },
    presentOffRouteAlert: (content, signals) =>
      presentNotification({ ...content, kind: 'offRoute' }, signals),
    presentArrival: (content) => presentNotification({ ...content, kind: 'arrival' }),
    scheduleWatchdog: toAsync((content, signals, delayMs) => {
      clearTimeout(watchdogTimer);
      watchdogTimer = setTimeout(
        () => void presentNotification({ ...content, kind: 'watchdog' }, signals),
        delayMs,
      );
    }),
    cancelNotification: toAsync((kind: NotificationKind) => {
      if (kind === 'watchdog') clearTimeout(watchdogTimer);
      removeNotification(kind);
    }),
    watchResponses: notificationResponses.subscribe,
  };
}
