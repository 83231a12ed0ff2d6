import { useEffect, useState } from 'react';

import { useServices } from '@state/storeHooks';

/** Returns epoch milliseconds, refreshed every `intervalMs` while the app is in the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    function refreshTime(): void {
      if (appLifecycle.isForeground()) setNowMs(Date.now());
    }
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = appLifecycle.watchForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return nowMs;
}
