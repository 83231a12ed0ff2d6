import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import type { TileCoordinate } from '@core/tiles/types';

import { TILE_SIZE_PX, type TileRenderer } from './tileRenderer';

/** Beyond this many zoom levels, an enlarged ancestor is a blur of 8 × 8 pixels or fewer. */
const MAX_ANCESTOR_DEPTH = 4;

/** Serves `directory`/z/x/y.png, then its nearest ancestor enlarged, then `renderFallbackTile`. */
export function createDirectoryRenderer(
  directory: string,
  renderFallbackTile: TileRenderer,
): TileRenderer {
  if (!existsSync(directory)) throw new Error(`tileDirectory does not exist: ${directory}`);

  return (tile) => {
    for (let depth = 0; depth <= Math.min(tile.z, MAX_ANCESTOR_DEPTH); depth += 1) {
      const path = join(directory, `${tile.z - depth}/${tile.x >> depth}/${tile.y >> depth}.png`);
      if (!existsSync(path)) continue;
      return depth === 0 ? readFile(path) : enlargeAncestor(path, tile, depth);
    }
    return renderFallbackTile(tile);
  };
}

function enlargeAncestor(path: string, tile: TileCoordinate, depth: number): Promise<Uint8Array> {
  const scale = 2 ** depth;
  const sizePx = TILE_SIZE_PX / scale;
  return sharp(path)
    .extract({
      left: (tile.x % scale) * sizePx,
      top: (tile.y % scale) * sizePx,
      width: sizePx,
      height: sizePx,
    })
    .resize(TILE_SIZE_PX, TILE_SIZE_PX)
    .png()
    .toBuffer();
}
