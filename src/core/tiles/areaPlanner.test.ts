import fc from 'fast-check';

import { createPoints, type Offset } from '@dev/testing/builders/points';

import { computeDestination } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { computeBoundingBox } from '../route/draft/boundingBox';
import { getTotalDistanceM, interpolatePosition } from '../route/routePoints';
import { runTaskSync } from '../task';
import { createAreaPlanner, DEFAULT_SELECTION } from './areaPlanner';
import { findExceededLimit, findLargestSelection } from './downloadLimits';
import { listLevelTiles } from './downloadOrder';
import { containsTile, countTiles, findTileAt, getTileKey, listTiles } from './tileRanges';
import type { AreaSelection } from './types';

const CORRIDOR: AreaSelection = { ...DEFAULT_SELECTION, shape: 'corridor' };

const coordinateArbitrary = fc.integer({ min: -8000, max: 8000 });
const offsetsArbitrary = fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
  minLength: 2,
  maxLength: 6,
});
const originArbitrary = fc.constantFrom(
  { lat: 46.5, lon: 8 },
  { lat: 68, lon: 18 },
  { lat: -16.8, lon: 179.99 },
);

function createPlanner(offsets: Offset[], origin?: LatLon) {
  const points = createPoints(offsets, origin);
  return createAreaPlanner(points, runTaskSync(computeBoundingBox(points)));
}

function createDiagonalPlanner(sideM: number, origin?: LatLon) {
  return createPlanner(
    [
      [0, 0],
      [sideM, sideM],
    ],
    origin,
  );
}

describe.each([DEFAULT_SELECTION, CORRIDOR])('$shape', (selection) => {
  test('contains every position within 1 km of the route at every zoom', () => {
    const probeArbitrary = fc.record({
      fraction: fc.double({ min: 0, max: 1, noNaN: true }),
      bearingDeg: fc.nat(359),
      distanceM: fc.constantFrom(0, 500, 999),
      z: fc.integer({ min: 10, max: 16 }),
    });
    fc.assert(
      fc.property(offsetsArbitrary, originArbitrary, probeArbitrary, (offsets, origin, probe) => {
        const points = createPoints(offsets, origin);
        const onRoute = interpolatePosition(points, probe.fraction * getTotalDistanceM(points));
        const position = computeDestination(onRoute, probe.bearingDeg, probe.distanceM);

        const ranges = createPlanner(offsets, origin).computeRanges({
          ...selection,
          minZoom: probe.z,
          maxZoom: probe.z,
        });

        expect(containsTile(ranges, findTileAt(position, probe.z))).toBe(true);
      }),
      { numRuns: 300 },
    );
  });

  test('lists no tile twice', () => {
    fc.assert(
      fc.property(offsetsArbitrary, originArbitrary, (offsets, origin) => {
        const tiles = listTiles(createPlanner(offsets, origin).computeRanges(selection));

        expect(new Set(tiles.map(getTileKey)).size).toBe(tiles.length);
      }),
    );
  });

  test('stays small across the antimeridian', () => {
    const planner = createDiagonalPlanner(3000, { lat: -16.8, lon: 179.99 });

    expect(countTiles(planner.computeRanges(selection))).toBeLessThan(250);
  });

  test('stays inside the tile grid beyond the edge of the projection', () => {
    const planner = createDiagonalPlanner(500, { lat: -88, lon: 0 });

    const tiles = listTiles(planner.computeRanges(selection));

    expect(tiles.length).toBeGreaterThan(0);
    expect(tiles.filter(({ z, x, y }) => Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z)).toEqual(
      [],
    );
  });

  test('surrounds a route of zero length', () => {
    const origin = { lat: 46.5, lon: 8 };

    const ranges = createDiagonalPlanner(0, origin).computeRanges(selection);

    expect(containsTile(ranges, findTileAt(computeDestination(origin, 0, 900), 16))).toBe(true);
  });
});

describe('corridor width', () => {
  const origin = { lat: 46.5, lon: 8 };
  const ranges = createDiagonalPlanner(10_000, origin).computeRanges(CORRIDOR);

  test('excludes terrain 2 km from the route at zoom 16', () => {
    expect(containsTile(ranges, findTileAt(computeDestination(origin, 315, 2000), 16))).toBe(false);
  });

  test('includes the neighboring tile where a tile is wider than 1 km', () => {
    const tile = findTileAt(origin, 10);

    expect(containsTile(ranges, { ...tile, x: tile.x - 1 })).toBe(true);
  });
});

describe('overview tiles', () => {
  function listOverviewTiles(sideM: number) {
    const ranges = createDiagonalPlanner(sideM).computeRanges(CORRIDOR);
    return listTiles(ranges.filter(({ z }) => z < CORRIDOR.minZoom));
  }

  test('a day hike needs none', () => {
    expect(listOverviewTiles(5000)).toEqual([]);
  });

  test('a trek gets a few, at the zooms that show all of it', () => {
    const tiles = listOverviewTiles(150_000);

    expect([...new Set(tiles.map(({ z }) => z))]).toEqual([6, 7, 8]);
    expect(tiles.length).toBeLessThanOrEqual(17);
  });
});

test('orders the tile under the route before a corner of the box', () => {
  const origin = { lat: 46.5, lon: 8 };
  const coverage = createDiagonalPlanner(5000, origin).computeCoverage(DEFAULT_SELECTION);
  const cornerTile = listTiles(coverage.ranges.filter(({ z }) => z === 16))[0];

  const keys = listLevelTiles(coverage, 16).map(({ tile }) => getTileKey(tile));

  const precedingKeys = keys.slice(0, keys.indexOf(getTileKey(cornerTile)));
  expect(precedingKeys).toContain(getTileKey(findTileAt(origin, 16)));
});

describe('limits', () => {
  test.each([
    { tileCount: 15_000, freeBytes: 60e6, expected: null },
    { tileCount: 15_001, freeBytes: 60e6, expected: 'tooLarge' },
    { tileCount: 100, freeBytes: 60e6 - 1, expected: 'insufficientSpace' },
    { tileCount: 100, freeBytes: null, expected: null },
  ])(
    '10 MB in $tileCount tiles with $freeBytes bytes free exceeds $expected',
    ({ tileCount, freeBytes, expected }) => {
      expect(findExceededLimit({ tileCount, sizeBytes: 10e6 }, freeBytes)).toBe(expected);
    },
  );

  test('reduces an oversized box to a corridor at the same zoom', () => {
    expect(findLargestSelection(createDiagonalPlanner(100_000), DEFAULT_SELECTION, null)).toEqual(
      CORRIDOR,
    );
  });

  test('lowers the zoom when the corridor is also too large', () => {
    const selection = findLargestSelection(createDiagonalPlanner(700_000), DEFAULT_SELECTION, null);

    expect(selection).toEqual({ ...CORRIDOR, maxZoom: 15 });
  });

  test('finds no selection when the space reserve is already used up', () => {
    expect(findLargestSelection(createDiagonalPlanner(1000), DEFAULT_SELECTION, 40e6)).toBeNull();
  });
});
