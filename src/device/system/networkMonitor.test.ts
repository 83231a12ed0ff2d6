import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { createFakeAppLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';

import { createNetworkMonitor } from './networkMonitor';

/** Like the state from iOS, it has no `isInternetReachable`, which makes NetInfo poll by default. */
let mockNativeState: { type: string; isConnected: boolean | null };

// Only the native module is replaced, so that NetInfo's own reachability code runs.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: () => Promise.resolve(mockNativeState),
}));

const WIFI_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };
const fetchMock = jest.fn(() => Promise.reject(new Error('Unexpected request')));

async function startWatcher(nativeState: typeof mockNativeState) {
  mockNativeState = nativeState;
  const appLifecycle = createFakeAppLifecycle();
  const listener = jest.fn();
  createNetworkMonitor({ appLifecycle, logger: createFakeLogger() }).watchConnectivity(listener);
  await flushPromises();
  return { appLifecycle, listener };
}

beforeAll(() => {
  globalThis.fetch = fetchMock;
});

test('sends no reachability request', async () => {
  await startWatcher(WIFI_STATE);

  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  [WIFI_STATE, true],
  [OFFLINE_STATE, false],
  [{ type: 'unknown', isConnected: null }, true],
])('emits the initial state %j as isOnline %s', async (nativeState, expected) => {
  const { listener } = await startWatcher(nativeState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('emits a change of connectivity once', async () => {
  const { listener } = await startWatcher(WIFI_STATE);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('emits a change that happened while the app was suspended', async () => {
  const { appLifecycle, listener } = await startWatcher(OFFLINE_STATE);
  appLifecycle.setForeground(false);
  mockNativeState = WIFI_STATE;

  appLifecycle.setForeground(true);
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});
