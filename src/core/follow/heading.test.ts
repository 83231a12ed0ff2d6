import { createSessionDriver } from '@dev/testing/drivers/followSessionDriver';

import { getCourseDeg, shouldRedrawHeading, smoothHeading } from './heading';

test.each([
  [359, 1, 0],
  [350, 30, 10],
  [10, 330, 350],
  [90, 90.5, 90.5],
])('smoothHeading from %d° toward %d° gives %d°', (headingDeg, targetDeg, expectedDeg) => {
  expect(smoothHeading(headingDeg, targetDeg)).toBe(expectedDeg);
});

test.each([
  [90, 95, false],
  [90, 95.1, true],
  [358, 2, false],
  [358, 4, true],
  [null, 0, true],
  [0, null, true],
  [null, null, false],
])('shouldRedrawHeading from %p to %p is %p', (drawnDeg, nextDeg, expected) => {
  expect(shouldRedrawHeading(drawnDeg, nextDeg)).toBe(expected);
});

describe('getCourseDeg', () => {
  test.each([
    [0.6, 120],
    [0.5, null],
    [null, null],
  ])('at a speedMps of %p returns %p', (speedMps, expectedDeg) => {
    const driver = createSessionDriver();

    driver.sendFixes([0], { headingDeg: 120, speedMps });

    expect(getCourseDeg(driver.session)).toBe(expectedDeg);
  });

  test('returns null once the fix is stale', () => {
    const driver = createSessionDriver();
    driver.sendFixes([0], { headingDeg: 120, speedMps: 1 });

    driver.advanceClock(30_000);

    expect(getCourseDeg(driver.session)).toBeNull();
  });
});
