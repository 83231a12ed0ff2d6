import type { LatLon } from '@core/geo/types';
import { clamp } from '@core/math';
import { isAreaReady } from '@core/tiles/offlineArea';
import { containsTile, findTileAt } from '@core/tiles/tileRanges';
import type { MapAvailability, OfflineArea } from '@core/tiles/types';

import type { OfflineMapState } from './offlineMapState';

export function selectRouteArea(state: OfflineMapState, routeId: string): OfflineArea | undefined {
  return state.areas.find((area) => area.routeId === routeId);
}

export function selectMapAvailability(state: OfflineMapState, routeId: string): MapAvailability {
  const area = selectRouteArea(state, routeId);
  if (!area) return 'none';
  return isAreaReady(area) ? 'ready' : 'partial';
}

export function selectTimeLeftMs(state: OfflineMapState, area: OfflineArea): number | null {
  return area.status === 'downloading' ? state.timeLeftMs : null;
}

/** True when `position` is inside a saved area, at the area's zoom nearest to `tileZoom`. */
export function selectIsPositionDownloaded(
  state: OfflineMapState,
  position: LatLon,
  tileZoom: number,
): boolean {
  return state.areas.some((area) => {
    const coverage = state.coverageByAreaId.get(area.id);
    const tile = findTileAt(position, clamp(tileZoom, area.minZoom, area.maxZoom));
    return coverage && containsTile(coverage.ranges, tile);
  });
}
