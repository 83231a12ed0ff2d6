import type { ChartScale } from './chartScale';
import { type ElevationProfile, getElevationM } from '../route/elevationProfile';
import type { WaypointPass } from '../route/waypoints';

/** A waypoint pass on the profile line. */
interface WaypointPin {
  number: number;
  x: number;
  y: number;
}

/** Leaves out each pass that lies within `minSpacing` of the previous pin, so that none overlap. */
export function layOutWaypointPins(
  passes: WaypointPass[],
  profile: ElevationProfile,
  scale: ChartScale,
  minSpacing: number,
): WaypointPin[] {
  const pins: WaypointPin[] = [];
  let previousX = -Infinity;
  for (const { waypoint, passDistanceM } of passes) {
    const x = scale.getX(passDistanceM);
    if (x - previousX < minSpacing) continue;
    pins.push({ number: waypoint.number, x, y: scale.getY(getElevationM(profile, passDistanceM)) });
    previousX = x;
  }
  return pins;
}
