import type { BoundingBox } from '@core/geo/types';
import { computeBoxRanges, getTileKey, listTiles } from '@core/tiles/tileRanges';
import { createPngBytes } from '@dev/fakes/fakeTileSource';
import {
  delayTileResponses,
  downloadRoute,
  launchOfflineMaps,
  type OfflineMapDriver,
} from '@dev/testing/drivers/offlineMapDriver';

const VIEW: BoundingBox = [9, 47, 9.05, 47.05];
const OTHER_VIEW: BoundingBox = [10, 47, 10.05, 47.05];
const VIEW_ZOOM = 14;
const VIEW_KEYS = listTiles(computeBoxRanges(VIEW, VIEW_ZOOM)).map(getTileKey).sort();

async function showView(driver: OfflineMapDriver, bbox = VIEW) {
  driver.getState().requestViewTiles(bbox, VIEW_ZOOM);
  await jest.runAllTimersAsync();
}

/** Stores 50 tiles of 1 MB in no area, newer than any tile so far. Row 0 is the oldest. */
function fillViewCache({ fakes }: OfflineMapDriver) {
  const bytes = createPngBytes(1e6);
  for (let y = 49; y >= 0; y -= 1) {
    fakes.disk.files.set(`tiles/9/0/${y}.png`, { bytes, modifiedAtMs: Date.now() + 1 + y });
  }
  jest.advanceTimersByTime(1000);
}

beforeEach(() => jest.useFakeTimers());

test('stores the tiles in view and raises tileRevision once', async () => {
  const driver = await launchOfflineMaps();

  await showView(driver);

  expect(driver.listStoredKeys()).toEqual(VIEW_KEYS);
  expect(driver.getState().tileRevision).toBe(1);
});

test('requests no tile twice, whether it is stored or in flight', async () => {
  const driver = await launchOfflineMaps();
  delayTileResponses(driver.fakes, 100);
  driver.getState().requestViewTiles(VIEW, VIEW_ZOOM);
  await jest.advanceTimersByTimeAsync(150);

  await showView(driver);

  expect(driver.fakes.tileSource.requestedTiles.map(getTileKey).sort()).toEqual(VIEW_KEYS);
});

test('drops the unsent tiles of the previous view', async () => {
  const driver = await launchOfflineMaps();
  driver.getState().requestViewTiles(VIEW, VIEW_ZOOM);

  await showView(driver, OTHER_VIEW);

  expect(driver.listStoredKeys().filter((key) => VIEW_KEYS.includes(key))).toHaveLength(2);
});

test('sends no request offline', async () => {
  const driver = await launchOfflineMaps();
  driver.fakes.networkMonitor.setOnline(false);

  await showView(driver);

  expect(driver.fakes.tileSource.requestedTiles).toEqual([]);
});

test('never requests a view that was shown while requests were suspended', async () => {
  const driver = await launchOfflineMaps();
  driver.getState().suspendRequests();
  await showView(driver);

  driver.getState().resumeRequests();
  await jest.runAllTimersAsync();

  expect(driver.fakes.tileSource.requestedTiles).toEqual([]);
});

test('drops the pending tiles when the server refuses', async () => {
  const driver = await launchOfflineMaps();
  driver.fakes.tileSource.createResponse = () => ({ status: 429, bytes: new Uint8Array() });

  await showView(driver);

  expect(driver.fakes.tileSource.requestedTiles).toHaveLength(2);
});

test('stores no blank tile', async () => {
  const driver = await launchOfflineMaps();
  driver.fakes.tileSource.createResponse = () => ({ status: 200, bytes: createPngBytes(103) });

  await showView(driver);

  expect(driver.listStoredKeys()).toEqual([]);
});

test('evicts the oldest tiles once the cache exceeds 50 MB', async () => {
  const driver = await launchOfflineMaps();
  fillViewCache(driver);

  await showView(driver);

  const expectedKeys = Array.from({ length: 44 }, (_, index) => `9/0/${index + 6}`);
  expect(driver.listStoredKeys()).toEqual([...VIEW_KEYS, ...expectedKeys].sort());
});

test('eviction skips the older tiles of an area', async () => {
  const driver = await launchOfflineMaps();
  const route = await downloadRoute(driver);
  fillViewCache(driver);

  await showView(driver);

  expect(driver.listStoredKeys()).not.toContain('9/0/0');
  expect(driver.listStoredKeys()).toEqual(expect.arrayContaining(driver.listAreaKeys(route)));
});
