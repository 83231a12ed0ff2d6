import { setTimeout as sleep } from 'node:timers/promises';

import { isAreaActive } from '@core/tiles/offlineArea';
import { getTileKey } from '@core/tiles/tileRanges';
import { createFakeServices, relaunchFakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { launchOfflineMaps, type OfflineMapDriver } from '@dev/testing/drivers/offlineMapDriver';
import { startTileServer, type TileServer } from '@dev/tileServer/tileServer';
import { createHttpTileSource } from '@device/httpTileSource';

let server: TileServer;
let openRequestCount = 0;

function launchApp(fakes = createFakeServices()) {
  const { maxZoom, fetchTile } = createHttpTileSource({ urlTemplate: server.urlTemplate });
  return launchOfflineMaps(fakes, {
    maxZoom,
    fetchTile(tile, signal) {
      openRequestCount += 1;
      return fetchTile(tile, signal).finally(() => (openRequestCount -= 1));
    },
  });
}

/** Polls in real time. The app's clock runs only while no request is open, so none times out. */
async function waitUntil(isSatisfied: () => boolean) {
  while (!isSatisfied()) {
    await sleep(2);
    if (openRequestCount === 0) jest.advanceTimersByTime(1000);
  }
}

function waitForDownloads(driver: OfflineMapDriver) {
  return waitUntil(() => !driver.getState().areas.some(isAreaActive));
}

async function startRouteDownload() {
  const driver = await launchApp();
  const route = await driver.addRoute();
  await driver.startDownload(route);
  return { driver, route };
}

async function runRouteDownload() {
  const download = await startRouteDownload();
  await waitForDownloads(download.driver);
  return download;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await startTileServer();
});

afterEach(() => server.close());

test('stores every tile of the area with one request each', async () => {
  const { driver, route } = await runRouteDownload();

  expect(driver.getAvailability(route)).toBe('ready');
  expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(route));
  expect(server.getRequests().map(getTileKey).sort()).toEqual(driver.listAreaKeys(route));
});

test('never has a third request in flight with two downloads and a map view', async () => {
  server.setFaults({ delayMs: 10 });
  const { driver } = await startRouteDownload();

  await driver.startDownload(await driver.addRoute(createDiagonalGpx({ eastM: 9000 })));
  driver.getState().requestViewTiles([9, 47, 9.05, 47.05], 14);
  await waitForDownloads(driver);

  expect(server.getPeakConcurrency()).toBe(2);
});

test.each([
  ['tooManyRequests', 'paused', 'serverRefused'],
  ['serverError', 'paused', 'serverRefused'],
  ['html', 'paused', 'invalidResponse'],
  ['notFound', 'failed', 'tilesNotFound'],
  ['blank', 'failed', 'blankTiles'],
] as const)(
  '%s from zoom 15 leaves the area %s (%s) with its lower zooms',
  async (failure, status, stopReason) => {
    server.setFaults({ failure, minZoom: 15 });

    const { driver, route } = await runRouteDownload();

    const expectedKeys = driver.listAreaKeys(route).filter((key) => Number.parseInt(key) < 15);
    expect(driver.getArea(route)).toMatchObject({
      status,
      stopReason,
      tileDone: expectedKeys.length,
    });
    expect(driver.listStoredKeys()).toEqual(expectedKeys);
  },
);

test('sends no further request after status 429', async () => {
  server.setFaults({ failure: 'tooManyRequests', minZoom: 15 });

  await runRouteDownload();

  expect(server.getRequests().filter(({ z }) => z >= 15)).toHaveLength(2);
});

test('completes in a later pass when each tile is first answered with 404', async () => {
  server.setFaults({ failure: 'notFoundOnce' });

  const { driver, route } = await runRouteDownload();

  expect(driver.getAvailability(route)).toBe('ready');
  expect(server.getRequests()).toHaveLength(2 * driver.getArea(route).tileTotal);
});

test('pauses once a slow tile has timed out four times', async () => {
  server.setFaults({ delayMs: 600_000 });
  const driver = await launchApp();
  const route = await driver.addRoute();

  await driver.startDownload(route, { minZoom: 8, maxZoom: 8 });
  for (const attemptCount of [1, 2, 3, 4]) {
    await waitUntil(() => server.getRequests().length === attemptCount);
    jest.advanceTimersByTime(15_000);
  }
  await waitForDownloads(driver);

  expect(driver.getArea(route)).toMatchObject({
    status: 'paused',
    stopReason: 'serverUnreachable',
  });
});

test('resumes after a restart with requests for the missing tiles only', async () => {
  server.setFaults({ failure: 'serverError', minZoom: 16 });
  const { driver: previousDriver, route } = await runRouteDownload();
  server.setFaults({ failure: 'none' });
  server.clearRequests();
  const driver = await launchApp(relaunchFakeServices(previousDriver.fakes));

  await driver.getState().resumeDownload(driver.getArea(route).id);
  await waitForDownloads(driver);

  const missingKeys = driver.listAreaKeys(route).filter((key) => key.startsWith('16/'));
  expect(server.getRequests().map(getTileKey).sort()).toEqual(missingKeys);
  expect(driver.getAvailability(route)).toBe('ready');
});

test('sends no request between Start following and Stop, then finishes the download', async () => {
  server.setFaults({ delayMs: 600_000 });
  const driver = await launchApp();
  const route = await driver.addRoute();
  const loadedRoute = await driver.stores.routeModelCache.loadRoute(route.id);
  if (!loadedRoute) throw new Error(`Route ${route.id} is unreadable`);
  await driver.startDownload(route, { minZoom: 15 });
  await waitUntil(() => server.getRequests().length === 2);
  server.setFaults({ delayMs: 0 });
  server.clearRequests();
  const { startFollowing, stopFollowing } = driver.stores.followStore.getState();

  startFollowing(route, loadedRoute.getModel(route));
  driver.getState().requestViewTiles([9, 47, 9.05, 47.05], 14);
  const stopTimeMs = Date.now() + 120_000;
  await waitUntil(() => Date.now() >= stopTimeMs);
  const requestsDuringFollow = server.getRequests();
  stopFollowing();
  await waitForDownloads(driver);

  expect(requestsDuringFollow).toEqual([]);
  expect(driver.getAvailability(route)).toBe('ready');
});

test('deleting one of two overlapping areas leaves exactly the tiles of the other', async () => {
  const { driver, route } = await runRouteDownload();
  const otherRoute = await driver.addRoute(createDiagonalGpx({ eastM: 1000 }));
  await driver.startDownload(otherRoute);
  await waitForDownloads(driver);

  await driver.getState().deleteArea(driver.getArea(route).id);
  await jest.runAllTimersAsync();

  expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(otherRoute));
});
