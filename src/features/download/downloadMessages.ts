import { formatDistance, joinMeasurement } from '@core/format/measurements';
import type { Units } from '@core/settings/settings';
import { AREA_BUFFER_M } from '@core/tiles/areaPlanner';
import { isAreaBlocked } from '@core/tiles/offlineArea';
import type { AreaShape, OfflineArea } from '@core/tiles/types';

const STATUS_TITLES: Record<OfflineArea['status'], string> = {
  queued: 'Waiting to download',
  downloading: 'Downloading map',
  paused: 'Download paused',
  failed: 'Download failed',
  complete: 'Map ready',
};

export function getAreaTitle(area: OfflineArea): string {
  return isAreaBlocked(area) ? STATUS_TITLES.queued : STATUS_TITLES[area.status];
}

export function describeShape(shape: AreaShape, units: Units): string {
  const buffer = joinMeasurement(formatDistance(AREA_BUFFER_M, units)).replace('.0', '');
  return shape === 'box'
    ? `The whole route plus ${buffer} on every side`
    : `A strip of ${buffer} on each side of the route`;
}

/** Tells what OpenTopoMap draws at `maxZoom`. */
export function describeDetail(maxZoom: number): string {
  if (maxZoom >= 17) return 'The finest detail';
  if (maxZoom >= 15) return 'Shows every path';
  if (maxZoom >= 13) return 'Shows the main paths';
  return 'Too coarse for paths';
}
