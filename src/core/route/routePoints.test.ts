import { createPoints, createPosition } from '@dev/testing/builders/points';

import { getPosition, interpolatePosition } from './routePoints';
import { computeDistanceM } from '../geo/sphere';

test('interpolates within a segment', () => {
  const points = createPoints([
    [0, 0],
    [0, 100],
    [0, 300],
  ]);

  expect(computeDistanceM(interpolatePosition(points, 150), createPosition([0, 150]))).toBeCloseTo(
    0,
  );
});

test('clamps a distance beyond the end to the last point', () => {
  const points = createPoints([
    [0, 0],
    [0, 100],
  ]);

  expect(interpolatePosition(points, 500)).toEqual(getPosition(points, 1));
});

test('returns the only position of a zero-length route', () => {
  const points = createPoints([
    [0, 0],
    [0, 0],
  ]);

  expect(interpolatePosition(points, 0)).toEqual(getPosition(points, 0));
});

test('interpolates across the antimeridian', () => {
  const points = createPoints(
    [
      [-100, 0],
      [100, 0],
    ],
    { lat: 0, lon: 180 },
  );

  expect(Math.abs(interpolatePosition(points, 100).lon)).toBeCloseTo(180, 6);
});
