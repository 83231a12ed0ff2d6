import sharp from 'sharp';

import type { TileCoordinate } from '@core/tiles/types';

import { renderTerrainTile } from './terrainTiles';

/** Returns the RGB values of one row or column of pixels. */
async function readPixelLine(tile: TileCoordinate, axis: 'row' | 'column', index: number) {
  const region =
    axis === 'row'
      ? { left: 0, top: index, width: 256, height: 1 }
      : { left: index, top: 0, width: 1, height: 256 };
  return sharp(await renderTerrainTile(tile))
    .extract(region)
    .raw()
    .toBuffer();
}

function sumDifferences(first: Uint8Array, second: Uint8Array) {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
}

test.each([
  { z: 0, x: 0, y: 0 },
  { z: 13, x: 4325, y: 2903 },
  { z: 17, x: 131_071, y: 131_071 },
])('renders $z/$x/$y as a detailed 256 px PNG', async (tile) => {
  const image = sharp(await renderTerrainTile(tile));

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
  expect((await image.stats()).entropy).toBeGreaterThan(2);
});

test.each([
  ['an edge inside the sheet', 'column', { z: 15, x: 17_301, y: 11_614 }, { x: 17_302 }],
  ['the south edge of the sheet', 'row', { z: 15, x: 17_301, y: 11_647 }, { y: 11_648 }],
  ['the antimeridian', 'column', { z: 15, x: 32_767, y: 20_010 }, { x: 0 }],
] as const)('shows no seam at %s', async (_, axis, tile, neighborPatch) => {
  const innerLine = await readPixelLine(tile, axis, 254);
  const edgeLine = await readPixelLine(tile, axis, 255);
  const neighborLine = await readPixelLine({ ...tile, ...neighborPatch }, axis, 0);

  expect(sumDifferences(edgeLine, neighborLine)).toBeLessThan(
    1.5 * sumDifferences(innerLine, edgeLine),
  );
});
