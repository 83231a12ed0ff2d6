import { listLevelTiles } from '@core/tiles/downloadOrder';
import { getTileKey, listRangeZooms } from '@core/tiles/tileRanges';
import type { AreaProgress, TileCoordinate, TileCoverage } from '@core/tiles/types';
import type { FileInfo } from '@services/fileStore';

import { createTimeSlicer } from '../timeSlicer';
import type { TileRepository } from './tileRepository';

/** The fields of `FileInfo` are 0 for a tile that has never been stored. */
export interface InventoryEntry extends FileInfo {
  tile: TileCoordinate;
  isNearRoute: boolean;
  /** A `stale` tile is on disk, but a re-download has yet to replace it. */
  state: 'missing' | 'stale' | 'current';
}

/** The tiles of an area in download order: one array for each zoom level. */
export type AreaInventory = InventoryEntry[][];

export async function readAreaInventory(
  tileRepository: TileRepository,
  coverage: TileCoverage,
  refreshStartedAt: string | null,
): Promise<AreaInventory> {
  const staleUntilMs = refreshStartedAt === null ? -Infinity : Date.parse(refreshStartedAt);
  const storedTiles = await tileRepository.listStoredTiles(coverage.ranges);
  const timeSlicer = createTimeSlicer();
  const storedKeys = new Set(storedTiles.map(getTileKey));

  const inventory: AreaInventory = [];
  for (const z of listRangeZooms(coverage.ranges)) {
    const level: InventoryEntry[] = [];
    for (const { tile, isNearRoute } of listLevelTiles(coverage, z)) {
      const info = storedKeys.has(getTileKey(tile)) ? await tileRepository.getTileInfo(tile) : null;
      const state = classifyFile(info, staleUntilMs);
      level.push({
        tile,
        isNearRoute,
        state,
        sizeBytes: info?.sizeBytes ?? 0,
        modifiedAtMs: info?.modifiedAtMs ?? 0,
      });
      await timeSlicer.yieldIfExpired();
    }
    inventory.push(level);
  }
  return inventory;
}

function classifyFile(info: FileInfo | null, staleUntilMs: number): InventoryEntry['state'] {
  if (!info) return 'missing';
  return info.modifiedAtMs <= staleUntilMs ? 'stale' : 'current';
}

export function isPending({ state }: InventoryEntry): boolean {
  return state !== 'current';
}

export function computeProgress(inventory: AreaInventory): AreaProgress {
  const progress = { tileDone: 0, staleTileCount: 0, bytes: 0 };
  for (const level of inventory) {
    for (const { state, sizeBytes } of level) {
      if (state !== 'missing') progress.tileDone += 1;
      if (state === 'stale') progress.staleTileCount += 1;
      progress.bytes += sizeBytes;
    }
  }
  return progress;
}
