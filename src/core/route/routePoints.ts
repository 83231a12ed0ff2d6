import { wrapAngleDeg } from '../geo/angles';
import type { LatLon } from '../geo/types';
import { clamp, findFloorIndex, interpolate } from '../math';
import type { RoutePoints } from './types';

export function getPosition(points: RoutePoints, index: number): LatLon {
  return { lat: points.lat[index], lon: points.lon[index] };
}

export function getTotalDistanceM({ cumDistM }: RoutePoints): number {
  return cumDistM[cumDistM.length - 1];
}

/** Returns the position at `distanceAlongM`, which is clamped to the route. */
export function interpolatePosition(points: RoutePoints, distanceAlongM: number): LatLon {
  const { lat, lon, cumDistM } = points;
  const index = Math.min(findFloorIndex(cumDistM, distanceAlongM), cumDistM.length - 2);
  const lengthM = cumDistM[index + 1] - cumDistM[index];
  const fraction = lengthM > 0 ? clamp((distanceAlongM - cumDistM[index]) / lengthM, 0, 1) : 0;
  return {
    lat: interpolate(lat[index], lat[index + 1], fraction),
    lon: wrapAngleDeg(lon[index] + wrapAngleDeg(lon[index + 1] - lon[index]) * fraction),
  };
}
