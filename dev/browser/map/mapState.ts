import type { Map as MapLibreMap } from 'maplibre-gl';

/**
 * Mirrors the state of the canvas in attributes of its container, where browser tests read it:
 * `data-idle` and `data-zoom`.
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
  });
}
