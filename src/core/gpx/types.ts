import type { Waypoint } from '../route/types';

/** A `trk` or an `rte`. The first three fields are parallel columns of its valid points. */
export interface GpxTrack {
  lat: number[];
  lon: number[];
  /** NaN where the point has no elevation. */
  ele: number[];
  /** Empty when the file gives no name. */
  name: string;
  /** Index of the first point of each `trkseg`; an empty segment repeats the next index. */
  segmentStartIndices: number[];
  /** Number of points left out for a missing, non-numeric or out-of-range coordinate. */
  skippedPointCount: number;
}

export interface GpxFile {
  /** Empty when the file gives no name outside its tracks. */
  name: string;
  /** The element that `tracks` came from. Routes are read only when no track has a point. */
  trackElementName: 'trk' | 'rte';
  /** In file order. Each has a point, and together they have at least two. */
  tracks: GpxTrack[];
  waypoints: Waypoint[];
  /** Includes the points of tracks that have no valid point, and so are not in `tracks`. */
  skippedPointCount: number;
}

export type GpxErrorCode =
  | 'empty'
  | 'malformed'
  | 'truncated'
  | 'noPoints'
  | 'waypointsOnly'
  | 'invalidCoordinates'
  | 'tooManyElements';
