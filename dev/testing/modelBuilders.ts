import { createElevationProfile, type ElevationProfile } from '@core/route/elevationProfile';
import { createRouteModel, type RouteModel } from '@core/route/routeModel';

import { createPoints } from './routeBuilders';
import { importGpxText } from './seedRoute';

export type ProfileCorner = [distanceM: number, eleM?: number];

/** Returns the profile of a straight route with linear slopes between `corners`. */
export function createProfile(...corners: ProfileCorner[]): ElevationProfile {
  const points = createPoints(corners.map(([distanceM, eleM]) => [0, distanceM, eleM]));
  const profile = createElevationProfile(points);
  if (!profile) throw new Error('corners must have an elevation and a positive length');
  return profile;
}

/** Returns the model that the app derives from an import of `gpxText`. */
export function importModel(gpxText: string, { isReversed = false } = {}): RouteModel {
  const { summary, geometry } = importGpxText(gpxText);
  return createRouteModel({ ...summary, isReversed }, geometry);
}
