import {
  createOffRouteDriver,
  createSessionDriver,
} from '@dev/testing/drivers/followSessionDriver';

import type { Fix } from './fix';

const WEAK: Partial<Fix> = { accuracyM: 60 };

describe('a fix less accurate than thresholdM', () => {
  test('does not count toward offRoute', () => {
    const driver = createSessionDriver();
    driver.sendFixes([0]);

    driver.sendFixes([200, 200, 200], WEAK);

    expect(driver.session).toMatchObject({ state: 'onRoute', offCount: 0 });
  });

  test('does not restart the count', () => {
    const driver = createSessionDriver();
    driver.sendFixes([0, 80, 80]);

    driver.sendFixes([0], WEAK);
    driver.sendFixes([80]);

    expect(driver.session.state).toBe('offRoute');
  });

  test('does not end offRoute', () => {
    const driver = createOffRouteDriver();

    driver.sendFixes([0], WEAK);

    expect(driver.session.state).toBe('offRoute');
  });

  test('does not postpone gpsLost, and is still drawn', () => {
    const driver = createSessionDriver();
    driver.sendFixes([0]);

    driver.holdPosition(0, 30, WEAK);

    expect(driver.session).toMatchObject({ state: 'gpsLost', signal: 'weak', lastFix: WEAK });
  });
});

test('uses a fix whose accuracyM equals thresholdM', () => {
  const driver = createSessionDriver();

  driver.sendFixes([0], { accuracyM: 50 });

  expect(driver.session).toMatchObject({ state: 'onRoute', signal: 'good' });
});

test.each<Partial<Fix>>([
  { lat: NaN },
  { lon: Infinity },
  { lat: 91 },
  { accuracyM: NaN },
  { accuracyM: -1 },
  { time: NaN },
])('discards a fix with %o', (overrides) => {
  const driver = createSessionDriver();

  driver.sendFixes([0], overrides);

  expect(driver.session).toMatchObject({ state: 'acquiring', lastFix: null });
});

test('counts a fix once when both the watcher and the task deliver it', () => {
  const driver = createSessionDriver();

  driver.sendFixes([80, 80], { time: 1000 });

  expect(driver.session.offCount).toBe(1);
});

test('discards a fix that is older than the previous one', () => {
  const driver = createOffRouteDriver();

  driver.sendFixes([0], { time: 1000 });

  expect(driver.session.state).toBe('offRoute');
});

test('keeps using fixes after one with a time far in the future', () => {
  const driver = createSessionDriver();
  driver.sendFixes([0], { time: 3_600_000 });

  driver.sendFixes([80, 80, 80]);

  expect(driver.alerts).toEqual(['offRoute']);
});

test.each([-3_600_000, 3_600_000])('alerts when GPS time is %d ms from the clock', (skewMs) => {
  const driver = createSessionDriver();

  for (const time of [1000, 2000, 3000, 4000]) driver.sendFixes([80], { time: time + skewMs });

  expect(driver.alerts).toEqual(['offRoute']);
});

test('only draws a cached fix, also when it is delivered twice', () => {
  const driver = createSessionDriver();
  const cachedFix = { time: -3_600_000 };

  driver.sendFixes([0, 0], cachedFix);

  expect(driver.session).toMatchObject({ state: 'acquiring', signal: 'none', lastFix: cachedFix });
});

describe('Battery saver', () => {
  test('uses one fix in five when they arrive every second', () => {
    const driver = createSessionDriver({ gpsMode: 'saver' });

    driver.holdPosition(80, 11);

    const offCounts = driver.history.map(({ offCount }) => offCount);
    expect(offCounts).toEqual([1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 3]);
  });

  test('uses a fix that is slightly early', () => {
    const driver = createSessionDriver({ gpsMode: 'saver' });
    driver.sendFixes([80], { time: 0 });

    driver.sendFixes([80], { time: 4900 });

    expect(driver.session.offCount).toBe(2);
  });

  test('uses an accurate fix that follows a weak one at once', () => {
    const driver = createSessionDriver({ gpsMode: 'saver' });
    driver.sendFixes([0], WEAK);

    driver.sendFixes([0]);

    expect(driver.session.state).toBe('onRoute');
  });

  test('does not lose GPS during a rest', () => {
    const driver = createSessionDriver({ gpsMode: 'saver' });

    driver.holdPosition(0, 600);

    expect(new Set(driver.history.map(({ state }) => state))).toEqual(new Set(['onRoute']));
  });
});
