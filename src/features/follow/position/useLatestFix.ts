import type { Fix } from '@core/follow/fix';
import { useFollowStore } from '@state/storeHooks';

import { useCurrentTime } from '../useCurrentTime';

const REFRESH_INTERVAL_MS = 1000;

/**
 * Samples the newest fix and the clock once a second in the foreground. The session's own fix
 * would not do: it is not updated at rest in Battery saver.
 */
export function useLatestFix(): { fix: Fix | null; nowMs: number } {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const getLatestFix = useFollowStore((state) => state.getLatestFix);
  return { fix: getLatestFix(), nowMs };
}
