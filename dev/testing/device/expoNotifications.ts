// For tests that call `jest.mock('expo-notifications')`.
import * as Notifications from 'expo-notifications';

import type { NotificationAccess } from '@services/notifier';

const PERMISSION_STATUSES = {
  granted: Notifications.PermissionStatus.GRANTED,
  denied: Notifications.PermissionStatus.DENIED,
  undetermined: Notifications.PermissionStatus.UNDETERMINED,
};

export function mockNotificationPermission(
  status: NotificationAccess,
  { canAskAgain } = { canAskAgain: status !== 'denied' },
): Notifications.NotificationPermissionsStatus {
  const permission: Notifications.NotificationPermissionsStatus = {
    status: PERMISSION_STATUSES[status],
    granted: status === 'granted',
    canAskAgain,
    expires: 'never',
  };
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
  return permission;
}

export function getScheduledRequests(): Notifications.NotificationRequestInput[] {
  const { calls } = jest.mocked(Notifications.scheduleNotificationAsync).mock;
  return calls.map(([request]) => request);
}

export function createNotification(data: Record<string, unknown>): Notifications.Notification {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    data,
    categoryIdentifier: null,
    sound: null,
  };
  return { date: 0, request: { identifier: 'watchdog', content, trigger: null } };
}
