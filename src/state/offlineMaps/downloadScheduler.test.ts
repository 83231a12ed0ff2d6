import { getTileKey } from '@core/tiles/tileRanges';
import { createPngBytes } from '@dev/fakes/fakeTileSource';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import {
  delayTileResponses,
  downloadRoute,
  launchOfflineMaps,
} from '@dev/testing/drivers/offlineMapDriver';

/** Returns a download that is about a quarter done, at 20 tiles a second. */
async function startSlowDownload() {
  const driver = await launchOfflineMaps();
  delayTileResponses(driver.fakes, 100);
  const route = await driver.addRoute();
  await driver.startDownload(route);
  await jest.advanceTimersByTimeAsync(1050);
  return { driver, route, areaId: driver.getArea(route).id };
}

beforeEach(() => jest.useFakeTimers());

test('requests low zooms first', async () => {
  const driver = await launchOfflineMaps();

  await downloadRoute(driver);

  const zooms = driver.fakes.tileSource.requestedTiles.map(({ z }) => z);
  expect(zooms.filter((z, index) => z !== zooms[index - 1])).toEqual([10, 11, 12, 13, 14, 15, 16]);
});

test('queues a second area behind the first', async () => {
  const { driver } = await startSlowDownload();

  await driver.startDownload(await driver.addRoute(createDiagonalGpx({ eastM: 9000 })));

  expect(driver.getState().areas.map(({ status }) => status)).toEqual(['queued', 'downloading']);
});

test('pausing the first area starts the second', async () => {
  const { driver, areaId } = await startSlowDownload();
  await driver.startDownload(await driver.addRoute(createDiagonalGpx({ eastM: 9000 })));

  await driver.getState().pauseDownload(areaId);
  await jest.runAllTimersAsync();

  expect(driver.getState().areas.map(({ status }) => status)).toEqual(['complete', 'paused']);
});

test('a pause records exactly the tiles on disk', async () => {
  const { driver, route, areaId } = await startSlowDownload();

  await driver.getState().pauseDownload(areaId);
  await jest.runAllTimersAsync();

  expect(driver.getArea(route)).toMatchObject({
    status: 'paused',
    stopReason: 'user',
    tileDone: driver.listStoredKeys().length,
  });
});

test('completes after a burst of pauses and resumes', async () => {
  const { driver, route, areaId } = await startSlowDownload();
  const { pauseDownload, resumeDownload } = driver.getState();

  for (const command of [
    pauseDownload,
    resumeDownload,
    pauseDownload,
    resumeDownload,
    resumeDownload,
  ])
    void command(areaId);
  await jest.runAllTimersAsync();

  expect(driver.getAvailability(route)).toBe('ready');
});

test('a double tap on Start creates one area', async () => {
  const driver = await launchOfflineMaps();
  const route = await driver.addRoute();

  await Promise.all([driver.startDownload(route), driver.startDownload(route)]);
  await jest.runAllTimersAsync();

  expect(driver.getState().areas).toHaveLength(1);
  expect(driver.fakes.tileSource.requestedTiles).toHaveLength(driver.getArea(route).tileTotal);
});

describe('lost network', () => {
  test('pauses the download', async () => {
    const { driver, route } = await startSlowDownload();

    driver.fakes.networkMonitor.setOnline(false);
    await jest.runAllTimersAsync();

    expect(driver.getArea(route)).toMatchObject({ status: 'paused', stopReason: 'offline' });
  });

  test('its return resumes the download', async () => {
    const { driver, route } = await startSlowDownload();
    driver.fakes.networkMonitor.setOnline(false);

    driver.fakes.networkMonitor.setOnline(true);
    await jest.runAllTimersAsync();

    expect(driver.getAvailability(route)).toBe('ready');
  });

  test('its return does not undo a pause by the user', async () => {
    const { driver, route, areaId } = await startSlowDownload();
    driver.fakes.networkMonitor.setOnline(false);
    await driver.getState().pauseDownload(areaId);

    driver.fakes.networkMonitor.setOnline(true);
    await jest.runAllTimersAsync();

    expect(driver.getArea(route)).toMatchObject({ status: 'paused', stopReason: 'user' });
  });
});

