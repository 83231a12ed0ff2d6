import { computeSpaceDeficitBytes } from '@core/tiles/downloadLimits';
import { isBlankTile } from '@core/tiles/tileImage';
import { getTileKey, type TilePredicate } from '@core/tiles/tileRanges';
import type { TileCoordinate } from '@core/tiles/types';
import type { Services } from '@services/services';

import { sumFileBytes, type TileRepository } from './tileRepository';
import { MAX_CONCURRENT_REQUESTS, type TileRequestQueue } from './tileRequestQueue';

const MAX_CACHE_BYTES = 50_000_000;

/** Eviction lists every tile, so it frees enough to be needed only once in 5 MB. */
const EVICTION_TARGET_BYTES = 45_000_000;

interface ViewTileCacheOptions extends Pick<Services, 'fileStore' | 'logger'> {
  tileRepository: TileRepository;
  requestQueue: TileRequestQueue;
  isEvictable: TilePredicate;
  onTilesChanged: () => void;
}

/** The stored tiles that the map has shown and that belong to no area. */
export interface ViewTileCache {
  /** Fetches those of `tiles` that are missing, and drops the rest of the previous request. */
  requestTiles: (tiles: TileCoordinate[]) => void;
  /** Measures the cache, and evicts the oldest tiles if it exceeds its limit. */
  trimTiles: () => Promise<void>;
  clearTiles: () => Promise<void>;
  getSizeBytes: () => number;
}

export function createViewTileCache(options: ViewTileCacheOptions): ViewTileCache {
  const { fileStore, logger, tileRepository, requestQueue, isEvictable, onTilesChanged } = options;
  /** Keys of the tiles that are in flight or known to be blank. */
  const skippedKeys = new Set<string>();
  let pendingTiles: TileCoordinate[] = [];
  let workerCount = 0;
  /** Null until the first measurement, which the first stored tile triggers. */
  let sizeBytes: number | null = null;

  async function evictTiles(limitBytes: number, targetBytes: number): Promise<void> {
    const files = await tileRepository.getTileFiles(await tileRepository.listAllTiles(isEvictable));
    sizeBytes = sumFileBytes(files);
    if (sizeBytes <= limitBytes) return;

    const evictedTiles: TileCoordinate[] = [];
    for (const file of files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)) {
      if (sizeBytes <= targetBytes) break;
      evictedTiles.push(file.tile);
      sizeBytes -= file.sizeBytes;
    }
    await tileRepository.deleteTiles(evictedTiles, isEvictable);
    onTilesChanged();
  }

  const trimTiles = (): Promise<void> => evictTiles(MAX_CACHE_BYTES, EVICTION_TARGET_BYTES);

  async function storeTile(tile: TileCoordinate, bytes: Uint8Array): Promise<void> {
    await tileRepository.saveTileIfMissing(tile, bytes);
    const shouldTrim = sizeBytes === null || sizeBytes + bytes.length > MAX_CACHE_BYTES;
    sizeBytes = (sizeBytes ?? 0) + bytes.length;
    onTilesChanged();
    if (shouldTrim) await trimTiles();
  }

  async function loadTile(tile: TileCoordinate): Promise<void> {
    const key = getTileKey(tile);
    if ((await tileRepository.getTileInfo(tile)) || skippedKeys.has(key)) return;

    skippedKeys.add(key);
    const result = await requestQueue.requestTile(tile);
    // A blank tile may be a server fault, and a later download would take it as finished.
    if (result.ok && isBlankTile(result.value.length)) return;
    skippedKeys.delete(key);

    if (result.ok) {
      await storeTile(tile, result.value);
    } else if (result.code === 'serverRefused') {
      pendingTiles = [];
    }
  }

  async function runWorker(): Promise<void> {
    workerCount += 1;
    try {
      for (let tile = pendingTiles.shift(); tile; tile = pendingTiles.shift()) await loadTile(tile);
    } catch (error) {
      logger.logError('Failed to update the view tile cache', error);
      pendingTiles = [];
    } finally {
      workerCount -= 1;
    }
  }

  return {
    requestTiles(tiles) {
      const hasSpace = computeSpaceDeficitBytes(0, fileStore.getFreeSpaceBytes()) === 0;
      pendingTiles = hasSpace ? [...tiles] : [];
      while (pendingTiles.length > 0 && workerCount < MAX_CONCURRENT_REQUESTS) void runWorker();
    },
    trimTiles,
    clearTiles: () => evictTiles(0, 0),
    getSizeBytes: () => sizeBytes ?? 0,
  };
}
