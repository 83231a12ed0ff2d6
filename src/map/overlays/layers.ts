import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { OverlayLayer } from '@services/mapView';

/** Widths in dp at walking zoom. */
export const LINE_WIDTHS = { casing: 10, route: 6 };

/** Pixels per dp of the icons in assets/map. */
export const ICON_PIXEL_RATIO = 3;

/** Reduces `size` when zoomed out, where the bends of a wide line would merge. */
export function scaleByZoom(size: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 7, size * 0.65, 14, size];
}

export function createLineLayer(
  id: string,
  color: string,
  width: number,
  paint?: LineLayerSpecification['paint'],
): Omit<LineLayerSpecification, 'source'> {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleByZoom(width), ...paint },
  };
}

interface CircleStyle {
  radius: number;
  color: string;
  strokeWidth: number;
  strokeColor: string;
}

export function createCircleLayer(
  id: string,
  { radius, color, strokeWidth, strokeColor }: CircleStyle,
): Omit<CircleLayerSpecification, 'source'> {
  return {
    id,
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': color,
      'circle-stroke-width': strokeWidth,
      'circle-stroke-color': strokeColor,
    },
  };
}

/** Skips collision detection, which would fade the icons in again after every data change. */
export function createIconLayer(
  id: string,
  layout: SymbolLayerSpecification['layout'],
): Omit<SymbolLayerSpecification, 'source'> {
  return {
    id,
    type: 'symbol',
    layout: {
      'icon-size': 1 / ICON_PIXEL_RATIO,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      ...layout,
    },
  };
}

/** Draws an icon with its top toward the `bearingDeg` property of each feature. */
export function createRotatedIconLayer(
  id: string,
  layout: SymbolLayerSpecification['layout'],
): Omit<SymbolLayerSpecification, 'source'> {
  return createIconLayer(id, {
    ...layout,
    'icon-rotate': ['get', 'bearingDeg'],
    'icon-rotation-alignment': 'map',
  });
}

/** Limits `layers` to the features whose `kind` property equals `kind`. */
export function filterByKind(kind: string, layers: OverlayLayer[]): OverlayLayer[] {
  return layers.map((layer) => ({ ...layer, filter: ['==', ['get', 'kind'], kind] }));
}
