import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Services } from '@services/services';
import type { SystemActions } from '@services/system';

const KEEP_AWAKE_TAG = 'follow';

/**
 * On Android both native calls throw without an activity, and a recreated activity loses the
 * flag. The state is therefore applied only in the foreground, and again on each return to it.
 */
export function createKeepAwakeSetter({
  appLifecycle,
  logger,
}: Pick<Services, 'appLifecycle' | 'logger'>): SystemActions['setKeepAwake'] {
  let shouldKeepAwake = false;

  async function applyState(): Promise<void> {
    // Activating a tag that is already held has no effect on a new activity.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (shouldKeepAwake) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  appLifecycle.watchForeground((isForeground) => {
    if (!isForeground) return;
    applyState().catch((error: unknown) =>
      logger.logError('Failed to restore the keep-awake state', error),
    );
  });

  return async (isEnabled) => {
    shouldKeepAwake = isEnabled;
    if (appLifecycle.isForeground()) await applyState();
  };
}
