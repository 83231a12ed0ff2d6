import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createFakeAppLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { toAsync } from '@dev/fakes/toAsync';

import { createKeepAwakeSetter } from './keepAwake';

jest.mock('expo-keep-awake');

/** Models an Android activity that is destroyed whenever the app is in the background. */
function createContext() {
  const appLifecycle = createFakeAppLifecycle();
  const activity = { isKeptAwake: false };
  const setFlag = toAsync((isKeptAwake: boolean) => {
    if (!appLifecycle.isForeground()) throw new Error('The current activity is unavailable');
    activity.isKeptAwake = isKeptAwake;
  });
  jest.mocked(activateKeepAwakeAsync).mockImplementation(() => setFlag(true));
  jest.mocked(deactivateKeepAwake).mockImplementation(() => setFlag(false));
  const setKeepAwake = createKeepAwakeSetter({ appLifecycle, logger: createFakeLogger() });
  return { appLifecycle, activity, setKeepAwake };
}

test('keeps the screen on when enabled', async () => {
  const { activity, setKeepAwake } = createContext();

  await setKeepAwake(true);

  expect(activity.isKeptAwake).toBe(true);
});

test('lets the screen sleep when disabled immediately after being enabled', async () => {
  const { activity, setKeepAwake } = createContext();

  await Promise.all([setKeepAwake(true), setKeepAwake(false)]);

  expect(activity.isKeptAwake).toBe(false);
});

test('applies a change made in the background on return to the foreground', async () => {
  const { appLifecycle, activity, setKeepAwake } = createContext();
  await setKeepAwake(true);
  appLifecycle.setForeground(false);

  await setKeepAwake(false);
  appLifecycle.setForeground(true);
  await flushPromises();

  expect(activity.isKeptAwake).toBe(false);
});

test('keeps the screen of a recreated activity on', async () => {
  const { appLifecycle, activity, setKeepAwake } = createContext();
  await setKeepAwake(true);
  appLifecycle.setForeground(false);
  activity.isKeptAwake = false;

  appLifecycle.setForeground(true);
  await flushPromises();

  expect(activity.isKeptAwake).toBe(true);
});
