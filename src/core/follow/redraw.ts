import type { FollowSession } from './session';
import { computeDistanceM } from '../geo/sphere';
import type { GpsMode } from '../settings/settings';

/**
 * The distance filter of Battery saver. It applies to drawing only: if the system applied it, a
 * resting hiker would get no fixes, which cannot be told apart from lost GPS.
 */
const SAVER_DISTANCE_FILTER_M = 10;

const STATUS_FIELDS = ['state', 'signal', 'mutedUntil', 'reverseOffer', 'hasArrived'] as const;

export function shouldRedrawSession(
  drawn: FollowSession,
  next: FollowSession,
  gpsMode: GpsMode,
): boolean {
  if (STATUS_FIELDS.some((field) => drawn[field] !== next[field])) return true;
  if (gpsMode === 'saver' && drawn.lastFix && next.lastFix) {
    return computeDistanceM(drawn.lastFix, next.lastFix) >= SAVER_DISTANCE_FILTER_M;
  }
  return drawn.lastFix !== next.lastFix;
}
