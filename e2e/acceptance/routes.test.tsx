import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

/** Downloads the map of a route through the screens, then opens the route's delete dialog. */
async function openDeleteDialog() {
  const fakes = createFakeServices();
  await seedRoute(fakes, createDiagonalGpx({ name: 'Ridge' }));
  await renderApp({ fakes });
  for (const name of ['Ridge', 'Download map for offline', 'Start', 'Done', 'Delete']) {
    await pressControl(name);
  }
  return fakes;
}

test('acceptance check 1: a fresh install shows "No routes yet" and the Import button', async () => {
  await renderApp();

  expect(screen.getByText('No routes yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import GPX' })).toBeVisible();
});

test('acceptance check 11: deleting a route with its tiles removes both and frees the storage', async () => {
  const { fileStore } = await openDeleteDialog();
  expect(fileStore.listFilePaths('tiles')).not.toEqual([]);

  await pressControl('Delete route');
  await advanceTime(1000);

  expect(screen.getByText('No routes yet')).toBeVisible();
  await pressControl('Offline Maps');
  expect(screen.getByText('No offline maps yet')).toBeVisible();
  expect(fileStore.listFilePaths()).toEqual([]);
});

test('deleting a route without its tiles keeps the map under the name of the route', async () => {
  await openDeleteDialog();

  await pressControl('Also delete its map', 'switch');
  await pressControl('Delete route');
  await pressControl('Offline Maps');

  expect(screen.getByText('Ridge')).toBeVisible();
});
