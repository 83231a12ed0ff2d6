import {
  createFakeServices,
  type FakeServices,
  relaunchFakeServices,
} from '@dev/fakes/fakeServices';
import { createGpxXml, createLineXml, createTrackXml } from '@dev/testing/builders/gpx';
import { importGpxText, seedRoute } from '@dev/testing/drivers/importDriver';

import { createStores, loadStores } from './createStores';
import type { RouteState } from './routeStore';

const GPX_TEXT = createGpxXml(createTrackXml('Ridge', createLineXml(0, 1000)));
const DRAFT = importGpxText(GPX_TEXT);

/** Runs the launch sequence of the app and returns the getter of the route state. */
async function launchApp(fakes: FakeServices) {
  const stores = createStores(fakes);
  await loadStores(fakes, stores);
  return stores.routeStore.getState;
}

async function launchWithRoute() {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, GPX_TEXT);
  return { fakes, route, getState: await launchApp(fakes) };
}

function listNames({ routes }: RouteState) {
  return routes.map(({ name }) => name);
}

afterEach(() => jest.useRealTimers());

test('lists routes newest first without opening a points file', async () => {
  const { fakes, getState } = await launchWithRoute();
  jest.useFakeTimers({ now: Date.now() + 1000, advanceTimers: true });
  await getState().saveRoute(DRAFT, 'Newer');

  const getNextState = await launchApp(fakes);

  expect(listNames(getNextState())).toEqual(['Newer', 'Ridge']);
  expect(fakes.fileStore.readPaths).toEqual([]);
});

test('keeps both of two concurrent updates', async () => {
  const { fakes, route, getState } = await launchWithRoute();

  await Promise.all([
    getState().updateRoute(route.id, { name: 'Renamed' }),
    getState().updateRoute(route.id, { isReversed: true }),
  ]);

  const getNextState = await launchApp(fakes);
  expect(getNextState().routes).toMatchObject([{ name: 'Renamed', isReversed: true }]);
});

test('does not let a late update restore a deleted route', async () => {
  const { fakes, route, getState } = await launchWithRoute();

  void getState().deleteRoute(route.id);
  const result = await getState().updateRoute(route.id, { name: 'Renamed' });

  expect(result).toEqual({ ok: false, code: 'notFound' });
  expect(fakes.disk.items.size).toBe(0);
});

test('reports a missing points file as unreadable', async () => {
  const { fakes, route, getState } = await launchWithRoute();
  fakes.disk.files.clear();

  expect(await getState().loadGeometry(route.id)).toEqual({ ok: false, code: 'unreadable' });
});

test('deletes no points file when the records cannot be listed', async () => {
  const { fakes } = await launchWithRoute();
  jest.spyOn(fakes.keyValueStore, 'listEntries').mockRejectedValue(new Error('Database locked'));

  const getState = await launchApp(fakes);

  expect(getState().status).toBe('failed');
  expect(fakes.fileStore.listFilePaths()).toHaveLength(1);
});

describe.each([
  ['corrupt', '{"formatVersion":1,"da'],
  ['newer', '{"formatVersion":2,"data":{}}'],
])('a %s record', (_description, json) => {
  async function launchWithUnreadableRoute() {
    const { fakes } = await launchWithRoute();
    const { id } = await seedRoute(fakes, GPX_TEXT);
    fakes.disk.items.set(`routes/${id}`, json);
    return { fakes, id, getState: await launchApp(fakes) };
  }

  test('is reported and affects no other route', async () => {
    const { id, getState } = await launchWithUnreadableRoute();

    expect(getState()).toMatchObject({ routes: [{ name: 'Ridge' }], unreadableIds: [id] });
  });

  test('stays stored with its points file', async () => {
    const { fakes, id } = await launchWithUnreadableRoute();

    expect(fakes.disk.items.get(`routes/${id}`)).toBe(json);
    expect(fakes.fileStore.listFilePaths()).toContain(`routes/${id}.bin`);
  });

  test('can be deleted', async () => {
    const { fakes, id, getState } = await launchWithUnreadableRoute();

    await getState().deleteRoute(id);

    expect(getState().unreadableIds).toEqual([]);
    expect(fakes.fileStore.listFilePaths()).not.toContain(`routes/${id}.bin`);
  });
});

describe.each<[string, (state: RouteState, routeId: string) => Promise<unknown>]>([
  ['an import', (state) => state.saveRoute(DRAFT, 'Second')],
  ['a rename', (state, routeId) => state.updateRoute(routeId, { name: 'Renamed' })],
  ['a deletion', (state, routeId) => state.deleteRoute(routeId)],
])('%s', (_description, runOperation) => {
  async function countWrites() {
    const { fakes, route, getState } = await launchWithRoute();
    const initialWriteCount = fakes.disk.writeCount;
    await runOperation(getState(), route.id);
    return fakes.disk.writeCount - initialWriteCount;
  }

  test.each(['killAtWrite', 'failAtWrite'] as const)(
    'leaves exactly the listed routes on disk after %s at any write',
    async (fault) => {
      expect.hasAssertions();
      for (let writeNumber = await countWrites(); writeNumber > 0; writeNumber -= 1) {
        const { fakes, route, getState } = await launchWithRoute();
        fakes.disk[fault](writeNumber);

        await runOperation(getState(), route.id);
        const nextFakes = relaunchFakeServices(fakes);
        const { routes, loadGeometry } = (await launchApp(nextFakes))();

        expect(routes).toEqual(getState().routes);
        expect(nextFakes.fileStore.listFilePaths()).toEqual(
          routes.map(({ id }) => `routes/${id}.bin`),
        );
        for (const { id } of routes) expect((await loadGeometry(id)).ok).toBe(true);
      }
    },
  );
});
