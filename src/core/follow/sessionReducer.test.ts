import { createSideOffset } from '@dev/testing/builders/fixes';
import {
  createOffRouteDriver,
  createSessionDriver,
} from '@dev/testing/drivers/followSessionDriver';

import { getNextDeadlineMs } from './sessionReducer';

describe('the off-route alert', () => {
  test('is raised once on entry', () => {
    const driver = createSessionDriver();

    driver.holdPosition(80, 10);

    expect(driver.alerts).toEqual(['offRoute']);
  });

  test.each([
    [59, 0],
    [60, 1],
    [180, 3],
  ])('after %d s off route has been repeated %d times', (durationS, expectedCount) => {
    const driver = createOffRouteDriver();

    driver.holdPosition(80, durationS);

    expect(driver.alerts).toHaveLength(expectedCount);
  });

  test('is raised for a second entry within the repeat interval', () => {
    const driver = createOffRouteDriver();

    driver.sendFixes([0, 80, 80, 80]);

    expect(driver.alerts).toEqual(['rejoin', 'offRoute']);
  });

  test('is not raised again when GPS returns off route within the repeat interval', () => {
    const driver = createOffRouteDriver();
    driver.advanceClock(40_000);

    driver.sendFixes([80, 80, 80]);

    expect(driver.session.state).toBe('offRoute');
    expect(driver.alerts).toEqual([]);
  });

  test('is not repeated without a usable fix', () => {
    const driver = createOffRouteDriver();
    driver.holdPosition(80, 55);

    driver.holdPosition(80, 120, { accuracyM: 90 });

    expect(driver.alerts).toEqual([]);
  });

  test('is still repeated after the clock has been set back', () => {
    const driver = createOffRouteDriver();
    driver.advanceClock(-3_600_000);

    driver.holdPosition(80, 60);

    expect(driver.alerts).toEqual(['offRoute']);
  });
});

describe('a late batch', () => {
  test('raises one alert for two entries', () => {
    const driver = createSessionDriver();

    driver.sendBatch([80, 80, 80, 0, 80, 80, 80].map(createSideOffset));

    expect(driver.alerts).toEqual(['offRoute']);
  });

  test('raises no alert when it ends on route', () => {
    const driver = createSessionDriver();

    driver.sendBatch([80, 80, 80, 80, 0].map(createSideOffset));

    expect(driver.alerts).toEqual([]);
  });

  test('starts the repeat interval at its arrival', () => {
    const driver = createSessionDriver();

    driver.sendBatch(Array<number>(200).fill(80).map(createSideOffset));
    driver.holdPosition(80, 59);

    expect(driver.alerts).toEqual(['offRoute']);
  });
});

describe('muting', () => {
  test.each([
    [299, 0],
    [300, 1],
  ])('%d s after a five-minute mute, %d alerts have been raised', (durationS, expectedCount) => {
    const driver = createOffRouteDriver();
    driver.dispatchEvent({ type: 'muteForFiveMinutes', nowMs: driver.nowMs });

    driver.holdPosition(80, durationS);

    expect(driver.alerts).toHaveLength(expectedCount);
  });

  test('muteUntilRejoin does not expire', () => {
    const driver = createOffRouteDriver();
    driver.dispatchEvent({ type: 'muteUntilRejoin' });

    driver.holdPosition(80, 3600);

    expect(driver.alerts).toEqual([]);
  });

  describe.each(['muteForFiveMinutes', 'muteUntilRejoin'] as const)('%s', (type) => {
    test('holds across gpsLost', () => {
      const driver = createOffRouteDriver();
      driver.dispatchEvent({ type, nowMs: driver.nowMs });

      driver.advanceClock(120_000);
      driver.sendFixes([80, 80, 80]);

      expect(driver.alerts).toEqual([]);
    });

    test('ends on rejoining', () => {
      const driver = createOffRouteDriver();
      driver.dispatchEvent({ type, nowMs: driver.nowMs });

      driver.sendFixes([0, 80, 80, 80]);

      expect(driver.alerts).toEqual(['rejoin', 'offRoute']);
    });

    test('ends on unmute', () => {
      const driver = createOffRouteDriver();
      driver.dispatchEvent({ type, nowMs: driver.nowMs });

      driver.dispatchEvent({ type: 'unmute' });
      driver.holdPosition(80, 60);

      expect(driver.alerts).toEqual(['offRoute']);
    });

    test('is ignored on route, so that it cannot silence the next entry', () => {
      const driver = createSessionDriver();
      driver.sendFixes([0, 80, 80]);

      driver.dispatchEvent({ type, nowMs: driver.nowMs });
      driver.sendFixes([80]);

      expect(driver.alerts).toEqual(['offRoute']);
    });
  });
});

describe('the GPS timeout', () => {
  test.each([
    [29_999, 'onRoute', 'good'],
    [30_000, 'gpsLost', 'none'],
  ])('after %d ms without a fix, state is %s and signal is %s', (durationMs, state, signal) => {
    const driver = createSessionDriver();
    driver.sendFixes([0]);

    driver.advanceClock(durationMs);

    expect(driver.session).toMatchObject({ state, signal });
  });

  test('also applies before the first fix', () => {
    const driver = createSessionDriver();

    driver.advanceClock(30_000);

    expect(driver.session.state).toBe('gpsLost');
  });

  test('ends at the next usable fix', () => {
    const driver = createSessionDriver();
    driver.advanceClock(30_000);

    driver.sendFixes([0]);

    expect(driver.session).toMatchObject({ state: 'onRoute', signal: 'good' });
  });
});

describe('getNextDeadlineMs', () => {
  test('returns the GPS timeout after a fix', () => {
    const driver = createSessionDriver();

    driver.sendFixes([0]);

    expect(getNextDeadlineMs(driver.session)).toBe(driver.nowMs + 30_000);
  });

  test('returns the end of a mute once GPS is lost', () => {
    const driver = createOffRouteDriver();
    driver.dispatchEvent({ type: 'muteForFiveMinutes', nowMs: driver.nowMs });

    driver.advanceClock(30_000);

    expect(getNextDeadlineMs(driver.session)).toBe(driver.nowMs + 270_000);
  });

  test('returns null when nothing is left to expire', () => {
    const driver = createOffRouteDriver();

    driver.advanceClock(30_000);

    expect(getNextDeadlineMs(driver.session)).toBeNull();
  });
});
