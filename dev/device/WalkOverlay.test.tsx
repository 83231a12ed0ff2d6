import { act, render, screen } from '@testing-library/react-native';

import { createRouteModel } from '@core/route/routeModel';
import { createStores } from '@state/createStores';
import { AppDependenciesContext } from '@state/storeHooks';

import { addSimulatedServices } from './simulatedServices';
import { WalkOverlay } from './WalkOverlay';
import { createFakeServices } from '../fakes/fakeServices';
import { createPoints } from '../testing/builders/points';
import { createRouteRecord } from '../testing/builders/routes';
import { advanceTime, pressControl } from '../testing/drivers/appDriver';
import { createWalkStore } from '../walk/walkStore';

/** Follows a straight route, with `fakes` replacing the phone's own services. */
async function renderDuringFollow() {
  jest.useFakeTimers();
  const fakes = createFakeServices();
  const walkStore = createWalkStore();
  const services = addSimulatedServices(fakes, walkStore, 'http://tiles.invalid');
  const stores = createStores(services);
  const points = createPoints([
    [0, 0],
    [5000, 0],
  ]);
  const route = createRouteRecord(points);
  stores.followStore
    .getState()
    .startFollowing(route, createRouteModel(route, { points, waypoints: [] }));
  render(
    <AppDependenciesContext value={{ services, stores }}>
      <WalkOverlay walkStore={walkStore} />
    </AppDependenciesContext>,
  );
  await pressControl('Simulator');
  return { fakes, services };
}

test('Stray makes the phone play the alert', async () => {
  const { fakes } = await renderDuringFollow();

  await pressControl('Stray');
  await advanceTime(10_000);

  expect(screen.getByText('85 m off the route')).toBeVisible();
  expect(fakes.alertPlayer.playedAlerts).toHaveLength(1);
});

test('the background task delivers a simulated fix for each real batch', async () => {
  const { fakes, services } = await renderDuringFollow();
  const listener = jest.fn();
  const options = { intervalMs: 1000, notificationTitle: '', notificationBody: '' };
  await services.locationSource.startBackgroundUpdates(options, listener);

  act(() => fakes.locationSource.emitFixes([]));

  expect(listener.mock.calls).toEqual([[[expect.objectContaining({ accuracyM: 6 })]]]);
});
