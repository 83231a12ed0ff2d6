import { selectRouteArea } from './offlineMaps/selectors';
import { useOfflineMapStore, useStores } from './storeHooks';

/** Each action resolves to false when a write failed. */
interface RouteActions {
  /** Null when the route has no offline area. */
  mapSizeBytes: number | null;
  renameRoute: (name: string) => Promise<boolean>;
  deleteRoute: (shouldDeleteMap: boolean) => Promise<boolean>;
}

export function useRouteActions(routeId: string): RouteActions {
  const { routeStore, offlineMapStore } = useStores();
  const area = useOfflineMapStore((state) => selectRouteArea(state, routeId));

  return {
    mapSizeBytes: area?.bytes ?? null,
    async renameRoute(name) {
      const result = await routeStore.getState().updateRoute(routeId, { name });
      return result.ok;
    },
    async deleteRoute(shouldDeleteMap) {
      // The area is deleted first, so that after a failure the route is still there to retry from.
      if (area && shouldDeleteMap) {
        const areaResult = await offlineMapStore.getState().deleteArea(area.id);
        if (!areaResult.ok) return false;
      }
      const routeResult = await routeStore.getState().deleteRoute(routeId);
      return routeResult.ok;
    },
  };
}
