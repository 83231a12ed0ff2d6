import { getTotalDistanceM } from './routePoints';
import type { RoutePoints } from './types';

/** The parts of a route that depend on the walking direction. */
export interface DirectedRoute {
  points: RoutePoints;
  /** Each index `i` marks the segment from point `i` to `i + 1` as a join with no track. */
  gapIndices: number[];
  ascentM: number | null;
  descentM: number | null;
}

/** Returns a copy that starts at the finish. */
export function reverseRoute({
  points,
  gapIndices,
  ascentM,
  descentM,
}: DirectedRoute): DirectedRoute {
  const totalDistanceM = getTotalDistanceM(points);
  const lastSegmentIndex = points.lat.length - 2;
  return {
    points: {
      lat: points.lat.slice().reverse(),
      lon: points.lon.slice().reverse(),
      ele: points.ele.slice().reverse(),
      cumDistM: points.cumDistM.map((distanceM) => totalDistanceM - distanceM).reverse(),
    },
    gapIndices: gapIndices.map((index) => lastSegmentIndex - index).reverse(),
    ascentM: descentM,
    descentM: ascentM,
  };
}
