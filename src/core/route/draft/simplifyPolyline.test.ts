import fc from 'fast-check';

import { createPoints, type Offset } from '@dev/testing/builders/points';

import { simplifyPolyline } from './simplifyPolyline';
import { clamp } from '../../math';

const TOLERANCE_M = 2;

function computeSegmentDistanceM([x, y]: Offset, [startX, startY]: Offset, [endX, endY]: Offset) {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const dotProduct = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = clamp(dotProduct / (deltaX ** 2 + deltaY ** 2) || 0, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function computeMaxDeviationM(offsets: Offset[], keptIndices: number[]) {
  const deviationsM = keptIndices.slice(1).flatMap((endIndex, index) => {
    const startIndex = keptIndices[index];
    return offsets
      .slice(startIndex, endIndex)
      .map((offset) => computeSegmentDistanceM(offset, offsets[startIndex], offsets[endIndex]));
  });
  return Math.max(...deviationsM);
}

function accumulateSteps(steps: [number, number][]) {
  const offsets: Offset[] = [[0, 0]];
  steps.forEach(([eastM, northM], index) => {
    offsets.push([offsets[index][0] + eastM, offsets[index][1] + northM]);
  });
  return offsets;
}

test.each([
  ['in the Alps', { lat: 46.5, lon: 8 }],
  ['in Svalbard', { lat: 79, lon: 12 }],
  ['across the antimeridian', { lat: -16.8, lon: 180 }],
])('keeps every point of a random walk %s within the tolerance', (_description, origin) => {
  const stepArbitrary = fc.integer({ min: -4, max: 4 });
  const walkArbitrary = fc
    .array(fc.tuple(stepArbitrary, stepArbitrary), { minLength: 1, maxLength: 700, size: 'max' })
    .map(accumulateSteps);

  fc.assert(
    fc.property(walkArbitrary, (offsets) => {
      const keptIndices = simplifyPolyline(createPoints(offsets, origin), TOLERANCE_M);

      expect([keptIndices[0], keptIndices.at(-1)]).toEqual([0, offsets.length - 1]);
      expect(computeMaxDeviationM(offsets, keptIndices)).toBeLessThan(TOLERANCE_M + 0.001);
    }),
  );
});

test('reduces a straight line across the antimeridian to its ends', () => {
  const offsets = Array.from({ length: 100 }, (_, index): Offset => [index * 10 - 500, 0]);

  expect(simplifyPolyline(createPoints(offsets, { lat: 0, lon: 180 }), TOLERANCE_M)).toEqual([
    0, 99,
  ]);
});

test('keeps the turning point of an out-and-back', () => {
  const points = createPoints([0, 50, 100, 50, 10].map((northM) => [0, northM]));

  expect(simplifyPolyline(points, TOLERANCE_M)).toEqual([0, 2, 4]);
});

test('keeps every corner of a 200,000-point zigzag', () => {
  const offsets = Array.from({ length: 200_000 }, (_, index): Offset => [
    index * 10,
    (index % 2) * 10,
  ]);

  expect(simplifyPolyline(createPoints(offsets), TOLERANCE_M)).toHaveLength(200_000);
});
