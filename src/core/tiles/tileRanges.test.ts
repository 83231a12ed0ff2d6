import fc from 'fast-check';

import {
  computeBoxRanges,
  computeRangeBounds,
  containsTile,
  countTiles,
  createTileLookup,
  findTileAt,
  listTiles,
} from './tileRanges';

const rangeArbitrary = fc
  .record({
    z: fc.integer({ min: 4, max: 5 }),
    minX: fc.nat(10),
    minY: fc.nat(10),
    width: fc.nat(5),
    height: fc.nat(5),
  })
  .map(({ z, minX, minY, width, height }) => ({
    z,
    minX,
    maxX: minX + width,
    minY,
    maxY: minY + height,
  }));

test('puts the northeast quadrant in tile 1/1/0', () => {
  expect(findTileAt({ lat: 45, lon: 90 }, 1)).toEqual({ z: 1, x: 1, y: 0 });
});

test.each([
  [90, 0],
  [-90, 2 ** 17 - 1],
])('clamps latitude %d to row %d', (lat, expectedY) => {
  expect(findTileAt({ lat, lon: 0 }, 17).y).toBe(expectedY);
});

test('finds the tile whose bounds contain the position', () => {
  const { z, x, y } = findTileAt({ lat: 46.5372, lon: 7.9626 }, 16);

  const [minLon, minLat, maxLon, maxLat] = computeRangeBounds({
    z,
    minX: x,
    maxX: x,
    minY: y,
    maxY: y,
  });

  expect([minLon < 7.9626, maxLon > 7.9626, minLat < 46.5372, maxLat > 46.5372]).not.toContain(
    false,
  );
});

test('splits a box at the antimeridian', () => {
  expect(computeBoxRanges([170, 1, 190, 2], 4)).toEqual([
    { z: 4, minX: 15, maxX: 15, minY: 7, maxY: 7 },
    { z: 4, minX: 0, maxX: 0, minY: 7, maxY: 7 },
  ]);
});

test('counts each tile of the whole world once, without listing them', () => {
  expect(countTiles(computeBoxRanges([-100, -90, 260, 90], 17))).toBe(4 ** 17);
});

test('lists as many tiles as it counts', () => {
  fc.assert(
    fc.property(fc.array(rangeArbitrary), (ranges) => {
      expect(listTiles(ranges)).toHaveLength(countTiles(ranges));
    }),
  );
});

test('the indexed lookup equals the linear search', () => {
  const tileArbitrary = fc.record({
    z: fc.integer({ min: 4, max: 5 }),
    x: fc.nat(15),
    y: fc.nat(15),
  });
  fc.assert(
    fc.property(fc.array(rangeArbitrary), tileArbitrary, (ranges, tile) => {
      expect(createTileLookup(ranges)(tile)).toBe(containsTile(ranges, tile));
    }),
  );
});
