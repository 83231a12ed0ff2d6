import { createPosition } from '@dev/testing/builders/points';

import { chooseTransitionMs } from './transition';

const VIEWPORT = { center: createPosition([0, 0]), zoom: 15, bearingDeg: 0 };

test('jumps for one second of walking', () => {
  expect(chooseTransitionMs(VIEWPORT, { ...VIEWPORT, center: createPosition([0, 1.5]) })).toBe(0);
});

test.each([
  ['a long pan', { center: createPosition([0, 200]) }],
  ['a turn', { bearingDeg: 6 }],
  ['a zoom', { zoom: 12 }],
])('animates %s', (_, change) => {
  expect(chooseTransitionMs(VIEWPORT, { ...VIEWPORT, ...change })).toBeGreaterThan(0);
});
