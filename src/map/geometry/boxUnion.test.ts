import fc from 'fast-check';

import type { BoundingBox } from '@core/geo/types';

import { computeBoxUnion } from './boxUnion';

function countBoxesAt(boxes: BoundingBox[], lon: number, lat: number) {
  return boxes.filter(
    ([west, south, east, north]) => west < lon && lon < east && south < lat && lat < north,
  ).length;
}

function measureOutlineDeg(boxes: BoundingBox[]) {
  return computeBoxUnion(boxes).outlineSegments.reduce(
    (lengthDeg, [start, end]) => lengthDeg + Math.hypot(end[0] - start[0], end[1] - start[1]),
    0,
  );
}

test('masks every point outside the boxes exactly once, and none inside', () => {
  const coordinate = fc.integer({ min: 0, max: 9 });
  const extent = fc.integer({ min: 1, max: 4 });
  const box = fc
    .tuple(coordinate, coordinate, extent, extent)
    .map(([west, south, width, height]): BoundingBox => [
      west,
      south,
      west + width,
      south + height,
    ]);

  fc.assert(
    fc.property(fc.array(box, { minLength: 1 }), coordinate, coordinate, (boxes, lon, lat) => {
      const expectedCount = countBoxesAt(boxes, lon + 0.5, lat + 0.5) > 0 ? 0 : 1;

      const { outsideBoxes } = computeBoxUnion(boxes);

      expect(countBoxesAt(outsideBoxes, lon + 0.5, lat + 0.5)).toBe(expectedCount);
    }),
  );
});

test('outlines no edge that two boxes share', () => {
  expect(
    measureOutlineDeg([
      [0, 0, 2, 1],
      [1, 1, 3, 2],
    ]),
  ).toBe(10);
});

test('joins boxes on the two sides of the antimeridian', () => {
  expect(
    measureOutlineDeg([
      [179, 0, 180, 1],
      [-180, 0, -179, 1],
    ]),
  ).toBe(6);
});
