import { createProfile } from '@dev/testing/builders/routes';

import { createChartScale } from './chartScale';

const SIZE = { width: 300, height: 100 };

test('puts the summit at the top of the plot', () => {
  const scale = createChartScale(createProfile([0, 500], [3000, 1500]), SIZE);

  expect(scale.getY(1500)).toBeCloseTo(0);
});

test('keeps a rise of 10 m within a tenth of the height', () => {
  const scale = createChartScale(createProfile([0, 20], [3000, 30]), SIZE);

  expect(scale.getY(20) - scale.getY(30)).toBeLessThan(10);
});

test.each([
  [-20, 0],
  [100, 1000],
  [350, 3000],
])('maps an x of %d to %d m along the route', (x, expectedDistanceM) => {
  const scale = createChartScale(createProfile([0, 500], [3000, 1500]), SIZE);

  expect(scale.getDistanceM(x)).toBeCloseTo(expectedDistanceM);
});
