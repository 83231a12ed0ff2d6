import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createSerialQueue } from '@core/serialQueue';
import type {
  BackgroundUpdateOptions,
  FixListener,
  LocationSource,
} from '@services/locationSource';
import type { Services } from '@services/services';

import { convertLocations } from './fixConversion';
import { buildLocationOptions } from './locationOptions';

/** The system stores the registration under this name, across launches and updates. */
const TASK_NAME = 'follow-location-updates';

type BackgroundUpdates = Pick<LocationSource, 'startBackgroundUpdates' | 'stopBackgroundUpdates'>;
type LocationTaskBody = TaskManagerTaskBody<{ locations: Location.LocationObject[] }>;

/** Defines the location task synchronously, and stops one that an earlier process left running. */
export function createBackgroundUpdates({
  appLifecycle,
  logger,
}: Pick<Services, 'appLifecycle' | 'logger'>): BackgroundUpdates {
  let activeListener: FixListener | null = null;
  // Keeps call order: a stop takes two native calls and must not undo a later start.
  const enqueueOperation = createSerialQueue();

  async function startTask(options: BackgroundUpdateOptions, listener: FixListener): Promise<void> {
    // Android throws here. iOS resolves, and then delivers nothing with when-in-use permission.
    if (!appLifecycle.isForeground()) {
      throw new Error('Background location updates must be started in the foreground');
    }
    await Location.startLocationUpdatesAsync(TASK_NAME, buildTaskOptions(options));
    activeListener = listener;
  }

  async function stopTask(): Promise<void> {
    activeListener = null;
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  async function stopOrphanedTask(): Promise<void> {
    try {
      if (activeListener === null) await stopTask();
    } catch (error) {
      logger.logError('Failed to stop an orphaned location task', error);
    }
  }

  defineTask(TASK_NAME, async ({ data, error }: LocationTaskBody) => {
    if (activeListener === null) {
      await enqueueOperation(stopOrphanedTask);
    } else if (error) {
      logger.logError('The location task reported an error', error);
    } else {
      activeListener(convertLocations(data.locations, 'task'));
    }
  });
  void enqueueOperation(stopOrphanedTask);

  return {
    startBackgroundUpdates: (options, listener) =>
      enqueueOperation(() => startTask(options, listener)),
    stopBackgroundUpdates: () => enqueueOperation(stopTask),
  };
}

function buildTaskOptions(options: BackgroundUpdateOptions): Location.LocationTaskOptions {
  const { intervalMs, notificationTitle, notificationBody } = options;
  if (Platform.OS === 'android') {
    return {
      ...buildLocationOptions(intervalMs),
      // A foreground service makes when-in-use permission sufficient.
      foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
    };
  }
  return {
    ...buildLocationOptions(intervalMs),
    activityType: Location.ActivityType.Fitness,
    // iOS ignores `timeInterval`; batching still limits how often JavaScript runs.
    deferredUpdatesInterval: intervalMs,
    // Updates paused at a rest do not resume until the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
}
