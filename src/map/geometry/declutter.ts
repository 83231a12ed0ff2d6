import Flatbush from 'flatbush';

import type { LatLon } from '@core/geo/types';

import { projectPosition } from './viewport';

/** Returns markers that are over `spacing` dp apart at `zoom`. Earlier markers take precedence. */
export function declutterMarkers<Marker extends LatLon>(
  markers: Marker[],
  zoom: number,
  spacing: number,
): Marker[] {
  if (markers.length === 0) return [];
  const projectedPoints = markers.map((marker) => projectPosition(marker, zoom));
  const spatialIndex = new Flatbush(markers.length);
  for (const [x, y] of projectedPoints) spatialIndex.add(x, y);
  spatialIndex.finish();

  const hiddenIndices = new Set<number>();
  const visibleMarkers: Marker[] = [];
  projectedPoints.forEach(([x, y], index) => {
    if (hiddenIndices.has(index)) return;
    visibleMarkers.push(markers[index]);
    for (const neighborIndex of spatialIndex.neighbors(x, y, Infinity, spacing)) {
      hiddenIndices.add(neighborIndex);
    }
  });
  return visibleMarkers;
}
