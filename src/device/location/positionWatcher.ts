import { type LocationSubscription, watchPositionAsync } from 'expo-location';

import type { FixListener } from '@services/locationSource';
import type { Unsubscribe } from '@services/subscription';
import type { Logger } from '@services/system';

import { convertLocations } from './fixConversion';
import { buildLocationOptions } from './locationOptions';

const RESTART_DELAY_MS = 5000;

/** Delivers fixes in the foreground. On iOS an error ends the native watcher, so it is restarted. */
export async function watchPosition(
  intervalMs: number,
  listener: FixListener,
  logger: Logger,
): Promise<Unsubscribe> {
  let subscription: LocationSubscription | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isUnsubscribed = false;

  async function startWatcher(): Promise<void> {
    subscription = await watchPositionAsync(
      buildLocationOptions(intervalMs),
      (location) => listener(convertLocations([location], 'watcher')),
      scheduleRestart,
    );
    if (isUnsubscribed) subscription.remove();
  }

  function scheduleRestart(cause: unknown): void {
    logger.logError('The position watcher failed', cause);
    if (isUnsubscribed) return;
    restartTimer = setTimeout(() => {
      subscription?.remove();
      startWatcher().catch(scheduleRestart);
    }, RESTART_DELAY_MS);
  }

  await startWatcher();
  return () => {
    isUnsubscribed = true;
    clearTimeout(restartTimer);
    subscription?.remove();
  };
}
