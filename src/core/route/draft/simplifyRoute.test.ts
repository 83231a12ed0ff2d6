import { createPoints, type Offset } from '@dev/testing/builders/points';

import { runTaskSync } from '../../task';
import { getTotalDistanceM } from '../routePoints';
import { simplifyRoute } from './simplifyRoute';

/** Returns a line due north whose 1 m of jitter adds 41% to its length. */
function createJitteredOffsets(pointCount: number, startNorthM = 0) {
  return Array.from({ length: pointCount }, (_, index): Offset => [index % 2, startNorthM + index]);
}

test('leaves 50,000 points as they are', () => {
  const line = { points: createPoints(createJitteredOffsets(50_000)), gapIndices: [] };

  expect(runTaskSync(simplifyRoute(line))).toBe(line);
});

test('simplifies 50,001 points and keeps the distance of the full track', () => {
  const points = createPoints(createJitteredOffsets(50_001));

  const simplified = runTaskSync(simplifyRoute({ points, gapIndices: [] }));

  expect(simplified.points.lat.length).toBeLessThan(500);
  expect(getTotalDistanceM(simplified.points)).toBe(getTotalDistanceM(points));
});

test('keeps both ends of a gap', () => {
  const offsets = [...createJitteredOffsets(30_000), ...createJitteredOffsets(30_000, 30_999)];

  const { points, gapIndices } = runTaskSync(
    simplifyRoute({ points: createPoints(offsets), gapIndices: [29_999] }),
  );

  const gapLengthsM = gapIndices.map(
    (index) => points.cumDistM[index + 1] - points.cumDistM[index],
  );
  expect(gapLengthsM).toEqual([expect.closeTo(1000, 1)]);
});
