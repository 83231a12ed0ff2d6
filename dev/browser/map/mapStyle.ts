import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapOverlay, MapViewProps } from '@services/mapView';

export const TILE_SOURCE_ID = 'tiles';

export function parseOverlayData({ geoJson }: MapOverlay): GeoJSON.FeatureCollection {
  return JSON.parse(geoJson) as GeoJSON.FeatureCollection;
}

function createSource(overlay: MapOverlay): SourceSpecification {
  const { tolerance } = overlay;
  return {
    type: 'geojson',
    data: parseOverlayData(overlay),
    ...(tolerance !== undefined && { tolerance }),
  };
}

function listLayers({ id, layers }: MapOverlay): LayerSpecification[] {
  return layers.map((layer) => ({ ...layer, source: id }));
}

export function createMapStyle({ underlay, tiles, overlays }: MapViewProps): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [TILE_SOURCE_ID]: { type: 'raster', ...tiles.source },
      ...Object.fromEntries(
        [underlay, ...overlays].map((overlay) => [overlay.id, createSource(overlay)]),
      ),
    },
    layers: [
      ...listLayers(underlay),
      { id: TILE_SOURCE_ID, type: 'raster', source: TILE_SOURCE_ID, paint: tiles.paint },
      ...overlays.flatMap(listLayers),
    ],
  };
}
