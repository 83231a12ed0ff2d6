import { deleteTemporaryFiles } from '@data/atomicWrite';
import type { Services } from '@services/services';

import { createFollowStore } from './follow/followStore';
import { createImportStore } from './importStore';
import { createOfflineMapStore } from './offlineMaps/offlineMapStore';
import { createRouteModelCache } from './routeModelCache';
import { createRouteStore } from './routeStore';
import { createSettingsStore } from './settingsStore';

export interface Stores {
  settingsStore: ReturnType<typeof createSettingsStore>;
  routeStore: ReturnType<typeof createRouteStore>;
  routeModelCache: ReturnType<typeof createRouteModelCache>;
  importStore: ReturnType<typeof createImportStore>;
  offlineMapStore: ReturnType<typeof createOfflineMapStore>;
  followStore: ReturnType<typeof createFollowStore>;
}

export function createStores(services: Services): Stores {
  const settingsStore = createSettingsStore(services);
  const routeStore = createRouteStore(services);
  const routeModelCache = createRouteModelCache(routeStore);
  const importStore = createImportStore(services, routeStore);
  const offlineMapStore = createOfflineMapStore(services, routeStore);
  const followStore = createFollowStore(services, {
    settingsStore,
    routeStore,
    routeModelCache,
    offlineMapStore,
  });
  return { settingsStore, routeStore, routeModelCache, importStore, offlineMapStore, followStore };
}

/** Loads stored data at launch. Never rejects: each store exposes its own failure. */
export async function loadStores(services: Services, stores: Stores): Promise<void> {
  await deleteTemporaryFiles(services.fileStore).catch((error: unknown) =>
    services.logger.logError('Failed to delete temporary files', error),
  );
  await stores.settingsStore.getState().loadSettings();
  await stores.routeStore.getState().loadRoutes();
  await stores.offlineMapStore.getState().loadAreas();
}
