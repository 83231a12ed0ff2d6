import fc from 'fast-check';

import { createSideOffset } from '@dev/testing/builders/fixes';
import {
  createOffRouteDriver,
  createSessionDriver,
  type SessionDriver,
} from '@dev/testing/drivers/followSessionDriver';

import type { Fix } from './fix';

type Step = (driver: SessionDriver) => void;

const overridesArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant<Partial<Fix>>({}) },
  fc.constantFrom<Partial<Fix>>(
    { accuracyM: 90 },
    { accuracyM: Infinity },
    { lat: NaN },
    { time: NaN },
    { time: 0 },
  ),
);

/** Generates batches of good and bad fixes, each at least `minCrossTrackM` from the route. */
function createBatchArbitrary(minCrossTrackM: number): fc.Arbitrary<Step> {
  return fc.tuple(fc.array(fc.integer({ min: minCrossTrackM, max: 150 })), overridesArbitrary).map(
    ([crossTracksM, overrides]) =>
      (driver) =>
        driver.sendBatch(crossTracksM.map(createSideOffset), overrides),
  );
}

const delayArbitrary = fc.nat(400_000).map(
  (durationMs): Step =>
    (driver) =>
      driver.advanceClock(durationMs),
);

const actionArbitrary = fc.constantFrom<Step>(
  (driver) => driver.dispatchEvent({ type: 'muteForFiveMinutes', nowMs: driver.nowMs }),
  (driver) => driver.dispatchEvent({ type: 'muteUntilRejoin' }),
  (driver) => driver.dispatchEvent({ type: 'unmute' }),
  (driver) => driver.reverseRoute(),
);

const stepsArbitrary = fc.array(
  fc.oneof(createBatchArbitrary(0), delayArbitrary, actionArbitrary),
  { size: 'medium' },
);

test('no sequence of events alerts after stop', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const driver = createOffRouteDriver();
      driver.dispatchEvent({ type: 'stop' });

      for (const applyStep of steps) applyStep(driver);

      expect(driver.alerts).toEqual([]);
    }),
  );
});

test('no sequence of fixes and delays alerts while muted', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(createBatchArbitrary(41), delayArbitrary)), (steps) => {
      const driver = createOffRouteDriver();
      driver.dispatchEvent({ type: 'muteUntilRejoin' });

      for (const applyStep of steps) applyStep(driver);

      expect(driver.alerts).toEqual([]);
    }),
  );
});

test('leaving the route alerts exactly once, whatever happened before', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const driver = createSessionDriver();
      for (const applyStep of steps) applyStep(driver);
      driver.sendFixes([0]);
      driver.alerts = [];

      driver.sendFixes([80, 80, 80]);

      expect(driver.alerts).toEqual(['offRoute']);
    }),
  );
});

test('walking on the line never alerts, in whatever order the corners are visited', () => {
  const cornerArbitrary = fc.tuple(fc.nat(8), fc.nat(8)).map(([x, y]) => `${x * 100},${y * 100}`);
  const cornersArbitrary = fc.uniqueArray(cornerArbitrary, { minLength: 8, maxLength: 8 });
  const legsArbitrary = fc.array(fc.record({ index: fc.nat(6), isBackward: fc.boolean() }), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(cornersArbitrary, legsArbitrary, (corners, legs) => {
      const driver = createSessionDriver({ path: corners.join(' '), pointSpacingM: 4 });

      for (const { index, isBackward } of legs) {
        const ends = corners.slice(index, index + 2);
        driver.walkPath((isBackward ? ends.reverse() : ends).join(' '));
      }

      expect(driver.alerts).not.toContain('offRoute');
    }),
    { numRuns: 30 },
  );
});
