import type { Fix } from './fix';
import { classifyFix } from './fixFilter';
import { updateOffRouteState } from './offRoute';
import { reverseProgress, updateProgress } from './progress';
import type { FollowContext, FollowSession } from './session';
import { MS_PER_MINUTE } from '../timeUnits';

const GPS_TIMEOUT_MS = 30_000;
const ALERT_REPEAT_INTERVAL_MS = MS_PER_MINUTE;
const MUTE_DURATION_MS = 5 * MS_PER_MINUTE;

export type FollowEvent =
  /** A batch of fixes, oldest first, that arrived at `nowMs`. */
  | { type: 'fixes'; nowMs: number; fixes: Fix[] }
  /** Time has passed; see `getNextDeadlineMs`. */
  | { type: 'tick'; nowMs: number }
  | { type: 'muteForFiveMinutes'; nowMs: number }
  | { type: 'muteUntilRejoin' }
  | { type: 'unmute' }
  | { type: 'dismissReverseOffer' }
  /** `context.route` is now the same route in the opposite direction. */
  | { type: 'reverse' }
  | { type: 'stop' };

export type FollowAlert = 'offRoute' | 'rejoin' | 'arrival';

interface FollowTransition {
  session: FollowSession;
  alerts: FollowAlert[];
}

export function createFollowSession(routeId: string, nowMs: number): FollowSession {
  return {
    routeId,
    state: 'acquiring',
    lastFix: null,
    lastUsableFix: null,
    signal: 'none',
    signalExpiresAtMs: nowMs,
    gpsTimeoutAtMs: nowMs + GPS_TIMEOUT_MS,
    crossTrackM: 0,
    offCount: 0,
    hasLeftRoute: false,
    isNearGap: false,
    wayBack: null,
    lastAlertAtMs: null,
    mutedUntil: null,
    nearestIndex: 0,
    distanceAlongM: 0,
    pendingPassStartM: null,
    matcher: null,
    netAdvanceM: 0,
    backtrackM: 0,
    reverseOffer: 'none',
    hasArrived: false,
  };
}

/** Returns the session after `event`, and the alerts that the caller must raise. */
export function reduceFollowSession(
  session: FollowSession,
  event: FollowEvent,
  context: FollowContext,
): FollowTransition {
  if (session.state === 'stopped') return { session, alerts: [] };
  if (event.type === 'fixes') return applyBatch(session, event.fixes, event.nowMs, context);
  return { session: applySilentEvent(session, event, context), alerts: [] };
}

/** Returns the earliest time at which a `tick` changes `session`, or null if none would. */
export function getNextDeadlineMs(session: FollowSession): number | null {
  if (session.state === 'stopped') return null;
  const deadlineMs = Math.min(
    session.state === 'gpsLost' ? Infinity : session.gpsTimeoutAtMs,
    session.signal === 'none' ? Infinity : session.signalExpiresAtMs,
    typeof session.mutedUntil === 'number' ? session.mutedUntil : Infinity,
  );
  return deadlineMs === Infinity ? null : deadlineMs;
}

function applySilentEvent(
  session: FollowSession,
  event: Exclude<FollowEvent, { type: 'fixes' }>,
  { route }: FollowContext,
): FollowSession {
  switch (event.type) {
    case 'tick':
      return applyDeadlines(session, event.nowMs);
    case 'muteForFiveMinutes':
      return applyMute(session, event.nowMs + MUTE_DURATION_MS);
    case 'muteUntilRejoin':
      return applyMute(session, 'rejoin');
    case 'unmute':
      return { ...session, mutedUntil: null };
    case 'dismissReverseOffer':
      return { ...session, reverseOffer: 'dismissed' };
    case 'reverse':
      return reverseProgress(session, route);
    case 'stop':
      return { ...session, state: 'stopped' };
  }
}

/** A mute that arrives after rejoining is dropped, since it would silence the next departure. */
function applyMute(session: FollowSession, mutedUntil: number | 'rejoin'): FollowSession {
  return session.hasLeftRoute ? { ...session, mutedUntil } : session;
}

function applyDeadlines(session: FollowSession, nowMs: number): FollowSession {
  const { state, signal, mutedUntil } = session;
  return {
    ...session,
    state: nowMs >= session.gpsTimeoutAtMs ? 'gpsLost' : state,
    signal: nowMs >= session.signalExpiresAtMs ? 'none' : signal,
    mutedUntil: typeof mutedUntil === 'number' && nowMs >= mutedUntil ? null : mutedUntil,
  };
}

/** Alerts depend on where the batch ends, so that a late batch does not replay old ones. */
function applyBatch(
  previous: FollowSession,
  fixes: Fix[],
  nowMs: number,
  context: FollowContext,
): FollowTransition {
  // No `tick` arrives in the background, where Android suspends timers.
  let session = applyDeadlines(previous, nowMs);
  for (const fix of fixes) session = applyFix(session, fix, nowMs, context);

  const alerts: FollowAlert[] = [];
  const hasNewUsableFix = session.lastUsableFix !== previous.lastUsableFix;
  if (hasNewUsableFix && isOffRouteAlertDue(session, nowMs)) {
    alerts.push('offRoute');
    session = { ...session, lastAlertAtMs: nowMs };
  }
  if (previous.hasLeftRoute && !session.hasLeftRoute && !previous.hasArrived) alerts.push('rejoin');
  if (session.hasArrived && !previous.hasArrived) alerts.push('arrival');
  return { session, alerts };
}

function applyFix(
  previous: FollowSession,
  fix: Fix,
  nowMs: number,
  context: FollowContext,
): FollowSession {
  const timeoutAtMs = nowMs + GPS_TIMEOUT_MS;
  const session = { ...previous, lastFix: fix, signalExpiresAtMs: timeoutAtMs };
  switch (classifyFix(previous, fix, nowMs, context)) {
    case 'discarded':
      return previous;
    case 'cached':
      return { ...session, signal: 'none' };
    case 'weak':
      return { ...session, signal: 'weak' };
    case 'usable':
      return {
        ...locateFix(session, fix, context),
        signal: 'good',
        lastUsableFix: fix,
        gpsTimeoutAtMs: timeoutAtMs,
      };
  }
}

function locateFix(previous: FollowSession, fix: Fix, context: FollowContext): FollowSession {
  const session = updateOffRouteState(previous, fix, context);
  const isWithinThreshold = session.state === 'onRoute' && session.offCount === 0;
  const isAfterOutage = previous.state === 'acquiring' || previous.state === 'gpsLost';
  return isWithinThreshold ? updateProgress(session, fix, context.route, isAfterOutage) : session;
}

function isOffRouteAlertDue(
  { state, mutedUntil, hasArrived, lastAlertAtMs }: FollowSession,
  nowMs: number,
): boolean {
  if (state !== 'offRoute' || mutedUntil !== null || hasArrived) return false;
  // The absolute value keeps the repeat going after the clock has been set back.
  return lastAlertAtMs === null || Math.abs(nowMs - lastAlertAtMs) >= ALERT_REPEAT_INTERVAL_MS;
}
