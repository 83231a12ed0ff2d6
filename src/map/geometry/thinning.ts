import { computeLonScale } from '@core/geo/angles';
import { METERS_PER_DEGREE } from '@core/geo/sphere';
import { findFloorIndex } from '@core/math';
import type { RouteModel } from '@core/route/routeModel';
import type { RoutePoints } from '@core/route/types';

const TOLERANCE_M = 2;
const MAX_SQUARED_MINOR_AXIS = (2 * TOLERANCE_M) ** 2;

/** Over this length a planar chord is imprecise. Every gap is longer, so its ends are kept. */
const MAX_STEP_M = 100;

export type RouteLine = Pick<RouteModel, 'bbox' | 'distanceM' | 'gapIndices' | 'points'>;

/**
 * Returns the indices of the points to draw. A path stays inside the ellipse
 * whose foci are its ends, so one chord replaces it while the minor axis, √(path² − chord²), is
 * short. This takes one pass; Douglas–Peucker would cost Hermes as much time as it saves.
 */
function listKeptIndices({ lat, lon, cumDistM }: RoutePoints): number[] {
  const lastIndex = cumDistM.length - 1;
  const keptIndices: number[] = [];
  let keptIndex = 0;
  while (keptIndex <= lastIndex) {
    keptIndices.push(keptIndex);
    const metersPerLonDegree = METERS_PER_DEGREE * computeLonScale(lat[keptIndex]);
    let endIndex = keptIndex + 2;
    for (; endIndex <= lastIndex; endIndex += 1) {
      const pathM = cumDistM[endIndex] - cumDistM[keptIndex];
      const eastM = (lon[endIndex] - lon[keptIndex]) * metersPerLonDegree;
      const northM = (lat[endIndex] - lat[keptIndex]) * METERS_PER_DEGREE;
      // The difference is negative across the antimeridian, where the points are then kept.
      const squaredMinorAxis = Math.abs(pathM * pathM - eastM * eastM - northM * northM);
      if (pathM > MAX_STEP_M || squaredMinorAxis > MAX_SQUARED_MINOR_AXIS) break;
    }
    keptIndex = endIndex - 1;
  }
  return keptIndices;
}

/** Returns the line to draw: within 2 m of the route, and with the same distances along it. */
export function thinRoute({ bbox, distanceM, gapIndices, points }: RouteLine): RouteLine {
  const keptIndices = listKeptIndices(points);

  function thinColumn(column: Float64Array): Float64Array {
    return new Float64Array(keptIndices.map((index) => column[index]));
  }

  return {
    bbox,
    distanceM,
    gapIndices: gapIndices.map((gapIndex) => findFloorIndex(keptIndices, gapIndex)),
    points: {
      lat: thinColumn(points.lat),
      lon: thinColumn(points.lon),
      ele: thinColumn(points.ele),
      cumDistM: thinColumn(points.cumDistM),
    },
  };
}
