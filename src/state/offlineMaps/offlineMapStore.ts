import { createStore } from 'zustand/vanilla';

import { clamp } from '@core/math';
import type { TileCoordinate } from '@core/tiles/types';
import { listViewTiles } from '@core/tiles/viewTiles';

import type { RouteStore } from '../routeStore';
import { createAreaCommands } from './areaCommands';
import { createDownloadScheduler, type BlockReason } from './downloadScheduler';
import { createOfflineMapContext, type OfflineMapServices } from './offlineMapContext';
import type { OfflineMapState, OfflineMapStore } from './offlineMapState';
import { watchRouteLinks } from './routeLinks';

export function createOfflineMapStore(
  services: OfflineMapServices,
  routeStore: RouteStore,
): OfflineMapStore {
  const store = createStore<OfflineMapState>((_set, _get, storeApi) =>
    createInitialState(services, routeStore, storeApi),
  );
  services.networkMonitor.watchConnectivity((isOnline) => store.setState({ isOnline }));
  return store;
}

function selectBlockReason({ isSuspended, isOnline }: OfflineMapState): BlockReason | null {
  if (isSuspended) return 'following';
  return isOnline ? null : 'offline';
}

function createInitialState(
  services: OfflineMapServices,
  routeStore: RouteStore,
  store: OfflineMapStore,
): OfflineMapState {
  const { logger, tileSource } = services;
  const context = createOfflineMapContext(services, store);
  const { tileRepository, requestQueue, viewCache } = context;
  const scheduler = createDownloadScheduler(context);
  let viewTiles: TileCoordinate[] = [];

  watchRouteLinks(context, routeStore);
  store.subscribe((state, previousState) => {
    const blockReason = selectBlockReason(state);
    if (blockReason === selectBlockReason(previousState)) return;
    requestQueue.setEnabled(blockReason === null);
    scheduler.setBlockReason(blockReason);
    viewCache.requestTiles(blockReason === null ? viewTiles : []);
  });

  return {
    areas: [],
    unreadableAreaIds: [],
    coverageByAreaId: new Map(),
    loadStatus: 'loading',
    isOnline: true,
    isSuspended: false,
    timeLeftMs: null,
    storageUsage: null,
    tileUrlTemplate: tileRepository.urlTemplate,
    tileRevision: 0,

    ...createAreaCommands(context, scheduler),

    async measureStorage() {
      try {
        await viewCache.trimTiles();
        await tileRepository.measureAllTiles();
        store.setState({ storageUsage: context.getStorageUsage() });
        return { ok: true, value: null };
      } catch (error) {
        logger.logError('Failed to measure the stored tiles', error);
        return { ok: false, code: 'unreadable' };
      }
    },
    async clearViewCache() {
      try {
        await viewCache.clearTiles();
        return { ok: true, value: null };
      } catch (error) {
        logger.logError('Failed to clear the view tile cache', error);
        return { ok: false, code: 'writeFailed' };
      }
    },
    requestViewTiles(bbox, tileZoom) {
      const { isSuspended, isOnline } = store.getState();
      // A view during Follow is the hiker's position, so it is not kept for later either.
      if (isSuspended) return;
      viewTiles = listViewTiles(bbox, clamp(Math.round(tileZoom), 0, tileSource.maxZoom));
      if (isOnline) viewCache.requestTiles(viewTiles);
    },
    suspendRequests: () => store.setState({ isSuspended: true }),
    resumeRequests: () => store.setState({ isSuspended: false }),
  };
}
