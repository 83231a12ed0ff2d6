/**
 * Finds the hiker's own pass where a route overlaps itself, by online Viterbi decoding. The nearest
 * point cannot tell the two legs of an out-and-back apart; the history of movement can. Every cost
 * is in meters.
 */
import type { FollowedRoute, MatcherState, ProgressHypothesis } from './session';
import { projectOntoPass, type RouteProjection } from '../geo/projection';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { getTotalDistanceM } from '../route/routePoints';

/** Movement between two steps. It exceeds GPS noise, so that a rest adds no evidence. */
const STEP_DISTANCE_M = 25;

/** Each section of the route near the hiker contributes one candidate. */
const SECTION_LENGTH_M = 20;

/** How much farther than the nearest point of the route a candidate can be. */
const CANDIDATE_MARGIN_M = 50;

const CROSS_TRACK_WEIGHT = 2;

/** Discounts an advance that exceeds the distance moved, which every bend of the route causes. */
const EXCESS_ADVANCE_WEIGHT = 0.5;

/** Caps the cost of changing pass, at the cost of walking about 100 m the wrong way. */
const JUMP_COST = 175;

/** Prefers the shorter of two jumps. */
const JUMP_COST_PER_METER = 0.0005;

/** Cost of starting at the end of the route instead of its start, so that a loop starts at 0. */
const LATE_START_COST = 100;

/** Bounds the work of a step on a route of many laps. */
const MAX_HYPOTHESIS_COUNT = 32;

/** Allows for a path that is longer than the straight line from the last step. */
const PASS_RANGE_MARGIN_M = 10;

/** `crossTrackM` is the distance from `position` to some point of the route. */
export function matchProgress(
  route: FollowedRoute,
  previous: MatcherState | null,
  position: LatLon,
  crossTrackM: number,
): { matcher: MatcherState; projection: RouteProjection } {
  const matcher =
    previous && computeDistanceM(previous.stepPosition, position) < STEP_DISTANCE_M
      ? previous
      : stepMatcher(route, previous, position, crossTrackM + CANDIDATE_MARGIN_M);
  return { matcher, projection: projectOntoBestPass(route, matcher, position) };
}

/** Lets the next step continue from `distanceAlongM` as cheaply as from the best hypothesis. */
export function retainHypothesis(matcher: MatcherState, distanceAlongM: number): MatcherState {
  const [best, ...others] = matcher.hypotheses;
  const remaining = others.filter((hypothesis) => hypothesis.distanceAlongM !== distanceAlongM);
  return { ...matcher, hypotheses: [best, { distanceAlongM, cost: best.cost }, ...remaining] };
}

function stepMatcher(
  route: FollowedRoute,
  previous: MatcherState | null,
  position: LatLon,
  radiusM: number,
): MatcherState {
  const movedM = previous ? computeDistanceM(previous.stepPosition, position) : 0;
  const hypotheses = findCandidates(route, position, radiusM)
    .map(({ distanceAlongM, crossTrackM }) => {
      const pathCost = previous
        ? computePathCost(previous.hypotheses, distanceAlongM, movedM)
        : computeStartCost(route, distanceAlongM);
      return { distanceAlongM, cost: pathCost + CROSS_TRACK_WEIGHT * crossTrackM };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  return { stepPosition: position, hypotheses };
}

/** Never empty: it includes the nearest point, which the radius search can miss beside a pole. */
function findCandidates(
  { segmentIndex }: FollowedRoute,
  position: LatLon,
  radiusM: number,
): RouteProjection[] {
  const candidatesBySection = new Map<number, RouteProjection>();
  const nearest = segmentIndex.findNearest(position);
  for (const projection of [...segmentIndex.findWithinRadius(position, radiusM), nearest]) {
    const sectionIndex = Math.floor(projection.distanceAlongM / SECTION_LENGTH_M);
    const candidate = candidatesBySection.get(sectionIndex);
    if (!candidate || projection.crossTrackM < candidate.crossTrackM) {
      candidatesBySection.set(sectionIndex, projection);
    }
  }
  return [...candidatesBySection.values()];
}

function computeStartCost({ points }: FollowedRoute, distanceAlongM: number): number {
  return distanceAlongM > 0 ? (LATE_START_COST * distanceAlongM) / getTotalDistanceM(points) : 0;
}

/** Returns the cost of the cheapest way to reach `distanceAlongM` by walking `movedM`. */
function computePathCost(
  hypotheses: ProgressHypothesis[],
  distanceAlongM: number,
  movedM: number,
): number {
  let minCost = Infinity;
  for (const hypothesis of hypotheses) {
    const advanceM = distanceAlongM - hypothesis.distanceAlongM;
    minCost = Math.min(minCost, hypothesis.cost + computeTransitionCost(advanceM, movedM));
  }
  return minCost;
}

function computeTransitionCost(advanceM: number, movedM: number): number {
  const mismatchM = Math.abs(advanceM - movedM);
  const walkCost = advanceM > movedM ? EXCESS_ADVANCE_WEIGHT * mismatchM : mismatchM;
  return Math.min(walkCost, JUMP_COST + JUMP_COST_PER_METER * mismatchM);
}

/** Moves progress between steps, within reach of the best hypothesis. */
function projectOntoBestPass(
  { points }: FollowedRoute,
  { stepPosition, hypotheses }: MatcherState,
  position: LatLon,
): RouteProjection {
  const rangeM = computeDistanceM(stepPosition, position) + PASS_RANGE_MARGIN_M;
  return projectOntoPass(points, position, hypotheses[0].distanceAlongM, rangeM);
}
