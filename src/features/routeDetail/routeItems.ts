import type { Climb } from '@core/route/climbs';
import type { RouteModel } from '@core/route/routeModel';
import type { RouteWaypoint } from '@core/route/waypoints';

/** A row of the list, which can be selected. `number` is one-based among the items of its kind. */
export type RouteItem =
  | { kind: 'climb'; number: number; climb: Climb }
  | { kind: 'waypoint'; number: number; waypoint: RouteWaypoint };

/** Returns the climbs, then the waypoints. */
export function listRouteItems({ climbs, waypoints }: RouteModel): RouteItem[] {
  return [
    ...climbs.map((climb, index): RouteItem => ({ kind: 'climb', number: index + 1, climb })),
    ...waypoints.map((waypoint): RouteItem => ({
      kind: 'waypoint',
      number: waypoint.number,
      waypoint,
    })),
  ];
}

export function getItemKey({ kind, number }: RouteItem): string {
  return `${kind}-${number}`;
}
