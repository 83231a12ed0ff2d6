import type { LatLon } from '@core/geo/types';
import { convertTileXToLon, convertTileYToLat } from '@core/tiles/mercator';
import type { TileCoordinate } from '@core/tiles/types';

import type { Point } from './grid';

/** The terrain is one map sheet that covers this tile and repeats in every other of its zoom. */
export const SHEET_TILE: TileCoordinate = { z: 9, x: 270, y: 181 };

export const SHEET_SIZE_CELLS = 1024;

/** Ground size of a cell at the center of `SHEET_TILE`, 46.3° N. */
export const CELL_SIZE_M = 52.7;

export function convertPointToLatLon([x, y]: Point): LatLon {
  return {
    lat: convertTileYToLat(SHEET_TILE.y + y / SHEET_SIZE_CELLS, SHEET_TILE.z),
    lon: convertTileXToLon(SHEET_TILE.x + x / SHEET_SIZE_CELLS, SHEET_TILE.z),
  };
}

/** Returns the repetition of `point` that is nearest to `origin`. */
export function unwrapPoint([x, y]: Point, [originX, originY]: Point): Point {
  return [
    x - SHEET_SIZE_CELLS * Math.round((x - originX) / SHEET_SIZE_CELLS),
    y - SHEET_SIZE_CELLS * Math.round((y - originY) / SHEET_SIZE_CELLS),
  ];
}

/** Returns the distance from `start` to the nearest repetition of `end`. */
export function computeDistanceCells(start: Point, end: Point): number {
  const [endX, endY] = unwrapPoint(end, start);
  return Math.sqrt((endX - start[0]) ** 2 + (endY - start[1]) ** 2);
}
