import type { ReactNode } from 'react';

import type { LocationAccess } from '@services/locationSource';
import type { NotificationAccess } from '@services/notifier';

import {
  ActionButton,
  type Options,
  Section,
  SegmentedField,
  SelectField,
  SwitchField,
} from './controls';
import { clearBrowserStorage } from '../services/browserStorage';
import { usePhone } from '../simulator';

const NOTIFICATION_OPTIONS: Options<NotificationAccess> = [
  ['undetermined', 'Not asked yet'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
];

const LOCATION_OPTIONS: Options<LocationAccess> = [
  ...NOTIFICATION_OPTIONS,
  ['approximate', 'Approximate only'],
  ['servicesDisabled', 'Services off'],
];

const FREE_SPACE_OPTIONS: Options<number> = [
  [32e9, '32 GB'],
  [40e6, '40 MB'],
  [0, 'None'],
];

function relaunchApp(): void {
  location.replace('/');
}

export function PhoneSection(): ReactNode {
  const [phone, setPhone] = usePhone();

  return (
    <Section icon="cellphone" title="Phone">
      <SwitchField
        label="Lock screen (app in background)"
        value={phone.isLocked}
        onChange={(isLocked) => setPhone({ isLocked })}
      />
      <SwitchField
        label="Airplane mode"
        value={phone.isAirplaneMode}
        onChange={(isAirplaneMode) => setPhone({ isAirplaneMode })}
      />
      <SelectField
        label="Location"
        value={phone.locationAccess}
        options={LOCATION_OPTIONS}
        onChange={(locationAccess) => setPhone({ locationAccess })}
      />
      <SelectField
        label="Notifications"
        value={phone.notificationAccess}
        options={NOTIFICATION_OPTIONS}
        onChange={(notificationAccess) => setPhone({ notificationAccess })}
      />
      <SegmentedField
        label="Free space"
        value={phone.freeSpaceBytes}
        options={FREE_SPACE_OPTIONS}
        onChange={(freeSpaceBytes) => setPhone({ freeSpaceBytes })}
      />
      <div className="actions">
        <ActionButton icon="restart" label="Relaunch" onPress={relaunchApp} />
        <ActionButton
          icon="delete-outline"
          label="Erase all data"
          onPress={() => void clearBrowserStorage().then(relaunchApp)}
        />
      </div>
    </Section>
  );
}
