import type { FrameLocator } from '@playwright/test';

import {
  LOOP_SAMPLE,
  NO_ELEVATION_SAMPLE,
  OUT_AND_BACK_SAMPLE,
  TREK_SAMPLE,
} from '@dev/samples/sampleRoutes';

import { test } from './capture';
import { expectText, pressButton } from '../support/appControls';

/** From Route Detail, starts zoom 10–14, which leaves the tile server few tiles to render. */
async function startShortDownload(app: FrameLocator) {
  await pressButton(app, 'Download map for offline');
  await pressButton(app, /^Decrease highest zoom/);
  await pressButton(app, /^Decrease highest zoom/);
  await pressButton(app, 'Start');
}

test('Download estimate', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await pressButton(app, 'Download map for offline');
  await expectText(app, 'Whole area');
  await captureScreen('download-estimate');
});

test('Download refusals', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ freeSpaceBytes: 70e6 });
  await simulator.importSample(TREK_SAMPLE);
  await pressButton(app, 'Download map for offline');
  await expectText(app, 'Area too large');
  await captureScreen('download-too-large');

  await app.getByRole('radio', { name: 'Along the route' }).click();
  await expectText(app, 'Not enough free space');
  await captureScreen('download-too-little-space');

  await pressButton(app, /^Use zoom/);
  await expectText(app, 'on each side of the route');
  await captureScreen('download-corridor');

  await simulator.setPhone({ isAirplaneMode: true });
  await expectText(app, 'Connect to download map tiles.');
  await captureScreen('download-offline');
});

test('Download progress', async ({ app, simulator, tileServer, captureScreen }) => {
  await simulator.importSample();
  tileServer.setFaults({ delayMs: 400 });
  await simulator.startDownload();
  await expectText(app, /^([4-9]\d|\d{3}) of/);
  await captureScreen('download-downloading', { skipTileWait: true });

  await pressButton(app, 'Pause');
  await expectText(app, 'Download paused');
  await captureScreen('download-paused-by-hiker');

  await pressButton(app, 'Cancel');
  await expectText(app, 'Keep it');
  await captureScreen('download-confirm-cancel');
  await pressButton(app, 'Keep it');

  tileServer.setFaults({ failure: 'tooManyRequests', delayMs: 0 });
  await pressButton(app, 'Resume');
  await expectText(app, 'The map server is busy');
  await captureScreen('download-paused-by-server');

  await simulator.setPhone({ isAirplaneMode: true });
  await pressButton(app, 'Resume');
  await expectText(app, 'Connect to download map tiles.');
  await captureScreen('download-paused-offline');
});

test('Download outcomes', async ({ app, simulator, tileServer, captureScreen }) => {
  tileServer.setFaults({ failure: 'blank', minZoom: 14 });
  await simulator.importSample();
  await startShortDownload(app);
  await expectText(app, 'Download failed');
  await captureScreen('download-failed');

  tileServer.setFaults({ failure: 'none' });
  await pressButton(app, 'Try again');
  await expectText(app, 'Map ready');
  await captureScreen('download-complete');
});

test('Offline Maps empty', async ({ app, simulator, captureScreen }) => {
  await simulator.openPath('/offline-maps');
  await expectText(app, 'No offline maps yet');
  await captureScreen('offline-maps-empty');
});

test('Offline Maps', { tag: '@main' }, async ({ app, simulator, tileServer, captureScreen }) => {
  await simulator.importSample(NO_ELEVATION_SAMPLE);
  await startShortDownload(app);
  await expectText(app, 'Map ready');
  await simulator.returnToRoutes();

  tileServer.setFaults({ delayMs: 800 });
  await simulator.importSample(LOOP_SAMPLE);
  await simulator.startDownload();
  await simulator.returnToRoutes();
  await simulator.importSample(OUT_AND_BACK_SAMPLE);
  await simulator.startDownload();
  await expectText(app, 'Waiting to download');
  await captureScreen('download-queued', { skipTileWait: true });

  await simulator.openPath('/offline-maps');
  await expectText(app, /^Waiting$/);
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
  await expectText(app, 'Download failed');
  await pressButton(app, 'Close');
  await pressButton(app, 'Delete');
  await app.getByRole('switch', { name: 'Also delete its map' }).click();
  await pressButton(app, 'Delete route');
  await expectText(app, 'No routes yet');

  tileServer.setFaults({ failure: 'serverError', minZoom: 14 });
  await simulator.importSample(LOOP_SAMPLE);
  await startShortDownload(app);
  await expectText(app, 'Download paused');
  await simulator.openPath('/offline-maps');
  await expectText(app, 'Its route was deleted');
  await captureScreen('offline-maps-paused-failed-route-deleted');

  await pressButton(app, /^Delete:/);
  await expectText(app, 'Delete this map?');
  await captureScreen('offline-maps-confirm-delete');
});
