import sharp from 'sharp';

import { TILE_SIZE_PX } from './tileRenderer';

let plainTile: Promise<Uint8Array> | undefined;
let blankTile: Promise<Uint8Array> | undefined;

/** Returns the same patterned PNG for every tile: a few kB, so never mistaken for a blank one. */
export function renderPlainTile(): Promise<Uint8Array> {
  plainTile ??= sharp(createPatternPixels(), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 1 },
  })
    .png()
    .toBuffer();
  return plainTile;
}

/** Returns a single-color PNG, as OpenTopoMap does for open sea and during a fault. */
export function renderBlankTile(): Promise<Uint8Array> {
  blankTile ??= sharp({
    create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, background: 'white' },
  })
    .png({ palette: true, colors: 2, compressionLevel: 9 })
    .toBuffer();
  return blankTile;
}

function createPatternPixels(): Uint8Array {
  return Uint8Array.from({ length: TILE_SIZE_PX ** 2 }, (_, index) => {
    const radiusPx = Math.hypot(index % TILE_SIZE_PX, index / TILE_SIZE_PX);
    return radiusPx % 16 < 1 ? 180 : 235;
  });
}
