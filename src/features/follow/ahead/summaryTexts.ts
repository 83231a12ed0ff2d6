import { ARRIVAL_DISTANCE_M } from '@core/follow/progress';
import { formatDistance, formatProximity, joinMeasurement } from '@core/format/measurements';
import { formatGrade } from '@core/format/numbers';
import { formatGain, formatWalkingTime, formatWaypointName } from '@core/format/routeTexts';
import {
  type ClimbAhead,
  estimateSection,
  findClimbAhead,
  findTrailsideWaypointAhead,
} from '@core/route/ahead';
import type { RouteModel } from '@core/route/routeModel';
import type { Units } from '@core/settings/settings';

/** A shorter distance would read "0.0 km" or "0.0 mi" too early. */
const MIN_DECIMAL_DISTANCE_M = 100;

interface SummaryTexts {
  title: string;
  caption: string;
}

/** Uses tenths of a kilometer or mile, which change less often than meters, until very near. */
export function formatDistanceAhead(distanceM: number, units: Units): string {
  const formatMeasurement = distanceM < MIN_DECIMAL_DISTANCE_M ? formatProximity : formatDistance;
  return joinMeasurement(formatMeasurement(distanceM, units));
}

/** Describes the current or next climb, else the next waypoint, else the time to the finish. */
export function summarizeAhead(
  model: RouteModel,
  distanceAlongM: number,
  units: Units,
): SummaryTexts {
  if (model.distanceM - distanceAlongM <= ARRIVAL_DISTANCE_M) {
    const routeLength = joinMeasurement(formatDistance(model.distanceM, units));
    return { title: 'At the finish', caption: `${routeLength} from the start` };
  }

  const climb = findClimbAhead(model, distanceAlongM);
  if (climb) return describeClimb(climb, model.climbs.length, units);

  const nextPass = findTrailsideWaypointAhead(model, distanceAlongM);
  const { distanceM, walkingTimeMinutes } =
    nextPass ?? estimateSection(model, distanceAlongM, model.distanceM);
  return {
    title: `${formatDistanceAhead(distanceM, units)} · ${formatWalkingTime(walkingTimeMinutes)}`,
    caption: nextPass ? `To ${formatWaypointName(nextPass.waypoint)}` : 'To the finish',
  };
}

function describeClimb(
  { number, distanceToStartM, remainingGainM, remainingLengthM }: ClimbAhead,
  climbCount: number,
  units: Units,
): SummaryTexts {
  const gain = formatGain(remainingGainM, units);
  if (distanceToStartM === 0) {
    return {
      title: `${gain} in ${formatDistanceAhead(remainingLengthM, units)}`,
      caption: `Left on climb ${number} of ${climbCount}`,
    };
  }
  return {
    title: `Climb in ${formatDistanceAhead(distanceToStartM, units)}`,
    caption: `${gain} at ${formatGrade(remainingGainM / remainingLengthM)} · ${number} of ${climbCount}`,
  };
}
