import { createTileLookup, listTiles } from './tileRanges';
import type { TileCoordinate, TileCoverage } from './types';

/** Returns one array for each zoom level, lowest first. Tiles next to the route lead each level. */
export function listDownloadLevels({ ranges, priorityRanges }: TileCoverage): TileCoordinate[][] {
  const hasPriority = createTileLookup(priorityRanges);
  const zooms = [...new Set(ranges.map((range) => range.z))];

  return zooms.map((z) => {
    const priorityTiles: TileCoordinate[] = [];
    const otherTiles: TileCoordinate[] = [];
    for (const tile of listTiles(ranges.filter((range) => range.z === z))) {
      (hasPriority(tile) ? priorityTiles : otherTiles).push(tile);
    }
    return priorityTiles.concat(otherTiles);
  });
}
