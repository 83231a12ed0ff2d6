import {
  createOfflineAreaRepository,
  type OfflineAreaRepository,
} from '@data/offlineAreaRepository';
import { createTileRepository, type TileRepository } from '@data/tiles/tileRepository';
import { createTileRequestQueue, type TileRequestQueue } from '@data/tiles/tileRequestQueue';
import { createViewTileCache, type ViewTileCache } from '@data/tiles/viewTileCache';
import type { Services } from '@services/services';

import { createAreaCatalog, type AreaCatalog } from './areaCatalog';
import type { OfflineMapStore, StorageUsage } from './offlineMapState';

/** A new `tileRevision` makes the map reload every visible tile, so changes are batched. */
const REVISION_DELAY_MS = 600;

export type OfflineMapServices = Pick<
  Services,
  'createId' | 'fileStore' | 'keyValueStore' | 'logger' | 'networkMonitor' | 'tileSource'
>;

/** What the modules of the offline map store share. */
export interface OfflineMapContext {
  services: OfflineMapServices;
  store: OfflineMapStore;
  catalog: AreaCatalog;
  areaRepository: OfflineAreaRepository;
  tileRepository: TileRepository;
  requestQueue: TileRequestQueue;
  viewCache: ViewTileCache;
  getStorageUsage: () => StorageUsage;
  /** Has no effect before the first `measureStorage`, since the total is not exact until then. */
  publishStorageUsage: () => void;
  /** Publishes the storage usage, and schedules a new `tileRevision`. */
  publishTileChange: () => void;
}

export function createOfflineMapContext(
  services: OfflineMapServices,
  store: OfflineMapStore,
): OfflineMapContext {
  const { fileStore, logger, tileSource } = services;
  const areaRepository = createOfflineAreaRepository(services);
  const catalog = createAreaCatalog(store, areaRepository, logger);
  const tileRepository = createTileRepository(fileStore);
  const requestQueue = createTileRequestQueue(tileSource);
  const viewCache = createViewTileCache({
    fileStore,
    logger,
    tileRepository,
    requestQueue,
    isEvictable: catalog.isTileEvictable,
    onTilesChanged: publishTileChange,
  });
  let isRevisionScheduled = false;

  function getStorageUsage(): StorageUsage {
    return { totalBytes: tileRepository.getTotalBytes(), viewCacheBytes: viewCache.getSizeBytes() };
  }

  function publishStorageUsage(): void {
    if (store.getState().storageUsage) store.setState({ storageUsage: getStorageUsage() });
  }

  function publishTileChange(): void {
    publishStorageUsage();
    if (isRevisionScheduled) return;
    isRevisionScheduled = true;
    setTimeout(() => {
      isRevisionScheduled = false;
      store.setState(({ tileRevision }) => ({ tileRevision: tileRevision + 1 }));
    }, REVISION_DELAY_MS);
  }

  return {
    services,
    store,
    catalog,
    areaRepository,
    tileRepository,
    requestQueue,
    viewCache,
    getStorageUsage,
    publishStorageUsage,
    publishTileChange,
  };
}
