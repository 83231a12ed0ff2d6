import type { RouteLine } from './joinTracks';
import { computeLonScale, wrapAngleDeg } from '../../geo/angles';
import { METERS_PER_DEGREE } from '../../geo/sphere';
import type { BoundingBox } from '../../geo/types';
import { findFloorIndex } from '../../math';
import { getTotalDistanceM } from '../routePoints';
import { simplifyPolyline } from './simplifyPolyline';
import type { RoutePoints, ThumbnailPoint } from '../types';

const THUMBNAIL_SIZE = 100;

/** In thumbnail units: under 1 dp in the import preview, where the outline is largest. */
const THUMBNAIL_TOLERANCE = 0.35;

/** Keeps the rounding errors of a zero-length route from being scaled up to an outline. */
const MIN_EXTENT_DEG = 1 / METERS_PER_DEGREE;

/** Bounds both the work and the size of the stored record. */
const SAMPLE_INTERVAL_COUNT = 256;

interface Thumbnail {
  points: ThumbnailPoint[];
  gapIndices: number[];
}

/** Returns the outline of the route with its true proportions. */
export function createThumbnail({ points, gapIndices }: RouteLine, bbox: BoundingBox): Thumbnail {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const centerLat = (minLat + maxLat) / 2;
  const centerLon = (minLon + maxLon) / 2;
  const lonScale = computeLonScale(centerLat);
  const extentDeg = Math.max((maxLon - minLon) * lonScale, maxLat - minLat, MIN_EXTENT_DEG);
  const unitsPerDegree = THUMBNAIL_SIZE / extentDeg;
  const toCoordinate = (offsetDeg: number): number =>
    Math.round((THUMBNAIL_SIZE / 2 + offsetDeg * unitsPerDegree) * 10) / 10;

  const sampleIndices = listSampleIndices(points);
  const lat = sampleIndices.map((index) => points.lat[index]);
  const lon = sampleIndices.map((index) => points.lon[index]);
  const toleranceM = (THUMBNAIL_TOLERANCE / unitsPerDegree) * METERS_PER_DEGREE;
  const gapIndexSet = new Set(gapIndices);
  const isGapStart = (index: number): boolean => gapIndexSet.has(sampleIndices[index]);
  const cornerIndices = new Set(simplifyPolyline({ lat, lon }, toleranceM));
  const keptIndices = [...sampleIndices.keys()].filter(
    (index) => cornerIndices.has(index) || isGapStart(index) || isGapStart(index - 1),
  );
  return {
    points: keptIndices.map((index) => [
      toCoordinate(wrapAngleDeg(lon[index] - centerLon) * lonScale),
      toCoordinate(centerLat - lat[index]),
    ]),
    gapIndices: [...keptIndices.keys()].filter((index) => isGapStart(keptIndices[index])),
  };
}

/** Returns both ends of the segments at even distances, so that a long segment keeps its corners. */
function listSampleIndices(points: RoutePoints): number[] {
  const intervalM = getTotalDistanceM(points) / SAMPLE_INTERVAL_COUNT;
  const lastIndex = points.cumDistM.length - 1;
  const indices = new Set([0]);
  for (let sampleIndex = 0; sampleIndex < SAMPLE_INTERVAL_COUNT; sampleIndex += 1) {
    const index = findFloorIndex(points.cumDistM, sampleIndex * intervalM);
    indices.add(index).add(Math.min(index + 1, lastIndex));
  }
  return [...indices.add(lastIndex)];
}
