import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpx } from '@dev/testing/builders/gpx';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { seedRoute } from '@dev/testing/drivers/importDriver';

import { createRouteModelCache } from './routeModelCache';
import { createRouteStore } from './routeStore';

async function setUpCache() {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, TWO_HILL_GPX);
  const otherRoute = await seedRoute(
    fakes,
    createGpx([
      [0, 0],
      [500, 0],
    ]),
  );
  const routeStore = createRouteStore(fakes);
  await routeStore.getState().loadRoutes();
  return { fakes, route, otherRoute, cache: createRouteModelCache(routeStore) };
}

test('reads the points file once for consecutive loads', async () => {
  const { fakes, route, cache } = await setUpCache();

  await cache.loadRoute(route.id);
  await cache.loadRoute(route.id);

  expect(fakes.fileStore.readPaths).toHaveLength(1);
});

test('keeps the model when the route is renamed', async () => {
  const { route, cache } = await setUpCache();
  const loadedRoute = await cache.loadRoute(route.id);
  const model = loadedRoute?.getModel(route);

  expect(model).toBeDefined();
  expect(loadedRoute?.getModel({ ...route, name: 'Renamed' })).toBe(model);
});

test('holds only the last route', async () => {
  const { route, otherRoute, cache } = await setUpCache();

  await cache.loadRoute(route.id);
  await cache.loadRoute(otherRoute.id);

  expect(cache.getCachedRoute(route.id)).toBeUndefined();
});

test('reads again after a failure', async () => {
  const { fakes, route, cache } = await setUpCache();
  jest.spyOn(fakes.fileStore, 'readBytes').mockRejectedValueOnce(new Error('EIO'));

  expect(await cache.loadRoute(route.id)).toBeNull();
  expect(await cache.loadRoute(route.id)).not.toBeNull();
});
