import type { LatLon } from '@core/geo/types';
import { computeBoundingBox } from '@core/route/draft/boundingBox';
import { createElevationProfile, type ElevationProfile } from '@core/route/elevationProfile';
import { createRouteModel, type RouteModel } from '@core/route/routeModel';
import { getTotalDistanceM } from '@core/route/routePoints';
import type { Route, RoutePoints } from '@core/route/types';
import { runTaskSync } from '@core/task';

import { createPoints, type Offset } from './points';

/** Returns a record for `points`. Its elevation figures are null unless `overrides` sets them. */
export function createRouteRecord(points: RoutePoints, overrides: Partial<Route> = {}): Route {
  return {
    id: 'route-1',
    name: 'Test route',
    sourceFileName: 'test-route.gpx',
    importedAt: '2027-01-08T09:00:00.000Z',
    pointCount: points.lat.length,
    distanceM: getTotalDistanceM(points),
    ascentM: null,
    descentM: null,
    minEleM: null,
    maxEleM: null,
    bbox: runTaskSync(computeBoundingBox(points)),
    hasElevation: points.ele.some(Number.isFinite),
    offlineAreaId: null,
    thumbnailPoints: [
      [0, 50],
      [100, 50],
    ],
    gapIndices: [],
    isReversed: false,
    ...overrides,
  };
}

export function createModel(
  offsets: Offset[],
  { origin, ...overrides }: Partial<Route> & { origin?: LatLon } = {},
): RouteModel {
  const points = createPoints(offsets, origin);
  return createRouteModel(createRouteRecord(points, overrides), { points, waypoints: [] });
}

export type ProfileCorner = [distanceM: number, eleM?: number];

/** Returns the profile of a straight route with linear slopes between `corners`. */
export function createProfile(...corners: ProfileCorner[]): ElevationProfile {
  const points = createPoints(corners.map(([distanceM, eleM]) => [0, distanceM, eleM]));
  const profile = createElevationProfile(points);
  if (!profile) throw new Error('corners must have an elevation and a positive length');
  return profile;
}
