import { expect } from '@playwright/test';

import { LOOP_SAMPLE } from '@dev/samples/sampleRoutes';

import { test } from './support/fixtures';
import { createPickedFile } from './support/pickedFile';

test('a picked file is still saved after a reload', async ({ app, simulator }) => {
  await simulator.importFile(createPickedFile(LOOP_SAMPLE.fileName, LOOP_SAMPLE.createGpx()));

  await simulator.relaunchApp();

  await expect(app.getByText(LOOP_SAMPLE.title)).toBeVisible();
});

test('in a narrow window the panel opens from its handle', async ({ page, app }) => {
  const sampleButton = page.getByRole('button', { name: LOOP_SAMPLE.title });
  await expect(sampleButton).toBeHidden();

  await page.getByRole('button', { name: 'Simulator' }).click();
  await sampleButton.click();

  await expect(app.getByRole('textbox', { name: 'Route name' })).toHaveValue(LOOP_SAMPLE.title);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('Stray walks off the route until the alert sounds', async ({ page, simulator }) => {
    await simulator.importSample();
    await simulator.startFollowing();

    await page.getByRole('button', { name: 'Stray' }).click();

    await expect(page.getByRole('region', { name: 'Alerts' })).toContainText('Alert sound');
  });

  test('a tile server fault pauses a download', async ({ page, app, simulator }) => {
    await simulator.importSample();

    await page.getByRole('combobox', { name: 'Fault' }).selectOption('tooManyRequests');
    await simulator.startDownload();

    await expect(app.getByText('The map server is busy')).toBeVisible();
  });

  test('a permission change reaches the running app', async ({ page, app, simulator }) => {
    await simulator.importSample();
    await simulator.startFollowing();

    await page.getByRole('combobox', { name: 'Location' }).selectOption('denied');

    await expect(app.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('Erase all data returns to a fresh install', async ({ page, app, simulator }) => {
    await simulator.importSample();

    await page.getByRole('button', { name: 'Erase all data' }).click();

    await expect(app.getByText('No routes yet')).toBeVisible();
  });
});
