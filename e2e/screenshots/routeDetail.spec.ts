import { expect } from '@playwright/test';

import { NO_ELEVATION_SAMPLE, OUT_AND_BACK_SAMPLE, TREK_SAMPLE } from '@dev/samples/sampleRoutes';

import { test } from './capture';
import { expectText, getButton, pressButton } from '../support/appControls';

test('Route Detail', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await expectText(app, /^No map$/);
  await captureScreen('detail-no-map');

  await getButton(app, 'Delete').scrollIntoViewIfNeeded();
  await captureScreen('detail-climbs-and-waypoints');

  await pressButton(app, /^Climb 1/);
  await expectText(app, /^Climb 1 of/);
  await captureScreen('detail-climb-selected');
});

test('Route Detail chart and direction', async ({ page, app, simulator, captureScreen }) => {
  await simulator.importSample();
  await app.getByLabel('Elevation chart').click({ position: { x: 150, y: 100 } });
  await expectText(app, / km · .* m · .*%$/);
  await captureScreen('detail-chart-touched');

  await app.getByRole('switch', { name: 'Walk in reverse' }).click();
  await page.mouse.wheel(0, -1000);
  await expectText(app, /^Reversed$/);
  await captureScreen('detail-reversed');
});

test('Route Detail waypoint', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample(OUT_AND_BACK_SAMPLE);
  await app
    .getByRole('button', { name: /Again at/ })
    .last()
    .click();
  await expectText(app, 'From start');
  await captureScreen('detail-waypoint-selected');
});

test('Route Detail without elevation', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample(NO_ELEVATION_SAMPLE);
  await expectText(app, 'No elevation data in this file');
  await captureScreen('detail-no-elevation');
});

test('Route Detail of a trek', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample(TREK_SAMPLE);
  await expectText(app, 'at 7 h a day');
  await captureScreen('detail-trek');
});

test('Route Detail download offer', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await pressButton(app, 'Start following');
  await expectText(app, 'Download the map first?');
  await captureScreen('detail-download-offer');
});

test('Route Detail map states', async ({ app, simulator, tileServer, captureScreen }) => {
  const routeId = await simulator.importSample(OUT_AND_BACK_SAMPLE);
  tileServer.setFaults({ delayMs: 1000 });
  await simulator.startDownload();
  await simulator.returnToRoutes();
  await simulator.openPath(`/routes/${routeId}`);
  await expectText(app, 'Partial map');
  await captureScreen('detail-map-partial', { skipTileWait: true });

  tileServer.setFaults({ delayMs: 0 });
  await expect(getButton(app, /^Offline map Zoom/)).toBeVisible();
  await captureScreen('detail-map-ready');
});

test('Route Detail not found', async ({ app, simulator, captureScreen }) => {
  await simulator.openPath('/routes/unknown');
  await expectText(app, 'Route not found');
  await captureScreen('detail-not-found');
});
