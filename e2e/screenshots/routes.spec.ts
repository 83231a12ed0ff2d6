import { expect } from '@playwright/test';

import {
  LOOP_SAMPLE,
  NO_ELEVATION_SAMPLE,
  OUT_AND_BACK_SAMPLE,
  TREK_SAMPLE,
} from '@dev/samples/sampleRoutes';

import { test } from './capture';

test('Routes empty', { tag: '@main' }, async ({ app, captureScreen }) => {
  await expect(app.getByText('No routes yet')).toBeVisible();
  await captureScreen('routes-empty');
});

test(
  'Routes with each map badge',
  { tag: '@main' },
  async ({ app, simulator, tileServer, captureScreen }) => {
    for (const sample of [NO_ELEVATION_SAMPLE, TREK_SAMPLE]) {
      await simulator.importSample(sample);
      await simulator.returnToRoutes();
    }
    await simulator.importSample(OUT_AND_BACK_SAMPLE);
    await simulator.downloadMap();
    await simulator.returnToRoutes();
    tileServer.setFaults({ failure: 'tooManyRequests', minZoom: 15 });
    await simulator.importSample(LOOP_SAMPLE);
    await simulator.startDownload();
    await expect(app.getByText('The map server is busy')).toBeVisible();
    await simulator.returnToRoutes();
    await captureScreen('routes-list');

    await app.getByRole('button', { name: `Options for ${LOOP_SAMPLE.title}` }).click();
    await app.getByRole('menuitem', { name: 'Delete' }).click();
    await expect(app.getByText('Also delete its map')).toBeVisible();
    await captureScreen('routes-delete-with-map');
  },
);

test('Routes menu and dialogs', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample(LOOP_SAMPLE);
  await simulator.returnToRoutes();
  await app.getByText(LOOP_SAMPLE.title).click({ delay: 1000 });
  await captureScreen('routes-menu');

  await app.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreen('routes-rename');

  await app.getByRole('textbox', { name: 'Route name' }).fill('');
  await expect(app.getByText('Enter a name')).toBeVisible();
  await captureScreen('routes-invalid-name');

  await app.getByRole('button', { name: 'Cancel' }).click();
  await app.getByRole('button', { name: 'Options for' }).click();
  await app.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen('routes-delete-without-map');
});

test('Routes with an unreadable record', async ({ page, app, simulator, captureScreen }) => {
  await simulator.importSample();
  await page.evaluate(() => localStorage.setItem('routes/corrupt', '{'));
  await simulator.relaunchApp();

  await expect(app.getByText('cannot be read')).toBeVisible();
  await captureScreen('routes-unreadable');
});

for (const status of ['loading', 'failed'] as const) {
  test(`Routes with status ${status}`, async ({ page, app, captureScreen }) => {
    await page.evaluate((patch) => window.simulator.appStores.routeStore.setState(patch), {
      status,
    });

    await expect(app.getByText('No routes yet')).toBeHidden();
    await captureScreen(`routes-${status}`);
  });
}
