import fc from 'fast-check';

import { computeBearingDeg, computeDestination, computeDistanceM } from './sphere';

test('measures a quarter of the circumference from the equator to the pole', () => {
  expect(computeDistanceM({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(10_007_557, 0);
});

test('measures the shorter arc across the antimeridian', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('computes the bearing from the origin to %j', (end, expectedDeg) => {
  expect(computeBearingDeg({ lat: 0, lon: 0 }, end)).toBeCloseTo(expectedDeg);
});

test('computes a destination at the requested distance', () => {
  const position = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(position, fc.nat(359), fc.nat(500_000), (start, bearingDeg, distanceM) => {
      const destination = computeDestination(start, bearingDeg, distanceM);

      expect(computeDistanceM(start, destination)).toBeCloseTo(distanceM, 2);
    }),
  );
});
