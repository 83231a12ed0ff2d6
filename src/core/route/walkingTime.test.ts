import { computeWalkingTimeMinutes } from './walkingTime';

test.each([
  { distanceM: 8000, ascentM: 900, expectedMinutes: 240 },
  { distanceM: 10_000, ascentM: 1200, expectedMinutes: 315 },
])(
  'gives the published $expectedMinutes min for $distanceM m with $ascentM m up',
  ({ expectedMinutes, ...totals }) => {
    expect(computeWalkingTimeMinutes({ ...totals, descentM: 0 })).toBe(expectedMinutes);
  },
);

test('adds descent at 500 m/h to the vertical time', () => {
  expect(computeWalkingTimeMinutes({ distanceM: 4000, ascentM: 300, descentM: 500 })).toBe(150);
});

test('halves the vertical time when it is the smaller', () => {
  expect(computeWalkingTimeMinutes({ distanceM: 16_000, ascentM: 300, descentM: 0 })).toBe(270);
});

test('uses the horizontal time alone without elevation', () => {
  expect(computeWalkingTimeMinutes({ distanceM: 6000, ascentM: null, descentM: null })).toBe(90);
});
