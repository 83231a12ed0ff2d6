import type { Map as MapLibreMap, MapSourceDataEvent } from 'maplibre-gl';

import { normalizeBearingDeg } from '@core/geo/angles';

import { TILE_SOURCE_ID } from './mapStyle';

/**
 * Mirrors the state of the canvas in attributes of its container, where browser tests read it:
 * `data-idle`, `data-zoom`, `data-bearing` and `data-loaded-tile-zooms` (space-separated).
 */
export function publishMapState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  const loadedTileZooms = new Set<number>();

  for (const eventName of ['movestart', 'dataloading', 'render'] as const) {
    map.on(eventName, () => {
      dataset.idle = 'false';
    });
  }
  map.on('idle', () => {
    dataset.idle = 'true';
  });
  map.on('moveend', () => {
    dataset.zoom = map.getZoom().toFixed(2);
    dataset.bearing = normalizeBearingDeg(map.getBearing()).toFixed(0);
  });
  map.on('sourcedata', ({ sourceId, coord }: Partial<MapSourceDataEvent>) => {
    if (sourceId !== TILE_SOURCE_ID || !coord) return;
    loadedTileZooms.add(coord.canonical.z);
    dataset.loadedTileZooms = [...loadedTileZooms].join(' ');
  });
}
