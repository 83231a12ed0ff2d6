import { type Climb, findClimbs } from './climbs';
import { computeCumulativeGain, type CumulativeGain } from './cumulativeGain';
import { createElevationProfile, type ElevationProfile } from './elevationProfile';
import { type DirectedRoute, reverseRoute } from './reverse';
import { getPosition, getSegmentRange, getTotalDistanceM } from './routePoints';
import type { Route, RouteGeometry, RoutePoints } from './types';
import {
  listWaypointPasses,
  locateWaypoints,
  type RouteWaypoint,
  type WaypointPass,
} from './waypoints';
import { createSegmentIndex, type SegmentIndex } from '../geo/segmentIndex';
import { computeDistanceM } from '../geo/sphere';
import type { BoundingBox } from '../geo/types';

/** A recording often stops on the other side of the parking lot from where it started. */
const MAX_LOOP_OPENING_M = 100;

/** Keeps a very short one-way route from counting as a loop. */
const MAX_LOOP_OPENING_RATIO = 0.25;

/** Everything that the screens derive from a stored route, in walking direction. Immutable. */
export interface RouteModel extends DirectedRoute {
  bbox: BoundingBox;
  distanceM: number;
  /** True when the route finishes where it starts, which includes an out-and-back. */
  isLoop: boolean;
  isReversed: boolean;
  segmentIndex: SegmentIndex;
  /** Null when the route has no elevation or no length. */
  profile: (ElevationProfile & CumulativeGain) | null;
  climbs: Climb[];
  waypoints: RouteWaypoint[];
  waypointPasses: WaypointPass[];
}

export function createRouteModel(
  route: Pick<Route, 'ascentM' | 'bbox' | 'descentM' | 'gapIndices' | 'isReversed'>,
  geometry: RouteGeometry,
): RouteModel {
  const storedRoute = { ...route, points: geometry.points };
  const { points, gapIndices, ascentM, descentM } = route.isReversed
    ? reverseRoute(storedRoute)
    : storedRoute;
  const segmentIndex = createSegmentIndex(points);
  const profile = createElevationProfile(points);
  const gaps = gapIndices.map((index) => getSegmentRange(points, index));
  const waypoints = locateWaypoints(geometry.waypoints, segmentIndex);
  return {
    points,
    gapIndices,
    ascentM,
    descentM,
    bbox: route.bbox,
    distanceM: getTotalDistanceM(points),
    isLoop: isLoop(points),
    isReversed: route.isReversed,
    segmentIndex,
    profile: profile && {
      ...profile,
      ...computeCumulativeGain(profile, ascentM ?? 0, descentM ?? 0),
    },
    climbs: profile ? findClimbs(profile, gaps) : [],
    waypoints,
    waypointPasses: listWaypointPasses(waypoints),
  };
}

function isLoop(points: RoutePoints): boolean {
  const finish = getPosition(points, points.lat.length - 1);
  const openingM = computeDistanceM(getPosition(points, 0), finish);
  return (
    openingM <= Math.min(MAX_LOOP_OPENING_M, getTotalDistanceM(points) * MAX_LOOP_OPENING_RATIO)
  );
}
