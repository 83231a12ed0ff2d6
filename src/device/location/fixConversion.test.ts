import type { LocationObjectCoords } from 'expo-location';

import { describePlatform } from '@dev/testing/device/describePlatform';
import { createLocationObject } from '@dev/testing/device/expoLocation';

import { convertLocations } from './fixConversion';

jest.mock('expo-location');
jest.mock('expo-task-manager');

/** At 0° N, 0° E the EGM96 geoid is 17.16 m above the ellipsoid. */
const ORIGIN_AT_1000_M = { latitude: 0, longitude: 0, altitude: 1000, altitudeAccuracy: 8 };
const CORRECTED_ALTITUDE_M = 982.84;

function convertCoords(
  coords: Partial<LocationObjectCoords>,
  origin: 'watcher' | 'task' = 'watcher',
) {
  return convertLocations([createLocationObject(coords)], origin)[0];
}

test('copies position, accuracy, course, speed and time', () => {
  const coords = { latitude: 46.1, longitude: 7.2, accuracy: 9, heading: 135, speed: 1.3 };

  const fixes = convertLocations([createLocationObject(coords, 5000.4)], 'watcher');

  expect(fixes).toEqual([
    { lat: 46.1, lon: 7.2, accuracyM: 9, altM: null, headingDeg: 135, speedMps: 1.3, time: 5000 },
  ]);
});

test('orders a batch oldest first', () => {
  const locations = [3000, 1000, 2000].map((timestamp) => createLocationObject({}, timestamp));

  const fixes = convertLocations(locations, 'task');

  expect(fixes.map((fix) => fix.time)).toEqual([1000, 2000, 3000]);
});

test.each([null, 0])('treats an accuracy of %s as unknown instead of perfect', (accuracy) => {
  expect(convertCoords({ accuracy }).accuracyM).toBe(Infinity);
});

test('converts the altitude of a task location to sea level', () => {
  expect(convertCoords(ORIGIN_AT_1000_M, 'task').altM).toBeCloseTo(CORRECTED_ALTITUDE_M, 1);
});

describePlatform('android', () => {
  test('converts the altitude of a watcher location to sea level', () => {
    expect(convertCoords(ORIGIN_AT_1000_M).altM).toBeCloseTo(CORRECTED_ALTITUDE_M, 1);
  });

  test('keeps an altitude whose accuracy is not reported', () => {
    const fix = convertCoords({ ...ORIGIN_AT_1000_M, altitudeAccuracy: 0 });

    expect(fix.altM).toBeCloseTo(CORRECTED_ALTITUDE_M, 1);
  });

  test('treats an altitude, course or speed of 0 as unknown', () => {
    const fix = convertCoords({ altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 });

    expect(fix).toMatchObject({ altM: null, headingDeg: null, speedMps: null });
  });
});

describePlatform('ios', () => {
  test('keeps the altitude of a watcher location, which is already above sea level', () => {
    expect(convertCoords(ORIGIN_AT_1000_M).altM).toBe(1000);
  });

  test('keeps an altitude below sea level', () => {
    expect(convertCoords({ altitude: -400, altitudeAccuracy: 8 }).altM).toBe(-400);
  });

  test('treats a negative altitude accuracy, course or speed as unknown', () => {
    const fix = convertCoords({ altitude: 12, altitudeAccuracy: -1, heading: -1, speed: -1 });

    expect(fix).toMatchObject({ altM: null, headingDeg: null, speedMps: null });
  });

  test('keeps a course of due north', () => {
    expect(convertCoords({ heading: 0 }).headingDeg).toBe(0);
  });

  test('drops a location whose coordinate is invalid', () => {
    expect(convertLocations([createLocationObject({ accuracy: -1 })], 'watcher')).toEqual([]);
  });
});
