import sharp from 'sharp';

import type { TileCoordinate } from '@core/tiles/types';

import { TILE_SIZE_PX } from './tileRenderer';
import { drawContourLabels, drawLandmarks } from '../terrain/renderer/labels';
import { createLineRenderer } from '../terrain/renderer/lines';
import { renderRelief } from '../terrain/renderer/relief';
import { drawRock, drawTrees } from '../terrain/renderer/symbols';
import { createViewport } from '../terrain/renderer/viewport';
import { readTerrain } from '../terrain/terrainFiles';

const terrain = readTerrain();
const drawLines = createLineRenderer(terrain.lines);

/** Renders `tile` as a topographic map of the generated terrain. */
export function renderTerrainTile(tile: TileCoordinate): Promise<Uint8Array> {
  const viewport = createViewport(tile);
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
    ${drawTrees(terrain.elevation, viewport)}
    ${drawRock(terrain.elevation, viewport)}
    ${drawContourLabels(terrain, viewport)}
    ${drawLines(viewport)}
    ${drawLandmarks(terrain, viewport)}
  </svg>`;
  return sharp(renderRelief(terrain.elevation, viewport), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 },
  })
    .composite([{ input: Buffer.from(overlay) }])
    .removeAlpha()
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
}
