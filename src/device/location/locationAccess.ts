import * as Location from 'expo-location';

import type { LocationAccess } from '@services/locationSource';

export async function getLocationAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while services are disabled.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';

  const { granted, status, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';

  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  // On Android a request can pause the activity even when it shows no prompt.
  if ((await getLocationAccess()) === 'granted') return 'granted';

  await Location.requestForegroundPermissionsAsync();
  return getLocationAccess();
}
