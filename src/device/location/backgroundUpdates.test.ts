import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createFakeAppLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { describePlatform } from '@dev/testing/device/describePlatform';
import {
  createLocationObject,
  mockLocationModule,
  runLocationTask,
} from '@dev/testing/device/expoLocation';

import { createBackgroundUpdates } from './backgroundUpdates';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const OPTIONS = { intervalMs: 5000, notificationTitle: 'Following', notificationBody: 'Alerts on' };
const location = jest.mocked(Location);

async function launchApp() {
  const services = { appLifecycle: createFakeAppLifecycle(), logger: createFakeLogger() };
  const updates = createBackgroundUpdates(services);
  await flushPromises();
  return { ...services, updates, listener: jest.fn() };
}

async function startUpdates() {
  const context = await launchApp();
  await context.updates.startBackgroundUpdates(OPTIONS, context.listener);
  const [taskName, taskOptions] = location.startLocationUpdatesAsync.mock.calls[0];
  return { ...context, taskName, taskOptions };
}

function isTaskRegistered() {
  return Location.hasStartedLocationUpdatesAsync(jest.mocked(defineTask).mock.calls[0][0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLocationModule();
});

describe('starting', () => {
  test('registers the task that it defined', async () => {
    const { taskName } = await startUpdates();

    expect(defineTask).toHaveBeenCalledWith(taskName, expect.any(Function));
  });

  test('requests GPS accuracy with no distance filter', async () => {
    const { taskOptions } = await startUpdates();

    expect(taskOptions).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 5000,
    });
  });

  test('rejects in the background', async () => {
    const { appLifecycle, updates, listener } = await launchApp();
    appLifecycle.setForeground(false);

    await expect(updates.startBackgroundUpdates(OPTIONS, listener)).rejects.toThrow('foreground');
  });

  test('succeeds after a failed start', async () => {
    const { updates, listener } = await launchApp();
    location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));
    await expect(updates.startBackgroundUpdates(OPTIONS, listener)).rejects.toThrow();

    await updates.startBackgroundUpdates(OPTIONS, listener);

    expect(await isTaskRegistered()).toBe(true);
  });

  describePlatform('android', () => {
    test('runs a foreground service that outlives the activity', async () => {
      const { taskOptions } = await startUpdates();

      expect(taskOptions?.foregroundService).toEqual({
        notificationTitle: 'Following',
        notificationBody: 'Alerts on',
        killServiceOnDestroy: false,
      });
    });
  });

  describePlatform('ios', () => {
    test('keeps updates running at a rest, with the status bar indicator', async () => {
      const { taskOptions } = await startUpdates();

      expect(taskOptions).toMatchObject({
        activityType: Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
    });

    test('batches background locations at the interval', async () => {
      const { taskOptions } = await startUpdates();

      expect(taskOptions?.deferredUpdatesInterval).toBe(5000);
    });
  });
});

describe('the task handler', () => {
  test('forwards a batch of locations in one call', async () => {
    const { listener } = await startUpdates();

    await runLocationTask([createLocationObject({}, 1000), createLocationObject({}, 2000)]);

    expect(listener.mock.calls).toMatchObject([[[{ time: 1000 }, { time: 2000 }]]]);
  });

  test('forwards only to the listener of the latest start', async () => {
    const { updates, listener } = await startUpdates();
    const nextListener = jest.fn();
    await updates.startBackgroundUpdates(OPTIONS, nextListener);

    await runLocationTask([createLocationObject()]);

    expect(listener).not.toHaveBeenCalled();
    expect(nextListener).toHaveBeenCalledTimes(1);
  });

  test('logs an error and keeps running', async () => {
    const { logger } = await startUpdates();
    const error = { code: 0, message: 'kCLErrorLocationUnknown' };

    await runLocationTask([], error);

    expect(logger.errors).toMatchObject([{ cause: error }]);
    expect(await isTaskRegistered()).toBe(true);
  });
});

describe('stopping', () => {
  test('unregisters the task', async () => {
    const { updates } = await startUpdates();

    await updates.stopBackgroundUpdates();

    expect(await isTaskRegistered()).toBe(false);
  });

  test('discards a job that the system had already queued', async () => {
    const { updates, listener } = await startUpdates();
    await updates.stopBackgroundUpdates();

    await runLocationTask([createLocationObject()]);

    expect(listener).not.toHaveBeenCalled();
  });

  test('skips the native call, which would throw, when no task is registered', async () => {
    const { updates } = await launchApp();

    await updates.stopBackgroundUpdates();

    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('takes effect when called during a start', async () => {
    const { updates, listener } = await launchApp();

    await Promise.all([
      updates.startBackgroundUpdates(OPTIONS, listener),
      updates.stopBackgroundUpdates(),
    ]);

    expect(await isTaskRegistered()).toBe(false);
  });

  test('does not undo a start that follows immediately', async () => {
    const { updates, listener } = await startUpdates();

    await Promise.all([
      updates.stopBackgroundUpdates(),
      updates.startBackgroundUpdates(OPTIONS, listener),
    ]);

    expect(await isTaskRegistered()).toBe(true);
  });
});

describe('a task left by an earlier process', () => {
  test('is stopped at launch', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await launchApp();

    expect(await isTaskRegistered()).toBe(false);
  });

  test('is stopped by its next fix when the stop at launch failed', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    location.stopLocationUpdatesAsync.mockRejectedValueOnce(new Error('Task service unavailable'));
    const { logger } = await launchApp();

    await runLocationTask([createLocationObject()]);

    expect(logger.errors).toHaveLength(1);
    expect(await isTaskRegistered()).toBe(false);
  });
});
