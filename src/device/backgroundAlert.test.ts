import { hasStartedLocationUpdatesAsync } from 'expo-location';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createSideOffset, STRAIGHT_PATH } from '@dev/testing/builders/fixes';
import { createGpx } from '@dev/testing/builders/gpx';
import { createPosition, parsePath } from '@dev/testing/builders/points';
import {
  createLocationObject,
  mockLocationModule,
  runLocationTask,
} from '@dev/testing/device/expoLocation';
import {
  getScheduledRequests,
  mockNotificationPermission,
} from '@dev/testing/device/expoNotifications';
import { followFirstRoute } from '@dev/testing/drivers/followStoreDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';
import { flushPromises } from '@dev/testing/timers';
import { createStores, loadStores } from '@state/createStores';

import { createNotifier } from './alerts/notifier';
import { createLocationSource } from './location/locationSource';

jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

/** Follows a route with the phone's own location and notification adapters, and no screen. */
async function followInBackground() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockLocationModule();
  mockNotificationPermission('granted');
  const fakes = createFakeServices();
  const services = {
    ...fakes,
    locationSource: createLocationSource(fakes),
    notifier: createNotifier(fakes),
  };
  await seedRoute(services, createGpx(parsePath(STRAIGHT_PATH)));
  const stores = createStores(services);
  await loadStores(services, stores);
  await stores.followStore.getState().enableBackgroundAlerts();
  await followFirstRoute(stores);
  fakes.appLifecycle.setForeground(false);
  await flushPromises();
  return stores;
}

test('the task handler raises the notification with no screen mounted and no timer running', async () => {
  await followInBackground();
  const { lat: latitude, lon: longitude } = createPosition(createSideOffset(80));

  for (const ageMs of [2000, 1000, 0]) {
    await runLocationTask([createLocationObject({ latitude, longitude }, Date.now() - ageMs)]);
  }
  expect(jest.getTimerCount()).toBe(0);
  await flushPromises();

  expect(getScheduledRequests()).toMatchObject([
    { identifier: 'watchdog' },
    { identifier: 'offRoute', content: { title: 'Off route · 80 m' } },
  ]);
});

test('Stop unregisters the task', async () => {
  const { followStore } = await followInBackground();
  expect(await hasStartedLocationUpdatesAsync('follow-location-updates')).toBe(true);

  followStore.getState().stopFollowing();
  await flushPromises();

  expect(await hasStartedLocationUpdatesAsync('follow-location-updates')).toBe(false);
});
