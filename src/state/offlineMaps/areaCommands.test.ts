import { getTileKey } from '@core/tiles/tileRanges';
import { relaunchFakeServices } from '@dev/fakes/fakeServices';
import { createPngBytes } from '@dev/fakes/fakeTileSource';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { createPosition } from '@dev/testing/builders/points';
import {
  delayTileResponses,
  downloadRoute,
  launchOfflineMaps,
} from '@dev/testing/drivers/offlineMapDriver';

import { selectIsPositionDownloaded } from './selectors';

async function launchWithArea() {
  const driver = await launchOfflineMaps();
  const route = await downloadRoute(driver);
  driver.fakes.tileSource.requestedTiles = [];
  return { driver, route, areaId: driver.getArea(route).id };
}

/** Returns a re-download that is about a quarter done. */
async function startSlowRefresh() {
  const app = await launchWithArea();
  delayTileResponses(app.driver.fakes, 100);
  await app.driver.getState().startRefresh(app.areaId);
  await jest.advanceTimersByTimeAsync(1050);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('startDownload', () => {
  test.each([
    { code: 'offline', isOnline: false, sideM: 500, freeSpaceBytes: 1e9 },
    { code: 'tooLarge', isOnline: true, sideM: 100_000, freeSpaceBytes: 1e9 },
    { code: 'insufficientSpace', isOnline: true, sideM: 500, freeSpaceBytes: 51e6 },
  ])('refuses with $code and saves nothing', async ({ code, isOnline, sideM, freeSpaceBytes }) => {
    const driver = await launchOfflineMaps();
    const route = await driver.addRoute(createDiagonalGpx({ sideM }));
    driver.fakes.networkMonitor.setOnline(isOnline);
    driver.fakes.disk.freeSpaceBytes = freeSpaceBytes;

    const result = await driver.startDownload(route);

    expect(result).toEqual({ ok: false, code });
    expect(driver.getAvailability(route)).toBe('none');
  });

  test('a changed selection replaces the area and fetches only the added zoom', async () => {
    const { driver, route } = await launchWithArea();

    await driver.startDownload(route, { minZoom: 15, maxZoom: 17 });
    await jest.runAllTimersAsync();

    expect(driver.getState().areas).toHaveLength(1);
    expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(route));
    expect(new Set(driver.fakes.tileSource.requestedTiles.map(({ z }) => z))).toEqual(
      new Set([17]),
    );
  });
});

describe('startRefresh', () => {
  test('fetches every tile again', async () => {
    const { driver, route } = await startSlowRefresh();

    await jest.runAllTimersAsync();

    expect(driver.fakes.tileSource.requestedTiles.map(getTileKey).sort()).toEqual(
      driver.listAreaKeys(route),
    );
    expect(driver.getArea(route)).toMatchObject({ status: 'complete', refreshStartedAt: null });
  });

  test('keeps the map ready and whole while it runs', async () => {
    const { driver, route } = await startSlowRefresh();

    expect(driver.getArea(route).status).toBe('downloading');
    expect(driver.getAvailability(route)).toBe('ready');
    expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(route));
  });

  test('resumes after a restart with the tiles that were not yet replaced', async () => {
    const { driver: previousDriver, route, areaId } = await startSlowRefresh();
    await previousDriver.getState().pauseDownload(areaId);
    const driver = await launchOfflineMaps(relaunchFakeServices(previousDriver.fakes));

    await driver.getState().resumeDownload(areaId);
    await jest.runAllTimersAsync();

    const { staleTileCount, tileTotal } = previousDriver.getArea(route);
    expect(staleTileCount).toBeLessThan(tileTotal);
    expect(driver.fakes.tileSource.requestedTiles).toHaveLength(staleTileCount);
  });

  test('never replaces a detailed tile with a blank one', async () => {
    const { driver, route, areaId } = await launchWithArea();
    const filesBefore = new Map(driver.fakes.disk.files);
    driver.fakes.tileSource.createResponse = () => ({ status: 200, bytes: createPngBytes(103) });

    await driver.getState().startRefresh(areaId);
    await jest.runAllTimersAsync();

    expect(driver.getArea(route).stopReason).toBe('blankTiles');
    expect(driver.fakes.disk.files).toEqual(filesBefore);
  });

  test('cancelRefresh returns the area to complete', async () => {
    const { driver, route, areaId } = await startSlowRefresh();

    await driver.getState().cancelRefresh(areaId);

    expect(driver.getArea(route)).toMatchObject({ status: 'complete', staleTileCount: 0 });
  });
});

describe('deleteArea', () => {
  test('leaves no file or record when the area is downloading', async () => {
    const { driver, areaId } = await startSlowRefresh();

    await driver.getState().deleteArea(areaId);
    await jest.runAllTimersAsync();

    const { files, items } = driver.fakes.disk;
    expect([...files.keys(), ...items.keys()].filter((key) => !key.startsWith('routes/'))).toEqual(
      [],
    );
  });

  test('keeps the tiles of an area that starts during the deletion', async () => {
    const { driver, route, areaId } = await launchWithArea();

    await Promise.all([driver.getState().deleteArea(areaId), driver.startDownload(route)]);
    await jest.runAllTimersAsync();

    expect(driver.getAvailability(route)).toBe('ready');
    expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(route));
  });

  test('keeps the area when its record cannot be deleted', async () => {
    const { driver, route, areaId } = await launchWithArea();
    driver.fakes.disk.failAtWrite(1);

    const result = await driver.getState().deleteArea(areaId);

    expect(result).toEqual({ ok: false, code: 'writeFailed' });
    expect(driver.getAvailability(route)).toBe('ready');
  });
});

describe('route links', () => {
  test('the route holds the id of its area', async () => {
    const { driver, areaId } = await launchWithArea();

    expect(driver.stores.routeStore.getState().routes[0].offlineAreaId).toBe(areaId);
  });

  test('deleting the area clears the id', async () => {
    const { driver, areaId } = await launchWithArea();

    await driver.getState().deleteArea(areaId);
    await jest.runAllTimersAsync();

    expect(driver.stores.routeStore.getState().routes[0].offlineAreaId).toBeNull();
  });

  test('the area keeps the last name of its deleted route', async () => {
    const { driver, route } = await launchWithArea();
    const { updateRoute, deleteRoute } = driver.stores.routeStore.getState();

    await updateRoute(route.id, { name: 'Renamed' });
    await deleteRoute(route.id);

    expect(driver.getArea(route)).toMatchObject({ routeName: 'Renamed', status: 'complete' });
  });
});

test('the storage total counts a shared tile once', async () => {
  const driver = await launchOfflineMaps();
  driver.fakes.tileSource.createResponse = () => ({ status: 200, bytes: createPngBytes(1000) });
  await downloadRoute(driver);
  await downloadRoute(driver, createDiagonalGpx({ eastM: 1000 }));
  const nextDriver = await launchOfflineMaps(relaunchFakeServices(driver.fakes));

  await nextDriver.getState().measureStorage();

  expect(nextDriver.getState().storageUsage?.totalBytes).toBe(
    driver.listStoredKeys().length * 1000,
  );
});

test.each([
  { eastM: -900, expected: true },
  { eastM: -3000, expected: false },
])('a position $eastM m from the route is downloaded: $expected', async ({ eastM, expected }) => {
  const { driver } = await launchWithArea();

  expect(selectIsPositionDownloaded(driver.getState(), createPosition([eastM, 0]), 16)).toBe(
    expected,
  );
});
