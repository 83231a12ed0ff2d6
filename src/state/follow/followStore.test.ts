import { startStoreDriver } from '@dev/testing/drivers/followStoreDriver';

test('enters gpsLost 30 s after the last fix', async () => {
  const driver = await startStoreDriver();
  await driver.emitFixes([0]);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(driver.followStore.getState().session).toMatchObject({ state: 'gpsLost', signal: 'none' });
});

describe('returning to the foreground', () => {
  test('shows what happened in the background', async () => {
    const driver = await startStoreDriver({ backgroundAlerts: true });
    await driver.setForeground(false);
    await driver.emitFixes([80, 80, 80]);

    await driver.setForeground(true);

    expect(driver.followStore.getState().session?.state).toBe('offRoute');
  });

  test('does not show an old position as current', async () => {
    const driver = await startStoreDriver();
    await driver.emitFixes([0]);
    await driver.setForeground(false);
    jest.setSystemTime(Date.now() + 600_000);

    await driver.setForeground(true);

    expect(driver.followStore.getState().session?.state).toBe('gpsLost');
  });
});

describe('Battery saver', () => {
  test.each([
    [9, 0],
    [11, 11],
  ])('after a move of %d m draws a crossTrackM of %d', async (movedM, expectedM) => {
    const driver = await startStoreDriver({ gpsMode: 'saver' });
    await driver.emitFixes([0]);

    await driver.holdPosition(movedM, 5);

    expect(driver.followStore.getState().session?.crossTrackM).toBeCloseTo(expectedM, 1);
  });

  test('draws a change of state that happens within 10 m', async () => {
    const driver = await startStoreDriver({ gpsMode: 'saver' });
    await driver.emitFixes([48]);

    await driver.holdPosition(53, 15);

    expect(driver.followStore.getState().session?.state).toBe('offRoute');
  });

  test('returns a fix that was not drawn from getLatestFix', async () => {
    const driver = await startStoreDriver({ gpsMode: 'saver' });

    await driver.holdPosition(0, 61);

    expect(driver.followStore.getState().getLatestFix()?.time).toBe(Date.now());
  });
});

describe('the heading', () => {
  test('turns through north in steps, and converges after the last compass sample', async () => {
    const { fakes, followStore } = await startStoreDriver();
    fakes.compass.emitHeading(320);
    const headingsDeg: (number | null)[] = [];
    followStore.subscribe(({ headingDeg }) => headingsDeg.push(headingDeg));

    fakes.compass.emitHeading(40);
    await jest.advanceTimersByTimeAsync(1000);

    expect(headingsDeg).toEqual([0, 20, 30, 37.5]);
  });

  test('ignores a turn of 5° or less', async () => {
    const { fakes, followStore } = await startStoreDriver();
    fakes.compass.emitHeading(358);

    fakes.compass.emitHeading(3);
    await jest.advanceTimersByTimeAsync(1000);

    expect(followStore.getState().headingDeg).toBe(358);
  });

  test('is the GPS course without a compass', async () => {
    const driver = await startStoreDriver();

    await driver.emitFixes([0], { headingDeg: 200, speedMps: 1.2 });

    expect(driver.followStore.getState().headingDeg).toBe(200);
  });

  test('is null at rest without a compass', async () => {
    const driver = await startStoreDriver();
    await driver.emitFixes([0], { headingDeg: 200, speedMps: 1.2 });

    await driver.emitFixes([0], { headingDeg: 200, speedMps: 0.2 });

    expect(driver.followStore.getState().headingDeg).toBeNull();
  });

  test('prefers the compass to the GPS course', async () => {
    const driver = await startStoreDriver();
    driver.fakes.compass.emitHeading(90);

    await driver.emitFixes([0], { headingDeg: 200, speedMps: 1.2 });

    expect(driver.followStore.getState().headingDeg).toBe(90);
  });
});

test('starts in the default orientation, whatever the last session ended in', async () => {
  const driver = await startStoreDriver({ orientation: 'heading' });
  driver.followStore.getState().toggleOrientation();
  await driver.stopFollowing();

  await driver.startFollowing();

  expect(driver.followStore.getState().orientation).toBe('heading');
});

describe('reverseRoute', () => {
  test('stores the direction and mirrors progress', async () => {
    const driver = await startStoreDriver();
    await driver.emitFixes([0]);

    await driver.followStore.getState().reverseRoute();

    expect(driver.routeStore.getState().routes[0].isReversed).toBe(true);
    expect(driver.followStore.getState().model?.isReversed).toBe(true);
    expect(driver.followStore.getState().session?.distanceAlongM).toBeCloseTo(4500, 0);
  });

  test('reverses once on a double tap', async () => {
    const driver = await startStoreDriver();
    await driver.emitFixes([0]);
    const { reverseRoute } = driver.followStore.getState();

    await Promise.all([reverseRoute(), reverseRoute()]);

    expect(driver.followStore.getState().session?.distanceAlongM).toBeCloseTo(4500, 0);
  });

  test('keeps the direction when the write fails', async () => {
    const { fakes, followStore } = await startStoreDriver();
    jest.spyOn(fakes.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    const result = await followStore.getState().reverseRoute();

    expect(result).toEqual({ ok: false, code: 'writeFailed' });
    expect(followStore.getState().model?.isReversed).toBe(false);
  });
});
