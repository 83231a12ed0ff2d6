import { clamp, interpolate } from '../math';
import { getTotalDistanceM } from './routePoints';
import type { RoutePoints } from './types';

const MIN_STEP_M = 10;

/** Bounds the cost of the chart and the climb search, whatever the number of points. */
const MAX_STEP_COUNT = 4000;

/** Over a shorter distance, elevation noise dominates the grade. */
const MIN_GRADE_WINDOW_M = 100;

/** Elevations at equal steps along a route: sample `i` lies `i * stepM` from the start. */
export interface ElevationProfile {
  distanceM: number;
  stepM: number;
  /** Has at least two samples, and no NaN. */
  elevationsM: Float64Array;
}

/**
 * Resamples `points` in one pass. Points without elevation are bridged, and the first and last
 * known elevations extend to the ends. Returns null when the route has no elevation or no length.
 */
export function createElevationProfile(points: RoutePoints): ElevationProfile | null {
  const { ele, cumDistM } = points;
  const distanceM = getTotalDistanceM(points);
  const firstKnownIndex = ele.findIndex((elevationM) => !Number.isNaN(elevationM));
  if (firstKnownIndex === -1 || distanceM === 0) return null;

  const stepCount = clamp(Math.round(distanceM / MIN_STEP_M), 1, MAX_STEP_COUNT);
  const stepM = distanceM / stepCount;
  const elevationsM = new Float64Array(stepCount + 1);
  let sampleIndex = 0;
  let previousIndex = firstKnownIndex;
  for (let index = firstKnownIndex; index < ele.length; index += 1) {
    if (Number.isNaN(ele[index])) continue;
    for (; sampleIndex * stepM < cumDistM[index]; sampleIndex += 1) {
      const lengthM = cumDistM[index] - cumDistM[previousIndex];
      const fraction = lengthM > 0 ? (sampleIndex * stepM - cumDistM[previousIndex]) / lengthM : 0;
      elevationsM[sampleIndex] = interpolate(ele[previousIndex], ele[index], fraction);
    }
    previousIndex = index;
  }
  elevationsM.fill(ele[previousIndex], sampleIndex);
  return { distanceM, stepM, elevationsM };
}

/** Returns the value between the two nearest `samples`; `fractionalIndex` is clamped to them. */
export function interpolateSamples(samples: Float64Array, fractionalIndex: number): number {
  const index = clamp(Math.floor(fractionalIndex), 0, samples.length - 2);
  return interpolate(samples[index], samples[index + 1], clamp(fractionalIndex - index, 0, 1));
}

export function getElevationM(profile: ElevationProfile, distanceAlongM: number): number {
  return interpolateSamples(profile.elevationsM, distanceAlongM / profile.stepM);
}

/** Returns rise over run in a window centered on `distanceAlongM`; negative downhill. */
export function computeGrade(
  profile: ElevationProfile,
  distanceAlongM: number,
  windowM: number,
): number {
  const radiusM = Math.max(windowM, MIN_GRADE_WINDOW_M) / 2;
  const startM = Math.max(distanceAlongM - radiusM, 0);
  const endM = Math.min(distanceAlongM + radiusM, profile.distanceM);
  return (getElevationM(profile, endM) - getElevationM(profile, startM)) / (endM - startM);
}
