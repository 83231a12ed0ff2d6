import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@state/storeHooks';

import { NotificationCard } from './NotificationCard';
import { SystemDialogView } from './SystemDialogView';
import { useClockTime } from './useClockTime';
import { HostIcon } from '../HostIcon';
import { usePhone } from '../simulator';

/** What the operating system draws over the app: bars, lock screen, notifications and dialogs. */
export function SystemOverlay(): ReactNode {
  const [phone, setPhone] = usePhone();
  const insets = useSafeAreaInsets();
  const clockTime = useClockTime();
  const { theme } = useSettings();

  return (
    <div className="system" data-theme={phone.isLocked ? 'dark' : theme}>
      {phone.isLocked && (
        <div className="lock-screen">
          <HostIcon name="lock" />
          <time>{clockTime}</time>
          <ul aria-label="Notifications">
            {phone.notifications.map((notification) => (
              <NotificationCard key={notification.kind} notification={notification} />
            ))}
          </ul>
          <button onClick={() => setPhone({ isLocked: false })}>Unlock</button>
        </div>
      )}
      <div className="status-bar" style={{ height: insets.top }}>
        <time>{clockTime}</time>
        {phone.isKeptAwake && <HostIcon name="brightness-6" />}
        <HostIcon name={phone.isAirplaneMode ? 'airplane' : 'wifi-strength-4'} />
        <HostIcon name="battery-80" />
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
      {phone.systemDialog && <SystemDialogView dialog={phone.systemDialog} />}
    </div>
  );
}
