import { SAMPLE_ROUTES } from '@dev/samples/sampleRoutes';

import { test } from './capture';

const [, OUT_AND_BACK_SAMPLE, NO_ELEVATION_SAMPLE, TREK_SAMPLE] = SAMPLE_ROUTES;

test('Route Detail', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await captureScreen('detail-no-map');

  await app.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
  await captureScreen('detail-climbs-and-waypoints');

  await app.getByRole('button', { name: /^Climb 1/ }).click();
  await captureScreen('detail-climb-selected');
});

test('Route Detail chart and direction', async ({ page, app, simulator, captureScreen }) => {
  await simulator.importSample();
  await app.getByLabel('Elevation chart').click({ position: { x: 150, y: 100 } });
  await captureScreen('detail-chart-touched');

  await app.getByRole('switch', { name: 'Walk in reverse' }).click();
  await page.mouse.wheel(0, -1000);
  await captureScreen('detail-reversed');
});

test('Route Detail waypoint', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample(OUT_AND_BACK_SAMPLE);
  await app
    .getByRole('button', { name: /Again at/ })
    .last()
    .click();
  await captureScreen('detail-waypoint-selected');
});

test('Route Detail without elevation', async ({ simulator, captureScreen }) => {
  await simulator.importSample(NO_ELEVATION_SAMPLE);
  await captureScreen('detail-no-elevation');
});

test('Route Detail of a trek', async ({ simulator, captureScreen }) => {
  await simulator.importSample(TREK_SAMPLE);
  await captureScreen('detail-trek');
});

test('Route Detail download offer', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await app.getByRole('button', { name: 'Start following' }).click();
  await captureScreen('detail-download-offer');
});

test('Route Detail map states', async ({ app, simulator, tileServer, captureScreen }) => {
  const routeId = await simulator.importSample(OUT_AND_BACK_SAMPLE);
  tileServer.setFaults({ delayMs: 1000 });
  await simulator.startDownload();
  await simulator.returnToRoutes();
  await simulator.openPath(`/routes/${routeId}`);
  await captureScreen('detail-map-partial', { skipTileWait: true });

  tileServer.setFaults({ delayMs: 0 });
  await app.getByRole('button', { name: /^Offline map Zoom/ }).waitFor({ timeout: 120_000 });
  await captureScreen('detail-map-ready');
});

test('Route Detail not found', async ({ simulator, captureScreen }) => {
  await simulator.openPath('/routes/unknown');
  await captureScreen('detail-not-found');
});
