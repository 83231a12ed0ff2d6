import { expect, type Locator } from '@playwright/test';

import { getTileKey } from '@core/tiles/tileRanges';
import { createGpx } from '@dev/testing/routeBuilders';

import { test } from './support/fixtures';

const ROUTE_FILE = {
  name: 'route.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(
    createGpx([
      [0, 0],
      [800, 800],
    ]),
  ),
};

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
    await expect(map).toHaveAttribute('data-loaded-tile-zooms', new RegExp(`\\b${zoom}\\b`));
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
  await app.getByText('The map server is busy').waitFor({ timeout: 120_000 });
  await simulator.returnToRoutes();
  await simulator.relaunchApp();
  tileServer.setFaults({ failure: 'none' });
  tileServer.clearRequests();

  await simulator.openPath('/offline-maps');
  await app.getByRole('button', { name: /^Resume/ }).click();
  await app.getByRole('button', { name: /^Re-download/ }).waitFor({ timeout: 120_000 });

  const requests = tileServer.getRequests();
  expect(new Set(requests.map(({ z }) => z))).toEqual(new Set([16]));
  expect(new Set(requests.map(getTileKey)).size).toBe(requests.length);
});
