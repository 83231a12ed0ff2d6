import Flatbush from 'flatbush';

import { computeLonScale, unwrapLon, wrapAngleDeg } from './angles';
import { projectOntoRange, type RouteProjection } from './projection';
import { METERS_PER_DEGREE } from './sphere';
import type { LatLon } from './types';
import type { RoutePoints } from '../route/types';

const SEGMENTS_PER_BOX = 32;

/** A spatial index over the segments of a route. */
export interface SegmentIndex {
  /** Returns the nearest point of the whole route. */
  findNearest: (position: LatLon) => RouteProjection;
  /** Returns the nearest point of every segment within `radiusM`, in route order. */
  findWithinRadius: (position: LatLon, radiusM: number) => RouteProjection[];
}

export function createSegmentIndex(points: RoutePoints): SegmentIndex {
  const tree = buildTree(points);
  const centerLon = (tree.minX + tree.maxX) / 2;

  function projectOntoBox(position: LatLon, boxIndex: number): RouteProjection {
    const firstIndex = boxIndex * SEGMENTS_PER_BOX;
    return projectOntoRange(points, position, firstIndex, firstIndex + SEGMENTS_PER_BOX);
  }

  /** Returns the boxes that intersect the circle, in route order. */
  function findBoxIndices({ lat, lon }: LatLon, radiusDeg: number): number[] {
    const x = unwrapLon(lon, centerLon);
    const lonScale = computeLonScale(lat);
    const lonRadiusDeg = radiusDeg / lonScale;
    return tree
      .search(
        x - lonRadiusDeg,
        lat - radiusDeg,
        x + lonRadiusDeg,
        lat + radiusDeg,
        (_boxIndex, minX, minY, maxX, maxY) => {
          const deltaX = Math.max(minX - x, x - maxX, 0) * lonScale;
          const deltaY = Math.max(minY - lat, lat - maxY, 0);
          return deltaX * deltaX + deltaY * deltaY <= radiusDeg * radiusDeg;
        },
      )
      .sort((first, second) => first - second);
  }

  return {
    findNearest(position) {
      // The nearest box need not hold the nearest segment, but it bounds the search radius.
      const x = unwrapLon(position.lon, centerLon);
      const [nearestBoxIndex] = tree.neighbors(x, position.lat, 1);
      let nearest = projectOntoBox(position, nearestBoxIndex);
      const radiusDeg = computePlanarDistanceDeg(position, nearest.position);
      for (const boxIndex of findBoxIndices(position, radiusDeg)) {
        const projection = projectOntoBox(position, boxIndex);
        if (projection.crossTrackM < nearest.crossTrackM) nearest = projection;
      }
      return nearest;
    },

    findWithinRadius(position, radiusM) {
      const projections: RouteProjection[] = [];
      for (const boxIndex of findBoxIndices(position, radiusM / METERS_PER_DEGREE)) {
        const firstIndex = boxIndex * SEGMENTS_PER_BOX;
        const lastIndex = Math.min(firstIndex + SEGMENTS_PER_BOX, points.lat.length - 1);
        for (let index = firstIndex; index < lastIndex; index += 1) {
          const projection = projectOntoRange(points, position, index, index + 1);
          if (projection.crossTrackM <= radiusM) projections.push(projection);
        }
      }
      return projections;
    },
  };
}

/** Longitudes in the tree are unwrapped, so that they are continuous across the antimeridian. */
function buildTree({ lat, lon }: RoutePoints): Flatbush {
  const segmentCount = lat.length - 1;
  const tree = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_BOX));
  let x = lon[0];
  for (let firstIndex = 0; firstIndex < segmentCount; firstIndex += SEGMENTS_PER_BOX) {
    const lastIndex = Math.min(firstIndex + SEGMENTS_PER_BOX, segmentCount);
    let minX = x;
    let maxX = x;
    let minY = lat[firstIndex];
    let maxY = minY;
    for (let index = firstIndex + 1; index <= lastIndex; index += 1) {
      const lonDelta = lon[index] - lon[index - 1];
      x += lonDelta > 180 || lonDelta < -180 ? wrapAngleDeg(lonDelta) : lonDelta;
      const y = lat[index];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return tree;
}

/** Returns the distance in the equirectangular plane centered on `origin`, in degrees of latitude. */
function computePlanarDistanceDeg(origin: LatLon, target: LatLon): number {
  const lonScale = computeLonScale(origin.lat);
  return Math.hypot(wrapAngleDeg(target.lon - origin.lon) * lonScale, target.lat - origin.lat);
}
