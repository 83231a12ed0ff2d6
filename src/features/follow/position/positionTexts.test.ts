import type { Fix } from '@core/follow/fix';
import { joinMeasurement } from '@core/format/measurements';

import { formatAge, formatPositionMessage } from './positionTexts';

const FIX: Fix = {
  lat: -36.75,
  lon: 146.96,
  accuracyM: 6,
  altM: 1205,
  headingDeg: null,
  speedMps: null,
  time: new Date(2027, 0, 8, 14, 5).getTime(),
};

test('puts the time, both notations, altitude and accuracy in the message', () => {
  expect(formatPositionMessage(FIX, 'metric').split('\n')).toEqual([
    'My position at 14:05',
    '-36.75000, 146.96000',
    '36° 45′ 00.0″ S, 146° 57′ 36.0″ E',
    'Altitude 1,205 m',
    'Accuracy ±6 m',
  ]);
});

test('omits an unknown altitude and accuracy from the message', () => {
  const message = formatPositionMessage({ ...FIX, altM: null, accuracyM: Infinity }, 'metric');

  expect(message).toMatch(/″ E$/);
});

test.each([
  [-2000, '0 s ago'],
  [59_999, '59 s ago'],
  [60_000, '1 min ago'],
])('formats an ageMs of %d as %s', (ageMs, expectedText) => {
  expect(joinMeasurement(formatAge(ageMs))).toBe(expectedText);
});
