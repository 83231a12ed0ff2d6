import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';

import type { NotificationAccess } from '@services/notifier';

import { hasDisabledAlertChannel } from './notificationChannels';

export async function getNotificationAccess(): Promise<NotificationAccess> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) {
    return (await hasDisabledAlertChannel()) ? 'denied' : 'granted';
  }
  // From Android 13, `status` is already `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestNotificationAccess(): Promise<NotificationAccess> {
  const access = await getNotificationAccess();
  if (access !== 'undetermined') return access;

  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getNotificationAccess()) === 'granted' ? 'granted' : 'denied';
}
