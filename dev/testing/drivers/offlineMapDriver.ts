import type { Route } from '@core/route/types';
import { createAreaPlanner, DEFAULT_SELECTION } from '@core/tiles/areaPlanner';
import { getTileKey, listTiles } from '@core/tiles/tileRanges';
import type { AreaSelection, MapAvailability, OfflineArea } from '@core/tiles/types';
import type { TileSource } from '@services/tileSource';
import type { Stores } from '@state/createStores';
import type { OfflineMapState } from '@state/offlineMaps/offlineMapState';
import { selectMapAvailability, selectRouteArea } from '@state/offlineMaps/selectors';

import { importGpxText } from './importDriver';
import { launchStores } from './launchStores';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createDiagonalGpx } from '../builders/gpx';
import { delayOperation } from '../timers';

/** The app's real stores without its screens, and shortcuts for tests of offline maps. */
export interface OfflineMapDriver {
  fakes: FakeServices;
  stores: Stores;
  getState: () => OfflineMapState;
  addRoute: (gpxText?: string) => Promise<Route>;
  /** Applies `selection` over the default one. */
  startDownload: (
    route: Route,
    selection?: Partial<AreaSelection>,
  ) => ReturnType<OfflineMapState['startDownload']>;
  /** Throws when `route` has no area. */
  getArea: (route: Route) => OfflineArea;
  getAvailability: (route: Route) => MapAvailability;
  /** Returns the sorted `z/x/y` keys of the tiles that the area of `route` needs. */
  listAreaKeys: (route: Route) => string[];
  /** Returns the sorted `z/x/y` keys of the tiles on disk. */
  listStoredKeys: () => string[];
}

export async function launchOfflineMaps(
  fakes = createFakeServices(),
  tileSource: TileSource = fakes.tileSource,
): Promise<OfflineMapDriver> {
  const stores = await launchStores({ ...fakes, tileSource });
  return createOfflineMapDriver({ fakes, stores });
}

export function createOfflineMapDriver({
  fakes,
  stores,
}: Pick<OfflineMapDriver, 'fakes' | 'stores'>): OfflineMapDriver {
  const getState = (): OfflineMapState => stores.offlineMapStore.getState();
  const { saveRoute, loadGeometry } = stores.routeStore.getState();

  function getArea(route: Route): OfflineArea {
    const area = selectRouteArea(getState(), route.id);
    if (!area) throw new Error(`Route ${route.id} has no area`);
    return area;
  }

  return {
    fakes,
    stores,
    getState,
    getArea,
    async addRoute(gpxText = createDiagonalGpx()) {
      const result = await saveRoute(importGpxText(gpxText), '');
      if (!result.ok) throw new Error(`saveRoute failed with code ${result.code}`);
      return result.value;
    },
    async startDownload(route, selection) {
      const geometry = await loadGeometry(route.id);
      if (!geometry.ok) throw new Error(`loadGeometry failed with code ${geometry.code}`);
      const planner = createAreaPlanner(geometry.value.points, route.bbox);
      return getState().startDownload(route, planner, { ...DEFAULT_SELECTION, ...selection });
    },
    getAvailability: (route) => selectMapAvailability(getState(), route.id),
    listAreaKeys(route) {
      const coverage = getState().coverageByAreaId.get(getArea(route).id);
      if (!coverage) throw new Error(`The area of route ${route.id} has no coverage`);
      return listTiles(coverage.ranges).map(getTileKey).sort();
    },
    listStoredKeys: () =>
      fakes.fileStore
        .listFilePaths('tiles')
        .map((path) => path.slice('tiles/'.length, -'.png'.length))
        .sort(),
  };
}

/** Adds a route and downloads its area until nothing is left to do. Needs Jest's fake timers. */
export async function downloadRoute(
  driver: OfflineMapDriver,
  gpxText?: string,
  selection?: Partial<AreaSelection>,
): Promise<Route> {
  const route = await driver.addRoute(gpxText);
  await driver.startDownload(route, selection);
  await jest.runAllTimersAsync();
  return route;
}

/** Makes every later response of the fake tile source take `delayMs`. */
export function delayTileResponses({ tileSource }: FakeServices, delayMs: number): void {
  tileSource.createResponse = delayOperation(tileSource.createResponse, delayMs);
}
