import type { Settings } from '@core/settings/settings';
import { createFix } from '@dev/testing/builders/fixes';
import { createStoreDriver, startStoreDriver } from '@dev/testing/drivers/followStoreDriver';
import { flushPromises } from '@dev/testing/timers';

async function startInBackground(settings: Partial<Settings> = {}) {
  const driver = await startStoreDriver({ backgroundAlerts: true, ...settings });
  await driver.setForeground(false);
  return driver;
}

describe.each([
  { sound: true, vibration: false },
  { sound: false, vibration: true },
])('with %o', (signals) => {
  test('a foreground alert goes to the player only', async () => {
    const driver = await startStoreDriver({ backgroundAlerts: true, ...signals });

    await driver.emitFixes([80, 80, 80]);

    expect(driver.fakes.alertPlayer.playedAlerts).toEqual([signals]);
    expect(driver.fakes.notifier.presentedNotifications).toEqual([]);
  });

  test('a background alert goes to a notification only', async () => {
    const driver = await startInBackground(signals);

    await driver.emitFixes([80, 80, 80]);

    expect(driver.fakes.notifier.presentedNotifications).toMatchObject([signals]);
    expect(driver.fakes.alertPlayer.playedAlerts).toEqual([]);
  });

  test('the rejoin haptic follows the vibration setting', async () => {
    const driver = await startStoreDriver(signals);

    await driver.emitFixes([80, 80, 80, 0, 0]);

    expect(driver.fakes.alertPlayer.rejoinHapticCount).toBe(signals.vibration ? 1 : 0);
  });
});

describe('the off-route notification', () => {
  test.each([
    ['metric', 'Off route · 80 m'],
    ['imperial', 'Off route · 262 ft'],
  ] as const)('gives the distance and the direction in %s units', async (units, title) => {
    const driver = await startInBackground({ units });

    await driver.emitFixes([80, 80, 80]);

    const body = 'The route is to the west.';
    expect(driver.fakes.notifier.presentedNotifications).toMatchObject([{ title, body }]);
  });

  test('is repeated with the current distance', async () => {
    const driver = await startInBackground();
    await driver.emitFixes([80, 80, 80]);

    await driver.holdPosition(140, 60);

    const titles = driver.fakes.notifier.presentedNotifications.map(({ title }) => title);
    expect(titles).toEqual(['Off route · 80 m', 'Off route · 140 m']);
  });

  test('is not repeated for five minutes after its mute action', async () => {
    const driver = await startInBackground();
    await driver.emitFixes([80, 80, 80]);

    driver.fakes.notifier.emitResponse({ action: 'mute', routeId: driver.routeId });
    await driver.holdPosition(80, 300);

    expect(driver.fakes.notifier.presentedNotifications).toHaveLength(2);
  });

  test('is removed on rejoining', async () => {
    const driver = await startInBackground();
    await driver.emitFixes([80, 80, 80]);

    await driver.emitFixes([0]);

    expect(driver.fakes.notifier.visibleNotifications.size).toBe(0);
  });

  test('falls back to the player when it cannot be presented', async () => {
    const driver = await startInBackground();
    jest
      .spyOn(driver.fakes.notifier, 'presentOffRouteAlert')
      .mockRejectedValue(new Error('Refused'));

    await driver.emitFixes([80, 80, 80]);

    expect(driver.fakes.alertPlayer.playedAlerts).toHaveLength(1);
  });
});

test.each([
  [false, ['arrival']],
  [true, []],
])('when isForeground is %p, arriving presents %j', async (isForeground, expectedKinds) => {
  const { fakes, setForeground } = await startStoreDriver({ backgroundAlerts: true });
  await setForeground(isForeground);

  fakes.locationSource.emitFixes([
    createFix([0, 4800], { time: Date.now() - 1000 }),
    createFix([0, 5000]),
  ]);
  await flushPromises();

  expect(fakes.notifier.presentedNotifications.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('exposes the route of a tapped notification, also outside Follow', async () => {
  const { fakes, followStore, routeId } = await createStoreDriver();

  fakes.notifier.emitResponse({ action: 'open', routeId });

  expect(followStore.getState().notificationRouteId).toBe(routeId);
});

describe('the watchdog', () => {
  test('is scheduled 3 minutes ahead before the first fix', async () => {
    const { fakes, routeId } = await startInBackground();

    expect(fakes.notifier.getPendingWatchdog()).toMatchObject({ routeId, delayMs: 180_000 });
  });

  test('is postponed once a minute by usable fixes', async () => {
    const driver = await startInBackground();

    await driver.holdPosition(0, 600);

    expect(driver.fakes.notifier.scheduledWatchdogs).toHaveLength(1 + 10);
  });

  test('is not postponed by weak fixes', async () => {
    const driver = await startInBackground();

    await driver.holdPosition(0, 600, { accuracyM: 80 });

    expect(driver.fakes.notifier.scheduledWatchdogs).toHaveLength(1);
  });

  test('stays scheduled when location services are switched off', async () => {
    const driver = await startInBackground();

    driver.fakes.locationSource.access = 'servicesDisabled';
    await driver.setForeground(true);

    expect(driver.fakes.notifier.getPendingWatchdog()).not.toBeNull();
  });

  test('is scheduled when the screen is locked before the task could start', async () => {
    const driver = await createStoreDriver({ backgroundAlerts: true });
    await driver.setForeground(false);

    await driver.startFollowing();

    expect(driver.followStore.getState().backgroundAlertStatus).toBe('failed');
    expect(driver.fakes.notifier.getPendingWatchdog()).not.toBeNull();
  });

  test('is canceled when background alerts are turned off', async () => {
    const driver = await startStoreDriver({ backgroundAlerts: true });

    await driver.updateSettings({ backgroundAlerts: false });
    await driver.holdPosition(0, 120);

    expect(driver.fakes.notifier.getPendingWatchdog()).toBeNull();
  });
});
