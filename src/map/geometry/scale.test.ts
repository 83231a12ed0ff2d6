import { computeScale } from './scale';

test.each([
  [2, 'metric', { label: '100 m', width: 50 }],
  [3, 'metric', { label: '200 m', width: 67 }],
  [70, 'metric', { label: '5 km', width: 71 }],
  [2, 'imperial', { label: '500 ft', width: 76 }],
  [10, 'imperial', { label: '2,000 ft', width: 61 }],
  [30, 'imperial', { label: '1 mi', width: 54 }],
] as const)('at %d m per dp the %s scale is %j', (metersPerDp, units, expected) => {
  expect(computeScale(metersPerDp, 80, units)).toEqual(expected);
});
