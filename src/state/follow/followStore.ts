import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OfflineMapState } from '../offlineMaps/offlineMapState';
import type { RouteModelCache } from '../routeModelCache';
import type { RouteStore } from '../routeStore';
import type { SettingsStore } from '../settingsStore';
import { createFollowController, type FollowServices } from './followController';
import { type FollowState, IDLE_SNAPSHOT } from './followState';

interface FollowDependencies {
  settingsStore: SettingsStore;
  routeStore: RouteStore;
  routeModelCache: RouteModelCache;
  offlineMapStore: StoreApi<OfflineMapState>;
}

/** Follow runs entirely in this store, so no screen has to be mounted for an alert to sound. */
export function createFollowStore(
  services: FollowServices,
  { settingsStore, routeStore, routeModelCache, offlineMapStore }: FollowDependencies,
): StoreApi<FollowState> {
  const { appLifecycle, locationSource, notifier } = services;

  const followStore = createStore<FollowState>((set, get, store) => {
    const controller = createFollowController(
      services,
      store,
      () => settingsStore.getState().settings,
    );
    const { getActiveSession } = controller;

    function handleForegroundChange(isForeground: boolean): void {
      getActiveSession()?.handleForegroundChange(isForeground);
      controller.synchronizeResources();
      if (isForeground) controller.refreshAccess();
    }

    settingsStore.subscribe(controller.synchronizeResources);
    appLifecycle.watchForeground(handleForegroundChange);
    controller.refreshAccess();

    return {
      ...IDLE_SNAPSHOT,
      notificationAccess: 'undetermined',
      notificationRouteId: null,

      startFollowing(route, model) {
        if (get().routeId === route.id) return;
        if (getActiveSession()) controller.stopFollowing();
        offlineMapStore.getState().suspendRequests();
        controller.startFollowing(route.id, model);
      },
      stopFollowing() {
        if (!getActiveSession()) return;
        controller.stopFollowing();
        offlineMapStore.getState().resumeRequests();
      },
      retryStart: controller.refreshAccess,
      requestLocationAccess: () => controller.applyLocationAccess(locationSource.requestAccess()),
      getLatestFix: () => getActiveSession()?.getSession().lastFix ?? null,
      toggleOrientation: () =>
        set({ orientation: get().orientation === 'north' ? 'heading' : 'north' }),

      muteForFiveMinutes: () =>
        getActiveSession()?.dispatchEvent({ type: 'muteForFiveMinutes', nowMs: Date.now() }),
      muteUntilRejoin: () => getActiveSession()?.dispatchEvent({ type: 'muteUntilRejoin' }),
      unmuteAlerts: () => getActiveSession()?.dispatchEvent({ type: 'unmute' }),

      async reverseRoute() {
        const { routeId, model } = get();
        if (routeId === null || model === null) return { ok: true, value: null };
        const loadedRoute = await routeModelCache.loadRoute(routeId);
        if (!loadedRoute) return { ok: false, code: 'unreadable' };
        const isReversed = !model.isReversed;
        const update = await routeStore.getState().updateRoute(routeId, { isReversed });
        if (!update.ok) return update;
        // Stop or a second tap can have replaced `model` in the meantime.
        if (get().model === model) {
          getActiveSession()?.reverseSession(loadedRoute.getModel(update.value));
        }
        return { ok: true, value: null };
      },
      dismissReverseOffer: () => getActiveSession()?.dispatchEvent({ type: 'dismissReverseOffer' }),

      async enableBackgroundAlerts() {
        set({ isBackgroundOfferPending: false });
        await controller.applyNotificationAccess(notifier.requestAccess());
        // Also after a refusal, so that allowing notifications in the system settings is enough.
        await settingsStore.getState().updateSettings({ backgroundAlerts: true });
      },
      dismissBackgroundOffer: () => set({ isBackgroundOfferPending: false }),
      disableBackgroundOffer() {
        set({ isBackgroundOfferPending: false });
        void settingsStore.getState().updateSettings({ shouldOfferBackgroundAlerts: false });
      },
      clearNotificationRouteId: () => set({ notificationRouteId: null }),
    };
  });

  notifier.watchResponses(({ action, routeId }) => {
    if (action === 'open') followStore.setState({ notificationRouteId: routeId });
    else followStore.getState().muteForFiveMinutes();
  });
  return followStore;
}
