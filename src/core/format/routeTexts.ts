import { formatLength, formatProximity, joinMeasurement } from './measurements';
import { formatCount } from './numbers';
import { formatDuration } from './time';
import { countTrekDays, TREK_DAY_MINUTES } from '../route/walkingTime';
import { isOffRoute, type RouteWaypoint } from '../route/waypoints';
import type { Units } from '../settings/settings';

/** Rounds to the precision that the estimate has: 1 min when short, then 5 min, then 1 h. */
export function formatWalkingTime(minutes: number): string {
  if (minutes < 10) return formatDuration(Math.ceil(minutes));
  const stepMinutes = minutes < 24 * 60 ? 5 : 60;
  return formatDuration(Math.round(minutes / stepMinutes) * stepMinutes);
}

/** Returns "12 days at 7 h a day". */
export function formatTrekDays(walkingTimeMinutes: number): string {
  const days = formatCount(countTrekDays(walkingTimeMinutes), 'day');
  return `${days} at ${formatDuration(TREK_DAY_MINUTES)} a day`;
}

/** Returns "↑ 615 m". */
export function formatGain(gainM: number, units: Units): string {
  return `↑ ${joinMeasurement(formatLength(gainM, units))}`;
}

export function formatWaypointName({ name, number }: RouteWaypoint): string {
  return name === '' ? `Waypoint ${number}` : name;
}

/** Returns "350 m off the route", or null for a waypoint on the route. */
export function formatWaypointOffset(waypoint: RouteWaypoint, units: Units): string | null {
  if (!isOffRoute(waypoint)) return null;
  return `${joinMeasurement(formatProximity(waypoint.offRouteM, units))} off the route`;
}

/** Joins the parts that are not null with middle dots. */
export function joinDetails(parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
