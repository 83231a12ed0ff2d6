import {
  formatByteSize,
  formatDistance,
  formatLength,
  formatProximity,
  joinMeasurement,
} from './measurements';

test.each([
  [19_940, 'metric', '19.9 km'],
  [99_960, 'metric', '100 km'],
  [4_265_000, 'metric', '4,265 km'],
  [42_195, 'imperial', '26.2 mi'],
] as const)('formats a distance of %i m in %s units', (distanceM, units, expected) => {
  expect(joinMeasurement(formatDistance(distanceM, units))).toBe(expected);
});

test('converts the height of Everest to its published value in feet', () => {
  expect(formatLength(8848.86, 'imperial')).toEqual({ value: '29,032', unit: 'ft' });
});

test.each([
  [85, 'metric', '85 m'],
  [999.6, 'metric', '1.0 km'],
  [85, 'imperial', '279 ft'],
  [400, 'imperial', '0.2 mi'],
] as const)('formats a proximity of %d m in %s units', (distanceM, units, expected) => {
  expect(joinMeasurement(formatProximity(distanceM, units))).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [999_600, '1.0 MB'],
  [61_400_000, '61.4 MB'],
  [41_000_000_000, '41.0 GB'],
])('formats a size of %i bytes', (sizeBytes, expected) => {
  expect(joinMeasurement(formatByteSize(sizeBytes))).toBe(expected);
});
