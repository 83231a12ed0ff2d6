import { assert, integer, property } from 'fast-check';

import { createAxisTicks } from './axisTicks';
import { DISTANCE_UNITS, LENGTH_UNITS } from '../format/measurements';

function listLabels(...parameters: Parameters<typeof createAxisTicks>) {
  return createAxisTicks(...parameters).map(({ label }) => label);
}

test('steps in round kilometers', () => {
  expect(listLabels([0, 19_900], DISTANCE_UNITS.metric, 6)).toEqual(['0', '5', '10', '15']);
});

test('steps in round feet rather than converted meters', () => {
  expect(listLabels([270, 1005], LENGTH_UNITS.imperial, 4)).toEqual(['1,000', '2,000', '3,000']);
});

test('adds decimals for a step under one unit', () => {
  expect(listLabels([0, 700], DISTANCE_UNITS.metric, 6)).toEqual(['0', '0.2', '0.4', '0.6']);
});

test('labels elevations below sea level', () => {
  expect(listLabels([-430, 50], LENGTH_UNITS.metric, 4)).toEqual(['−400', '−200', '0']);
});

test('gives two to six ticks for five steps', () => {
  assert(
    property(integer({ min: -500, max: 8000 }), integer({ min: 1, max: 9000 }), (minM, spanM) => {
      const ticks = createAxisTicks([minM, minM + spanM], LENGTH_UNITS.metric, 5);

      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
  );
});
