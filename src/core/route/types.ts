import type { BoundingBox, LatLon } from '../geo/types';

/** A vertex of a route's outline, centered in a 100 × 100 square with y pointing south. */
export type ThumbnailPoint = [x: number, y: number];

/** Stored metadata of a route. Every figure is in file order, whatever `isReversed` is. */
export interface Route {
  id: string;
  name: string;
  sourceFileName: string;
  /** ISO 8601 timestamp. */
  importedAt: string;
  pointCount: number;
  distanceM: number;
  ascentM: number | null;
  descentM: number | null;
  minEleM: number | null;
  maxEleM: number | null;
  bbox: BoundingBox;
  hasElevation: boolean;
  offlineAreaId: string | null;
  thumbnailPoints: ThumbnailPoint[];
  /** Each index `i` marks the segment from point `i` to `i + 1` as a join with no track. */
  gapIndices: number[];
  isReversed: boolean;
}

/** Parallel columns with one entry for each point. A route has at least two points. */
export interface RoutePoints {
  lat: Float64Array;
  /** Within ±180, so consecutive values differ by about 360 at the antimeridian. */
  lon: Float64Array;
  /** NaN where the point has no elevation. */
  ele: Float64Array;
  /** Non-decreasing, and measured on the track before simplification. */
  cumDistM: Float64Array;
}

/** A part of a route, as distances along it. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

export interface Waypoint extends LatLon {
  /** Empty when the file gives no name. */
  name: string;
  ele: number | null;
}

/** Content of a route's points file. */
export interface RouteGeometry {
  points: RoutePoints;
  waypoints: Waypoint[];
}
