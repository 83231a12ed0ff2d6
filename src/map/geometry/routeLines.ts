import type { BoundingBox } from '@core/geo/types';
import { findFloorIndex } from '@core/math';
import { getPosition, interpolatePosition } from '@core/route/routePoints';

import { convertToCoordinates } from './geoJson';
import type { RouteLine } from './thinning';

function getCenterLon({ bbox }: RouteLine): number {
  return (bbox[0] + bbox[2]) / 2;
}

/** Returns the line from `startDistanceM` to `endDistanceM`, gaps included. */
function sliceLine(
  route: RouteLine,
  startDistanceM: number,
  endDistanceM: number,
): GeoJSON.Position[] {
  const { points } = route;
  const centerLon = getCenterLon(route);
  const firstIndex = findFloorIndex(points.cumDistM, startDistanceM) + 1;
  const pointCount = findFloorIndex(points.cumDistM, endDistanceM) + 1 - firstIndex;
  return [
    interpolatePosition(points, startDistanceM),
    ...Array.from({ length: pointCount }, (_, offset) => getPosition(points, firstIndex + offset)),
    interpolatePosition(points, endDistanceM),
  ].map((position) => convertToCoordinates(position, centerLon));
}

/** Returns the track from `startDistanceM` to `endDistanceM`, as one line between any two gaps. */
export function sliceTrack(
  route: RouteLine,
  startDistanceM: number,
  endDistanceM: number,
): GeoJSON.Position[][] {
  const {
    gapIndices,
    points: { cumDistM },
  } = route;
  const partStartsM = [0, ...gapIndices.map((gapIndex) => cumDistM[gapIndex + 1])];
  const partEndsM = [...gapIndices.map((gapIndex) => cumDistM[gapIndex]), route.distanceM];
  return partStartsM.flatMap((partStartM, partIndex) => {
    const startM = Math.max(partStartM, startDistanceM);
    const endM = Math.min(partEndsM[partIndex], endDistanceM);
    return startM < endM ? [sliceLine(route, startM, endM)] : [];
  });
}

export function listGapLines(route: RouteLine): GeoJSON.Position[][] {
  return route.gapIndices.map((gapIndex) =>
    [gapIndex, gapIndex + 1].map((index) =>
      convertToCoordinates(getPosition(route.points, index), getCenterLon(route)),
    ),
  );
}

/** Returns the bounds of the route from `startDistanceM` to `endDistanceM`, gaps included. */
export function computeSliceBounds(
  route: RouteLine,
  startDistanceM: number,
  endDistanceM: number,
): BoundingBox {
  return sliceLine(route, startDistanceM, endDistanceM).reduce<BoundingBox>(
    ([minLon, minLat, maxLon, maxLat], [lon, lat]) => [
      Math.min(minLon, lon),
      Math.min(minLat, lat),
      Math.max(maxLon, lon),
      Math.max(maxLat, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
