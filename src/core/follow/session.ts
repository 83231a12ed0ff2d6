import type { Fix } from './fix';
import type { LatLon } from '../geo/types';
import type { RouteModel } from '../route/routeModel';
import type { Settings } from '../settings/settings';

/** The followed route, in walking direction. */
export type FollowedRoute = Pick<RouteModel, 'points' | 'gapIndices' | 'isLoop' | 'segmentIndex'>;

/** The inputs of a transition that the session does not own. */
export interface FollowContext extends Pick<Settings, 'thresholdM' | 'gpsMode'> {
  route: FollowedRoute;
}

/** The straight line from the last usable fix to the nearest point of the route. */
interface WayBack {
  target: LatLon;
  /** Clockwise from true north. */
  bearingDeg: number;
}

/** One possible answer to where along the route the hiker is. */
export interface ProgressHypothesis {
  distanceAlongM: number;
  /** Cost of the cheapest path that ends here, accumulated since the first step. */
  cost: number;
}

/** The last Viterbi step of the progress matcher. */
export interface MatcherState {
  stepPosition: LatLon;
  /** Sorted by `cost`, and never empty. */
  hypotheses: ProgressHypothesis[];
}

/** Every time is in epoch milliseconds on the clock of the events, which can differ from GPS time. */
export interface FollowSession {
  routeId: string;
  state: 'acquiring' | 'onRoute' | 'offRoute' | 'gpsLost' | 'stopped';

  /** The position to draw. Unlike `lastUsableFix`, it can be less accurate than `thresholdM`. */
  lastFix: Fix | null;
  lastUsableFix: Fix | null;
  /** Quality of `lastFix`: `weak` if less accurate than `thresholdM`, `none` if missing or stale. */
  signal: 'good' | 'weak' | 'none';
  /** When `lastFix` becomes stale. */
  signalExpiresAtMs: number;
  /** When `state` becomes `gpsLost`, unless a usable fix arrives first. */
  gpsTimeoutAtMs: number;

  crossTrackM: number;
  /** Number of consecutive usable fixes beyond `thresholdM`. */
  offCount: number;
  /** True from entering `offRoute` until rejoining, which includes any `gpsLost` in between. */
  hasLeftRoute: boolean;
  /** True when the nearest part of the route is a join with no track. */
  isNearGap: boolean;
  /** Set while `hasLeftRoute`, unless `isNearGap`. */
  wayBack: WayBack | null;
  /** Null until the current departure from the route has raised its first alert. */
  lastAlertAtMs: number | null;
  mutedUntil: number | 'rejoin' | null;

  /** Index of the first point of the segment that holds `distanceAlongM`. */
  nearestIndex: number;
  /** Progress on the hiker's own pass. It holds its value while the hiker is off the route. */
  distanceAlongM: number;
  /** Where the hiker reached another pass, until they have followed it or left it again. */
  pendingPassStartM: number | null;
  /** Null until the first fix within `thresholdM`. */
  matcher: MatcherState | null;
  /** Net distance walked toward the end, without the parts that were skipped. */
  netAdvanceM: number;
  /** Distance recently walked against the route's direction. */
  backtrackM: number;
  reverseOffer: 'none' | 'visible' | 'dismissed';
  /** While true, `state` can become `offRoute` but no off-route alert is raised. */
  hasArrived: boolean;
}
