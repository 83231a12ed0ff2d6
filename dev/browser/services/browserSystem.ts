import type { AppLifecycle, NetworkMonitor, SystemActions } from '@services/system';

import { showSettingsDialog, SYSTEM_SETTINGS } from './systemDialogs';
import { createFakeAppLifecycle, createFakeNetworkMonitor } from '../../fakes/fakeSystem';
import { toAsync } from '../../fakes/toAsync';
import type { PhoneStore } from '../phoneStore';

export function createBrowserAppLifecycle(phoneStore: PhoneStore): AppLifecycle {
  const appLifecycle = createFakeAppLifecycle();
  phoneStore.subscribe((phone, previous) => {
    const hasSystemSettingChanged =
      phone.freeSpaceBytes !== previous.freeSpaceBytes ||
      phone.locationAccess !== previous.locationAccess ||
      phone.notificationAccess !== previous.notificationAccess;
    // Without a prompt, these change only during a visit to the system settings.
    if (hasSystemSettingChanged && !previous.systemDialog) appLifecycle.setForeground(false);
    appLifecycle.setForeground(!phone.isLocked && !phone.isInSystemSettings);
  });
  return appLifecycle;
}

export function createBrowserNetworkMonitor(phoneStore: PhoneStore): NetworkMonitor {
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setOnline(!phoneStore.getState().isAirplaneMode);
  phoneStore.subscribe(({ isAirplaneMode }) => networkMonitor.setOnline(!isAirplaneMode));
  return networkMonitor;
}

export function createBrowserSystemActions(phoneStore: PhoneStore): SystemActions {
  async function openSystemSettings(): Promise<void> {
    phoneStore.setState({ isInSystemSettings: true });
    await showSettingsDialog(phoneStore, SYSTEM_SETTINGS);
    phoneStore.setState({ isInSystemSettings: false });
  }

  return {
    openAppSettings: openSystemSettings,
    openLocationSettings: openSystemSettings,
    setKeepAwake: toAsync((isKeptAwake) => phoneStore.setState({ isKeptAwake })),
    async copyText(text) {
      await navigator.clipboard.writeText(text);
      phoneStore.getState().recordEvent('clipboard', `Copied “${text}”`);
    },
    shareText: (text) =>
      showSettingsDialog(phoneStore, {
        title: 'Share sheet',
        message: text,
        patchesByLabel: { Done: {} },
      }),
  };
}
