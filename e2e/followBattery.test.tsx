import { act } from '@testing-library/react-native';
import { Profiler } from 'react';

import * as appProviders from '@bootstrap/AppProviders';
import * as profileDrawing from '@core/chart/profileDrawing';
import type { FakeServices } from '@dev/fakes/fakeServices';
import { createFix } from '@dev/testing/builders/fixes';
import { densifyOffsets, type Offset, parsePath } from '@dev/testing/builders/points';
import { advanceTime, pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';

const SAVER_INTERVAL_MS = 5000;
const FIXES_PER_HOUR = 720;

/** An hour at 3.6 km/h, with an excursion of 150 m from the route. */
const WALK_OFFSETS = densifyOffsets(parsePath('0,0 0,1500 150,1500 0,1500 0,3300'), 5);

// The foreground hour renders the whole screen 720 times.
jest.setTimeout(180_000);

const { AppProviders } = appProviders;

async function emitSaverFix({ locationSource }: FakeServices, offset: Offset) {
  await advanceTime(SAVER_INTERVAL_MS);
  act(() => locationSource.emitFixes([createFix(offset)]));
}

/** Opens Follow online and without a map. `onRender` records every React commit of the app. */
async function openProfiledScreen() {
  const onRender = jest.fn();
  jest.spyOn(appProviders, 'AppProviders').mockImplementation((props) => (
    <Profiler id="app" onRender={onRender}>
      <AppProviders {...props} />
    </Profiler>
  ));
  const { fakes } = await openFollowScreen({
    settings: { gpsMode: 'saver', backgroundAlerts: true },
  });
  await emitSaverFix(fakes, [0, 0]);
  act(() => fakes.compass.emitHeading(0));
  await advanceTime(SAVER_INTERVAL_MS);
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();
  return { fakes, onRender };
}

test('an hour in the background alerts without a render, a camera move or the compass', async () => {
  const { fakes, onRender } = await openProfiledScreen();
  const cameraCount = fakes.MapView.appliedCameras.length;

  act(() => fakes.appLifecycle.setForeground(false));
  for (const offset of WALK_OFFSETS) await emitSaverFix(fakes, offset);

  expect(fakes.notifier.presentedNotifications).not.toHaveLength(0);
  expect(onRender).not.toHaveBeenCalled();
  expect(fakes.MapView.appliedCameras).toHaveLength(cameraCount);
  expect(fakes.compass.getWatcherCount()).toBe(0);
});

test('an hour at rest in Battery saver renders nothing, although both sensors jitter', async () => {
  const { fakes, onRender } = await openProfiledScreen();

  for (let index = 0; index < FIXES_PER_HOUR; index += 1) {
    act(() => fakes.compass.emitHeading(index % 4));
    await emitSaverFix(fakes, [6 * Math.sin(index), 6 * Math.cos(index)]);
  }

  expect(onRender).not.toHaveBeenCalled();
});

test('an hour of walking repeats no chart computation and requests no tile', async () => {
  const createProfileDrawing = jest.spyOn(profileDrawing, 'createProfileDrawing');
  const { fakes } = await openProfiledScreen();
  expect(createProfileDrawing).toHaveBeenCalled();
  createProfileDrawing.mockClear();

  for (const offset of WALK_OFFSETS) await emitSaverFix(fakes, offset);

  expect(createProfileDrawing).not.toHaveBeenCalled();
  expect(fakes.tileSource.requestedTiles).toEqual([]);
});

test('tile requests resume on Stop', async () => {
  const { fakes } = await openProfiledScreen();

  await pressControl('Stop');
  await advanceTime(SAVER_INTERVAL_MS);

  expect(fakes.tileSource.requestedTiles).not.toHaveLength(0);
});
