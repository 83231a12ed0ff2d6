import {
  createStoreDriver,
  listRunningResources,
  startStoreDriver,
} from '@dev/testing/drivers/followStoreDriver';
import { flushPromises } from '@dev/testing/timers';

describe.each(['undetermined', 'denied', 'approximate', 'servicesDisabled'] as const)(
  'location access %s',
  (access) => {
    async function startWithoutAccess() {
      const driver = await createStoreDriver({ backgroundAlerts: true });
      driver.fakes.locationSource.access = access;
      await driver.startFollowing();
      return driver;
    }

    test('is reported without a prompt, and starts no sensor', async () => {
      const { fakes, followStore } = await startWithoutAccess();

      expect(followStore.getState().locationAccess).toBe(access);
      expect(fakes.locationSource.accessRequestCount).toBe(0);
      expect(listRunningResources(fakes)).toEqual([]);
    });

    test('recovers on the return from the system settings', async () => {
      const driver = await startWithoutAccess();

      await driver.setForeground(false);
      driver.fakes.locationSource.access = 'granted';
      await driver.setForeground(true);

      expect(listRunningResources(driver.fakes)).toEqual([
        'backgroundTask',
        'compassWatcher',
        'fixWatcher',
        'watchdog',
      ]);
    });
  },
);

test('starts GPS once the location prompt is accepted', async () => {
  const driver = await createStoreDriver();
  driver.fakes.locationSource.access = 'undetermined';
  await driver.startFollowing();

  await driver.followStore.getState().requestLocationAccess();
  await flushPromises();

  expect(listRunningResources(driver.fakes)).toContain('fixWatcher');
});

test('reports a failed start when location access cannot be read', async () => {
  const driver = await createStoreDriver();
  jest.spyOn(driver.fakes.locationSource, 'getAccess').mockRejectedValue(new Error('Unavailable'));

  await driver.startFollowing();

  expect(driver.followStore.getState().hasStartFailed).toBe(true);
});

test.each([
  ['granted', 'servicesDisabled'],
  ['servicesDisabled', 'granted'],
] as const)(
  'detects a change from %s to %s without a lifecycle event',
  async (initialAccess, nextAccess) => {
    const driver = await createStoreDriver();
    driver.fakes.locationSource.access = initialAccess;
    await driver.startFollowing();

    driver.fakes.locationSource.access = nextAccess;
    await jest.advanceTimersByTimeAsync(35_000);

    expect(driver.followStore.getState().locationAccess).toBe(nextAccess);
  },
);

describe('the background offer', () => {
  test.each([
    ['dismissBackgroundOffer', true],
    ['disableBackgroundOffer', false],
    ['enableBackgroundAlerts', false],
  ] as const)(
    'after %s, isBackgroundOfferPending is %p at the next start',
    async (action, expected) => {
      const driver = await startStoreDriver();
      await driver.followStore.getState()[action]();
      expect(driver.followStore.getState().isBackgroundOfferPending).toBe(false);

      await driver.stopFollowing();
      await driver.startFollowing();

      expect(driver.followStore.getState().isBackgroundOfferPending).toBe(expected);
    },
  );
});

describe('enableBackgroundAlerts', () => {
  async function enableWithAnswer(promptAnswer: 'granted' | 'denied') {
    const driver = await createStoreDriver();
    Object.assign(driver.fakes.notifier, { access: 'undetermined', promptAnswer });
    await driver.startFollowing();
    await driver.followStore.getState().enableBackgroundAlerts();
    await flushPromises();
    return driver;
  }

  test('asks for notifications once and starts the task', async () => {
    const { fakes, followStore } = await enableWithAnswer('granted');

    expect(fakes.notifier.accessRequestCount).toBe(1);
    expect(followStore.getState().backgroundAlertStatus).toBe('active');
  });

  test('starts no task when notifications are denied', async () => {
    const { fakes, followStore } = await enableWithAnswer('denied');

    expect(followStore.getState().backgroundAlertStatus).toBe('blocked');
    expect(listRunningResources(fakes)).toEqual(['compassWatcher', 'fixWatcher']);
  });

  test('takes effect once notifications are allowed in the system settings', async () => {
    const driver = await enableWithAnswer('denied');

    await driver.setForeground(false);
    driver.fakes.notifier.access = 'granted';
    await driver.setForeground(true);

    expect(driver.followStore.getState().backgroundAlertStatus).toBe('active');
  });

  test('only stores the setting outside Follow', async () => {
    const { fakes, followStore, settingsStore } = await createStoreDriver();

    await followStore.getState().enableBackgroundAlerts();
    await flushPromises();

    expect(settingsStore.getState().settings.backgroundAlerts).toBe(true);
    expect(listRunningResources(fakes)).toEqual([]);
  });
});

describe('a background task that the system refuses', () => {
  async function startWithRefusedTask() {
    const driver = await createStoreDriver({ backgroundAlerts: true });
    jest
      .spyOn(driver.fakes.locationSource, 'startBackgroundUpdates')
      .mockRejectedValueOnce(new Error('Refused'));
    await driver.startFollowing();
    return driver;
  }

  test('is reported, and leaves the foreground sensors running', async () => {
    const { fakes, followStore } = await startWithRefusedTask();

    expect(followStore.getState().backgroundAlertStatus).toBe('failed');
    expect(listRunningResources(fakes)).toEqual(['compassWatcher', 'fixWatcher', 'watchdog']);
  });

  test('is retried on the next return to the foreground', async () => {
    const driver = await startWithRefusedTask();

    await driver.setForeground(false);
    await driver.setForeground(true);

    expect(driver.followStore.getState().backgroundAlertStatus).toBe('active');
  });
});
