import { act, screen } from '@testing-library/react-native';

import { type FakeServices, relaunchFakeServices } from '@dev/fakes/fakeServices';
import { createPngBytes } from '@dev/fakes/fakeTileSource';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import {
  createOfflineMapDriver,
  delayTileResponses,
  downloadRoute,
  launchOfflineMaps,
} from '@dev/testing/drivers/offlineMapDriver';

/** Saves two separate areas of 1 kB tiles, lets `prepareFakes` alter the disk, then relaunches. */
async function openWithAreas(prepareFakes?: (fakes: FakeServices, ridgeAreaId: string) => void) {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  const seeder = await launchOfflineMaps();
  seeder.fakes.tileSource.createResponse = () => ({ status: 200, bytes: createPngBytes(1000) });
  const ridge = await downloadRoute(seeder, createDiagonalGpx({ name: 'Ridge' }));
  const lake = await downloadRoute(seeder, createDiagonalGpx({ name: 'Lake', eastM: 90_000 }), {
    maxZoom: 14,
  });

  const fakes = relaunchFakeServices(seeder.fakes);
  prepareFakes?.(fakes, seeder.getArea(ridge).id);
  const driver = createOfflineMapDriver(await renderApp({ fakes, initialUrl: '/offline-maps' }));
  await advanceTime();
  return { fakes, driver, ridge, lake };
}

test('explains how to get a map when there is none', async () => {
  await renderApp({ initialUrl: '/offline-maps' });

  expect(screen.getByText('No offline maps yet')).toBeVisible();
});

test('lists the zoom range, tile count, size and date of an area', async () => {
  const { driver, ridge } = await openWithAreas();

  const { tileTotal } = driver.getArea(ridge);
  expect(screen.getByText(`Zoom 10–16 · ${tileTotal} tiles · ${tileTotal} kB`)).toBeVisible();
  expect(screen.getAllByText('8 Jan')).toHaveLength(2);
});

test('deleting an area lowers the total to the size of the other', async () => {
  const { driver, lake } = await openWithAreas();

  await pressControl('Delete: Ridge');
  await pressControl('Delete map');

  expect(screen.getByLabelText(`${driver.getArea(lake).tileTotal} kB used by 1 map`)).toBeVisible();
});

test('keeps the dialog open and says so when a deletion fails', async () => {
  const { fakes } = await openWithAreas();
  await pressControl('Delete: Ridge');
  fakes.disk.failAtWrite(1);

  await pressControl('Delete map');

  expect(screen.getByText('The map was not deleted')).toBeVisible();
});

test('shows the live progress of a re-download', async () => {
  await openWithAreas((fakes) => delayTileResponses(fakes, 1000));

  await pressControl('Re-download: Ridge');
  await advanceTime(3500);

  expect(screen.getByText(/^[1-6] of \d+ tiles$/)).toBeVisible();
});

test('blocks a re-download offline', async () => {
  await openWithAreas((fakes) => fakes.networkMonitor.setOnline(false));

  await pressControl('Re-download: Ridge');

  expect(screen.getByText('Connect to download map tiles.')).toBeOnTheScreen();
  expect(screen.getAllByText('Map ready')).toHaveLength(2);
});

test('marks an area whose route was deleted', async () => {
  const { driver, ridge } = await openWithAreas();

  await act(() => driver.stores.routeStore.getState().deleteRoute(ridge.id));

  expect(screen.getByText('Ridge')).toBeVisible();
  expect(screen.getByText(/^Its route was deleted/)).toBeVisible();
});

test('reports an unreadable area beside the readable one', async () => {
  await openWithAreas(({ disk }, areaId) => disk.items.set(`areas/${areaId}`, '{'));

  expect(screen.getByText('1 saved map cannot be read')).toBeVisible();
  expect(screen.getByText('Lake')).toBeVisible();
});

test('says that the total includes the recently viewed tiles', async () => {
  await openWithAreas(({ disk }) =>
    disk.files.set('tiles/9/0/0.png', { bytes: createPngBytes(1000), modifiedAtMs: 0 }),
  );

  expect(screen.getByText('used by 2 maps and viewed tiles')).toBeVisible();
});

test('Clear deletes only the tiles outside the areas', async () => {
  const { driver, ridge, lake } = await openWithAreas(({ disk }) =>
    disk.files.set('tiles/9/0/0.png', { bytes: createPngBytes(1000), modifiedAtMs: 0 }),
  );

  await pressControl('Clear recently viewed tiles');

  expect(driver.listStoredKeys()).toEqual([ridge, lake].flatMap(driver.listAreaKeys).sort());
});
