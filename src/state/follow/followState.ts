import type { Fix } from '@core/follow/fix';
import type { FollowSession } from '@core/follow/session';
import type { Result } from '@core/result';
import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import type { MapOrientation } from '@core/settings/settings';
import type { LocationAccess } from '@services/locationSource';
import type { NotificationAccess } from '@services/notifier';

/**
 * Whether an alert can reach the hiker with the screen off; only `active` means that it can.
 * `blocked` lacks the notification permission, and `failed` means that the system refused the task.
 */
export type BackgroundAlertStatus = 'off' | 'blocked' | 'starting' | 'active' | 'failed';

/** The fields that Stop resets. */
export interface FollowSnapshot {
  /** Non-null from start to Stop, as are `model` and `session`. */
  routeId: string | null;
  /** The route that `session` is measured on. Reversing replaces both in one update. */
  model: RouteModel | null;
  /** The session to draw. It is not updated in the background, nor at rest in Battery saver. */
  session: FollowSession | null;
  /** Null until the first check has finished. */
  locationAccess: LocationAccess | null;
  /** True when a location call has failed unexpectedly. Nothing is left running. */
  hasStartFailed: boolean;
  /** Smoothed compass heading, else the GPS course, else null. It changes in steps over 5°. */
  headingDeg: number | null;
  orientation: MapOrientation;
  backgroundAlertStatus: BackgroundAlertStatus;
  /** True from start until the hiker answers. Show the offer once location access is granted. */
  isBackgroundOfferPending: boolean;
}

export const IDLE_SNAPSHOT: FollowSnapshot = {
  routeId: null,
  model: null,
  session: null,
  locationAccess: null,
  hasStartFailed: false,
  headingDeg: null,
  orientation: 'north',
  backgroundAlertStatus: 'off',
  isBackgroundOfferPending: false,
};

export interface FollowState extends FollowSnapshot {
  /** Refreshed on every return to the foreground, also outside Follow. */
  notificationAccess: NotificationAccess;
  /** The route of a tapped notification, until it has been opened. */
  notificationRouteId: string | null;

  /** Shows no permission prompt. Has no effect while `route` is already being followed. */
  startFollowing: (route: Route, model: RouteModel) => void;
  stopFollowing: () => void;
  /** Starts GPS again after `hasStartFailed`. */
  retryStart: () => void;
  /** Shows the system prompt, so call it after a line of explanation. */
  requestLocationAccess: () => Promise<void>;
  /** Returns the newest fix, which is newer than `session.lastFix` at rest in Battery saver. */
  getLatestFix: () => Fix | null;
  toggleOrientation: () => void;
  muteForFiveMinutes: () => void;
  muteUntilRejoin: () => void;
  unmuteAlerts: () => void;
  /** Stores the opposite direction with the route, and goes on following. */
  reverseRoute: () => Promise<Result<null, 'unreadable' | 'writeFailed' | 'notFound'>>;
  dismissReverseOffer: () => void;
  /** Asks for the notification permission and turns the setting on. Also retries after `failed`. */
  enableBackgroundAlerts: () => Promise<void>;
  /** Hides the offer until the next start. */
  dismissBackgroundOffer: () => void;
  /** Hides the offer permanently. */
  disableBackgroundOffer: () => void;
  clearNotificationRouteId: () => void;
}
