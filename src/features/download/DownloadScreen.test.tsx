import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';
import { createOfflineMapDriver, delayTileResponses } from '@dev/testing/drivers/offlineMapDriver';

async function openSheet({ sideM = 500, freeSpaceBytes = 32e9 } = {}) {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, createDiagonalGpx({ sideM }));
  fakes.disk.freeSpaceBytes = freeSpaceBytes;
  delayTileResponses(fakes, 200);
  const app = await renderApp({ fakes, initialUrl: `/routes/${route.id}/download` });
  return { fakes, route, driver: createOfflineMapDriver(app) };
}

async function startDownload() {
  const sheet = await openSheet();
  await pressControl('Start');
  await advanceTime(4000);
  return sheet;
}

test('downloads the shape and the zoom range that were chosen', async () => {
  const { driver, route } = await openSheet();

  await pressControl('Along the route', 'radio');
  await pressControl(/^Increase lowest zoom/);
  await pressControl(/^Decrease highest zoom/);
  await pressControl('Start');

  expect(driver.getArea(route)).toMatchObject({ shape: 'corridor', minZoom: 11, maxZoom: 15 });
});

test('stops the highest zoom at 17', async () => {
  await openSheet();

  await pressControl(/^Increase highest zoom/);

  expect(screen.getByRole('button', { name: 'Increase highest zoom, now 17' })).toBeDisabled();
});

test('refuses an area of more than 15,000 tiles', async () => {
  await openSheet({ sideM: 60_000 });

  expect(screen.getByText('Area too large, reduce zoom.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('reduces an oversized area in one tap', async () => {
  await openSheet({ sideM: 60_000 });

  await pressControl('Use zoom 10–16 along the route');

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('says how much space to free up', async () => {
  await openSheet({ freeSpaceBytes: 40e6 });

  expect(screen.getByText(/^Free up 12\.\d MB/)).toBeVisible();
});

test('allows the download on return from freeing up space', async () => {
  const { fakes } = await openSheet({ freeSpaceBytes: 40e6 });

  act(() => fakes.appLifecycle.setForeground(false));
  fakes.disk.freeSpaceBytes = 1e9;
  act(() => fakes.appLifecycle.setForeground(true));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('reports an area that could not be saved', async () => {
  const { fakes } = await openSheet();
  fakes.disk.failAtWrite(1);

  await pressControl('Start');

  expect(screen.getByText('The download could not start')).toBeVisible();
});

test('shows the progress and the time left', async () => {
  const { driver, route } = await startDownload();

  const { tileDone, tileTotal } = driver.getArea(route);
  expect(screen.getByText(`${tileDone} of ${tileTotal} tiles`)).toBeVisible();
  expect(screen.getByText('Under a minute left')).toBeVisible();
});

test('explains the wait while no tile arrives', async () => {
  const { fakes } = await startDownload();

  delayTileResponses(fakes, 12_000);
  await advanceTime(1000);
  await advanceTime(9000);

  expect(screen.getByText('Waiting for the map server…')).toBeVisible();
});

test('shows the time left again when a slow tile arrives', async () => {
  const { fakes } = await startDownload();
  delayTileResponses(fakes, 12_000);
  await advanceTime(1000);
  await advanceTime(9000);

  await advanceTime(3000);

  expect(screen.getByText(/ left$/)).toBeVisible();
});

test('reaches Map ready after Pause and Resume', async () => {
  await startDownload();

  await pressControl('Pause');
  await pressControl('Resume');
  await advanceTime(20_000);

  expect(screen.getByRole('heading', { name: 'Map ready' })).toBeVisible();
});

test('says why the server paused the download', async () => {
  const { fakes } = await startDownload();

  fakes.tileSource.createResponse = () => ({ status: 429, bytes: new Uint8Array() });
  await advanceTime(1000);

  expect(screen.getByText('The map server is busy')).toBeVisible();
});

test('Cancel deletes the area after confirmation', async () => {
  const { driver, route } = await startDownload();

  await pressControl('Cancel');
  await pressControl('Cancel download');

  expect(driver.getAvailability(route)).toBe('none');
});

test('the download continues after the sheet is closed', async () => {
  const { driver, route } = await startDownload();

  await pressControl('Close');
  await advanceTime(20_000);

  expect(driver.getAvailability(route)).toBe('ready');
});
