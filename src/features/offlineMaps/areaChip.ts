import { isAreaBlocked } from '@core/tiles/offlineArea';
import type { OfflineArea } from '@core/tiles/types';
import { MAP_AVAILABILITY_CHIPS } from '@ui/components/MapAvailabilityChip';
import type { StatusChipProps } from '@ui/components/StatusChip';

const STATUS_CHIPS: Record<OfflineArea['status'], StatusChipProps> = {
  queued: { label: 'Waiting', icon: 'clock-outline', tone: 'neutral' },
  downloading: { label: 'Downloading', icon: 'download', tone: 'warning' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warning' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'error' },
  complete: MAP_AVAILABILITY_CHIPS.ready,
};

export function getAreaChip(area: OfflineArea): StatusChipProps {
  return isAreaBlocked(area) ? STATUS_CHIPS.queued : STATUS_CHIPS[area.status];
}
