import type { GpsMode } from '../settings/settings';
import type { Fix } from './fix';
import type { FollowContext, FollowSession } from './session';

export const FIX_INTERVAL_MS: Record<GpsMode, number> = { precise: 1000, saver: 5000 };

/**
 * iOS ignores the requested interval, so Battery saver enforces it here. The value is below the
 * interval because Android can deliver a fix slightly early. Precise only drops duplicates.
 */
const MIN_FIX_SPACING_MS: Record<GpsMode, number> = { precise: 1, saver: 4500 };

/** A fix whose `time` is further ahead of the clock was stamped before the clock was set back. */
const MAX_CLOCK_SKEW_MS = 60_000;

/** A `weak` fix is only drawn. A `discarded` one is invalid, out of order or too soon. */
export function classifyFix(
  session: FollowSession,
  fix: Fix,
  nowMs: number,
  { thresholdM, gpsMode }: FollowContext,
): 'usable' | 'weak' | 'discarded' {
  if (!isValidFix(fix)) return 'discarded';
  const isUsable = fix.accuracyM <= thresholdM;
  // A weak fix never causes a usable one to be discarded.
  const previousFix = isUsable ? session.lastUsableFix : session.lastFix;
  if (previousFix && !isFixDue(previousFix, fix, nowMs, gpsMode)) return 'discarded';
  return isUsable ? 'usable' : 'weak';
}

/** Every comparison is false for NaN. iOS marks an invalid position with a negative accuracy. */
function isValidFix({ lat, lon, accuracyM, time }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM >= 0 && Number.isFinite(time);
}

function isFixDue(previousFix: Fix, fix: Fix, nowMs: number, gpsMode: GpsMode): boolean {
  const maxTimeMs = nowMs + MAX_CLOCK_SKEW_MS;
  const wasClockSetBack = previousFix.time > maxTimeMs && fix.time <= maxTimeMs;
  return wasClockSetBack || fix.time - previousFix.time >= MIN_FIX_SPACING_MS[gpsMode];
}
