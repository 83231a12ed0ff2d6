import { computeSpaceDeficitBytes, estimateTileBytes } from '@core/tiles/downloadLimits';
import { isBlankTile } from '@core/tiles/tileImage';
import { getTileKey, type TilePredicate } from '@core/tiles/tileRanges';
import type { StopReason } from '@core/tiles/types';
import type { FileInfo } from '@services/fileStore';
import type { Services } from '@services/services';

import { isPending, type AreaInventory, type InventoryEntry } from './areaInventory';
import { findFaultyBlankEntries } from './blankLevel';
import { requestTileWithRetries, waitForDelay } from './retry';
import type { TileRepository } from './tileRepository';
import { MAX_CONCURRENT_REQUESTS, type TileRequestQueue } from './tileRequestQueue';

/** Status 404 can mean "not rendered yet", so such tiles get further passes. */
const RETRY_PASS_DELAYS_MS = [3000, 15_000];

interface DownloadContext extends Pick<Services, 'fileStore' | 'logger'> {
  tileRepository: TileRepository;
  requestQueue: TileRequestQueue;
  /** Updated in place as tiles are stored. */
  inventory: AreaInventory;
  /** Keys of the tiles that stopped an earlier run. They go last, so that they block no other. */
  failedTileKeys: Set<string>;
  signal: AbortSignal;
  /** True for a tile that must not be deleted, because a ready area needs it. */
  isTileProtected: TilePredicate;
  onTileStored: () => void;
}

/** Fetches the pending tiles of an area. Resolves to null if none is left, else to the reason. */
export async function downloadArea(context: DownloadContext): Promise<StopReason | null> {
  // An earlier run may have stopped partway through a blank level.
  await deleteBlankLevels(context);
  if (!hasEnoughSpace(context)) return 'insufficientSpace';

  for (const delayMs of RETRY_PASS_DELAYS_MS) {
    const stopReason = await runPass(context);
    if (stopReason !== 'tilesNotFound') return stopReason;
    await waitForDelay(delayMs, context.signal);
  }
  return runPass(context);
}

function hasEnoughSpace({ inventory, fileStore }: DownloadContext): boolean {
  const missingBytes = inventory
    .flat()
    .filter(({ state }) => state === 'missing')
    .reduce((totalBytes, { tile }) => totalBytes + estimateTileBytes(tile.z), 0);
  return computeSpaceDeficitBytes(missingBytes, fileStore.getFreeSpaceBytes()) === 0;
}

/** Requests each pending tile once, a zoom level at a time. */
async function runPass(context: DownloadContext): Promise<StopReason | null> {
  const { inventory, failedTileKeys } = context;
  const hasFailed = ({ tile }: InventoryEntry): boolean => failedTileKeys.has(getTileKey(tile));
  const deferredEntries: InventoryEntry[] = [];

  for (const level of inventory) {
    const entries: InventoryEntry[] = [];
    for (const entry of level.filter(isPending)) {
      (hasFailed(entry) ? deferredEntries : entries).push(entry);
    }
    const stopReason = await downloadBatch(context, entries);
    if (stopReason) return stopReason;
  }

  const stopReason = await downloadBatch(context, deferredEntries);
  if (stopReason) return stopReason;
  return inventory.some((level) => level.some(isPending)) ? 'tilesNotFound' : null;
}

async function downloadBatch(
  context: DownloadContext,
  entries: InventoryEntry[],
): Promise<StopReason | null> {
  const stopReasons: StopReason[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (stopReasons.length === 0 && nextIndex < entries.length) {
      const entry = entries[nextIndex];
      nextIndex += 1;
      try {
        const stopReason = await downloadTile(context, entry);
        if (stopReason) stopReasons.push(stopReason);
      } catch (error) {
        context.logger.logError(`Failed to store tile ${getTileKey(entry.tile)}`, error);
        stopReasons.push('storageFailed');
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  if (stopReasons.length > 0) return stopReasons[0];
  return (await deleteBlankLevels(context)) ? 'blankTiles' : null;
}

/** Resolves to null when the download can go on, whether or not the tile was found. */
async function downloadTile(
  { tileRepository, requestQueue, failedTileKeys, signal, onTileStored }: DownloadContext,
  entry: InventoryEntry,
): Promise<StopReason | null> {
  const { tile } = entry;

  function markStored({ sizeBytes, modifiedAtMs }: FileInfo): null {
    entry.state = 'current';
    entry.sizeBytes = sizeBytes;
    entry.modifiedAtMs = modifiedAtMs;
    onTileStored();
    return null;
  }

  function markFailed(stopReason: StopReason): StopReason {
    if (stopReason !== 'interrupted') failedTileKeys.add(getTileKey(tile));
    return stopReason;
  }

  // The view cache may have stored the tile since the inventory was read.
  const cachedInfo = entry.state === 'missing' ? await tileRepository.getTileInfo(tile) : null;
  if (cachedInfo) return markStored(cachedInfo);

  const result = await requestTileWithRetries(requestQueue, tile, signal);
  if (!result.ok) return result.code === 'notFound' ? null : markFailed(result.code);

  const wouldEraseDetail = isBlankTile(result.value.length) && !isBlankTile(entry.sizeBytes);
  if (wouldEraseDetail) return markFailed('blankTiles');

  await tileRepository.saveTile(tile, result.value);
  return markStored({ sizeBytes: result.value.length, modifiedAtMs: Date.now() });
}

/** Resolves to true if there was any blank level. */
async function deleteBlankLevels({
  tileRepository,
  inventory,
  isTileProtected,
}: DownloadContext): Promise<boolean> {
  const entries = inventory.flatMap(findFaultyBlankEntries);
  for (const entry of entries) {
    entry.state = 'missing';
    entry.sizeBytes = 0;
  }
  const tiles = entries.map(({ tile }) => tile);
  await tileRepository.deleteTiles(tiles, (tile) => !isTileProtected(tile));
  return entries.length > 0;
}
