import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  RasterSourceSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType } from 'react';

import type { LatLon } from '@core/geo/types';

export const MIN_MAP_ZOOM = 1;

/** Shows the deepest tiles at twice their size. */
export const MAX_MAP_ZOOM = 17;

export interface MapViewport {
  center: LatLon;
  /** MapLibre zoom: the world is 512 × 2^`zoom` dp wide. */
  zoom: number;
  /** The direction that points up, in [0, 360) from true north. */
  bearingDeg: number;
}

export interface MapCamera extends MapViewport {
  /** Duration of the transition to the viewport; 0 jumps. */
  durationMs: number;
}

/** The raster source that reads the stored tiles. */
export interface MapTiles {
  source: Required<Pick<RasterSourceSpecification, 'tiles' | 'tileSize' | 'minzoom' | 'maxzoom'>>;
  paint: RasterLayerSpecification['paint'];
  /** A change makes the renderer read the files again, the missing ones included. */
  revision: number;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers, bottom first. Only changed values reach the renderer. */
export interface MapOverlay {
  id: string;
  geoJson: string;
  /** Simplification tolerance in dp. MapLibre omits any line that is shorter than it. */
  tolerance?: number;
  layers: OverlayLayer[];
}

export interface MapViewProps {
  /** Bundled assets by the name that layers use. Must not change while mounted. */
  images: Record<string, number>;
  /** Drawn below the tiles, so it shows wherever they are missing. */
  underlay: MapOverlay;
  tiles: MapTiles;
  /** Bottom first. The overlay ids, layer ids and their order must not change while mounted. */
  overlays: MapOverlay[];
  /** Applied whenever its identity changes. Null leaves the viewport where it is. */
  camera: MapCamera | null;
  /** Called when a drag or a zoom gesture first moves the map. A tap does not count. */
  onGestureStart: (viewport: MapViewport) => void;
  /** Called when the map comes to rest after a gesture. */
  onGestureEnd: (viewport: MapViewport) => void;
}

/** Fills its parent with a map described by plain data. Gestures pan and zoom, but never rotate. */
export type MapView = ComponentType<MapViewProps>;
