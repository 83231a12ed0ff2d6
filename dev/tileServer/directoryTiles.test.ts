import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { createDirectoryRenderer } from './directoryTiles';
import { renderPlainTile } from './plainTiles';

/** White, with a red north-east quadrant. */
const STORED_TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="white"/><rect x="128" width="128" height="128" fill="red"/>
</svg>`;

const directory = mkdtempSync(join(tmpdir(), 'handrail-tiles-'));
const renderTile = createDirectoryRenderer(directory, renderPlainTile);

beforeAll(async () => {
  mkdirSync(join(directory, '10/5'), { recursive: true });
  await sharp(Buffer.from(STORED_TILE_SVG)).toFile(join(directory, '10/5/7.png'));
});

afterAll(() => rmSync(directory, { recursive: true }));

test('returns a stored tile unchanged', async () => {
  const png = await renderTile({ z: 10, x: 5, y: 7 });

  expect(png).toEqual(readFileSync(join(directory, '10/5/7.png')));
});

test('enlarges the matching quadrant of an ancestor', async () => {
  const png = await renderTile({ z: 11, x: 11, y: 14 });

  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  expect(pixels.equals(Buffer.alloc(3 * 256 * 256, 'ff0000', 'hex'))).toBe(true);
});

test('falls back for a tile with no stored ancestor', async () => {
  expect(await renderTile({ z: 11, x: 12, y: 14 })).toBe(await renderPlainTile());
});

test('falls back when the nearest ancestor is five zoom levels up', async () => {
  expect(await renderTile({ z: 15, x: 5 * 32, y: 7 * 32 })).toBe(await renderPlainTile());
});

test('throws for a directory that does not exist', () => {
  expect(() => createDirectoryRenderer(join(directory, 'missing'), renderPlainTile)).toThrow(
    'tileDirectory does not exist',
  );
});
