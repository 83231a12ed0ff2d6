import type { ReactNode } from 'react';

import { Section } from './controls';
import { HostIcon, type HostIconName } from '../HostIcon';
import type { PhoneEvent } from '../phoneStore';
import { usePhone } from '../simulator';

const ICONS_BY_KIND: Record<PhoneEvent['kind'], HostIconName> = {
  sound: 'volume-high',
  vibration: 'vibrate',
  haptic: 'gesture-tap',
  notification: 'bell-ring-outline',
  clipboard: 'content-copy',
};

export function EventSection(): ReactNode {
  const [{ events }] = usePhone();
  const rows = events.map(({ kind, description, timeMs }, index) => (
    <li key={index}>
      <HostIcon name={ICONS_BY_KIND[kind]} />
      <span>{description}</span>
      <small>{new Date(timeMs).toLocaleTimeString('en-GB')}</small>
    </li>
  ));

  return (
    <Section icon="bell-outline" title="Alerts">
      {rows.length > 0 ? (
        <ol className="events">{rows.reverse()}</ol>
      ) : (
        <p className="events">Sounds, vibrations and notifications are listed here.</p>
      )}
    </Section>
  );
}
