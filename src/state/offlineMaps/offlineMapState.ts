import type { StoreApi } from 'zustand/vanilla';

import type { BoundingBox } from '@core/geo/types';
import type { Result } from '@core/result';
import type { Route } from '@core/route/types';
import type { AreaPlanner } from '@core/tiles/areaPlanner';
import type { ExceededLimit } from '@core/tiles/downloadLimits';
import type { AreaSelection, OfflineArea, TileCoverage } from '@core/tiles/types';

export type DownloadRefusal = 'offline' | ExceededLimit | 'writeFailed';

export interface StorageUsage {
  /** Size of all tile files, each counted once. */
  totalBytes: number;
  /** The part of `totalBytes` that belongs to no area. */
  viewCacheBytes: number;
}

export interface AreaCommands {
  /** Resolves once `areas` is set. Verification of their tiles continues in the background. */
  loadAreas: () => Promise<void>;
  /** Saves and queues a new area, which replaces any earlier area of `route`. */
  startDownload: (
    route: Route,
    planner: AreaPlanner,
    selection: AreaSelection,
  ) => Promise<Result<null, DownloadRefusal>>;
  pauseDownload: (areaId: string) => Promise<void>;
  resumeDownload: (areaId: string) => Promise<void>;
  /** Fetches every tile of a complete area again. */
  startRefresh: (areaId: string) => Promise<void>;
  /** Ends a re-download and keeps the tiles, old and new. */
  cancelRefresh: (areaId: string) => Promise<void>;
  /** Resolves once the area is gone. The tiles that no other area needs are deleted after that. */
  deleteArea: (areaId: string) => Promise<Result<null, 'writeFailed'>>;
}

export interface OfflineMapState extends AreaCommands {
  /** Newest first. */
  areas: OfflineArea[];
  /** Areas whose record or coverage file is corrupt. They stay stored until `deleteArea`. */
  unreadableAreaIds: string[];
  /** Filled shortly after `loadAreas` resolves. */
  coverageByAreaId: ReadonlyMap<string, TileCoverage>;
  loadStatus: 'loading' | 'ready' | 'failed';
  isOnline: boolean;
  /** True between `suspendRequests` and `resumeRequests`. */
  isSuspended: boolean;
  /** Estimate for the area that is `downloading`; null until its rate is known. */
  timeLeftMs: number | null;
  /** Null until `measureStorage` has finished; kept current from then on. */
  storageUsage: StorageUsage | null;
  /** URL template of the stored tiles, for the map's raster source. */
  tileUrlTemplate: string;
  /** Increases when stored tiles have changed, so that the map reloads its source. */
  tileRevision: number;

  measureStorage: () => Promise<Result<null, 'unreadable'>>;
  clearViewCache: () => Promise<Result<null, 'writeFailed'>>;
  /** Fetches the missing tiles of `bbox`, in place of those of the previous call. */
  requestViewTiles: (bbox: BoundingBox, tileZoom: number) => void;
  /** Aborts the requests in flight and sends no other until `resumeRequests`. */
  suspendRequests: () => void;
  resumeRequests: () => void;
}

export type OfflineMapStore = StoreApi<OfflineMapState>;
