import type { Map as MapLibreMap } from 'maplibre-gl';

import { normalizeBearingDeg } from '@core/geo/angles';

/**
 * Mirrors the state of the canvas in attributes of its container, where browser tests read it:
 * `data-idle`, `data-zoom` and `data-bearing`.
 */
export function publishMapState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();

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
}
