import {
  formatDecimalDegrees,
  formatDegreesMinutesSeconds,
  formatSignedDegrees,
} from './coordinates';

test('formats decimal degrees with five decimals', () => {
  expect(formatDecimalDegrees({ lat: 46.547123, lon: 7.9 })).toEqual({
    lat: '46.54712° N',
    lon: '7.90000° E',
  });
});

test('replaces a minus sign with S or W', () => {
  expect(formatDecimalDegrees({ lat: -50.9, lon: -73.4 })).toEqual({
    lat: '50.90000° S',
    lon: '73.40000° W',
  });
});

test('pads minutes and seconds to two digits', () => {
  expect(formatDegreesMinutesSeconds({ lat: 46.54712, lon: -7.0675 })).toEqual({
    lat: '46° 32′ 49.6″ N',
    lon: '7° 04′ 03.0″ W',
  });
});

test('carries rounded seconds into the degrees', () => {
  expect(formatDegreesMinutesSeconds({ lat: 46.999999, lon: 0 }).lat).toBe('47° 00′ 00.0″ N');
});

test('keeps an ASCII minus sign in the form for map apps', () => {
  expect(formatSignedDegrees({ lat: -36.731, lon: 146.96012 })).toBe('-36.73100, 146.96012');
});
