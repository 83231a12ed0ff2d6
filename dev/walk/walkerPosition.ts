import type { Fix } from '@core/follow/fix';
import { normalizeBearingDeg } from '@core/geo/angles';
import { computeBearingDeg, computeDestination } from '@core/geo/sphere';
import { findFloorIndex } from '@core/math';
import type { RouteModel } from '@core/route/routeModel';
import { interpolatePosition } from '@core/route/routePoints';

/** Half the length of route over which the course is measured, which smooths track jitter. */
const COURSE_BASELINE_M = 15;
const STRAY_BEARING_STEP_DEG = 10;

export type WalkRoute = Pick<RouteModel, 'points' | 'segmentIndex' | 'isReversed'>;

/** Where the simulated hiker is, relative to the route. */
export interface Walker {
  distanceAlongM: number;
  /** Distance from the position at `distanceAlongM`. */
  offsetM: number;
  /** The walker moves along the route only while this and `offsetM` are both 0. */
  targetOffsetM: number;
  offsetBearingDeg: number;
  /** True while walking toward the start. */
  isBackward: boolean;
}

export function computeCourseDeg({ points }: WalkRoute, walker: Walker): number {
  const { distanceAlongM, offsetM, targetOffsetM, offsetBearingDeg, isBackward } = walker;
  if (offsetM > targetOffsetM) return normalizeBearingDeg(offsetBearingDeg + 180);
  if (offsetM > 0) return offsetBearingDeg;
  const baselineM = isBackward ? -COURSE_BASELINE_M : COURSE_BASELINE_M;
  return computeBearingDeg(
    interpolatePosition(points, distanceAlongM - baselineM),
    interpolatePosition(points, distanceAlongM + baselineM),
  );
}

export function computePosition(
  { points }: WalkRoute,
  { distanceAlongM, offsetM, offsetBearingDeg }: Walker,
): Pick<Fix, 'lat' | 'lon' | 'altM'> {
  const routePosition = interpolatePosition(points, distanceAlongM);
  const elevationM = points.ele[findFloorIndex(points.cumDistM, distanceAlongM)];
  return {
    ...computeDestination(routePosition, offsetBearingDeg, offsetM),
    altM: Number.isNaN(elevationM) ? null : elevationM,
  };
}

/** Returns the bearing that leads farthest from the whole route, switchbacks included. */
export function findStrayBearingDeg(
  { points, segmentIndex }: WalkRoute,
  distanceAlongM: number,
  offsetM: number,
): number {
  const start = interpolatePosition(points, distanceAlongM);
  let best = { bearingDeg: 0, crossTrackM: 0 };
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += STRAY_BEARING_STEP_DEG) {
    const { crossTrackM } = segmentIndex.findNearest(
      computeDestination(start, bearingDeg, offsetM),
    );
    if (crossTrackM > best.crossTrackM) best = { bearingDeg, crossTrackM };
  }
  return best.bearingDeg;
}
