import { createPoints } from '@dev/testing/builders/points';

import { decodePointsFile, encodePointsFile } from './pointsFile';
import type { RouteGeometry } from './types';

const GEOMETRY: RouteGeometry = {
  points: createPoints([
    [0, 0, 1200.5],
    [10, 20],
  ]),
  waypoints: [{ lat: 46.5, lon: 8, name: 'Hütte 🥾', ele: null }],
};

test('decodes what it encoded, missing elevations included', () => {
  expect(decodePointsFile(encodePointsFile(GEOMETRY))).toEqual(GEOMETRY);
});

test('decodes bytes at an unaligned offset of their buffer', () => {
  const unalignedBytes = Uint8Array.of(0, ...encodePointsFile(GEOMETRY)).subarray(1);

  expect(decodePointsFile(unalignedBytes)).toEqual(GEOMETRY);
});

test('throws on every truncation', () => {
  const bytes = encodePointsFile(GEOMETRY);

  for (const length of bytes.keys()) {
    expect(() => decodePointsFile(bytes.subarray(0, length))).toThrow();
  }
});

test('throws on another format version', () => {
  const bytes = encodePointsFile(GEOMETRY);
  bytes[4] = 2;

  expect(() => decodePointsFile(bytes)).toThrow('formatVersion 2');
});
