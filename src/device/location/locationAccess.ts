import * as Location from 'expo-location';

import type { LocationAccess, LocationSource } from '@services/locationSource';

export function createLocationAccess(): Pick<LocationSource, 'getAccess' | 'requestAccess'> {
  let hasPrompted = false;

  async function getAccess(): Promise<LocationAccess> {
    // Checked first, because iOS reports the permission as denied while services are disabled.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';

    const { status, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    if (status === Location.PermissionStatus.DENIED) {
      // Android also reports `denied` for a one-time grant that has expired since an earlier launch.
      return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    }

    const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  }

  async function requestAccess(): Promise<LocationAccess> {
    // On Android a request can pause the activity even when it shows no prompt.
    if ((await getAccess()) === 'granted') return 'granted';

    await Location.requestForegroundPermissionsAsync();
    hasPrompted = true;
    return getAccess();
  }

  return { getAccess, requestAccess };
}
