import type { BoundingBox } from '@core/geo/types';
import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createLineLayer, filterByKind } from './layers';
import { computeBoxUnion } from '../geometry/boxUnion';
import { createBoxRing, createFeature, serializeFeatures } from '../geometry/geoJson';

/** Keeps the thin bands of a zoomed-out corridor, which would leave stripes in the mask. */
const AREA_TOLERANCE = 0.001;

function createAreaFeatures(boxes: BoundingBox[]): GeoJSON.Feature[] {
  const { outsideBoxes, outlineSegments } = computeBoxUnion(boxes);
  const polygons = outsideBoxes.map((box) => [createBoxRing(box)]);
  return [
    createFeature({ type: 'MultiPolygon', coordinates: polygons }, { kind: 'mask' }),
    createFeature({ type: 'MultiLineString', coordinates: outlineSegments }, { kind: 'outline' }),
  ];
}

/** Outlines the union of `boxes` and dims the rest of the map. */
export function createAreaOverlay(boxes: BoundingBox[], colors: Colors): MapOverlay {
  return {
    id: 'area',
    geoJson: serializeFeatures(boxes.length > 0 ? createAreaFeatures(boxes) : []),
    tolerance: AREA_TOLERANCE,
    layers: [
      ...filterByKind('mask', [
        {
          id: 'areaMask',
          type: 'fill',
          // Antialiasing would draw a seam between adjacent boxes.
          paint: { 'fill-color': colors.backdrop, 'fill-antialias': false },
        },
      ]),
      ...filterByKind('outline', [createLineLayer('areaOutline', colors.markerOutline, 2.5)]),
    ],
  };
}
