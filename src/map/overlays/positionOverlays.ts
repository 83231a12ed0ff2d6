import { computeDestination } from '@core/geo/sphere';
import type { LatLon } from '@core/geo/types';
import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createCircleLayer, createLineLayer, createRotatedIconLayer, filterByKind } from './layers';
import {
  convertToCoordinates,
  createFeature,
  createLineFeatures,
  createPointFeature,
  serializeFeatures,
} from '../geometry/geoJson';

const ACCURACY_VERTEX_COUNT = 32;

export interface HikerPosition extends LatLon {
  accuracyM: number;
  headingDeg: number | null;
  /** A stale position is gray and has no heading cone. */
  isStale: boolean;
}

function createAccuracyFeature(position: HikerPosition): GeoJSON.Feature {
  const vertices = Array.from({ length: ACCURACY_VERTEX_COUNT }, (_, index) => {
    const bearingDeg = (360 * index) / ACCURACY_VERTEX_COUNT;
    const vertex = computeDestination(position, bearingDeg, position.accuracyM);
    return convertToCoordinates(vertex, position.lon);
  });
  const ring = [...vertices, vertices[0]];
  return createFeature({ type: 'Polygon', coordinates: [ring] }, { kind: 'accuracy' });
}

function createPositionFeatures(position: HikerPosition): GeoJSON.Feature[] {
  const { accuracyM, headingDeg, isStale } = position;
  const features = [createPointFeature(position, { kind: 'dot' })];
  if (Number.isFinite(accuracyM)) features.push(createAccuracyFeature(position));
  if (headingDeg !== null && !isStale) {
    features.push(
      createPointFeature(position, { kind: 'cone', bearingDeg: Math.round(headingDeg) }),
    );
  }
  return features;
}

export function createPositionOverlay(position: HikerPosition | null, colors: Colors): MapOverlay {
  const color = position?.isStale ? colors.routeCovered : colors.position;
  const dotStyle = { radius: 8, color, strokeWidth: 3, strokeColor: colors.markerOutline };
  return {
    id: 'position',
    geoJson: serializeFeatures(position ? createPositionFeatures(position) : []),
    layers: [
      ...filterByKind('accuracy', [
        { id: 'accuracy', type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.18 } },
        createLineLayer('accuracyOutline', color, 1, { 'line-opacity': 0.6 }),
      ]),
      ...filterByKind('cone', [
        createRotatedIconLayer('headingCone', { 'icon-image': 'headingCone' }),
      ]),
      ...filterByKind('dot', [
        {
          id: 'positionShadow',
          type: 'circle',
          paint: { 'circle-radius': 16, 'circle-color': colors.backdrop, 'circle-blur': 0.7 },
        },
        createCircleLayer('positionDot', dotStyle),
      ]),
    ],
  };
}

export function createWayBackOverlay(
  position: LatLon | null,
  target: LatLon | null,
  colors: Colors,
): MapOverlay {
  // The line starts on the route, so its dots stay still while the hiker walks toward it.
  const lines =
    position && target
      ? [[convertToCoordinates(target), convertToCoordinates(position, target.lon)]]
      : [];
  return {
    id: 'wayBack',
    geoJson: serializeFeatures(createLineFeatures(lines)),
    layers: [
      createLineLayer('wayBackCasing', colors.markerOutline, 8),
      createLineLayer('wayBack', colors.alert, 4.5, { 'line-dasharray': [0.05, 1.7] }),
    ],
  };
}
