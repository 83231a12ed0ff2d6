import { createTileLookup, listTiles } from './tileRanges';
import type { TileCoordinate, TileCoverage } from './types';

interface PlannedTile {
  tile: TileCoordinate;
  isNearRoute: boolean;
}

/** Returns the tiles of zoom `z` in download order: those next to the route first. */
export function listLevelTiles({ ranges, priorityRanges }: TileCoverage, z: number): PlannedTile[] {
  const hasPriority = createTileLookup(priorityRanges.filter((range) => range.z === z));
  const nearTiles: PlannedTile[] = [];
  const otherTiles: PlannedTile[] = [];
  for (const tile of listTiles(ranges.filter((range) => range.z === z))) {
    const isNearRoute = hasPriority(tile);
    (isNearRoute ? nearTiles : otherTiles).push({ tile, isNearRoute });
  }
  return nearTiles.concat(otherTiles);
}
