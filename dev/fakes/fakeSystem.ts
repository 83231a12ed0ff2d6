import type { AppLifecycle, Logger, NetworkMonitor, SystemActions } from '@services/system';

import { createEmitter } from './emitter';
import { toAsync } from './toAsync';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

/** Starts in the foreground. */
export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    watchForeground: changes.subscribe,
    setForeground(nextValue) {
      if (nextValue === isForeground) return;
      isForeground = nextValue;
      changes.emit(isForeground);
    },
  };
}

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

/** Starts online. */
export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    watchConnectivity(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(nextValue) {
      if (nextValue === isOnline) return;
      isOnline = nextValue;
      changes.emit(isOnline);
    },
  };
}

export interface FakeSystemActions extends SystemActions {
  openedSettings: ('app' | 'location')[];
  isKeepAwakeEnabled: boolean;
  copiedTexts: string[];
  sharedTexts: string[];
}

export function createFakeSystemActions(): FakeSystemActions {
  const fake: FakeSystemActions = {
    openedSettings: [],
    isKeepAwakeEnabled: false,
    copiedTexts: [],
    sharedTexts: [],
    openAppSettings: toAsync(() => void fake.openedSettings.push('app')),
    openLocationSettings: toAsync(() => void fake.openedSettings.push('location')),
    setKeepAwake: toAsync((isEnabled) => {
      fake.isKeepAwakeEnabled = isEnabled;
    }),
    copyText: toAsync((text) => void fake.copiedTexts.push(text)),
    shareText: toAsync((text) => void fake.sharedTexts.push(text)),
  };
  return fake;
}

export interface FakeLogger extends Logger {
  errors: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const errors: FakeLogger['errors'] = [];
  return { errors, logError: (message, cause) => void errors.push({ message, cause }) };
}
