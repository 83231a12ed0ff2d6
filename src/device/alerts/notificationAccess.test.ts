import * as Notifications from 'expo-notifications';

import { describePlatform } from '@dev/testing/device/describePlatform';
import { mockNotificationPermission } from '@dev/testing/device/expoNotifications';

import { getNotificationAccess, requestNotificationAccess } from './notificationAccess';

jest.mock('expo-notifications');

function mockPromptResult(status: 'granted' | 'denied') {
  mockNotificationPermission('undetermined');
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockImplementation(() =>
      Promise.resolve(mockNotificationPermission(status, { canAskAgain: true })),
    );
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each(['granted', 'undetermined', 'denied'] as const)('reports %s', async (status) => {
  mockNotificationPermission(status);

  expect(await getNotificationAccess()).toBe(status);
});

test('reports a denied status as undetermined while a prompt is still possible', async () => {
  mockNotificationPermission('denied', { canAskAgain: true });

  expect(await getNotificationAccess()).toBe('undetermined');
});

test.each(['granted', 'denied'] as const)('returns %s when the prompt ends so', async (status) => {
  mockPromptResult(status);

  expect(await requestNotificationAccess()).toBe(status);
});

test('requests alerts and sounds but no badge', async () => {
  mockPromptResult('granted');

  await requestNotificationAccess();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test('makes no request when the system would show no prompt', async () => {
  mockNotificationPermission('denied');

  await requestNotificationAccess();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('reports denied when an alert channel is disabled in the system settings', async () => {
    mockNotificationPermission('granted');
    const getChannel: jest.MockInstance<unknown, [string]> = jest.mocked(
      Notifications.getNotificationChannelAsync,
    );
    getChannel.mockReturnValueOnce({ importance: Notifications.AndroidImportance.NONE });

    expect(await getNotificationAccess()).toBe('denied');
  });
});
