import { act, screen } from '@testing-library/react-native';

import { isCompletePng } from '@core/tiles/tileImage';
import { computeBoxRanges, getTileKey, listTiles } from '@core/tiles/tileRanges';
import type { TileCoordinate } from '@core/tiles/types';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

async function openRouteDetail({ isOnline }: { isOnline: boolean }) {
  const fakes = createFakeServices();
  fakes.networkMonitor.setOnline(isOnline);
  const route = await seedRoute(fakes, createDiagonalGpx({ sideM: 2000 }));
  return { route, ...(await renderApp({ fakes, initialUrl: `/routes/${route.id}` })) };
}

/** Resolves `tile` through the URL template that the map was given, as MapLibre does. */
function canMapLoadTile({ MapView, disk, fileStore }: FakeServices, tile: TileCoordinate) {
  const url = MapView.getProps().tiles.source.tiles[0].replace('{z}/{x}/{y}', getTileKey(tile));
  return [...disk.files].some(
    ([path, { bytes }]) => fileStore.getUri(path) === url && isCompletePng(bytes),
  );
}

test('acceptance check 5: Follow has the tiles of zoom 10–16 in airplane mode', async () => {
  const { fakes, route, getPathname } = await openRouteDetail({ isOnline: true });
  await pressControl('Download map for offline');
  await pressControl('Start');
  await pressControl('Done');

  act(() => fakes.networkMonitor.setOnline(false));
  await pressControl('Start following');
  await advanceTime(1000);

  const ranges = [10, 11, 12, 13, 14, 15, 16].flatMap((z) => computeBoxRanges(route.bbox, z));
  expect(getPathname()).toBe(`/routes/${route.id}/follow`);
  expect(listTiles(ranges).filter((tile) => !canMapLoadTile(fakes, tile))).toEqual([]);
  expect(screen.queryByText('Map not downloaded')).toBeNull();
});

test('acceptance check 6: a download is blocked without a network', async () => {
  const { fakes } = await openRouteDetail({ isOnline: false });

  await pressControl('Download map for offline');

  expect(screen.getByText('Connect to download map tiles.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(fakes.tileSource.requestedTiles).toEqual([]);
});
