import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Result } from '@core/result';
import type { RouteDraft } from '@core/route/draft/routeDraft';
import { normalizeRouteName } from '@core/route/routeName';
import type { Route, RouteGeometry } from '@core/route/types';
import { createSerialQueue } from '@core/serialQueue';
import { createRouteRepository } from '@data/routeRepository';
import type { Services } from '@services/services';

type RoutePatch = Partial<Pick<Route, 'name' | 'isReversed' | 'offlineAreaId'>>;

/** Writes run one at a time, and the state changes only once a write has succeeded. */
export interface RouteState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  routes: Route[];
  /** Ids of the stored records that are corrupt or have another format version. */
  unreadableIds: string[];
  loadRoutes: () => Promise<void>;
  /** A blank `name` is replaced by the name of the draft. */
  saveRoute: (draft: RouteDraft, name: string) => Promise<Result<Route, 'writeFailed'>>;
  /** A blank `patch.name` leaves the name unchanged. */
  updateRoute: (
    routeId: string,
    patch: RoutePatch,
  ) => Promise<Result<Route, 'writeFailed' | 'notFound'>>;
  /** Also accepts an id from `unreadableIds`. */
  deleteRoute: (routeId: string) => Promise<Result<null, 'writeFailed'>>;
  loadGeometry: (routeId: string) => Promise<Result<RouteGeometry, 'unreadable'>>;
}

export type RouteStore = StoreApi<RouteState>;

export function createRouteStore(
  services: Pick<Services, 'createId' | 'fileStore' | 'keyValueStore' | 'logger'>,
): RouteStore {
  const { createId, logger } = services;
  const repository = createRouteRepository(services);
  const enqueueOperation = createSerialQueue();

  async function enqueueWrite<Outcome>(
    errorMessage: string,
    write: () => Promise<Outcome>,
  ): Promise<Outcome | { ok: false; code: 'writeFailed' }> {
    try {
      return await enqueueOperation(write);
    } catch (error) {
      logger.logError(errorMessage, error);
      return { ok: false, code: 'writeFailed' };
    }
  }

  return createStore<RouteState>((set, get) => ({
    status: 'loading',
    routes: [],
    unreadableIds: [],

    loadRoutes: () =>
      enqueueOperation(async () => {
        try {
          const { records, unreadableIds } = await repository.listRoutes();
          set({ status: 'ready', routes: records.sort(compareNewestFirst), unreadableIds });
          await repository.deleteOrphanedFiles([...records.map(({ id }) => id), ...unreadableIds]);
        } catch (error) {
          logger.logError('Failed to list the stored routes or their points files', error);
          if (get().status === 'loading') set({ status: 'failed' });
        }
      }),

    saveRoute: ({ summary, geometry }, name) =>
      enqueueWrite('Failed to insert a route', async () => {
        const route: Route = {
          ...summary,
          id: createId(),
          name: normalizeRouteName(name) || summary.name,
          importedAt: new Date().toISOString(),
          offlineAreaId: null,
          isReversed: false,
        };
        await repository.insertRoute(route, geometry);
        set({ routes: [route, ...get().routes] });
        return { ok: true, value: route };
      }),

    updateRoute: (routeId, patch) =>
      enqueueWrite(`Failed to update route ${routeId}`, async () => {
        const storedRoute = get().routes.find(({ id }) => id === routeId);
        if (!storedRoute) return { ok: false, code: 'notFound' };
        const name = normalizeRouteName(patch.name ?? '') || storedRoute.name;
        const route = { ...storedRoute, ...patch, name };
        await repository.updateRoute(route);
        set({ routes: get().routes.map((other) => (other === storedRoute ? route : other)) });
        return { ok: true, value: route };
      }),

    deleteRoute: (routeId) =>
      enqueueWrite(`Failed to delete route ${routeId}`, async () => {
        await repository.deleteRoute(routeId);
        set({
          routes: get().routes.filter(({ id }) => id !== routeId),
          unreadableIds: get().unreadableIds.filter((id) => id !== routeId),
        });
        return { ok: true, value: null };
      }),

    async loadGeometry(routeId) {
      try {
        return { ok: true, value: await repository.readGeometry(routeId) };
      } catch (error) {
        logger.logError(`Failed to read the points file of route ${routeId}`, error);
        return { ok: false, code: 'unreadable' };
      }
    },
  }));
}

function compareNewestFirst(first: Route, second: Route): number {
  return Date.parse(second.importedAt) - Date.parse(first.importedAt);
}
