import * as Notifications from 'expo-notifications';

import type { NotificationResponse } from '@services/notifier';
import type { Unsubscribe } from '@services/subscription';

export const OFF_ROUTE_CATEGORY_ID = 'offRoute';

const MUTE_ACTION_ID = 'mute';

/** Adds the mute button, which works on the lock screen, to off-route notifications. */
export async function registerMuteAction(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(OFF_ROUTE_CATEGORY_ID, [
    {
      identifier: MUTE_ACTION_ID,
      buttonTitle: 'Mute for 5 min',
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
}

export function watchResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function deliverResponse(response: Notifications.NotificationResponse): void {
    // The native module retains the last response, which a later listener would receive again.
    Notifications.clearLastNotificationResponse();
    const routeId = response.notification.request.content.data?.routeId;
    if (typeof routeId !== 'string') return;
    listener({ action: response.actionIdentifier === MUTE_ACTION_ID ? 'mute' : 'open', routeId });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
}
