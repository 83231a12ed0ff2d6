import type { ReactNode } from 'react';

import { AppText } from '@ui/components/AppText';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import type { Tone } from '@ui/tokens';

import { BannerButton } from './BannerButton';
import { BannerSurface } from './BannerSurface';

export interface MessageBannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  /** The last one is the primary action. */
  actions?: { label: string; onPress: () => void }[];
}

/** A quiet banner. Red is reserved for leaving the route. */
export function MessageBanner({
  icon,
  tone,
  title,
  description,
  actions,
}: MessageBannerProps): ReactNode {
  return (
    <BannerSurface
      color="surface"
      announcement={title}
      badge={<IconBadge icon={icon} tone={tone} />}
      footer={actions?.map((action, index) => (
        <BannerButton
          key={action.label}
          variant={index === actions.length - 1 ? 'primary' : 'tonal'}
          {...action}
        />
      ))}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {description}
      </AppText>
    </BannerSurface>
  );
}
