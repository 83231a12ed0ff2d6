import { createSerialQueue } from '@core/serialQueue';
import { getTileKey, type TilePredicate } from '@core/tiles/tileRanges';
import type { TileCoordinate, TileRange } from '@core/tiles/types';
import type { FileInfo, FileStore } from '@services/fileStore';

import { writeFileAtomically } from '../atomicWrite';
import { createTimeSlicer } from '../timeSlicer';
import { getColumnPath, listAllTiles, listStoredTiles, TILE_DIRECTORY } from './tileDirectory';

interface TileFile extends FileInfo {
  tile: TileCoordinate;
}

/** The tile files, which areas and the view cache share. Bulk operations yield to the UI. */
export interface TileRepository {
  urlTemplate: string;
  listAllTiles: (isIncluded: TilePredicate) => Promise<TileCoordinate[]>;
  listStoredTiles: (ranges: TileRange[]) => Promise<TileCoordinate[]>;
  /** Resolves to null when `tile` is not stored. */
  getTileInfo: (tile: TileCoordinate) => Promise<FileInfo | null>;
  /** Omits the `tiles` that are not stored. */
  getTileFiles: (tiles: TileCoordinate[]) => Promise<TileFile[]>;
  saveTile: (tile: TileCoordinate, bytes: Uint8Array) => Promise<void>;
  saveTileIfMissing: (tile: TileCoordinate, bytes: Uint8Array) => Promise<void>;
  /** Calls `canDelete` right before each deletion, so an area added meanwhile keeps its tiles. */
  deleteTiles: (tiles: TileCoordinate[], canDelete: TilePredicate) => Promise<void>;
  /** Reads the size of every tile. From then on `getTotalBytes` is exact. */
  measureAllTiles: () => Promise<void>;
  getTotalBytes: () => number;
}

function getTilePath(tile: TileCoordinate): string {
  return `${TILE_DIRECTORY}/${getTileKey(tile)}.png`;
}

export function sumFileBytes(files: FileInfo[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

export function createTileRepository(fileStore: FileStore): TileRepository {
  // One file operation at a time: a check and the write that depends on it are never interleaved.
  const enqueueOperation = createSerialQueue();
  const sizeBytesByPath = new Map<string, number>();
  let totalBytes = 0;

  function recordSize(path: string, sizeBytes: number): void {
    totalBytes += sizeBytes - (sizeBytesByPath.get(path) ?? 0);
    sizeBytesByPath.set(path, sizeBytes);
  }

  async function readInfo(path: string): Promise<FileInfo | null> {
    const info = await fileStore.getFileInfo(path);
    recordSize(path, info?.sizeBytes ?? 0);
    return info;
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await writeFileAtomically(fileStore, path, bytes);
    recordSize(path, bytes.length);
  }

  async function deleteFile(path: string): Promise<void> {
    await fileStore.deleteFile(path);
    recordSize(path, 0);
  }

  async function deleteDirectoryIfEmpty(path: string): Promise<void> {
    const entries = await fileStore.listDirectory(path);
    if (entries.length === 0) await fileStore.deleteDirectory(path);
  }

  async function enqueueEach<Item>(
    items: Iterable<Item>,
    processItem: (item: Item) => Promise<void>,
  ): Promise<void> {
    const timeSlicer = createTimeSlicer();
    for (const item of items) {
      await enqueueOperation(() => processItem(item));
      await timeSlicer.yieldIfExpired();
    }
  }

  return {
    urlTemplate: `${fileStore.getUri(TILE_DIRECTORY)}/{z}/{x}/{y}.png`,
    listAllTiles: (isIncluded) => listAllTiles(fileStore, isIncluded),
    listStoredTiles: (ranges) => listStoredTiles(fileStore, ranges),
    getTileInfo: (tile) => enqueueOperation(() => readInfo(getTilePath(tile))),
    async getTileFiles(tiles) {
      const files: TileFile[] = [];
      await enqueueEach(tiles, async (tile) => {
        const info = await readInfo(getTilePath(tile));
        if (info) files.push({ ...info, tile });
      });
      return files;
    },
    saveTile: (tile, bytes) => enqueueOperation(() => writeFile(getTilePath(tile), bytes)),
    saveTileIfMissing: (tile, bytes) =>
      enqueueOperation(async () => {
        const path = getTilePath(tile);
        if (!(await readInfo(path))) await writeFile(path, bytes);
      }),
    async deleteTiles(tiles, canDelete) {
      const columnPaths = new Set<string>();
      await enqueueEach(tiles, async (tile) => {
        if (!canDelete(tile)) return;
        await deleteFile(getTilePath(tile));
        columnPaths.add(getColumnPath(tile.z, tile.x));
      });
      await enqueueEach(columnPaths, deleteDirectoryIfEmpty);
    },
    async measureAllTiles() {
      await enqueueEach(await listAllTiles(fileStore), async (tile) => {
        const path = getTilePath(tile);
        if (!sizeBytesByPath.has(path)) await readInfo(path);
      });
    },
    getTotalBytes: () => totalBytes,
  };
}
