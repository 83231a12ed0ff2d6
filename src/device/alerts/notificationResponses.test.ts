import * as Notifications from 'expo-notifications';

import { createNotification } from '@dev/testing/device/expoNotifications';

import { registerMuteAction, watchResponses } from './notificationResponses';

jest.mock('expo-notifications');

const TAP_RESPONSE = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: createNotification({ routeId: 'route-1' }),
};
const notifications = jest.mocked(Notifications);
const removeSubscription = jest.fn();

function startWatcher() {
  const listener = jest.fn();
  const unsubscribe = watchResponses(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];
  return { listener, unsubscribe, emitResponse };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

test('reports a tap as a request to open the route', () => {
  const { listener, emitResponse } = startWatcher();

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ action: 'open', routeId: 'route-1' }]]);
});

test('reports the registered mute action', async () => {
  await registerMuteAction();
  const [, [muteAction]] = notifications.setNotificationCategoryAsync.mock.calls[0];
  const { listener, emitResponse } = startWatcher();

  emitResponse({ ...TAP_RESPONSE, actionIdentifier: muteAction.identifier });

  expect(listener.mock.calls).toEqual([[{ action: 'mute', routeId: 'route-1' }]]);
});

test('delivers the response that launched the app to the first listener only', () => {
  notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

  const firstWatcher = startWatcher();
  const secondWatcher = startWatcher();

  expect(firstWatcher.listener).toHaveBeenCalledTimes(1);
  expect(secondWatcher.listener).not.toHaveBeenCalled();
});

test('ignores a notification without a route', () => {
  const { listener, emitResponse } = startWatcher();

  emitResponse({ ...TAP_RESPONSE, notification: createNotification({}) });

  expect(listener).not.toHaveBeenCalled();
});

test('removes the native subscription on unsubscribe', () => {
  startWatcher().unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
