import { computeBoxRanges, countTiles, findTileAt, listTiles } from './tileRanges';
import type { TileCoordinate } from './types';
import type { BoundingBox } from '../geo/types';

/** More than the largest tablet shows. A larger count means that `bbox` and `z` do not match. */
const MAX_VIEW_TILE_COUNT = 200;

/** Returns the tiles of a map view, nearest to its center first. */
export function listViewTiles(bbox: BoundingBox, z: number): TileCoordinate[] {
  const ranges = computeBoxRanges(bbox, z);
  if (countTiles(ranges) > MAX_VIEW_TILE_COUNT) return [];

  const [minLon, minLat, maxLon, maxLat] = bbox;
  const center = findTileAt({ lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 }, z);
  const computeOffset = ({ x, y }: TileCoordinate): number =>
    Math.hypot(x - center.x, y - center.y);
  return listTiles(ranges).sort((first, second) => computeOffset(first) - computeOffset(second));
}
