import type { RouteModel } from '@core/route/routeModel';
import { getPosition, interpolatePosition } from '@core/route/routePoints';
import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createCircleLayer, createIconLayer } from './layers';
import { createPointFeature, serializeFeatures } from '../geometry/geoJson';

export function createEndpointOverlay({ points, isLoop }: RouteModel): MapOverlay {
  const start = createPointFeature(getPosition(points, 0), { image: 'start' });
  const finish = createPointFeature(getPosition(points, points.lat.length - 1), {
    image: 'finish',
  });
  return {
    id: 'endpoints',
    geoJson: serializeFeatures(isLoop ? [finish] : [start, finish]),
    layers: [createIconLayer('endpoints', { 'icon-image': ['get', 'image'] })],
  };
}

export function createCursorOverlay(
  { points }: RouteModel,
  cursorDistanceM: number | null,
  colors: Colors,
): MapOverlay {
  const position = cursorDistanceM === null ? null : interpolatePosition(points, cursorDistanceM);
  return {
    id: 'cursor',
    geoJson: serializeFeatures(position ? [createPointFeature(position)] : []),
    layers: [
      createCircleLayer('cursor', {
        radius: 6,
        color: colors.markerOutline,
        strokeWidth: 3.5,
        strokeColor: colors.mapControl,
      }),
    ],
  };
}
