import type { AlertSignals } from '@services/alertPlayer';
import type {
  NotificationAccess,
  NotificationContent,
  NotificationKind,
  NotificationResponse,
  Notifier,
} from '@services/notifier';

import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fakePermission';
import { toAsync } from './toAsync';

interface FakeNotification extends NotificationContent, AlertSignals {
  kind: NotificationKind;
}

interface ScheduledWatchdog extends FakeNotification {
  delayMs: number;
}

export interface FakeNotifier extends Notifier, FakePermission<NotificationAccess> {
  /** Every notification presented so far, oldest first. */
  presentedNotifications: FakeNotification[];
  /** The notifications that are presented and not yet canceled or replaced. */
  visibleNotifications: Map<NotificationKind, FakeNotification>;
  /** Every call of `scheduleWatchdog`, oldest first. */
  scheduledWatchdogs: ScheduledWatchdog[];
  getPendingWatchdog: () => ScheduledWatchdog | null;
  emitResponse: (response: NotificationResponse) => void;
}

function createNotification(
  kind: NotificationKind,
  content: NotificationContent,
  { sound, vibration }: AlertSignals,
): FakeNotification {
  return { kind, ...content, sound, vibration };
}

/** Starts with access granted. It runs no timer, so a watchdog stays pending until canceled. */
export function createFakeNotifier(): FakeNotifier {
  const responses = createEmitter<NotificationResponse>();
  const presentedNotifications: FakeNotification[] = [];
  const visibleNotifications = new Map<NotificationKind, FakeNotification>();
  const scheduledWatchdogs: ScheduledWatchdog[] = [];
  let pendingWatchdog: ScheduledWatchdog | null = null;

  const presentNotification = toAsync((notification: FakeNotification) => {
    presentedNotifications.push(notification);
    visibleNotifications.set(notification.kind, notification);
  });

  return Object.assign(createFakePermission<NotificationAccess>('granted'), {
    presentedNotifications,
    visibleNotifications,
    scheduledWatchdogs,
    getPendingWatchdog: () => pendingWatchdog,
    emitResponse: responses.emit,
    watchResponses: responses.subscribe,
    presentOffRouteAlert: (content: NotificationContent, signals: AlertSignals) =>
      presentNotification(createNotification('offRoute', content, signals)),
    presentArrival: (content: NotificationContent) =>
      presentNotification(
        createNotification('arrival', content, { sound: false, vibration: false }),
      ),
    scheduleWatchdog: toAsync(
      (content: NotificationContent, signals: AlertSignals, delayMs: number) => {
        pendingWatchdog = { ...createNotification('watchdog', content, signals), delayMs };
        scheduledWatchdogs.push(pendingWatchdog);
      },
    ),
    cancelNotification: toAsync((kind: NotificationKind) => {
      visibleNotifications.delete(kind);
      if (kind === 'watchdog') pendingWatchdog = null;
    }),
  });
}
