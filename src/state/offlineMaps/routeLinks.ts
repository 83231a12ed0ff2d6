import type { RouteStore } from '../routeStore';
import type { OfflineMapContext } from './offlineMapContext';
import { selectRouteArea } from './selectors';

/** Synchronizes `Route.offlineAreaId` with the areas, and `OfflineArea.routeName` with the routes. */
export function watchRouteLinks(
  { store, catalog }: OfflineMapContext,
  routeStore: RouteStore,
): void {
  function copyAreaIdsToRoutes(): void {
    const { routes, updateRoute } = routeStore.getState();
    for (const route of routes) {
      const offlineAreaId = selectRouteArea(store.getState(), route.id)?.id ?? null;
      if (route.offlineAreaId !== offlineAreaId) void updateRoute(route.id, { offlineAreaId });
    }
  }

  function copyRouteNamesToAreas(): void {
    const namesByRouteId = new Map(routeStore.getState().routes.map(({ id, name }) => [id, name]));
    for (const area of store.getState().areas) {
      const routeName = namesByRouteId.get(area.routeId) ?? area.routeName;
      if (area.routeName !== routeName) void catalog.updateArea(area.id, { routeName });
    }
  }

  store.subscribe(({ areas, loadStatus }, previous) => {
    const hasLoaded = loadStatus === 'ready' && previous.loadStatus !== 'ready';
    if (hasLoaded || areas.length !== previous.areas.length) copyAreaIdsToRoutes();
    if (hasLoaded) copyRouteNamesToAreas();
  });
  routeStore.subscribe(copyRouteNamesToAreas);
}
