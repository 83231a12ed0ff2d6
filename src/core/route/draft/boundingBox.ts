import { unwrapLon } from '../../geo/angles';
import type { BoundingBox } from '../../geo/types';
import { forEachRange, type Task } from '../../task';
import type { RoutePoints } from '../types';

/** Follows the line across the antimeridian, so that such a route gets a narrow box. */
export function* computeBoundingBox({ lat, lon }: RoutePoints): Task<BoundingBox> {
  let unwrappedLon = lon[0];
  let minLon = Infinity;
  let minLat = Infinity;
  let maxLon = -Infinity;
  let maxLat = -Infinity;
  yield* forEachRange(lat.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      unwrappedLon = unwrapLon(lon[index], unwrappedLon);
      minLon = Math.min(minLon, unwrappedLon);
      maxLon = Math.max(maxLon, unwrappedLon);
      minLat = Math.min(minLat, lat[index]);
      maxLat = Math.max(maxLat, lat[index]);
    }
  });
  if (maxLon - minLon >= 360) return [-180, minLat, 180, maxLat];
  const shiftDeg = minLon < -180 ? 360 : 0;
  return [minLon + shiftDeg, minLat, maxLon + shiftDeg, maxLat];
}
