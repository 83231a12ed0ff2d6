import { createRouteModel, type RouteModel } from '@core/route/routeModel';
import type { Route, RouteGeometry } from '@core/route/types';

import type { RouteStore } from './routeStore';

/** A route whose points file has been read. */
export interface LoadedRoute {
  /** Returns the same model for every call with the same `route.isReversed`. */
  getModel: (route: Route) => RouteModel;
}

/** Holds the last route opened, so that Route Detail, the download sheet and Follow load it once. */
export interface RouteModelCache {
  getCachedRoute: (routeId: string) => LoadedRoute | undefined;
  /** Resolves to null when the points file is unreadable. A failure is not cached. */
  loadRoute: (routeId: string) => Promise<LoadedRoute | null>;
}

export function createRouteModelCache(routeStore: RouteStore): RouteModelCache {
  let entry: { routeId: string; loadedRoute: LoadedRoute } | null = null;

  function getCachedRoute(routeId: string): LoadedRoute | undefined {
    return entry?.routeId === routeId ? entry.loadedRoute : undefined;
  }

  async function readRoute(routeId: string): Promise<LoadedRoute | null> {
    const result = await routeStore.getState().loadGeometry(routeId);
    if (!result.ok) return null;
    entry = { routeId, loadedRoute: createLoadedRoute(result.value) };
    return entry.loadedRoute;
  }

  return {
    getCachedRoute,
    loadRoute: async (routeId) => getCachedRoute(routeId) ?? readRoute(routeId),
  };
}

function createLoadedRoute(geometry: RouteGeometry): LoadedRoute {
  const modelsByIsReversed = new Map<boolean, RouteModel>();
  return {
    getModel(route) {
      const model = modelsByIsReversed.get(route.isReversed) ?? createRouteModel(route, geometry);
      modelsByIsReversed.set(route.isReversed, model);
      return model;
    },
  };
}
