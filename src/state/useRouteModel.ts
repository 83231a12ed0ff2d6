import { useEffect, useState } from 'react';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';

import type { LoadedRoute } from './routeModelCache';
import { useRouteStore, useStores } from './storeHooks';

type RouteModelState =
  | { status: 'loading' | 'notFound' | 'unreadable' }
  | { status: 'ready'; route: Route; model: RouteModel };

interface LoadResult {
  routeId: string;
  loadedRoute: LoadedRoute | null;
}

/** Loads the route's points once. A rename or a reversal never returns it to `loading`. */
export function useRouteModel(routeId: string): RouteModelState {
  const { routeModelCache } = useStores();
  const route = useRouteStore((state) => state.routes.find(({ id }) => id === routeId));
  const missingRouteStatus = useRouteStore(({ status, unreadableIds }) => {
    if (status === 'loading') return 'loading';
    return status === 'failed' || unreadableIds.includes(routeId) ? 'unreadable' : 'notFound';
  });
  // The result is kept here as well, since another screen can evict it from the cache.
  const [result, setResult] = useState<LoadResult | null>(null);
  const hasRoute = route !== undefined;

  useEffect(() => {
    if (!hasRoute) return;
    let isCurrent = true;
    void routeModelCache.loadRoute(routeId).then((loadedRoute) => {
      if (isCurrent) setResult({ routeId, loadedRoute });
    });
    return () => {
      isCurrent = false;
    };
  }, [hasRoute, routeId, routeModelCache]);

  if (!route) return { status: missingRouteStatus };
  const loadedRoute =
    result?.routeId === routeId ? result.loadedRoute : routeModelCache.getCachedRoute(routeId);
  if (loadedRoute === undefined) return { status: 'loading' };
  if (loadedRoute === null) return { status: 'unreadable' };
  return { status: 'ready', route, model: loadedRoute.getModel(route) };
}
