import { listRangeZooms, type TilePredicate } from '@core/tiles/tileRanges';
import type { TileCoordinate, TileRange } from '@core/tiles/types';
import type { FileStore } from '@services/fileStore';

import { createTimeSlicer } from '../timeSlicer';

/** Holds one file for each tile, at `{z}/{x}/{y}.png`. */
export const TILE_DIRECTORY = 'tiles';

function getZoomPath(z: number): string {
  return `${TILE_DIRECTORY}/${z}`;
}

export function getColumnPath(z: number, x: number): string {
  return `${getZoomPath(z)}/${x}`;
}

/** Returns the z, x or y values that name the entries of the directory at `path`. */
async function listIndices(fileStore: FileStore, path: string): Promise<number[]> {
  const entries = await fileStore.listDirectory(path);
  return entries.map(({ name }) => Number.parseInt(name, 10)).filter(Number.isInteger);
}

export async function listAllTiles(
  fileStore: FileStore,
  isIncluded: TilePredicate = () => true,
): Promise<TileCoordinate[]> {
  const timeSlicer = createTimeSlicer();
  const tiles: TileCoordinate[] = [];
  for (const z of await listIndices(fileStore, TILE_DIRECTORY)) {
    for (const x of await listIndices(fileStore, getZoomPath(z))) {
      for (const y of await listIndices(fileStore, getColumnPath(z, x))) {
        const tile = { z, x, y };
        if (isIncluded(tile)) tiles.push(tile);
      }
      await timeSlicer.yieldIfExpired();
    }
  }
  return tiles;
}

/** Returns the tiles of `ranges` that are on disk. Reads only the columns that exist. */
export async function listStoredTiles(
  fileStore: FileStore,
  ranges: TileRange[],
): Promise<TileCoordinate[]> {
  const storedColumnsByZoom = new Map<number, Set<number>>();
  for (const z of listRangeZooms(ranges)) {
    storedColumnsByZoom.set(z, new Set(await listIndices(fileStore, getZoomPath(z))));
  }

  const timeSlicer = createTimeSlicer();
  const tiles: TileCoordinate[] = [];
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    for (let x = minX; x <= maxX; x += 1) {
      if (!storedColumnsByZoom.get(z)?.has(x)) continue;
      for (const y of await listIndices(fileStore, getColumnPath(z, x))) {
        if (y >= minY && y <= maxY) tiles.push({ z, x, y });
      }
      await timeSlicer.yieldIfExpired();
    }
  }
  return tiles;
}
