import { Accuracy, watchPositionAsync } from 'expo-location';

import { createFakeLogger } from '@dev/fakes/fakeSystem';
import { createLocationObject } from '@dev/testing/device/expoLocation';

import { watchPosition } from './positionWatcher';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.useFakeTimers();

const watchNativePosition = jest.mocked(watchPositionAsync);

async function startWatcher() {
  const activeWatchers = new Set<object>();
  watchNativePosition.mockClear().mockImplementation(() => {
    const subscription = { remove: () => void activeWatchers.delete(subscription) };
    activeWatchers.add(subscription);
    return Promise.resolve(subscription);
  });
  const listener = jest.fn();
  const unsubscribe = await watchPosition(5000, listener, createFakeLogger());
  const [options, emitLocation, emitError] = watchNativePosition.mock.calls[0];
  return { activeWatchers, listener, unsubscribe, options, emitLocation, emitError };
}

test('requests GPS accuracy at the interval, with no distance filter and no dialog', async () => {
  const { options } = await startWatcher();

  expect(options).toEqual({
    accuracy: Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 5000,
    mayShowUserSettingsDialog: false,
  });
});

test('delivers each location as a batch of one fix', async () => {
  const { listener, emitLocation } = await startWatcher();

  emitLocation(createLocationObject({ latitude: 47 }, 1000));

  expect(listener.mock.calls).toMatchObject([[[{ lat: 47, time: 1000 }]]]);
});

test('removes the native watcher on unsubscribe', async () => {
  const { activeWatchers, unsubscribe } = await startWatcher();

  unsubscribe();

  expect(activeWatchers.size).toBe(0);
});

describe('after a native error', () => {
  async function startFailedWatcher() {
    const context = await startWatcher();
    context.emitError?.('Location unavailable');
    return context;
  }

  test('replaces the native watcher', async () => {
    const { activeWatchers } = await startFailedWatcher();

    await jest.runAllTimersAsync();

    expect(watchNativePosition).toHaveBeenCalledTimes(2);
    expect(activeWatchers.size).toBe(1);
  });

  test('retries a restart that fails', async () => {
    const { activeWatchers } = await startFailedWatcher();
    watchNativePosition.mockRejectedValueOnce(new Error('Not authorized'));

    await jest.runAllTimersAsync();

    expect(watchNativePosition).toHaveBeenCalledTimes(3);
    expect(activeWatchers.size).toBe(1);
  });

  test('does not restart once unsubscribed', async () => {
    const { unsubscribe } = await startFailedWatcher();

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(watchNativePosition).toHaveBeenCalledTimes(1);
  });

  test('removes a watcher that was restarting during the unsubscribe', async () => {
    const { activeWatchers, unsubscribe } = await startFailedWatcher();
    jest.runAllTimers();

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(activeWatchers.size).toBe(0);
  });
});
