import { setStringAsync } from 'expo-clipboard';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { Services } from '@services/services';
import type { SystemActions } from '@services/system';

import { createKeepAwakeSetter } from './keepAwake';

const LOCATION_SETTINGS_INTENT = 'android.settings.LOCATION_SOURCE_SETTINGS';

export function createSystemActions(
  services: Pick<Services, 'appLifecycle' | 'logger'>,
): SystemActions {
  return {
    openAppSettings: openSettings,
    // iOS has no public link to the location services switch.
    openLocationSettings: () =>
      Platform.OS === 'android' ? sendIntent(LOCATION_SETTINGS_INTENT) : openSettings(),
    setKeepAwake: createKeepAwakeSetter(services),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
