import { useEffect, useState } from 'react';

import type { Fix } from '@core/follow/fix';
import { useFollowStore, useServices } from '@state/storeHooks';

const REFRESH_INTERVAL_MS = 1000;

/**
 * Samples the newest fix and the clock once a second in the foreground. The session's own fix
 * would not do: it is not updated at rest in Battery saver.
 */
export function useLatestFix(): { fix: Fix | null; nowMs: number } {
  const { appLifecycle } = useServices();
  const getLatestFix = useFollowStore((state) => state.getLatestFix);
  const [sample, setSample] = useState(() => ({ fix: getLatestFix(), nowMs: Date.now() }));

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (appLifecycle.isForeground()) setSample({ fix: getLatestFix(), nowMs: Date.now() });
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [appLifecycle, getLatestFix]);

  return sample;
}
