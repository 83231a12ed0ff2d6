import fc from 'fast-check';

import { createSegmentIndex } from '@core/geo/segmentIndex';
import { getPosition } from '@core/route/routePoints';
import { densifyOffsets, type Offset } from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';

import { thinRoute } from './thinning';

function createWalk(steps: [lengthM: number, turnRad: number][]): Offset[] {
  const offsets: Offset[] = [[0, 0]];
  let headingRad = 0;
  for (const [lengthM, turnRad] of steps) {
    const [eastM, northM] = offsets[offsets.length - 1];
    headingRad += turnRad;
    offsets.push([eastM + lengthM * Math.sin(headingRad), northM + lengthM * Math.cos(headingRad)]);
  }
  return offsets;
}

test('keeps every point within 2 m of the thinned line', () => {
  const step = fc.tuple(
    fc.integer({ min: 0, max: 12 }),
    fc.double({ min: -3, max: 3, noNaN: true }),
  );

  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 200 }), (steps) => {
      const model = createModel(createWalk(steps));

      const segmentIndex = createSegmentIndex(thinRoute(model).points);

      const deviationsM = Array.from(
        model.points.lat,
        (_, index) => segmentIndex.findNearest(getPosition(model.points, index)).crossTrackM,
      );
      expect(Math.max(...deviationsM)).toBeLessThanOrEqual(2);
    }),
  );
});

test('keeps a point about every 100 m of a straight recording', () => {
  const model = createModel(
    densifyOffsets(
      [
        [0, 0],
        [0, 990],
      ],
      3,
    ),
  );

  expect(thinRoute(model).points.lat).toHaveLength(11);
});

test('keeps a gap at the same distances', () => {
  const offsets: Offset[] = [
    ...densifyOffsets(
      [
        [0, 0],
        [0, 50],
      ],
      1,
    ),
    [0, 850],
    [0, 851],
    [0, 852],
  ];

  const { gapIndices, points } = thinRoute(createModel(offsets, { gapIndices: [50] }));

  expect(points.cumDistM[gapIndices[0]]).toBeCloseTo(50);
  expect(points.cumDistM[gapIndices[0] + 1]).toBeCloseTo(850);
});
