import type { AlertSignals } from './alertPlayer';
import type { Unsubscribe } from './subscription';

export type NotificationAccess = 'granted' | 'undetermined' | 'denied';

/** At most one notification of each kind exists; a new one replaces the previous one. */
export type NotificationKind = 'offRoute' | 'arrival' | 'watchdog';

export interface NotificationContent {
  title: string;
  body: string;
  routeId: string;
}

export interface NotificationResponse {
  /** `open` is a tap on the notification; `mute` is the "Mute for 5 min" action. */
  action: 'open' | 'mute';
  routeId: string;
}

/** Local notifications. */
export interface Notifier {
  getAccess: () => Promise<NotificationAccess>;
  requestAccess: () => Promise<NotificationAccess>;
  /** Also produces `signals`, exactly once: the caller must not use AlertPlayer as well. */
  presentOffRouteAlert: (content: NotificationContent, signals: AlertSignals) => Promise<void>;
  /** Presents without sound or vibration. */
  presentArrival: (content: NotificationContent) => Promise<void>;
  /** The system presents it after `delayMs`, even if the app has been killed. */
  scheduleWatchdog: (
    content: NotificationContent,
    signals: AlertSignals,
    delayMs: number,
  ) => Promise<void>;
  /** Removes the notification of `kind`, whether scheduled or presented. */
  cancelNotification: (kind: NotificationKind) => Promise<void>;
  /** Also delivers the response that launched the app, once, to the first listener. */
  watchResponses: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
