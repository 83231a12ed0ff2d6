import type { TileCoordinate } from '@core/tiles/types';

import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import type { Point } from '../grid';
import { hashCoordinates } from '../random';
import { SHEET_SIZE_CELLS, SHEET_TILE } from '../sheet';

/** The part of the sheet that one tile shows. */
export interface Viewport {
  /** Zoom that selects the level of detail. */
  zoom: number;
  /** North-west corner. */
  origin: Point;
  cellsPerPixel: number;
}

export function createViewport({ z, x, y }: TileCoordinate): Viewport {
  // A sheet smaller than one tile would repeat visibly, so lower zooms keep a fixed scale.
  const tilesPerSheet = z < SHEET_TILE.z ? 2 : 2 ** (z - SHEET_TILE.z);
  const tileSizeCells = SHEET_SIZE_CELLS / tilesPerSheet;
  return {
    zoom: z,
    origin: [(x % tilesPerSheet) * tileSizeCells, (y % tilesPerSheet) * tileSizeCells],
    cellsPerPixel: tileSizeCells / TILE_SIZE_PX,
  };
}

export function convertPointToPixel({ origin, cellsPerPixel }: Viewport, [x, y]: Point): Point {
  return [(x - origin[0]) / cellsPerPixel, (y - origin[1]) / cellsPerPixel];
}

/**
 * Returns one random point in each square of `spacingPx`, a power of two, in and around the tile.
 * Neighboring tiles get the same points, so a symbol on their shared edge is drawn whole.
 */
export function scatterPoints(
  { zoom, origin, cellsPerPixel }: Viewport,
  spacingPx: number,
  jitterFraction: number,
): Point[] {
  const spacingCells = spacingPx * cellsPerPixel;
  const wrapMask = SHEET_SIZE_CELLS / spacingCells - 1;
  const squareCount = TILE_SIZE_PX / spacingPx + 2;
  return Array.from({ length: squareCount ** 2 }, (_, index) => {
    const column = origin[0] / spacingCells - 1 + (index % squareCount);
    const row = origin[1] / spacingCells - 1 + Math.floor(index / squareCount);
    const jitterX = hashCoordinates(column & wrapMask, row & wrapMask, zoom);
    const jitterY = hashCoordinates(column & wrapMask, row & wrapMask, -zoom);
    return [
      (column + jitterFraction * jitterX) * spacingCells,
      (row + jitterFraction * jitterY) * spacingCells,
    ];
  });
}
