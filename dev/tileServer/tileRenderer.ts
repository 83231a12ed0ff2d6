import type { TileCoordinate } from '@core/tiles/types';

export const TILE_SIZE_PX = 256;

/** Returns the PNG of `tile`, `TILE_SIZE_PX` on each side. */
export type TileRenderer = (tile: TileCoordinate) => Promise<Uint8Array>;
