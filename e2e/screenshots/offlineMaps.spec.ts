import type { FrameLocator } from '@playwright/test';

import { SAMPLE_ROUTES } from '@dev/samples/sampleRoutes';

import { test } from './capture';

const [LOOP_SAMPLE, OUT_AND_BACK_SAMPLE, NO_ELEVATION_SAMPLE, TREK_SAMPLE] = SAMPLE_ROUTES;

function clickButton(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true }).first().click();
}

function waitForText(app: FrameLocator, text: string | RegExp) {
  return app.getByText(text).filter({ visible: true }).waitFor({ timeout: 120_000 });
}

/** From Route Detail, starts zoom 10–14, which leaves the tile server few tiles to render. */
async function startShortDownload(app: FrameLocator) {
  await clickButton(app, 'Download map for offline');
  await clickButton(app, /^Decrease highest zoom/);
  await clickButton(app, /^Decrease highest zoom/);
  await clickButton(app, 'Start');
}

test('Download estimate', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await clickButton(app, 'Download map for offline');
  await captureScreen('download-estimate');
});

test('Download refusals', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ freeSpaceBytes: 70e6 });
  await simulator.importSample(TREK_SAMPLE);
  await clickButton(app, 'Download map for offline');
  await captureScreen('download-too-large');

  await app.getByRole('radio', { name: 'Along the route' }).click();
  await captureScreen('download-too-little-space');

  await clickButton(app, /^Use zoom/);
  await captureScreen('download-corridor');

  await simulator.setPhone({ isAirplaneMode: true });
  await captureScreen('download-offline');
});

test('Download progress', async ({ app, simulator, tileServer, captureScreen }) => {
  await simulator.importSample();
  tileServer.setFaults({ delayMs: 400 });
  await simulator.startDownload();
  await waitForText(app, /^([4-9]\d|\d{3}) of/);
  await captureScreen('download-downloading', { skipTileWait: true });

  await clickButton(app, 'Pause');
  await captureScreen('download-paused-by-hiker');

  await clickButton(app, 'Cancel');
  await captureScreen('download-confirm-cancel');
  await clickButton(app, 'Keep it');

  tileServer.setFaults({ failure: 'tooManyRequests', delayMs: 0 });
  await clickButton(app, 'Resume');
  await captureScreen('download-paused-by-server');

  await simulator.setPhone({ isAirplaneMode: true });
  await clickButton(app, 'Resume');
  await captureScreen('download-paused-offline');
});

test('Download outcomes', async ({ app, simulator, tileServer, captureScreen }) => {
  tileServer.setFaults({ failure: 'blank', minZoom: 14 });
  await simulator.importSample();
  await startShortDownload(app);
  await waitForText(app, 'Download failed');
  await captureScreen('download-failed');

  tileServer.setFaults({ failure: 'none' });
  await clickButton(app, 'Try again');
  await waitForText(app, 'Map ready');
  await captureScreen('download-complete');
});

test('Offline Maps empty', async ({ simulator, captureScreen }) => {
  await simulator.openPath('/offline-maps');
  await captureScreen('offline-maps-empty');
});

test('Offline Maps', { tag: '@main' }, async ({ app, simulator, tileServer, captureScreen }) => {
  await simulator.importSample(NO_ELEVATION_SAMPLE);
  await startShortDownload(app);
  await waitForText(app, 'Map ready');
  await simulator.returnToRoutes();

  tileServer.setFaults({ delayMs: 800 });
  await simulator.importSample(LOOP_SAMPLE);
  await simulator.startDownload();
  await simulator.returnToRoutes();
  await simulator.importSample(OUT_AND_BACK_SAMPLE);
  await simulator.startDownload();
  await captureScreen('download-queued', { skipTileWait: true });

  await simulator.openPath('/offline-maps');
  await captureScreen('offline-maps-list');
});

test('Offline Maps with stopped downloads', async ({
  app,
  simulator,
  tileServer,
  captureScreen,
}) => {
  tileServer.setFaults({ failure: 'blank', minZoom: 14 });
  await simulator.importSample(NO_ELEVATION_SAMPLE);
  await startShortDownload(app);
  await waitForText(app, 'Download failed');
  await clickButton(app, 'Close');
  await clickButton(app, 'Delete');
  await app.getByRole('switch', { name: 'Also delete its offline map' }).click();
  await clickButton(app, 'Delete route');
  await waitForText(app, 'No routes yet');

  tileServer.setFaults({ failure: 'serverError', minZoom: 14 });
  await simulator.importSample(LOOP_SAMPLE);
  await startShortDownload(app);
  await waitForText(app, 'Download paused');
  await simulator.openPath('/offline-maps');
  await captureScreen('offline-maps-paused-failed-route-deleted');

  await clickButton(app, /^Delete:/);
  await captureScreen('offline-maps-confirm-delete');
});
