import { computeDistanceM } from '@core/geo/sphere';
import { convertLatToTileY, convertLonToTileX } from '@core/tiles/mercator';

import { LOOP_SAMPLE, NO_ELEVATION_SAMPLE, SAMPLE_ROUTES } from './sampleRoutes';
import type { SampleTrack } from './sampleTrack';
import sampleTracks from './sampleTracks.json';
import { createFakeServices } from '../fakes/fakeServices';
import { type Point, samplePoint, sampleSquare } from '../terrain/grid';
import { SHEET_SIZE_CELLS, SHEET_TILE } from '../terrain/sheet';
import { smoothLine } from '../terrain/smoothLine';
import { readTerrain } from '../terrain/terrainFiles';
import { seedRoute } from '../testing/drivers/importDriver';

const terrain = readTerrain();
const tracks: SampleTrack[] = sampleTracks;
const [loopTrack, outAndBackTrack] = tracks;

function listGridPoints({ lat, lon }: SampleTrack) {
  return lat.map((_, index): Point => [
    (convertLonToTileX(lon[index], SHEET_TILE.z) - SHEET_TILE.x) * SHEET_SIZE_CELLS,
    (convertLatToTileY(lat[index], SHEET_TILE.z) - SHEET_TILE.y) * SHEET_SIZE_CELLS,
  ]);
}

/** Even-odd rule. */
function isInsideRing([x, y]: Point, ring: Point[]) {
  let isInside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > y === end[1] > y) continue;
    const crossingX = start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}

test.each(SAMPLE_ROUTES)('$fileName imports under its title', async ({ title, createGpx }) => {
  const route = await seedRoute(createFakeServices(), createGpx());

  expect(route.name).toBe(title);
});

test('the loop imports 1,200 points with elevation', async () => {
  const route = await seedRoute(createFakeServices(), LOOP_SAMPLE.createGpx());

  expect(route).toMatchObject({ pointCount: 1200, hasElevation: true });
});

test('the sample without `ele` imports without elevation', async () => {
  const route = await seedRoute(createFakeServices(), NO_ELEVATION_SAMPLE.createGpx());

  expect(route.hasElevation).toBe(false);
});

test('the loop ends at its start', () => {
  const [start, end] = [0, 1199].map((index) => ({
    lat: loopTrack.lat[index],
    lon: loopTrack.lon[index],
  }));

  expect(computeDistanceM(start, end)).toBeLessThan(1);
});

test('the out-and-back turns within 10 m of the highest elevation around it', () => {
  const [x, y] = listGridPoints(outAndBackTrack)[(outAndBackTrack.lat.length - 1) / 2];

  const highestM = Math.max(...sampleSquare(terrain.elevation, [x - 10, y - 10], 1, 21));

  expect(highestM - samplePoint(terrain.elevation, [x, y])).toBeLessThan(10);
});

test.each(tracks.filter(({ ele }) => ele))('$title has the elevations of the terrain', (track) => {
  const expectedM = listGridPoints(track).map((point) => samplePoint(terrain.elevation, point));

  const errorsM = expectedM.map((elevationM, index) =>
    Math.abs(elevationM - (track.ele?.[index] ?? 0)),
  );

  expect(Math.max(...errorsM)).toBeLessThan(1);
});

test.each(tracks)('$title never enters a lake', (track) => {
  const shores = terrain.lines
    .filter(({ kind }) => kind === 'lake')
    .map(({ points }) => smoothLine(points));

  const submergedPoints = listGridPoints(track).filter((point) =>
    shores.some((ring) => isInsideRing(point, ring)),
  );

  expect(shores).not.toHaveLength(0);
  expect(submergedPoints).toEqual([]);
});
