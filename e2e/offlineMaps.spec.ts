import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';

import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '@core/geo/angles';
import { getTileKey } from '@core/tiles/tileRanges';
import type { TileCoordinate } from '@core/tiles/types';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';

import { expectText, getButton, pressButton } from './support/appControls';
import { test } from './support/fixtures';
import { createPickedFile } from './support/pickedFile';

const ROUTE_FILE = createPickedFile('route.gpx', createDiagonalGpx({ sideM: 800 }));

/** A tile's hue encodes its zoom, and survives the map's desaturation. */
const HUE_DEG_PER_ZOOM = 20;

/** Uncompressed, so that the app does not take the single color for a blank tile. */
function renderZoomTile({ z }: TileCoordinate) {
  const background = `hsl(${z * HUE_DEG_PER_ZOOM}, 100%, 50%)`;
  return sharp({ create: { width: 256, height: 256, channels: 3, background } })
    .png({ compressionLevel: 0, colors: 2 })
    .toBuffer();
}

/** Returns the zoom of the tile that is drawn left of the map's center. */
async function readDrawnTileZoom(map: Locator) {
  const screenshot = await map.page().screenshot({ clip: { x: 140, y: 390, width: 1, height: 1 } });
  const [red, green, blue] = await sharp(screenshot).raw().toBuffer();
  const hueRad = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return Math.round(normalizeBearingDeg(hueRad / RADIANS_PER_DEGREE) / HUE_DEG_PER_ZOOM);
}

/** A 256 px tile source is drawn from the tiles of one zoom above the map's. */
async function readTileZoom(map: Locator) {
  await expect(map).toHaveAttribute('data-idle', 'true');
  return Math.round(Number(await map.getAttribute('data-zoom')) + 1);
}

async function zoomToTileZoom(map: Locator, targetZoom: number) {
  let zoom = await readTileZoom(map);
  while (zoom !== targetZoom) {
    await map.locator('canvas').press(zoom < targetZoom ? '=' : '-');
    zoom += Math.sign(targetZoom - zoom);
    await expect.poll(() => readTileZoom(map)).toBe(zoom);
  }
}

test.use({ tileServerOptions: { renderTile: renderZoomTile } });

test('acceptance check 5: Follow draws stored tiles at zoom 10–16 with the server stopped', async ({
  app,
  simulator,
  tileServer,
}) => {
  await simulator.updateSettings({ shouldOfferBackgroundAlerts: false });
  const routeId = await simulator.importFile(ROUTE_FILE);
  await simulator.downloadMap();
  await tileServer.close();
  await simulator.setPhone({ isAirplaneMode: true });
  await simulator.relaunchApp();

  await simulator.openPath(`/routes/${routeId}`);
  await simulator.startFollowing();
  await simulator.placeWalker(60);

  const map = app.locator('[data-testid=map]:visible');
  for (let zoom = 16; zoom >= 10; zoom -= 1) {
    await zoomToTileZoom(map, zoom);
    await expect.poll(() => readDrawnTileZoom(map)).toBe(zoom);
  }
});

test('a download that the server paused resumes from the missing tiles after a restart', async ({
  app,
  simulator,
  tileServer,
}) => {
  tileServer.setFaults({ failure: 'tooManyRequests', minZoom: 16 });
  await simulator.importFile(ROUTE_FILE);
  await simulator.startDownload();
  await expectText(app, 'The map server is busy');
  await simulator.returnToRoutes();
  await simulator.relaunchApp();
  tileServer.setFaults({ failure: 'none' });
  tileServer.clearRequests();

  await simulator.openPath('/offline-maps');
  await pressButton(app, /^Resume/);
  await expect(getButton(app, /^Re-download/)).toBeVisible();

  const requests = tileServer.getRequests();
  expect(new Set(requests.map(({ z }) => z))).toEqual(new Set([16]));
  expect(new Set(requests.map(getTileKey)).size).toBe(requests.length);
});
