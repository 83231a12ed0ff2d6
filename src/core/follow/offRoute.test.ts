import { createPosition } from '@dev/testing/builders/points';
import {
  createOffRouteDriver,
  createSessionDriver,
} from '@dev/testing/drivers/followSessionDriver';

import { computeDistanceM } from '../geo/sphere';
import { THRESHOLD_OPTIONS_M } from '../settings/settings';

describe('entering offRoute', () => {
  test('enters onRoute at the first fix within thresholdM', () => {
    const driver = createSessionDriver();

    driver.sendFixes([45]);

    expect(driver.session.state).toBe('onRoute');
  });

  test.each(THRESHOLD_OPTIONS_M)('takes three fixes beyond a thresholdM of %d', (thresholdM) => {
    const driver = createSessionDriver({ thresholdM });

    driver.sendFixes([thresholdM - 1, thresholdM + 1, thresholdM + 1, thresholdM + 1]);

    const states = driver.history.map(({ state }) => state);
    expect(states).toEqual(['onRoute', 'onRoute', 'onRoute', 'offRoute']);
  });

  test('restarts the count at a fix within thresholdM', () => {
    const driver = createSessionDriver();

    driver.sendFixes([0, 80, 80, 49, 80, 80]);

    expect(driver.session).toMatchObject({ state: 'onRoute', offCount: 2 });
  });

  test('never reports onRoute for a session that starts away from the route', () => {
    const driver = createSessionDriver();

    driver.sendFixes([800, 800, 800]);

    expect(driver.history.map(({ state }) => state)).toEqual([
      'acquiring',
      'acquiring',
      'offRoute',
    ]);
  });

  test('counts fixes that are further apart than the GPS timeout', () => {
    const driver = createSessionDriver();

    for (const crossTrackM of [80, 120, 160]) {
      driver.advanceClock(40_000);
      driver.sendFixes([crossTrackM]);
    }

    expect(driver.alerts).toEqual(['offRoute']);
  });
});

describe('leaving offRoute', () => {
  test.each([
    [45, 'offRoute'],
    [41, 'offRoute'],
    [39, 'onRoute'],
  ])('at %d m the state is %s when thresholdM is 50', (crossTrackM, expectedState) => {
    const driver = createOffRouteDriver();

    driver.sendFixes([crossTrackM]);

    expect(driver.session.state).toBe(expectedState);
  });

  test('keeps the hysteresis across gpsLost', () => {
    const driver = createOffRouteDriver();
    driver.advanceClock(30_000);

    driver.sendFixes([45]);

    expect(driver.session.state).toBe('offRoute');
  });
});

describe('the search', () => {
  const HAIRPIN_PATH = '0,0 0,2000 90,2000 90,0';

  test('counts no fix as off route when a part outside the window is within thresholdM', () => {
    const driver = createSessionDriver({ path: HAIRPIN_PATH, pointSpacingM: 2 });

    driver.walkPath('0,400 0,500 90,500');

    expect(Math.max(...driver.history.map(({ offCount }) => offCount))).toBe(0);
  });

  test('rejoins on a part outside the window', () => {
    const driver = createSessionDriver({ path: HAIRPIN_PATH, pointSpacingM: 2, thresholdM: 25 });

    driver.walkPath('0,400 0,500 90,500');

    expect(driver.alerts).toEqual(['offRoute', 'rejoin']);
  });

  test('measures to the segment rather than to its points', () => {
    const driver = createSessionDriver({ pointSpacingM: 5000 });

    driver.sendFixes([20]);

    expect(driver.session.crossTrackM).toBeCloseTo(20, 1);
  });
});

describe('the way back', () => {
  test('leads to the nearest point of the route', () => {
    const { wayBack } = createOffRouteDriver().session;

    expect(wayBack && computeDistanceM(wayBack.target, createPosition([0, 500]))).toBeCloseTo(0);
    expect(wayBack?.bearingDeg).toBeCloseTo(270);
  });

  test('is cleared on rejoining', () => {
    const driver = createOffRouteDriver();

    driver.sendFixes([0]);

    expect(driver.session.wayBack).toBeNull();
  });

  test('does not point at a gap', () => {
    const driver = createSessionDriver({ pointSpacingM: 1000, gapIndices: [0] });

    driver.sendFixes([80, 80, 80]);

    expect(driver.session).toMatchObject({ state: 'offRoute', isNearGap: true, wayBack: null });
  });

  test('points at the end of a gap, where the track resumes', () => {
    const path = '0,0 0,1000 -1000,1000';
    const driver = createSessionDriver({ path, pointSpacingM: 1000, gapIndices: [0] });

    driver.walkPath('80,1080 100,1100');

    expect(driver.session.wayBack?.bearingDeg).toBeCloseTo(225, 0);
  });
});
