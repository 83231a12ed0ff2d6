import fc from 'fast-check';

import type { FakeServices } from '@dev/fakes/fakeServices';
import {
  createStoreDriver,
  listRunningResources,
  startStoreDriver,
} from '@dev/testing/drivers/followStoreDriver';
import { delayOperation, flushPromises } from '@dev/testing/timers';

const ALL_RESOURCES_ON = { backgroundAlerts: true, keepAwake: true };

/** Gives each call that acquires something its own latency, of up to 700 ms. */
function delayServices({
  alertPlayer,
  compass,
  locationSource,
  notifier,
  systemActions,
}: FakeServices) {
  locationSource.getAccess = delayOperation(locationSource.getAccess, 100);
  locationSource.watchFixes = delayOperation(locationSource.watchFixes, 200);
  locationSource.startBackgroundUpdates = delayOperation(
    locationSource.startBackgroundUpdates,
    300,
  );
  compass.watchHeading = delayOperation(compass.watchHeading, 400);
  systemActions.setKeepAwake = delayOperation(systemActions.setKeepAwake, 500);
  notifier.scheduleWatchdog = delayOperation(notifier.scheduleWatchdog, 600);
  notifier.presentOffRouteAlert = delayOperation(notifier.presentOffRouteAlert, 700);
  alertPlayer.playOffRouteAlert = delayOperation(alertPlayer.playOffRouteAlert, 700);
}

describe('starting', () => {
  test('runs only GPS and the compass at the default settings', async () => {
    const { fakes } = await startStoreDriver();

    expect(listRunningResources(fakes)).toEqual(['compassWatcher', 'fixWatcher']);
  });

  test.each([
    ['precise', 1000],
    ['saver', 5000],
  ] as const)('requests fixes in %s mode every %d ms', async (gpsMode, intervalMs) => {
    const { fakes } = await startStoreDriver({ gpsMode, backgroundAlerts: true });

    expect(fakes.locationSource.getWatchIntervalsMs()).toEqual([intervalMs]);
    expect(fakes.locationSource.getBackgroundOptions()).toMatchObject({ intervalMs });
  });

  test('keeps the session when the same route is started again', async () => {
    const driver = await startStoreDriver();
    await driver.emitFixes([0]);

    await driver.startFollowing();

    expect(driver.followStore.getState().session?.state).toBe('onRoute');
  });

  test('leaves nothing running when the watcher fails', async () => {
    const driver = await createStoreDriver(ALL_RESOURCES_ON);
    jest.spyOn(driver.fakes.locationSource, 'watchFixes').mockRejectedValue(new Error('Refused'));

    await driver.startFollowing();

    expect(driver.followStore.getState().hasStartFailed).toBe(true);
    expect(listRunningResources(driver.fakes)).toEqual([]);
  });

  test('recovers from a failed start at retryStart', async () => {
    const driver = await createStoreDriver();
    jest
      .spyOn(driver.fakes.locationSource, 'watchFixes')
      .mockRejectedValueOnce(new Error('Refused'));
    await driver.startFollowing();

    driver.followStore.getState().retryStart();
    await flushPromises();

    expect(driver.followStore.getState().hasStartFailed).toBe(false);
    expect(listRunningResources(driver.fakes)).toContain('fixWatcher');
  });

  test('still alerts when the compass and keep-awake fail', async () => {
    const driver = await createStoreDriver({ keepAwake: true });
    jest.spyOn(driver.fakes.compass, 'watchHeading').mockRejectedValue(new Error('No sensor'));
    jest
      .spyOn(driver.fakes.systemActions, 'setKeepAwake')
      .mockRejectedValue(new Error('No activity'));
    await driver.startFollowing();

    await driver.emitFixes([80, 80, 80]);

    expect(driver.fakes.alertPlayer.playedAlerts).toHaveLength(1);
  });
});

describe('the background', () => {
  test('keeps only the task and the watchdog, and no timer', async () => {
    const driver = await startStoreDriver(ALL_RESOURCES_ON);

    await driver.setForeground(false);
    await driver.emitFixes([0]);

    expect(listRunningResources(driver.fakes)).toEqual(['backgroundTask', 'watchdog']);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps nothing without background alerts', async () => {
    const driver = await startStoreDriver();

    await driver.setForeground(false);

    expect(listRunningResources(driver.fakes)).toEqual([]);
  });

  test('is followed by a new subscription to each sensor', async () => {
    const driver = await startStoreDriver({ keepAwake: true });
    await driver.setForeground(false);

    await driver.setForeground(true);

    expect(listRunningResources(driver.fakes)).toEqual([
      'compassWatcher',
      'fixWatcher',
      'keepAwake',
    ]);
  });

  test('keeps the task when the watcher then fails to resubscribe', async () => {
    const driver = await startStoreDriver(ALL_RESOURCES_ON);
    jest.spyOn(driver.fakes.locationSource, 'watchFixes').mockRejectedValue(new Error('Refused'));
    await driver.setForeground(false);

    await driver.setForeground(true);
    await driver.emitFixes([80, 80, 80]);

    expect(driver.fakes.alertPlayer.playedAlerts).toHaveLength(1);
  });
});

describe('stopping', () => {
  test('releases every resource and timer', async () => {
    const driver = await startStoreDriver(ALL_RESOURCES_ON);
    await driver.setForeground(false);
    await driver.emitFixes([80, 80, 80]);
    await driver.setForeground(true);
    await driver.holdPosition(80, 60);
    [0, 90].forEach(driver.fakes.compass.emitHeading);
    expect(listRunningResources(driver.fakes)).toHaveLength(7);

    await driver.stopFollowing();

    expect(listRunningResources(driver.fakes)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not undo a new start that follows it at once', async () => {
    const driver = await createStoreDriver(ALL_RESOURCES_ON);
    delayServices(driver.fakes);
    await driver.startFollowing();
    await jest.advanceTimersByTimeAsync(150);

    await driver.stopFollowing();
    await driver.startFollowing();
    await jest.advanceTimersByTimeAsync(5000);

    expect(driver.fakes.locationSource.getWatchIntervalsMs()).toHaveLength(1);
    expect(listRunningResources(driver.fakes)).toEqual([
      'backgroundTask',
      'compassWatcher',
      'fixWatcher',
      'keepAwake',
      'watchdog',
    ]);
  });

  test('leaves nothing running, whichever calls are still pending', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('start', 'stop', 'show', 'hide', 'stray'),
      delayMs: fc.nat(800),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
        const driver = await createStoreDriver(ALL_RESOURCES_ON);
        delayServices(driver.fakes);
        const actions = {
          start: driver.startFollowing,
          stop: driver.stopFollowing,
          show: () => driver.setForeground(true),
          hide: () => driver.setForeground(false),
          stray: () => driver.emitFixes([0, 80, 80, 80]),
        };
        await driver.startFollowing();
        for (const { action, delayMs } of steps) {
          await jest.advanceTimersByTimeAsync(delayMs);
          await actions[action]();
        }

        await driver.stopFollowing();
        await jest.advanceTimersByTimeAsync(10_000);

        expect(listRunningResources(driver.fakes)).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
      }),
    );
  });
});
