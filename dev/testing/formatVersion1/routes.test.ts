import { createRouteRepository } from '@data/routeRepository';

import { restoreSnapshot } from './restoreSnapshot';
import snapshot from './routes.json';
import { createFakeServices } from '../../fakes/fakeServices';

const [{ data: STORED_ROUTE }] = Object.values(snapshot.items);

async function openRepository() {
  const fakes = createFakeServices();
  await restoreSnapshot(fakes, snapshot);
  return createRouteRepository(fakes);
}

test('lists a route record of format version 1', async () => {
  const repository = await openRepository();

  expect(await repository.listRoutes()).toMatchObject({
    records: [STORED_ROUTE],
    unreadableIds: [],
  });
});

test('reads a points file of format version 1', async () => {
  const repository = await openRepository();

  const { points, waypoints } = await repository.readGeometry(STORED_ROUTE.id);

  expect([...points.lat]).toEqual([46.5, 46.502, 46.51, 46.512]);
  expect([...points.lon]).toEqual([8, 8.001, 8.002, 8.004]);
  expect([...points.ele]).toEqual([1200, 1260, NaN, 1240]);
  expect([...points.cumDistM].map(Math.round)).toEqual([0, 235, 1128, 1398]);
  expect(waypoints).toEqual([{ lat: 46.502, lon: 8.001, name: 'Hütte', ele: 1260 }]);
});
