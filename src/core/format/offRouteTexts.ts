import { formatCompassDirection } from './compassDirection';
import { formatProximity, joinMeasurement } from './measurements';
import type { Units } from '../settings/settings';

export function formatOffRouteTitle(crossTrackM: number, units: Units): string {
  return `Off route · ${joinMeasurement(formatProximity(crossTrackM, units))}`;
}

export function formatRouteDirection(bearingDeg: number): string {
  return `The route is to the ${formatCompassDirection(bearingDeg)}`;
}
