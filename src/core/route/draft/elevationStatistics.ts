import { computeSmoothedElevationM, extractElevationSamples } from './elevationSmoothing';
import { forEachRange, type Task } from '../../task';
import type { Route, RoutePoints } from '../types';

/** A running change counts only once it exceeds this, which filters out sensor noise. */
const ELEVATION_NOISE_THRESHOLD_M = 3;

type ElevationStatistics = Pick<
  Route,
  'hasElevation' | 'ascentM' | 'descentM' | 'minEleM' | 'maxEleM'
>;

/** Ascent and descent come from smoothed elevations; the extremes come from the raw ones. */
export function* computeElevationStatistics(points: RoutePoints): Task<ElevationStatistics> {
  const samples = yield* extractElevationSamples(points);
  const { elevationsM } = samples;
  let referenceM = elevationsM[0];
  let minEleM = Infinity;
  let maxEleM = -Infinity;
  let ascentM = 0;
  let descentM = 0;
  yield* forEachRange(elevationsM.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      minEleM = Math.min(minEleM, elevationsM[index]);
      maxEleM = Math.max(maxEleM, elevationsM[index]);
      const smoothedM = computeSmoothedElevationM(samples, index);
      const changeM = smoothedM - referenceM;
      if (Math.abs(changeM) <= ELEVATION_NOISE_THRESHOLD_M) continue;
      ascentM += Math.max(changeM, 0);
      descentM += Math.max(-changeM, 0);
      referenceM = smoothedM;
    }
  });

  // Some planners write 0 for every point when they have no elevation.
  const isAllZero = minEleM === 0 && maxEleM === 0;
  if (elevationsM.length === 0 || isAllZero) {
    return { hasElevation: false, ascentM: null, descentM: null, minEleM: null, maxEleM: null };
  }
  return { hasElevation: true, ascentM, descentM, minEleM, maxEleM };
}
