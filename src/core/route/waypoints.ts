import { computeLonScale, wrapAngleDeg } from '../geo/angles';
import type { RouteProjection } from '../geo/projection';
import type { SegmentIndex } from '../geo/segmentIndex';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { BoundingBox } from '../geo/types';
import { clamp } from '../math';
import { type ElevationProfile, getElevationM } from './elevationProfile';
import type { Waypoint } from './types';

/** The two directions of a recorded out-and-back lie up to about this far apart. */
const PASS_TOLERANCE_M = 25;

/** Projections closer than this along the route, as around a hairpin, belong to one pass. */
const MIN_PASS_SEPARATION_M = 200;

/** A waypoint farther away is a landmark, which is only assigned its nearest point. */
const MAX_PASS_RADIUS_M = 500;

/** A nearer waypoint is within the error of an ordinary track. */
const MIN_OFF_ROUTE_M = 50;

const MIN_VIEW_RADIUS_M = 600;
const MAX_VIEW_RADIUS_M = 20_000;

export interface RouteWaypoint extends Waypoint {
  /** One-based, in order of first pass. The map, the chart and the lists share it. */
  number: number;
  /** Distance along the route of each pass, ascending. Never empty. */
  passDistancesM: number[];
  offRouteM: number;
}

export interface WaypointPass {
  waypoint: RouteWaypoint;
  passDistanceM: number;
}

/** Projects `waypoints` onto the route, and returns them numbered in walking order. */
export function locateWaypoints(
  waypoints: Waypoint[],
  segmentIndex: SegmentIndex,
): RouteWaypoint[] {
  return waypoints
    .map((waypoint) => {
      const nearest = segmentIndex.findNearest(waypoint);
      const radiusM = nearest.crossTrackM + PASS_TOLERANCE_M;
      const projections =
        radiusM > MAX_PASS_RADIUS_M ? [] : segmentIndex.findWithinRadius(waypoint, radiusM);
      const passDistancesM = findPassDistancesM(
        projections.length > 0 ? projections : [nearest],
        radiusM,
      );
      return { ...waypoint, passDistancesM, offRouteM: nearest.crossTrackM };
    })
    .sort((first, second) => first.passDistancesM[0] - second.passDistancesM[0])
    .map((waypoint, index) => ({ ...waypoint, number: index + 1 }));
}

/** Returns every pass of every waypoint, in walking order. */
export function listWaypointPasses(waypoints: RouteWaypoint[]): WaypointPass[] {
  return waypoints
    .flatMap((waypoint) =>
      waypoint.passDistancesM.map((passDistanceM) => ({ waypoint, passDistanceM })),
    )
    .sort((first, second) => first.passDistanceM - second.passDistanceM);
}

export function isOffRoute({ offRouteM }: RouteWaypoint): boolean {
  return offRouteM >= MIN_OFF_ROUTE_M;
}

/** Returns the waypoint's own elevation, else that of the route if it lies on it, else null. */
export function getWaypointElevationM(
  waypoint: RouteWaypoint,
  profile: ElevationProfile | null,
): number | null {
  if (waypoint.ele !== null || profile === null || isOffRoute(waypoint)) return waypoint.ele;
  return getElevationM(profile, waypoint.passDistancesM[0]);
}

/** Returns a square centered on the waypoint that also reaches the route, unless that is very far. */
export function computeWaypointBounds({ lat, lon, offRouteM }: RouteWaypoint): BoundingBox {
  const latRadiusDeg = clamp(offRouteM, MIN_VIEW_RADIUS_M, MAX_VIEW_RADIUS_M) / METERS_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / computeLonScale(lat);
  const minLon = wrapAngleDeg(lon - lonRadiusDeg);
  return [minLon, lat - latRadiusDeg, minLon + 2 * lonRadiusDeg, lat + latRadiusDeg];
}

/** Groups `projections`, which are in route order, into passes and keeps the nearest of each. */
function findPassDistancesM(projections: RouteProjection[], radiusM: number): number[] {
  const minSeparationM = MIN_PASS_SEPARATION_M + 2 * radiusM;
  const passes: RouteProjection[] = [];
  let previousDistanceM = -Infinity;
  for (const projection of projections) {
    if (projection.distanceAlongM - previousDistanceM > minSeparationM) {
      passes.push(projection);
    } else if (projection.crossTrackM < passes[passes.length - 1].crossTrackM) {
      passes[passes.length - 1] = projection;
    }
    previousDistanceM = projection.distanceAlongM;
  }
  return passes.map(({ distanceAlongM }) => distanceAlongM);
}
