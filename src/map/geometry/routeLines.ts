import type { BoundingBox } from '@core/geo/types';
import { findFloorIndex } from '@core/math';
import type { RouteModel } from '@core/route/routeModel';
import { getPosition, interpolatePosition } from '@core/route/routePoints';

import { convertToCoordinates } from './geoJson';

/** A point is omitted only inside a step this short, which moves the line by 2 m at most. */
const MAX_MERGED_STEP_M = 4;

function getCenterLon({ bbox }: RouteModel): number {
  return (bbox[0] + bbox[2]) / 2;
}

/** Returns the track from `startDistanceM` to `endDistanceM`, as one line between any two gaps. */
export function sliceTrack(
  model: RouteModel,
  startDistanceM: number,
  endDistanceM: number,
): GeoJSON.Position[][] {
  const { points } = model;
  const { cumDistM } = points;
  const centerLon = getCenterLon(model);
  const lastIndex = cumDistM.length - 1;
  let index = Math.min(findFloorIndex(cumDistM, startDistanceM), lastIndex - 1);
  let nextGapIndex = findNextGapIndex(model, index);
  let line = [convertToCoordinates(interpolatePosition(points, startDistanceM), centerLon)];
  let lineEndM = startDistanceM;
  const lines = [line];

  for (index += 1; index < lastIndex && cumDistM[index] < endDistanceM; index += 1) {
    const isAfterGap = index - 1 === nextGapIndex;
    if (isAfterGap) {
      line = [];
      lines.push(line);
      nextGapIndex = findNextGapIndex(model, index);
    }
    if (isAfterGap || cumDistM[index + 1] - lineEndM > MAX_MERGED_STEP_M) {
      line.push(convertToCoordinates(getPosition(points, index), centerLon));
      lineEndM = cumDistM[index];
    }
  }

  if (index - 1 !== nextGapIndex) {
    line.push(convertToCoordinates(interpolatePosition(points, endDistanceM), centerLon));
  }
  return lines.filter(({ length }) => length > 1);
}

function findNextGapIndex({ gapIndices }: RouteModel, pointIndex: number): number | undefined {
  return gapIndices.find((gapIndex) => gapIndex >= pointIndex);
}

export function listGapLines(model: RouteModel): GeoJSON.Position[][] {
  return model.gapIndices.map((gapIndex) =>
    [gapIndex, gapIndex + 1].map((index) =>
      convertToCoordinates(getPosition(model.points, index), getCenterLon(model)),
    ),
  );
}

/** Returns the bounds of the route from `startDistanceM` to `endDistanceM`, gaps included. */
export function computeSliceBounds(
  model: RouteModel,
  startDistanceM: number,
  endDistanceM: number,
): BoundingBox {
  return sliceTrack({ ...model, gapIndices: [] }, startDistanceM, endDistanceM)
    .flat()
    .reduce<BoundingBox>(
      ([minLon, minLat, maxLon, maxLat], [lon, lat]) => [
        Math.min(minLon, lon),
        Math.min(minLat, lat),
        Math.max(maxLon, lon),
        Math.max(maxLat, lat),
      ],
      [Infinity, Infinity, -Infinity, -Infinity],
    );
}
