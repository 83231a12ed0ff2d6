import fc from 'fast-check';

import {
  createPoints,
  createPosition,
  densifyOffsets,
  type Offset,
} from '@dev/testing/builders/points';

import { RADIANS_PER_DEGREE } from './angles';
import { createSegmentIndex } from './segmentIndex';
import { computeBearingDeg, computeDistanceM } from './sphere';
import type { LatLon } from './types';
import { getPosition } from '../route/routePoints';
import type { RoutePoints } from '../route/types';

/** The reference is built on great-circle bearings, so it differs slightly from the planar search. */
const RELATIVE_TOLERANCE = 0.001;
const ABSOLUTE_TOLERANCE_M = 0.05;

function computeSegmentDistanceM(start: LatLon, end: LatLon, position: LatLon): number {
  const startDistanceM = computeDistanceM(start, position);
  const angleRad =
    (computeBearingDeg(start, position) - computeBearingDeg(start, end)) * RADIANS_PER_DEGREE;
  const alongTrackM = startDistanceM * Math.cos(angleRad);
  return alongTrackM > 0 && alongTrackM < computeDistanceM(start, end)
    ? Math.abs(startDistanceM * Math.sin(angleRad))
    : Math.min(startDistanceM, computeDistanceM(end, position));
}

function computeSegmentDistancesM(points: RoutePoints, position: LatLon): number[] {
  return Array.from({ length: points.lat.length - 1 }, (_, index) =>
    computeSegmentDistanceM(getPosition(points, index), getPosition(points, index + 1), position),
  );
}

function createOffsetArbitrary(maxM: number): fc.Arbitrary<Offset> {
  const coordinateArbitrary = fc.integer({ min: -maxM, max: maxM });
  return fc.tuple(coordinateArbitrary, coordinateArbitrary);
}

/** Random walks with repeated points: in the Alps, in Svalbard and across the antimeridian. */
const queryArbitrary = fc
  .record({
    origin: fc.constantFrom({ lat: 46.5, lon: 8 }, { lat: 79, lon: 12 }, { lat: -17, lon: 180 }),
    steps: fc.array(fc.oneof(createOffsetArbitrary(150), createOffsetArbitrary(0)), {
      minLength: 1,
      maxLength: 700,
      size: 'max',
    }),
    offset: fc.oneof(createOffsetArbitrary(500), createOffsetArbitrary(50_000)),
  })
  .map(({ origin, steps, offset }) => {
    const offsets: Offset[] = [[0, 0]];
    steps.forEach(([eastM, northM], index) => {
      offsets.push([offsets[index][0] + eastM, offsets[index][1] + northM]);
    });
    return { points: createPoints(offsets, origin), position: createPosition(offset, origin) };
  });

test('findNearest equals brute force', () => {
  fc.assert(
    fc.property(queryArbitrary, ({ points, position }) => {
      const expectedM = Math.min(...computeSegmentDistancesM(points, position));

      const { crossTrackM } = createSegmentIndex(points).findNearest(position);

      const toleranceM = ABSOLUTE_TOLERANCE_M + RELATIVE_TOLERANCE * expectedM;
      expect(Math.abs(crossTrackM - expectedM)).toBeLessThan(toleranceM);
    }),
  );
});

test('findWithinRadius returns the same segments as brute force, in route order', () => {
  const radiusM = 300;
  fc.assert(
    fc.property(queryArbitrary, ({ points, position }) => {
      const distancesM = computeSegmentDistancesM(points, position);
      fc.pre(distancesM.every((distanceM) => Math.abs(distanceM - radiusM) > 0.5));

      const projections = createSegmentIndex(points).findWithinRadius(position, radiusM);

      const expectedIndices = [...distancesM.keys()].filter((index) => distancesM[index] < radiusM);
      expect(projections.map(({ nearestIndex }) => nearestIndex)).toEqual(expectedIndices);
    }),
  );
});

test('interpolates distanceAlongM within the nearest segment', () => {
  const points = createPoints(
    densifyOffsets(
      [
        [0, 0],
        [0, 1000],
      ],
      100,
    ),
  );

  const projection = createSegmentIndex(points).findNearest(createPosition([30, 425]));

  expect(projection.nearestIndex).toBe(4);
  expect(projection.distanceAlongM).toBeCloseTo(425);
});

test('measures to a route on the other side of the globe', () => {
  const points = createPoints(
    densifyOffsets(
      [
        [0, 0],
        [0, 1000],
      ],
      10,
    ),
  );
  const position = { lat: -41, lon: 174 };

  const { crossTrackM } = createSegmentIndex(points).findNearest(position);

  expect(crossTrackM).toBeCloseTo(computeDistanceM(position, getPosition(points, 0)), -4);
});
