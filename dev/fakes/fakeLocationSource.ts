import type { Fix } from '@core/follow/fix';
import type {
  BackgroundUpdateOptions,
  FixListener,
  LocationAccess,
  LocationSource,
} from '@services/locationSource';
import type { AppLifecycle } from '@services/system';

import { createFakePermission, type FakePermission } from './fakePermission';
import { toAsync } from './toAsync';

export interface FakeLocationSource extends LocationSource, FakePermission<LocationAccess> {
  /** Delivers one batch to the watchers, in the foreground only, and to the background task. */
  emitFixes: (fixes: Fix[]) => void;
  /** Returns the `intervalMs` of each active `watchFixes` subscription. */
  getWatchIntervalsMs: () => number[];
  /** Returns null while background updates are stopped. */
  getBackgroundOptions: () => BackgroundUpdateOptions | null;
}

/** Starts with access granted. */
export function createFakeLocationSource(appLifecycle: AppLifecycle): FakeLocationSource {
  const watchers = new Set<{ intervalMs: number; listener: FixListener }>();
  let backgroundTask: { options: BackgroundUpdateOptions; listener: FixListener } | null = null;

  return Object.assign(createFakePermission<LocationAccess>('granted'), {
    watchFixes: toAsync((intervalMs: number, listener: FixListener) => {
      const watcher = { intervalMs, listener };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    }),
    startBackgroundUpdates: toAsync((options: BackgroundUpdateOptions, listener: FixListener) => {
      if (!appLifecycle.isForeground()) {
        throw new Error('startBackgroundUpdates requires the app to be in the foreground');
      }
      backgroundTask = { options, listener };
    }),
    stopBackgroundUpdates: toAsync(() => {
      backgroundTask = null;
    }),
    emitFixes(fixes: Fix[]) {
      if (appLifecycle.isForeground()) {
        for (const { listener } of [...watchers]) listener(fixes);
      }
      backgroundTask?.listener(fixes);
    },
    getWatchIntervalsMs: () => [...watchers].map(({ intervalMs }) => intervalMs),
    getBackgroundOptions: () => backgroundTask?.options ?? null,
  });
}
