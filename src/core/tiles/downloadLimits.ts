import type { AreaPlanner } from './areaPlanner';
import { countTiles } from './tileRanges';
import type { AreaSelection, AreaShape, TileRange } from './types';

export const MAX_TILE_COUNT = 15_000;

/** Lowest zoom on offer. Overview tiles cover the levels below it. */
export const MIN_SELECTABLE_ZOOM = 8;

/** Free space that must remain after a download. */
const SPACE_RESERVE_BYTES = 50_000_000;

export interface AreaEstimate {
  tileCount: number;
  sizeBytes: number;
}

export type ExceededLimit = 'tooLarge' | 'insufficientSpace';

/** Mean sizes of OpenTopoMap tiles of mountain terrain. Zoom 16 and 17 reuse that of zoom 15. */
export function estimateTileBytes(z: number): number {
  if (z <= 12) return 53_000;
  if (z === 13) return 48_000;
  if (z === 14) return 38_000;
  return 27_000;
}

export function estimateArea(ranges: TileRange[]): AreaEstimate {
  let sizeBytes = 0;
  for (const range of ranges) sizeBytes += countTiles([range]) * estimateTileBytes(range.z);
  return { tileCount: countTiles(ranges), sizeBytes };
}

/** Returns how much must be freed to store `sizeBytes`: 0 if it fits or free space is unknown. */
export function computeSpaceDeficitBytes(sizeBytes: number, freeBytes: number | null): number {
  return freeBytes === null ? 0 : Math.max(0, sizeBytes + SPACE_RESERVE_BYTES - freeBytes);
}

export function findExceededLimit(
  { tileCount, sizeBytes }: AreaEstimate,
  freeBytes: number | null,
): ExceededLimit | null {
  if (tileCount > MAX_TILE_COUNT) return 'tooLarge';
  return computeSpaceDeficitBytes(sizeBytes, freeBytes) > 0 ? 'insufficientSpace' : null;
}

/**
 * Returns the most detailed reduction of `selection` that exceeds no limit. Detail beside the route
 * matters more than distant terrain, so a corridor is tried before each lower zoom.
 */
export function findLargestSelection(
  planner: AreaPlanner,
  selection: AreaSelection,
  freeBytes: number | null,
): AreaSelection | null {
  const shapes: AreaShape[] = selection.shape === 'box' ? ['box', 'corridor'] : ['corridor'];
  for (let maxZoom = selection.maxZoom; maxZoom >= MIN_SELECTABLE_ZOOM; maxZoom -= 1) {
    for (const shape of shapes) {
      const candidate = { shape, minZoom: Math.min(selection.minZoom, maxZoom), maxZoom };
      const estimate = estimateArea(planner.computeRanges(candidate));
      if (findExceededLimit(estimate, freeBytes) === null) return candidate;
    }
  }
  return null;
}
