import type { ReactNode } from 'react';

import type { MapAvailability } from '@core/tiles/types';

import { StatusChip, type StatusChipProps } from './StatusChip';

export const MAP_AVAILABILITY_CHIPS: Record<MapAvailability, StatusChipProps> = {
  none: { label: 'No map', icon: 'cloud-off-outline', tone: 'neutral' },
  partial: { label: 'Partial map', icon: 'circle-half-full', tone: 'warning' },
  ready: { label: 'Map ready', icon: 'check-circle', tone: 'success' },
};

export function MapAvailabilityChip({
  availability,
}: {
  availability: MapAvailability;
}): ReactNode {
  return <StatusChip {...MAP_AVAILABILITY_CHIPS[availability]} />;
}
