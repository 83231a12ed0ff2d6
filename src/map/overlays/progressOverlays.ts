/**
 * The part still ahead is drawn over the dimmed route, so it stays bright where a route doubles
 * back. The route is sent once in chunks, a filter selects the chunks ahead, and a fix sends only
 * the rest of the current chunk.
 */
import { findFloorIndex } from '@core/math';
import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createLineLayer, LINE_WIDTHS } from './layers';
import { createLineFeatures, serializeFeatures } from '../geometry/geoJson';
import { sliceTrack } from '../geometry/routeLines';
import type { RouteLine } from '../geometry/thinning';

const SEGMENTS_PER_CHUNK = 48;

/** With the default of 0.375 dp, the chunks of a zoomed-out route would be omitted. */
const CHUNK_TOLERANCE = 0.05;

export function findChunkIndex({ points }: RouteLine, distanceAlongM: number): number {
  return Math.floor(findFloorIndex(points.cumDistM, distanceAlongM) / SEGMENTS_PER_CHUNK);
}

function getChunkStartM({ points: { cumDistM } }: RouteLine, chunkIndex: number): number {
  return cumDistM[Math.min(chunkIndex * SEGMENTS_PER_CHUNK, cumDistM.length - 1)];
}

export function serializeChunks(route: RouteLine): string {
  const chunkCount = Math.ceil((route.points.cumDistM.length - 1) / SEGMENTS_PER_CHUNK);
  const chunks = Array.from({ length: chunkCount }, (_, chunkIndex) => {
    const startM = getChunkStartM(route, chunkIndex);
    const endM = getChunkStartM(route, chunkIndex + 1);
    return createLineFeatures(sliceTrack(route, startM, endM), { chunkIndex });
  });
  return serializeFeatures(chunks.flat());
}

/** Draws the chunks of `serializeChunks` that follow `currentChunkIndex`. */
export function createRouteAheadOverlay(
  geoJson: string,
  currentChunkIndex: number,
  colors: Colors,
): MapOverlay {
  return {
    id: 'routeAhead',
    geoJson,
    tolerance: CHUNK_TOLERANCE,
    layers: [
      {
        ...createLineLayer('routeAhead', colors.routeLine, LINE_WIDTHS.route),
        filter: ['>', ['get', 'chunkIndex'], currentChunkIndex],
      },
    ],
  };
}

export function createCurrentChunkOverlay(
  route: RouteLine,
  coveredDistanceM: number | null,
  colors: Colors,
): MapOverlay {
  const chunkEndM = getChunkStartM(route, findChunkIndex(route, coveredDistanceM ?? 0) + 1);
  const lines = coveredDistanceM === null ? [] : sliceTrack(route, coveredDistanceM, chunkEndM);
  return {
    id: 'currentChunk',
    geoJson: serializeFeatures(createLineFeatures(lines)),
    layers: [createLineLayer('currentChunk', colors.routeLine, LINE_WIDTHS.route)],
  };
}
