import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapOverlay, MapViewProps } from '@services/mapView';

export const TILE_SOURCE_ID = 'tiles';

const sourceByOverlay = new WeakMap<MapOverlay, SourceSpecification>();

function getSource(overlay: MapOverlay): SourceSpecification {
  const source = sourceByOverlay.get(overlay) ?? {
    type: 'geojson',
    data: JSON.parse(overlay.geoJson) as GeoJSON.FeatureCollection,
    ...(overlay.tolerance !== undefined && { tolerance: overlay.tolerance }),
  };
  sourceByOverlay.set(overlay, source);
  return source;
}

function listLayers({ id, layers }: MapOverlay): LayerSpecification[] {
  return layers.map((layer) => ({ ...layer, source: id }));
}

export function createMapStyle({ underlay, tiles, overlays }: MapViewProps): StyleSpecification {
  return {
    version: 8,
    sources: {
      [TILE_SOURCE_ID]: { type: 'raster', ...tiles.source },
      ...Object.fromEntries(
        [underlay, ...overlays].map((overlay) => [overlay.id, getSource(overlay)]),
      ),
    },
    layers: [
      ...listLayers(underlay),
      { id: TILE_SOURCE_ID, type: 'raster', source: TILE_SOURCE_ID, paint: tiles.paint },
      ...overlays.flatMap(listLayers),
    ],
  };
}
