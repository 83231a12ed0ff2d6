import sharp from 'sharp';

import type { TileCoordinate } from '@core/tiles/types';

import { TILE_SIZE_PX } from './tileRenderer';
import type { TileServerOptions } from './tileServer';
import { drawContourLabels, drawLandmarks } from '../terrain/renderer/labels';
import { createLineRenderer } from '../terrain/renderer/lines';
import { renderRelief } from '../terrain/renderer/relief';
import { sampleSurface } from '../terrain/renderer/surface';
import { drawRock, drawTrees } from '../terrain/renderer/symbols';
import { createViewport, type Viewport } from '../terrain/renderer/viewport';
import { readTerrain } from '../terrain/terrainFiles';

/** About 100 MB. */
const MAX_CACHED_TILE_COUNT = 2500;

const terrain = readTerrain();
const drawLines = createLineRenderer(terrain.lines);
const cachedTiles = new Map<string, Uint8Array>();

/** Serves the tiles under `TILE_DIRECTORY`, if it is set, and the generated terrain elsewhere. */
export const TERRAIN_SERVER_OPTIONS: TileServerOptions = {
  renderTile: renderTerrainTile,
  tileDirectory: process.env.TILE_DIRECTORY,
};

/** Renders `tile` as a topographic map of the generated terrain. */
export async function renderTerrainTile(tile: TileCoordinate): Promise<Uint8Array> {
  const viewport = createViewport(tile);
  const cacheKey = JSON.stringify(viewport);
  const png = cachedTiles.get(cacheKey) ?? (await renderViewport(viewport));
  if (cachedTiles.size >= MAX_CACHED_TILE_COUNT) cachedTiles.clear();
  cachedTiles.set(cacheKey, png);
  return png;
}

function renderViewport(viewport: Viewport): Promise<Uint8Array> {
  const surface = sampleSurface(terrain.elevation, viewport);
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
    ${drawTrees(surface, viewport)}
    ${drawRock(surface, viewport)}
    ${drawContourLabels(terrain, viewport)}
    ${drawLines(viewport)}
    ${drawLandmarks(terrain, viewport)}
  </svg>`;
  return sharp(renderRelief(surface, viewport), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 },
  })
    .composite([{ input: Buffer.from(overlay) }])
    .removeAlpha()
    .png({ compressionLevel: 3 })
    .toBuffer();
}
