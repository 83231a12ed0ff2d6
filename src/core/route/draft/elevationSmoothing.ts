import { forEachRange, type Task } from '../../task';
import type { RoutePoints } from '../types';

/** Samples on each side of the center of the 5-point moving average. */
const WINDOW_RADIUS = 2;

/** Averaging across a longer step would flatten a summit that is drawn with few points. */
const MAX_SMOOTHED_STEP_M = 500;

/** Parallel columns for the points that have an elevation. */
interface ElevationSamples {
  distancesM: Float64Array;
  elevationsM: Float64Array;
}

export function* extractElevationSamples({ ele, cumDistM }: RoutePoints): Task<ElevationSamples> {
  const distancesM = new Float64Array(ele.length);
  const elevationsM = new Float64Array(ele.length);
  let count = 0;
  yield* forEachRange(ele.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const elevationM = ele[index];
      if (Number.isNaN(elevationM)) continue;
      distancesM[count] = cumDistM[index];
      elevationsM[count] = elevationM;
      count += 1;
    }
  });
  return { distancesM: distancesM.subarray(0, count), elevationsM: elevationsM.subarray(0, count) };
}

/** The window shrinks symmetrically at both ends of the route and beside a long step. */
export function computeSmoothedElevationM(
  { distancesM, elevationsM }: ElevationSamples,
  index: number,
): number {
  const maxRadius = Math.min(WINDOW_RADIUS, index, elevationsM.length - 1 - index);
  let sumM = elevationsM[index];
  let radius = 0;
  while (
    radius < maxRadius &&
    distancesM[index - radius] - distancesM[index - radius - 1] <= MAX_SMOOTHED_STEP_M &&
    distancesM[index + radius + 1] - distancesM[index + radius] <= MAX_SMOOTHED_STEP_M
  ) {
    radius += 1;
    sumM += elevationsM[index - radius] + elevationsM[index + radius];
  }
  return sumM / (2 * radius + 1);
}
