import {
  convertLatToTileY,
  convertLonToTileX,
  convertTileXToLon,
  convertTileYToLat,
} from './mercator';
import type { TileCoordinate, TileRange } from './types';
import type { BoundingBox, LatLon } from '../geo/types';
import { computeModulo } from '../math';

export type TilePredicate = (tile: TileCoordinate) => boolean;

/** Returns `z/x/y`. */
export function getTileKey({ z, x, y }: TileCoordinate): string {
  return `${z}/${x}/${y}`;
}

export function findTileAt({ lat, lon }: LatLon, z: number): TileCoordinate {
  return {
    z,
    x: computeModulo(Math.floor(convertLonToTileX(lon, z)), 2 ** z),
    y: Math.floor(convertLatToTileY(lat, z)),
  };
}

/** Returns the tiles that `bbox` touches: one range, or two if it crosses the antimeridian. */
export function computeBoxRanges(bbox: BoundingBox, z: number): TileRange[] {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const columnCount = 2 ** z;
  const westX = Math.floor(convertLonToTileX(minLon, z));
  const eastX = Math.floor(convertLonToTileX(maxLon, z));
  const minX = computeModulo(westX, columnCount);
  const maxX = minX + Math.min(eastX - westX, columnCount - 1);
  const minY = Math.floor(convertLatToTileY(maxLat, z));
  const maxY = Math.floor(convertLatToTileY(minLat, z));

  if (maxX < columnCount) return [{ z, minX, maxX, minY, maxY }];
  return [
    { z, minX, maxX: columnCount - 1, minY, maxY },
    { z, minX: 0, maxX: maxX - columnCount, minY, maxY },
  ];
}

export function computeRangeBounds({ z, minX, maxX, minY, maxY }: TileRange): BoundingBox {
  return [
    convertTileXToLon(minX, z),
    convertTileYToLat(maxY + 1, z),
    convertTileXToLon(maxX + 1, z),
    convertTileYToLat(minY, z),
  ];
}

export function listRangeZooms(ranges: TileRange[]): number[] {
  return [...new Set(ranges.map(({ z }) => z))];
}

export function countTiles(ranges: TileRange[]): number {
  let tileCount = 0;
  for (const { minX, maxX, minY, maxY } of ranges) {
    tileCount += (maxX - minX + 1) * (maxY - minY + 1);
  }
  return tileCount;
}

/** Allocates one object for each tile: check `countTiles` first. */
export function listTiles(ranges: TileRange[]): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function containsTile(ranges: TileRange[], { z, x, y }: TileCoordinate): boolean {
  return ranges.some(
    (range) =>
      range.z === z && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY,
  );
}

/** Equivalent to `containsTile`, with `ranges` indexed by column for repeated queries. */
export function createTileLookup(ranges: TileRange[]): TilePredicate {
  // 2^z + x is unique across zooms, because x is less than 2^z.
  const rangesByColumn = new Map<number, TileRange[]>();
  for (const range of ranges) {
    for (let x = range.minX; x <= range.maxX; x += 1) {
      const columnKey = 2 ** range.z + x;
      const columnRanges = rangesByColumn.get(columnKey) ?? [];
      columnRanges.push(range);
      rangesByColumn.set(columnKey, columnRanges);
    }
  }
  return (tile) => containsTile(rangesByColumn.get(2 ** tile.z + tile.x) ?? [], tile);
}
