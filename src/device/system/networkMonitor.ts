import NetInfo from '@react-native-community/netinfo';

import type { Services } from '@services/services';
import type { NetworkMonitor } from '@services/system';

export function createNetworkMonitor({
  appLifecycle,
  logger,
}: Pick<Services, 'appLifecycle' | 'logger'>): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS. `isConnected` does not depend on that.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no connectivity events to a suspended app.
  appLifecycle.watchForeground((isForeground) => {
    if (!isForeground) return;
    NetInfo.refresh().catch((error: unknown) =>
      logger.logError('Failed to refresh the connectivity state', error),
    );
  });

  return {
    watchConnectivity(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that it never blocks a download.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
