import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Emits the current state soon after subscription, then every change. Sends no request. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  /** True while the app is visible, which includes the `inactive` state of iOS. */
  isForeground: () => boolean;
  /** Emits changes only. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface SystemActions {
  openAppSettings: () => Promise<void>;
  /** Opens the location services switch where the platform allows it, else the app's settings. */
  openLocationSettings: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** The local developer log. Nothing is stored or sent. */
export interface Logger {
  logError: (message: string, cause: unknown) => void;
}
