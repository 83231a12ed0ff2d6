import { createSerialQueue } from '@core/serialQueue';
import { MS_PER_MINUTE } from '@core/timeUnits';
import type { AlertSignals } from '@services/alertPlayer';
import type { Services } from '@services/services';

import { createWatchdogContent } from './notificationText';

const WATCHDOG_DELAY_MS = 3 * MS_PER_MINUTE;
const MIN_POSTPONE_INTERVAL_MS = MS_PER_MINUTE;

interface Watchdog {
  /** Schedules the notification 3 minutes ahead, unless that was done within the last minute. */
  postponeNotification: (routeId: string, signals: AlertSignals) => void;
  cancelNotification: () => void;
}

/**
 * A notification that the system presents unless the app keeps postponing it. It is the only way to
 * tell the hiker that alerts have stopped after the system has killed the app.
 */
export function createWatchdog({
  logger,
  notifier,
}: Pick<Services, 'logger' | 'notifier'>): Watchdog {
  const enqueueOperation = createSerialQueue();
  let postponedAtMs = -Infinity;

  /** Keeps the order of the calls, so that a slow schedule cannot outlive a later cancel. */
  function enqueueUpdate(operation: () => Promise<void>): void {
    enqueueOperation(operation).catch((error: unknown) =>
      logger.logError('Failed to update the watchdog notification', error),
    );
  }

  return {
    postponeNotification(routeId, { sound, vibration }) {
      // The absolute value covers a clock that has been set back.
      if (Math.abs(Date.now() - postponedAtMs) < MIN_POSTPONE_INTERVAL_MS) return;
      postponedAtMs = Date.now();
      const content = createWatchdogContent(routeId);
      enqueueUpdate(() =>
        notifier.scheduleWatchdog(content, { sound, vibration }, WATCHDOG_DELAY_MS),
      );
    },
    cancelNotification() {
      postponedAtMs = -Infinity;
      enqueueUpdate(() => notifier.cancelNotification('watchdog'));
    },
  };
}
