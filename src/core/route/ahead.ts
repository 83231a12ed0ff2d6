import { clamp } from '../math';
import { getClimbEndM } from './climbs';
import { getElevationM, interpolateSamples } from './elevationProfile';
import type { RouteModel } from './routeModel';
import { computeWalkingTimeMinutes, type SectionTotals } from './walkingTime';
import type { WaypointPass } from './waypoints';

const REACH_PRECISION_M = 50;

/** Beyond this offset, the distance along the route understates the walk to a waypoint. */
const MAX_TRAILSIDE_OFFSET_M = 200;

export interface SectionEstimate extends SectionTotals {
  walkingTimeMinutes: number;
}

export interface ClimbAhead {
  /** One-based. */
  number: number;
  /** Zero while the hiker is on the climb. */
  distanceToStartM: number;
  remainingLengthM: number;
  remainingGainM: number;
}

export type WaypointAhead = WaypointPass & SectionEstimate;

/** Returns the totals and the walking time between two distances along the route. */
export function estimateSection(model: RouteModel, startM: number, endM: number): SectionEstimate {
  const { profile } = model;
  const clampedStartM = clamp(startM, 0, endM);
  const sumSection = (cumulativeM: Float64Array, stepM: number): number =>
    interpolateSamples(cumulativeM, endM / stepM) -
    interpolateSamples(cumulativeM, clampedStartM / stepM);
  const totals = {
    distanceM: endM - clampedStartM,
    ascentM: profile && sumSection(profile.cumAscentM, profile.stepM),
    descentM: profile && sumSection(profile.cumDescentM, profile.stepM),
  };
  return { ...totals, walkingTimeMinutes: computeWalkingTimeMinutes(totals) };
}

/** Returns how much of the route after `startM` can be walked in `durationMinutes`. */
export function estimateReachM(model: RouteModel, startM: number, durationMinutes: number): number {
  let lowM = startM;
  let highM = model.distanceM;
  while (highM - lowM > REACH_PRECISION_M) {
    const middleM = (lowM + highM) / 2;
    if (estimateSection(model, startM, middleM).walkingTimeMinutes <= durationMinutes) {
      lowM = middleM;
    } else {
      highM = middleM;
    }
  }
  return lowM - startM;
}

/** Returns the current climb, else the next one, else null. */
export function findClimbAhead(
  { climbs, profile }: RouteModel,
  distanceAlongM: number,
): ClimbAhead | null {
  const climbIndex = climbs.findIndex((climb) => getClimbEndM(climb) > distanceAlongM);
  if (climbIndex === -1 || profile === null) return null;

  const startM = Math.max(climbs[climbIndex].startDistanceM, distanceAlongM);
  const endM = getClimbEndM(climbs[climbIndex]);
  return {
    number: climbIndex + 1,
    distanceToStartM: startM - distanceAlongM,
    remainingLengthM: endM - startM,
    remainingGainM: getElevationM(profile, endM) - getElevationM(profile, startM),
  };
}

/** Returns the next pass of a waypoint that needs no detour, else null. */
export function findTrailsideWaypointAhead(
  model: RouteModel,
  distanceAlongM: number,
): WaypointAhead | null {
  const pass = model.waypointPasses.find(
    ({ passDistanceM, waypoint }) =>
      passDistanceM > distanceAlongM && waypoint.offRouteM <= MAX_TRAILSIDE_OFFSET_M,
  );
  return pass ? { ...pass, ...estimateSection(model, distanceAlongM, pass.passDistanceM) } : null;
}

/** Returns up to `maxCount` passes, nearest first. A waypoint appears once for each pass. */
export function listWaypointsAhead(
  model: RouteModel,
  distanceAlongM: number,
  maxCount: number,
): WaypointAhead[] {
  const firstIndex = model.waypointPasses.findIndex(
    ({ passDistanceM }) => passDistanceM > distanceAlongM,
  );
  if (firstIndex === -1) return [];
  return model.waypointPasses
    .slice(firstIndex, firstIndex + maxCount)
    .map((pass) => ({ ...pass, ...estimateSection(model, distanceAlongM, pass.passDistanceM) }));
}
