import { FIX_INTERVAL_MS } from '@core/follow/fixFilter';
import type { Settings } from '@core/settings/settings';
import type { FixListener } from '@services/locationSource';
import type { Services } from '@services/services';

import type { BackgroundAlertStatus, FollowState } from './followState';
import { createManagedResource, type ManagedResource } from './managedResource';
import { BACKGROUND_TASK_TEXT } from './notificationText';

const ACCESS_POLL_INTERVAL_MS = 5000;

interface ResourceListeners {
  onFixes: FixListener;
  onHeading: (headingDeg: number) => void;
  onAccessPoll: () => void;
  /** Called when `fixWatcher` or `backgroundTask` has started or failed. */
  onSettled: () => void;
}

/** Everything that Follow keeps running. The option of the first two is `intervalMs`. */
interface FollowResources {
  fixWatcher: ManagedResource<number>;
  backgroundTask: ManagedResource<number>;
  compassWatcher: ManagedResource<true>;
  keepAwake: ManagedResource<true>;
  accessPoll: ManagedResource<true>;
}

export function createFollowResources(
  {
    compass,
    locationSource,
    logger,
    systemActions,
  }: Pick<Services, 'compass' | 'locationSource' | 'logger' | 'systemActions'>,
  { onFixes, onHeading, onAccessPoll, onSettled }: ResourceListeners,
): FollowResources {
  return {
    fixWatcher: createManagedResource(logger, {
      name: 'fixWatcher',
      acquire: (intervalMs) => locationSource.watchFixes(intervalMs, onFixes),
      onSettled,
    }),
    backgroundTask: createManagedResource(logger, {
      name: 'backgroundTask',
      async acquire(intervalMs) {
        await locationSource.startBackgroundUpdates(
          { intervalMs, ...BACKGROUND_TASK_TEXT },
          onFixes,
        );
        return () => locationSource.stopBackgroundUpdates();
      },
      onSettled,
    }),
    compassWatcher: createManagedResource(logger, {
      name: 'compassWatcher',
      acquire: () => compass.watchHeading(onHeading),
    }),
    keepAwake: createManagedResource(logger, {
      name: 'keepAwake',
      async acquire() {
        await systemActions.setKeepAwake(true);
        return () => systemActions.setKeepAwake(false);
      },
    }),
    accessPoll: createManagedResource(logger, {
      name: 'accessPoll',
      acquire() {
        const pollTimer = setInterval(onAccessPoll, ACCESS_POLL_INTERVAL_MS);
        return Promise.resolve(() => clearInterval(pollTimer));
      },
    }),
  };
}

/** Requests each resource that the state and `settings` require, and releases every other. */
export function requestResources(
  resources: FollowResources,
  { session, hasStartFailed, locationAccess, notificationAccess }: FollowState,
  settings: Settings,
  isForeground: boolean,
): void {
  const isFollowing = session !== null && !hasStartFailed;
  const isTracking = isFollowing && locationAccess === 'granted';
  const canNotify = settings.backgroundAlerts && notificationAccess === 'granted';
  const intervalMs = FIX_INTERVAL_MS[settings.gpsMode];
  // Android's quick settings switch location services without any lifecycle event.
  const shouldPollAccess = locationAccess === 'servicesDisabled' || session?.state === 'gpsLost';

  resources.fixWatcher.request(isTracking && isForeground && intervalMs);
  resources.backgroundTask.request(isTracking && canNotify && intervalMs);
  resources.compassWatcher.request(isTracking && isForeground);
  resources.keepAwake.request(isTracking && isForeground && settings.keepAwake);
  resources.accessPoll.request(isFollowing && isForeground && shouldPollAccess);
}

export function getBackgroundAlertStatus(
  { backgroundTask }: FollowResources,
  { session, notificationAccess }: FollowState,
  { backgroundAlerts }: Settings,
): BackgroundAlertStatus {
  const isBlocked = session !== null && backgroundAlerts && notificationAccess !== 'granted';
  return isBlocked ? 'blocked' : backgroundTask.getStatus();
}

/** The background task also delivers fixes in the foreground, so it can replace the watcher. */
export function hasGpsFailed({ fixWatcher, backgroundTask }: FollowResources): boolean {
  return fixWatcher.getStatus() === 'failed' && backgroundTask.getStatus() !== 'active';
}
