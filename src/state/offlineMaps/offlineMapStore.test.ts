import fc from 'fast-check';

import type { Route } from '@core/route/types';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import {
  delayTileResponses,
  launchOfflineMaps,
  type OfflineMapDriver,
} from '@dev/testing/drivers/offlineMapDriver';

import { selectRouteArea } from './selectors';

interface EventContext {
  driver: OfflineMapDriver;
  route: Route;
  areaId: string;
}

const EVENTS: Record<string, (context: EventContext) => unknown> = {
  start: ({ driver, route }) => driver.startDownload(route, { minZoom: 13, maxZoom: 14 }),
  startOtherZooms: ({ driver, route }) => driver.startDownload(route, { maxZoom: 13 }),
  pause: ({ driver, areaId }) => driver.getState().pauseDownload(areaId),
  resume: ({ driver, areaId }) => driver.getState().resumeDownload(areaId),
  refresh: ({ driver, areaId }) => driver.getState().startRefresh(areaId),
  cancelRefresh: ({ driver, areaId }) => driver.getState().cancelRefresh(areaId),
  delete: ({ driver, areaId }) => driver.getState().deleteArea(areaId),
  view: ({ driver, route }) => driver.getState().requestViewTiles(route.bbox, 14),
  clearCache: ({ driver }) => driver.getState().clearViewCache(),
  suspend: ({ driver }) => driver.getState().suspendRequests(),
  disconnect: ({ driver }) => driver.fakes.networkMonitor.setOnline(false),
  unblock: ({ driver }) => unblockRequests(driver),
};

const stepsArbitrary = fc.array(
  fc.record({
    eventName: fc.constantFrom(...Object.keys(EVENTS)),
    routeIndex: fc.nat(1),
    /** Null starts the next event in the same tick. */
    delayMs: fc.constantFrom(null, 0, 100, 250, 2000),
  }),
  { minLength: 20, maxLength: 40 },
);

function unblockRequests(driver: OfflineMapDriver) {
  driver.fakes.networkMonitor.setOnline(true);
  driver.getState().resumeRequests();
}

type StateCheck = (driver: OfflineMapDriver, routes: Route[]) => void | Promise<void>;

/** Runs random events on two routes whose areas overlap. */
function assertForAnyEvents({ afterStep, atEnd }: { afterStep?: StateCheck; atEnd?: StateCheck }) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.useFakeTimers();
    const driver = await launchOfflineMaps();
    delayTileResponses(driver.fakes, 100);
    const routes = [
      await driver.addRoute(),
      await driver.addRoute(createDiagonalGpx({ eastM: 1500 })),
    ];

    for (const { eventName, routeIndex, delayMs } of steps) {
      const route = routes[routeIndex];
      const areaId = selectRouteArea(driver.getState(), route.id)?.id ?? 'unknown';
      EVENTS[eventName]({ driver, route, areaId });
      if (delayMs !== null) await jest.advanceTimersByTimeAsync(delayMs);
      await afterStep?.(driver, routes);
    }
    await atEnd?.(driver, routes);
  });
  return fc.assert(property, { numRuns: 100 });
}

test('no sequence of events makes a map ready while one of its tiles is missing', () =>
  assertForAnyEvents({
    afterStep(driver, routes) {
      const readyRoutes = routes.filter((route) => driver.getAvailability(route) === 'ready');
      const requiredKeys = readyRoutes.flatMap(driver.listAreaKeys);

      expect(driver.listStoredKeys()).toEqual(expect.arrayContaining(requiredKeys));
    },
  }));

test('every area can be completed after any sequence of events', () =>
  assertForAnyEvents({
    async atEnd(driver) {
      unblockRequests(driver);
      await jest.runAllTimersAsync();

      for (const { id } of driver.getState().areas) await driver.getState().resumeDownload(id);
      await jest.runAllTimersAsync();

      expect(driver.getState().areas.filter(({ status }) => status !== 'complete')).toEqual([]);
    },
  }));
