import type { FollowedRoute, FollowSession } from './session';
import { projectOntoPass } from '../geo/projection';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { computeChordLengthM, interpolatePosition } from '../route/routePoints';

/** A position within this distance of a pass is on its path, given ordinary GPS error. */
const MAX_ON_PATH_OFFSET_M = 20;

/** Two points are on one pass if the route between them is within this multiple of their chord. */
const MAX_PASS_SINUOSITY = 2;

/** Added to that limit, so that a hairpin bend is one pass. */
const PASS_LENGTH_MARGIN_M = 150;

/** Distance along another pass that distinguishes following it from crossing it. */
const CONFIRMATION_DISTANCE_M = 60;

/** Farther than this from the held point, the hiker has taken a shortcut rather than strayed. */
const MAX_STRAY_DISTANCE_M = 500;

/**
 * Returns the next `pendingPassStartM`, or null if progress can move to `matchedAlongM`.
 * A hiker who has strayed toward another pass must follow it before progress moves there.
 */
export function findPendingPassStartM(
  route: FollowedRoute,
  { distanceAlongM, pendingPassStartM }: FollowSession,
  position: LatLon,
  matchedAlongM: number,
): number | null {
  if (isSamePass(route, distanceAlongM, matchedAlongM)) return null;
  const strayDistanceM = computeChordLengthM(route.points, distanceAlongM, matchedAlongM);
  if (strayDistanceM > MAX_STRAY_DISTANCE_M) return null;
  const startM =
    pendingPassStartM ?? findPassEntryM(route, distanceAlongM, position, matchedAlongM);
  if (startM === null) return null;
  if (!isSamePass(route, startM, matchedAlongM)) return matchedAlongM;
  const followedM = computeChordLengthM(route.points, startM, matchedAlongM);
  return followedM < CONFIRMATION_DISTANCE_M ? startM : null;
}

function isSamePass({ points }: FollowedRoute, startAlongM: number, endAlongM: number): boolean {
  const chordLengthM = computeChordLengthM(points, startAlongM, endAlongM);
  const maxLengthM = MAX_PASS_SINUOSITY * chordLengthM + PASS_LENGTH_MARGIN_M;
  return Math.abs(endAlongM - startAlongM) <= maxLengthM;
}

/**
 * Returns where the hiker began to follow the pass of `matchedAlongM`: at the junction if it meets
 * the current pass at `heldAlongM`, else here. Returns null if both passes share the hiker's path.
 */
function findPassEntryM(
  { points }: FollowedRoute,
  heldAlongM: number,
  position: LatLon,
  matchedAlongM: number,
): number | null {
  const heldPosition = interpolatePosition(points, heldAlongM);
  if (computeDistanceM(position, heldPosition) <= MAX_ON_PATH_OFFSET_M) return null;
  const junction = projectOntoPass(points, heldPosition, matchedAlongM, PASS_LENGTH_MARGIN_M);
  return junction.crossTrackM <= MAX_ON_PATH_OFFSET_M ? junction.distanceAlongM : matchedAlongM;
}
