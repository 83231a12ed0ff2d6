import type { LatLon } from '@core/geo/types';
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

/** True when `position` is inside a saved area, measured at that area's most detailed zoom. */
export function selectIsPositionDownloaded(state: OfflineMapState, position: LatLon): boolean {
  return state.areas.some((area) => {
    const coverage = state.coverageByAreaId.get(area.id);
    return coverage && containsTile(coverage.ranges, findTileAt(position, area.maxZoom));
  });
}
