import type {
  BackgroundLayerSpecification,
  LayerSpecification,
  RasterLayerSpecification,
  RasterSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType } from 'react';

export interface MapViewProps {
  backgroundLayer: BackgroundLayerSpecification;
  tileSource: RasterSourceSpecification;
  tileLayer: RasterLayerSpecification;
  overlays: { id: string; geoJson: string; layers: LayerSpecification[] }[];
}

/** Renders a map described by plain data. */
export type MapView = ComponentType<MapViewProps>;
