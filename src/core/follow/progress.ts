import { clamp } from '../math';
import type { Fix } from './fix';
import { findPendingPassStartM } from './passChange';
import { matchProgress, retainHypothesis } from './progressMatcher';
import type { FollowedRoute, FollowSession } from './session';
import { computeChordLengthM, getTotalDistanceM, interpolatePosition } from '../route/routePoints';

/** A larger change of `distanceAlongM` in one fix is a jump: a shortcut, an outage or another pass. */
const MAX_CONTINUOUS_ADVANCE_M = 60;

/** Length of the first and of the last leg of a loop, up to a quarter of the loop each. */
const MAX_LOOP_LEG_M = 1000;

const REVERSE_OFFER_SHOW_M = 150;
const REVERSE_OFFER_HIDE_M = 100;

export const ARRIVAL_DISTANCE_M = 30;
/** Keeps a session that starts beside the end, as on a loop, from arriving at once. */
const ARRIVAL_MIN_ADVANCE_M = 100;
const ARRIVAL_EXIT_DISTANCE_M = 100;

/**
 * Applies a fix that is on the route to progress, the reverse offer and arrival. When
 * `isAfterOutage`, the hiker can be anywhere, so a change of pass needs no confirmation.
 */
export function updateProgress(
  session: FollowSession,
  fix: Fix,
  route: FollowedRoute,
  isAfterOutage: boolean,
): FollowSession {
  const { matcher, projection } = matchProgress(route, session.matcher, fix, session.crossTrackM);
  const { nearestIndex, distanceAlongM } = projection;
  const pendingPassStartM = isAfterOutage
    ? null
    : findPendingPassStartM(route, session, fix, distanceAlongM);
  if (pendingPassStartM !== null) {
    return {
      ...session,
      matcher: retainHypothesis(matcher, session.distanceAlongM),
      pendingPassStartM,
    };
  }

  const previousAlongM = session.matcher ? session.distanceAlongM : distanceAlongM;
  const deltaM = distanceAlongM - previousAlongM;
  const isJump = Math.abs(deltaM) > MAX_CONTINUOUS_ADVANCE_M;
  const advanceM = isJump ? measureJumpM(route, previousAlongM, distanceAlongM) : deltaM;
  const backtrackM = clamp(session.backtrackM - (isJump ? 0 : deltaM), 0, REVERSE_OFFER_SHOW_M);
  const nextSession = {
    ...session,
    matcher,
    nearestIndex,
    distanceAlongM,
    pendingPassStartM,
    // On a loop, the return from a false start along the last leg must add up to 0.
    netAdvanceM: Math.max(session.netAdvanceM + advanceM, route.isLoop ? -Infinity : 0),
    backtrackM,
    reverseOffer: getReverseOffer(session.reverseOffer, backtrackM),
  };
  return { ...nextSession, hasArrived: isAtEnd(nextSession, route) };
}

/** Mirrors progress onto `route`, which is the route of `session` in the opposite direction. */
export function reverseProgress(session: FollowSession, { points }: FollowedRoute): FollowSession {
  if (!session.matcher) return session;
  const distanceAlongM = Math.max(getTotalDistanceM(points) - session.distanceAlongM, 0);
  return {
    ...session,
    matcher: {
      stepPosition: interpolatePosition(points, distanceAlongM),
      hypotheses: [{ distanceAlongM, cost: 0 }],
    },
    nearestIndex: points.lat.length - 2 - session.nearestIndex,
    distanceAlongM,
    pendingPassStartM: null,
    netAdvanceM: session.backtrackM,
    backtrackM: 0,
    reverseOffer: 'none',
    hasArrived: false,
  };
}

/**
 * A jump counts only for its straight-line distance, since the route in between was not walked.
 * Near the start of a loop it counts along the route, so that an early return there nets 0 m.
 */
function measureJumpM(route: FollowedRoute, startAlongM: number, endAlongM: number): number {
  const startOffsetM = findLoopOffsetM(route, startAlongM);
  const endOffsetM = findLoopOffsetM(route, endAlongM);
  if (startOffsetM !== null && endOffsetM !== null) return endOffsetM - startOffsetM;
  const chordLengthM = computeChordLengthM(route.points, startAlongM, endAlongM);
  return Math.sign(endAlongM - startAlongM) * chordLengthM;
}

/** Returns the distance from a loop's start: positive on its first leg, negative on its last. */
function findLoopOffsetM({ points, isLoop }: FollowedRoute, distanceAlongM: number): number | null {
  const totalM = getTotalDistanceM(points);
  const offsetM = distanceAlongM < totalM / 2 ? distanceAlongM : distanceAlongM - totalM;
  return isLoop && Math.abs(offsetM) <= Math.min(MAX_LOOP_LEG_M, totalM / 4) ? offsetM : null;
}

function getReverseOffer(
  previousOffer: FollowSession['reverseOffer'],
  backtrackM: number,
): FollowSession['reverseOffer'] {
  switch (previousOffer) {
    case 'none':
      return backtrackM >= REVERSE_OFFER_SHOW_M ? 'visible' : 'none';
    case 'visible':
      return backtrackM > REVERSE_OFFER_HIDE_M ? 'visible' : 'none';
    case 'dismissed':
      return backtrackM > 0 ? 'dismissed' : 'none';
  }
}

function isAtEnd(
  { hasArrived, distanceAlongM, netAdvanceM }: FollowSession,
  { points, isLoop }: FollowedRoute,
): boolean {
  const remainingM = getTotalDistanceM(points) - distanceAlongM;
  if (!hasArrived) return remainingM <= ARRIVAL_DISTANCE_M && netAdvanceM >= ARRIVAL_MIN_ADVANCE_M;
  // On a loop, the first meters of the route are as near to the end as the last ones.
  const endDistanceM = isLoop ? Math.min(remainingM, distanceAlongM) : remainingM;
  return endDistanceM < ARRIVAL_EXIT_DISTANCE_M;
}
