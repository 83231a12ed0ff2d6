import type { Fix } from './fix';
import type { FollowContext, FollowSession } from './session';
import type { GpsMode } from '../settings/settings';
import { MS_PER_MINUTE } from '../timeUnits';

export const FIX_INTERVAL_MS: Record<GpsMode, number> = { precise: 1000, saver: 5000 };

/**
 * iOS ignores the requested interval, so Battery saver enforces it here. The value is below the
 * interval because Android can deliver a fix slightly early. Precise only drops duplicates.
 */
const MIN_FIX_SPACING_MS: Record<GpsMode, number> = { precise: 1, saver: 4500 };

/** A larger difference between `Fix.time` and the clock means a cached fix or a wrong clock. */
const MAX_CLOCK_SKEW_MS = MS_PER_MINUTE;

/** A `weak` or `cached` fix is only drawn. A `discarded` one is invalid, out of order or too soon. */
export function classifyFix(
  session: FollowSession,
  fix: Fix,
  nowMs: number,
  { thresholdM, gpsMode }: FollowContext,
): 'usable' | 'weak' | 'cached' | 'discarded' {
  if (!isValidFix(fix)) return 'discarded';
  const isUsable = fix.accuracyM <= thresholdM;
  // A weak fix never causes a usable one to be discarded.
  const previousFix = isUsable ? session.lastUsableFix : session.lastFix;
  if (previousFix && !isFixDue(previousFix, fix, nowMs, gpsMode)) return 'discarded';
  if (isCachedFix(session.lastFix, fix, nowMs)) return 'cached';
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

/**
 * A subscription can begin with the system's last known position, which may be hours old. An old
 * fix that closely follows another is part of a late batch instead, or the clock is wrong.
 */
function isCachedFix(lastFix: Fix | null, fix: Fix, nowMs: number): boolean {
  const spacingMs = lastFix ? Math.abs(fix.time - lastFix.time) : Infinity;
  const isInSequence = spacingMs > 0 && spacingMs <= MAX_CLOCK_SKEW_MS;
  return nowMs - fix.time > MAX_CLOCK_SKEW_MS && !isInSequence;
}
