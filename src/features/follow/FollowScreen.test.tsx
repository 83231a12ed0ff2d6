import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { advanceTime, pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';
import type { LocationAccess } from '@services/locationSource';

function openWithAccess(access: LocationAccess) {
  const fakes = createFakeServices();
  fakes.locationSource.access = access;
  return openFollowScreen({ fakes });
}

describe('figures', () => {
  test.each([
    ['metric', ['Done: 2.0 km', 'Left: 8.0 km', 'Elevation: 1,000 m']],
    ['imperial', ['Done: 1.2 mi', 'Left: 5.0 mi', 'Elevation: 3,281 ft']],
  ] as const)('shows progress and the GPS elevation in %s units', async (units, labels) => {
    const { emitFixesAt } = await openFollowScreen({ settings: { units } });

    await emitFixesAt([[0, 2000]]);

    for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the accuracy of an ignored fix', async () => {
    const { emitFixesAt } = await openFollowScreen();

    await emitFixesAt([[0, 2000]], { accuracyM: 60 });

    expect(screen.getByText('Weak GPS · ±60 m')).toBeOnTheScreen();
  });

  test('warns when both sound and vibration are off', async () => {
    await openFollowScreen({ settings: { sound: false, vibration: false } });

    expect(screen.getByText('Alerts are silent')).toBeOnTheScreen();
  });
});

describe('panel', () => {
  test('expands on a swipe up', async () => {
    await openFollowScreen();

    act(() => fireGestureHandler(getByGestureTestId('follow-panel-drag'), [{ translationY: -80 }]));
    await advanceTime(1000);

    expect(screen.getByText('Time left')).toBeOnTheScreen();
  });

  test('gives the room of the elevation strip to its details under a banner', async () => {
    await openFollowScreen({ settings: { shouldOfferBackgroundAlerts: true } });
    expect(screen.getByLabelText('Progress along the route')).toBeVisible();

    await pressControl('Show what lies ahead');

    expect(screen.queryByLabelText('Progress along the route')).toBeNull();
  });

  test('unmounts its details once collapsed', async () => {
    await openFollowScreen();
    await pressControl('Show what lies ahead');

    await pressControl('Hide what lies ahead');
    await advanceTime(1000);

    expect(screen.queryByText('Time left')).toBeNull();
  });
});

describe('location access', () => {
  test('is requested only after the explanation', async () => {
    const { fakes } = await openWithAccess('undetermined');
    expect(fakes.locationSource.accessRequestCount).toBe(0);

    await pressControl('Continue');

    expect(fakes.locationSource.accessRequestCount).toBe(1);
  });

  test.each([
    ['approximate', 'Precise location is off', 'app'],
    ['servicesDisabled', 'Location is turned off', 'location'],
  ] as const)('%s is explained and leads to the right settings', async (access, title, page) => {
    const { fakes } = await openWithAccess(access);

    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(fakes.systemActions.openedSettings).toEqual([page]);
  });

  test('a failed start can be retried', async () => {
    const fakes = createFakeServices();
    jest.spyOn(fakes.locationSource, 'watchFixes').mockRejectedValueOnce(new Error('No provider'));
    await openFollowScreen({ fakes });

    await pressControl('Try again');

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('Stop releases GPS and returns to Route Detail', async () => {
    const { fakes, getPathname, routeId } = await openFollowScreen();

    await pressControl('Stop');

    expect(getPathname()).toBe(`/routes/${routeId}`);
    expect(fakes.locationSource.getWatchIntervalsMs()).toEqual([]);
  });

  test('going back keeps following when the hiker declines', async () => {
    const { getPathname, routeId } = await openFollowScreen();

    act(() => router.back());
    await pressControl('Keep following');

    expect(getPathname()).toBe(`/routes/${routeId}/follow`);
  });

  test('going back releases GPS when the hiker confirms', async () => {
    const { fakes } = await openFollowScreen();

    act(() => router.back());
    await pressControl('Stop following');

    expect(fakes.locationSource.getWatchIntervalsMs()).toEqual([]);
  });

  test('an unmount in the background leaves the background task running', async () => {
    const { fakes } = await openFollowScreen({ settings: { backgroundAlerts: true } });
    act(() => fakes.appLifecycle.setForeground(false));

    screen.unmount();
    await advanceTime();

    expect(fakes.locationSource.getBackgroundOptions()).not.toBeNull();
  });
});
