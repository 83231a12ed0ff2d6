import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { type MapFeatures, mapFeaturesSchema } from './features';
import { createGrid, type Grid } from './grid';
import { SHEET_SIZE_CELLS } from './sheet';

/** One little-endian int16 for each cell: its difference from the previous cell, in steps. */
const ELEVATION_PATH = join(__dirname, 'data/elevation.br');
const FEATURES_PATH = join(__dirname, 'data/features.json.br');
const ELEVATION_STEP_M = 0.5;

export interface Terrain extends MapFeatures {
  elevation: Grid;
}

export function readTerrain(): Terrain {
  const differences = brotliDecompressSync(readFileSync(ELEVATION_PATH));
  let stepCount = 0;
  const elevation = createGrid(SHEET_SIZE_CELLS, (x, y) => {
    stepCount += differences.readInt16LE(2 * (y * SHEET_SIZE_CELLS + x));
    return stepCount * ELEVATION_STEP_M;
  });
  const featuresJson = brotliDecompressSync(readFileSync(FEATURES_PATH)).toString();
  return { elevation, ...mapFeaturesSchema.parse(JSON.parse(featuresJson)) };
}

export function writeTerrain({ elevation, ...features }: Terrain): void {
  const differences = Buffer.alloc(2 * elevation.values.length);
  let previousStepCount = 0;
  elevation.values.forEach((elevationM, index) => {
    const stepCount = Math.round(elevationM / ELEVATION_STEP_M);
    differences.writeInt16LE(stepCount - previousStepCount, 2 * index);
    previousStepCount = stepCount;
  });
  writeFileSync(ELEVATION_PATH, brotliCompressSync(differences));
  writeFileSync(FEATURES_PATH, brotliCompressSync(JSON.stringify(features, roundNumber)));
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}
