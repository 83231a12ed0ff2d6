import type { Fix } from '@core/follow/fix';

import type { Unsubscribe } from './subscription';

export type LocationAccess =
  'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesDisabled';

/** Receives a batch, oldest first. The watcher and the background task can deliver the same fix. */
export type FixListener = (fixes: Fix[]) => void;

export interface BackgroundUpdateOptions {
  intervalMs: number;
  /** Text of Android's foreground service notification. */
  notificationTitle: string;
  notificationBody: string;
}

/** GPS fixes, with no distance filter applied. */
export interface LocationSource {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt for when-in-use permission, if the system still allows one. */
  requestAccess: () => Promise<LocationAccess>;
  /** Delivers in the foreground only, and can end silently: resubscribe on each return to it. */
  watchFixes: (intervalMs: number, listener: FixListener) => Promise<Unsubscribe>;
  /** Delivers in the background too. Replaces an earlier call. Rejects outside the foreground. */
  startBackgroundUpdates: (
    options: BackgroundUpdateOptions,
    listener: FixListener,
  ) => Promise<void>;
  /** Has no effect when background updates are not running. */
  stopBackgroundUpdates: () => Promise<void>;
}
