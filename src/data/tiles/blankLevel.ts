import { isBlankTile } from '@core/tiles/tileImage';

import type { InventoryEntry } from './areaInventory';

/** Below 1, so that a few good tiles stored before a server fault cannot hide it. */
const BLANK_LEVEL_FRACTION = 0.9;

/** Fewer blank tiles next to the route can be a lake shore. */
const MIN_BLANK_RUN_COUNT = 10;

/**
 * Returns the blank tiles of `level` if they are a server fault, which is when the tiles next to
 * the route are blank. Blank tiles elsewhere are open water.
 */
export function findFaultyBlankEntries(level: InventoryEntry[]): InventoryEntry[] {
  const storedEntries = level.filter(({ state }) => state !== 'missing');
  const isFaulty = isBlankNearRoute(storedEntries) || endsInBlankRun(storedEntries);
  return isFaulty ? storedEntries.filter(isBlankEntry) : [];
}

function isBlankEntry({ sizeBytes }: InventoryEntry): boolean {
  return isBlankTile(sizeBytes);
}

function isBlankNearRoute(storedEntries: InventoryEntry[]): boolean {
  const nearEntries = storedEntries.filter(({ isNearRoute }) => isNearRoute);
  const blankCount = nearEntries.filter(isBlankEntry).length;
  return blankCount > 0 && blankCount >= nearEntries.length * BLANK_LEVEL_FRACTION;
}

/** Detects a fault that began after the level's last detailed tile, which may be another area's. */
function endsInBlankRun(storedEntries: InventoryEntry[]): boolean {
  const lastDetailedAtMs = storedEntries
    .filter((entry) => !isBlankEntry(entry))
    .reduce((latestMs, { modifiedAtMs }) => Math.max(latestMs, modifiedAtMs), -Infinity);
  const laterNearEntries = storedEntries.filter(
    ({ isNearRoute, modifiedAtMs }) => isNearRoute && modifiedAtMs > lastDetailedAtMs,
  );
  return laterNearEntries.length >= MIN_BLANK_RUN_COUNT;
}
