import type { FollowSession } from './session';
import { normalizeBearingDeg, wrapAngleDeg } from '../geo/angles';

/** Share of the remaining turn that one smoothing step covers. */
const SMOOTHING_FACTOR = 0.5;

/** A smoothed heading this close to its target takes the target's value, which ends smoothing. */
const CONVERGENCE_DEG = 1;

const MIN_REDRAW_TURN_DEG = 5;

/** At a lower speed, the GPS course is mostly noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

/** Moves `headingDeg` one step toward `targetDeg`, by the shorter turn. */
export function smoothHeading(headingDeg: number, targetDeg: number): number {
  const turnDeg = wrapAngleDeg(targetDeg - headingDeg);
  if (Math.abs(turnDeg) <= CONVERGENCE_DEG) return targetDeg;
  return normalizeBearingDeg(headingDeg + turnDeg * SMOOTHING_FACTOR);
}

export function shouldRedrawHeading(drawnDeg: number | null, nextDeg: number | null): boolean {
  if (drawnDeg === null || nextDeg === null) return drawnDeg !== nextDeg;
  return Math.abs(wrapAngleDeg(nextDeg - drawnDeg)) > MIN_REDRAW_TURN_DEG;
}

/** Returns the heading for a phone without a compass, or null while the hiker is not moving. */
export function getCourseDeg({ lastFix, signal }: FollowSession): number | null {
  if (lastFix === null || signal !== 'good') return null;
  return (lastFix.speedMps ?? 0) > MIN_COURSE_SPEED_MPS ? lastFix.headingDeg : null;
}
