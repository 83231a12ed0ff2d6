import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@services/system';

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    watchForeground(listener) {
      let isForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        if (isForegroundState(state) === isForeground) return;
        isForeground = !isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}

function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}
