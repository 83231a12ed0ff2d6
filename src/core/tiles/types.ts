import type { BoundingBox } from '../geo/types';
import type { ThumbnailPoint } from '../route/types';

/** Address of a Web Mercator tile in the XYZ scheme. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles at one zoom. Bounds are inclusive and never cross the antimeridian. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The tiles of an offline area. */
export interface TileCoverage {
  /** Disjoint, in ascending order of zoom. */
  ranges: TileRange[];
  /** Tiles next to the route, which are downloaded first. May extend beyond `ranges`. */
  priorityRanges: TileRange[];
}

/** How much of a route's offline map is stored. */
export type MapAvailability = 'none' | 'partial' | 'ready';

export type AreaShape = 'box' | 'corridor';

/** What the hiker chooses on the download sheet. */
export interface AreaSelection {
  shape: AreaShape;
  minZoom: number;
  maxZoom: number;
}

export const AREA_STATUSES = ['queued', 'downloading', 'paused', 'complete', 'failed'] as const;

export const STOP_REASONS = [
  'user',
  'interrupted',
  'offline',
  'following',
  'serverRefused',
  'serverUnreachable',
  'invalidResponse',
  'insufficientSpace',
  'storageFailed',
  'tilesNotFound',
  'blankTiles',
  'tilesLost',
] as const;

/** Why an area is `paused` or `failed`. */
export type StopReason = (typeof STOP_REASONS)[number];

export interface AreaProgress {
  /** Count of the area's tiles that are on disk. */
  tileDone: number;
  /** Count of the tiles in `tileDone` that a re-download has yet to replace. */
  staleTileCount: number;
  /** Size of the tiles in `tileDone`, including those shared with other areas. */
  bytes: number;
}

export interface OfflineArea extends AreaSelection, AreaProgress {
  id: string;
  /** The route may have been deleted; `routeName` and `thumbnailPoints` outlive it. */
  routeId: string;
  routeName: string;
  thumbnailPoints: ThumbnailPoint[];
  /** The route's bounding box plus the buffer. */
  bbox: BoundingBox;
  tileTotal: number;
  status: (typeof AREA_STATUSES)[number];
  stopReason: StopReason | null;
  /** Start of an unfinished re-download; tiles written up to then are stale. ISO 8601. */
  refreshStartedAt: string | null;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** ISO 8601 timestamp of the last change of `status`. */
  updatedAt: string;
}
