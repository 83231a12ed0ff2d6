import type { ReactNode } from 'react';

import type { NotificationResponse } from '@services/notifier';

import type { PhoneNotification } from '../phoneStore';
import { useSimulator } from '../simulator';

export function NotificationCard({ notification }: { notification: PhoneNotification }): ReactNode {
  const { phoneStore, notificationResponses } = useSimulator();
  const { kind, title, body, routeId } = notification;

  function sendResponse(action: NotificationResponse['action']): void {
    phoneStore.getState().removeNotification(kind);
    if (action === 'open') phoneStore.setState({ isLocked: false });
    notificationResponses.emit({ action, routeId });
  }

  return (
    <li className="notification">
      <button onClick={() => sendResponse('open')}>
        <small>Handrail</small>
        <strong>{title}</strong>
        {body}
      </button>
      {kind === 'offRoute' && <button onClick={() => sendResponse('mute')}>Mute for 5 min</button>}
    </li>
  );
}
