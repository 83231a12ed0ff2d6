import { computeLonScale, wrapAngleDeg } from '../../geo/angles';
import { METERS_PER_DEGREE } from '../../geo/sphere';

/** Douglas–Peucker is quadratic on a zigzag. Fixed windows keep the whole run linear. */
const WINDOW_SEGMENT_COUNT = 256;

interface Polyline {
  lat: ArrayLike<number>;
  lon: ArrayLike<number>;
}

/** Positions in meters on a local plane. */
interface PlanarPolyline {
  x: number[];
  y: number[];
}

/**
 * Returns the ascending indices of the points to keep from `firstIndex` to `lastIndex`, both
 * included. Every other point lies within `toleranceM` of the segment that replaces it.
 */
export function simplifyPolyline(
  polyline: Polyline,
  toleranceM: number,
  firstIndex = 0,
  lastIndex = polyline.lat.length - 1,
): number[] {
  const keptIndices = [firstIndex];
  // Reused, because Hermes overwrites an array element much faster than it adds one.
  const window: PlanarPolyline = { x: [], y: [] };
  for (let startIndex = firstIndex; startIndex < lastIndex; startIndex += WINDOW_SEGMENT_COUNT) {
    const endIndex = Math.min(startIndex + WINDOW_SEGMENT_COUNT, lastIndex);
    projectWindow(polyline, startIndex, endIndex, window);
    for (const offset of runDouglasPeucker(window, toleranceM)) {
      keptIndices.push(startIndex + offset);
    }
  }
  return keptIndices;
}

/** Replaces the content of `output`. */
function projectWindow(
  { lat, lon }: Polyline,
  firstIndex: number,
  lastIndex: number,
  output: PlanarPolyline,
): void {
  const { x, y } = output;
  const pointCount = lastIndex - firstIndex + 1;
  x.length = pointCount;
  y.length = pointCount;
  let scaleLat = 90;
  for (let offset = 0; offset < pointCount; offset += 1) {
    const pointLat = lat[firstIndex + offset];
    y[offset] = pointLat * METERS_PER_DEGREE;
    // The scale nearest the equator is the largest, so no distance is underestimated.
    if (pointLat * pointLat < scaleLat * scaleLat) scaleLat = pointLat;
  }
  const metersPerLonDegree = METERS_PER_DEGREE * computeLonScale(scaleLat);
  const firstLon = lon[firstIndex];
  for (let offset = 0; offset < pointCount; offset += 1) {
    x[offset] = wrapAngleDeg(lon[firstIndex + offset] - firstLon) * metersPerLonDegree;
  }
}

/** Returns the ascending indices to keep, except 0. An explicit stack replaces the recursion. */
function runDouglasPeucker(polyline: PlanarPolyline, toleranceM: number): number[] {
  const keptIndices: number[] = [];
  const endIndices = [polyline.x.length - 1];
  let startIndex = 0;
  while (endIndices.length > 0) {
    const endIndex = endIndices[endIndices.length - 1];
    const farthestIndex = findFarthestIndex(polyline, startIndex, endIndex, toleranceM);
    if (farthestIndex === null) {
      keptIndices.push(endIndex);
      endIndices.pop();
      startIndex = endIndex;
    } else {
      endIndices.push(farthestIndex);
    }
  }
  return keptIndices;
}

/** Returns null when every point is within `toleranceM` of the segment between the two indices. */
function findFarthestIndex(
  { x, y }: PlanarPolyline,
  startIndex: number,
  endIndex: number,
  toleranceM: number,
): number | null {
  const startX = x[startIndex];
  const startY = y[startIndex];
  const segmentX = x[endIndex] - startX;
  const segmentY = y[endIndex] - startY;
  const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
  let farthestIndex: number | null = null;
  let maxSquaredDistance = toleranceM * toleranceM;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const pointX = x[index] - startX;
    const pointY = y[index] - startY;
    let fraction = (pointX * segmentX + pointY * segmentY) / squaredLength;
    // Clamped in place, because Hermes does not inline calls.
    if (fraction < 0) fraction = 0;
    if (fraction > 1) fraction = 1;
    const offsetX = pointX - fraction * segmentX;
    const offsetY = pointY - fraction * segmentY;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}