describe('progress', () => {
  test('is saved at most twice a second', async () => {
    const { driver } = await startSlowDownload();
    const setItem = jest.spyOn(driver.fakes.keyValueStore, 'setItem');

    await jest.advanceTimersByTimeAsync(2000);

    expect(setItem).toHaveBeenCalledTimes(4);
  });

  test('estimates the time left from the rate so far', async () => {
    const { driver, route } = await startSlowDownload();

    await jest.advanceTimersByTimeAsync(2000);

    const { tileTotal, tileDone } = driver.getArea(route);
    const expectedMs = (tileTotal - tileDone) * 50;
    expect(driver.getState().timeLeftMs).toBeGreaterThanOrEqual(expectedMs);
    expect(driver.getState().timeLeftMs).toBeLessThan(expectedMs * 1.2);
  });
});

test('a tile that always fails does not block the others after a resume', async () => {
  const driver = await launchOfflineMaps();
  const { tileSource } = driver.fakes;
  tileSource.createResponse = (tile) => ({
    status: getTileKey(tile) === getTileKey(tileSource.requestedTiles[0]) ? 500 : 200,
    bytes: createPngBytes(1000),
  });
  const route = await downloadRoute(driver);

  await driver.getState().resumeDownload(driver.getArea(route).id);
  await jest.runAllTimersAsync();

  const { tileTotal } = driver.getArea(route);
  expect(driver.getArea(route)).toMatchObject({ status: 'paused', tileDone: tileTotal - 1 });
});

test('is not complete when a tile disappears during the download', async () => {
  const { driver, route } = await startSlowDownload();

  driver.fakes.disk.files.delete(`tiles/${driver.listStoredKeys()[0]}.png`);
  await jest.runAllTimersAsync();

  expect(driver.getArea(route)).toMatchObject({ status: 'paused', stopReason: 'tilesLost' });
});

test('does not resume into the space reserve', async () => {
  const { driver, route, areaId } = await startSlowDownload();
  await driver.getState().pauseDownload(areaId);
  driver.fakes.disk.freeSpaceBytes = 50e6;

  await driver.getState().resumeDownload(areaId);
  await jest.runAllTimersAsync();

  expect(driver.getArea(route)).toMatchObject({
    status: 'paused',
    stopReason: 'insufficientSpace',
  });
});

describe('blank tiles', () => {
  test('are kept as open water when half of the area has detail', async () => {
    const driver = await launchOfflineMaps();
    driver.fakes.tileSource.createResponse = ({ z, x }) => ({
      status: 200,
      bytes: createPngBytes(z === 16 && x % 2 === 0 ? 103 : 1000),
    });

    const route = await downloadRoute(driver);

    expect(driver.getAvailability(route)).toBe('ready');
  });

  describe('beside the detailed tiles of an earlier area', () => {
    async function startOverlappingDownload() {
      const driver = await launchOfflineMaps();
      await downloadRoute(driver);
      driver.fakes.tileSource.createResponse = ({ z }) => ({
        status: 200,
        bytes: createPngBytes(z === 16 ? 103 : 1000),
      });
      delayTileResponses(driver.fakes, 100);
      const route = await driver.addRoute(createDiagonalGpx({ sideM: 4000 }));
      await driver.startDownload(route, { minZoom: 16 });
      return { driver, route };
    }

    test('are a server fault', async () => {
      const { driver, route } = await startOverlappingDownload();

      await jest.runAllTimersAsync();

      expect(driver.getArea(route)).toMatchObject({ status: 'failed', stopReason: 'blankTiles' });
    });

    test('are still a server fault after a pause', async () => {
      const { driver, route } = await startOverlappingDownload();
      await jest.advanceTimersByTimeAsync(5000);
      await driver.getState().pauseDownload(driver.getArea(route).id);

      await driver.getState().resumeDownload(driver.getArea(route).id);
      await jest.runAllTimersAsync();

      expect(driver.getArea(route)).toMatchObject({ status: 'failed', stopReason: 'blankTiles' });
    });
  });

  test('are fetched again when the download was paused partway through a blank level', async () => {
    const driver = await launchOfflineMaps();
    let blankZoom: number | null = 16;
    driver.fakes.tileSource.createResponse = ({ z }) => ({
      status: 200,
      bytes: createPngBytes(z === blankZoom ? 103 : 1000),
    });
    delayTileResponses(driver.fakes, 100);
    const route = await driver.addRoute();
    await driver.startDownload(route, { minZoom: 16 });
    await jest.advanceTimersByTimeAsync(1550);
    await driver.getState().pauseDownload(driver.getArea(route).id);
    blankZoom = null;

    await driver.getState().resumeDownload(driver.getArea(route).id);
    await jest.runAllTimersAsync();

    const { bytes, tileTotal } = driver.getArea(route);
    expect(bytes).toBe(tileTotal * 1000);
  });
});
