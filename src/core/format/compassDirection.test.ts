import { formatCompassDirection } from './compassDirection';

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'north-east'],
  [180, 'south'],
  [315, 'north-west'],
  [350, 'north'],
  [-90, 'west'],
])('formats %d° as %s', (bearingDeg, expectedDirection) => {
  expect(formatCompassDirection(bearingDeg)).toBe(expectedDirection);
});
