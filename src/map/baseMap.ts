import type { MapOverlay, MapTiles } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { WORLD_EDGE_LAT } from './geometry/boxUnion';
import { createBoxRing, createFeature, serializeFeatures } from './geometry/geoJson';

const TILE_SIZE_PX = 256;

/** Less saturation lets the route lead. */
const LIGHT_TILE_PAINT: MapTiles['paint'] = {
  'raster-saturation': -0.2,
  'raster-brightness-max': 1,
  'raster-fade-duration': 0,
};

/** Has the same keys as the light paint: MapLibre Native does not reset a removed property. */
const DARK_TILE_PAINT: MapTiles['paint'] = {
  ...LIGHT_TILE_PAINT,
  'raster-saturation': -0.45,
  'raster-brightness-max': 0.45,
};

interface TileOptions {
  urlTemplate: string;
  maxZoom: number;
  revision: number;
  isDark: boolean;
}

export function createMapTiles({ urlTemplate, maxZoom, revision, isDark }: TileOptions): MapTiles {
  return {
    source: { tiles: [urlTemplate], tileSize: TILE_SIZE_PX, minzoom: 0, maxzoom: maxZoom },
    paint: isDark ? DARK_TILE_PAINT : LIGHT_TILE_PAINT,
    revision,
  };
}

/**
 * Draws the gray "not downloaded" pattern. It is a fill rather than a background layer, because iOS
 * loads an image only when a feature needs it.
 */
export function createMissingTileUnderlay(colors: Colors): MapOverlay {
  const worldRing = createBoxRing([-180, -WORLD_EDGE_LAT, 180, WORLD_EDGE_LAT]);
  return {
    id: 'missingTiles',
    geoJson: serializeFeatures([createFeature({ type: 'Polygon', coordinates: [worldRing] })]),
    layers: [
      { id: 'missingTileColor', type: 'fill', paint: { 'fill-color': colors.missingTile } },
      { id: 'missingTilePattern', type: 'fill', paint: { 'fill-pattern': 'hatch' } },
    ],
  };
}
