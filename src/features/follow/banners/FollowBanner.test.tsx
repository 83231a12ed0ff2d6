import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpx } from '@dev/testing/builders/gpx';
import type { Offset } from '@dev/testing/builders/points';
import { advanceTime, pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';

const OFF_ROUTE_OFFSETS: Offset[] = [
  [0, 2000],
  [80, 2000],
  [80, 2000],
  [80, 2000],
];

async function openOffRoute(options?: Parameters<typeof openFollowScreen>[0]) {
  const app = await openFollowScreen(options);
  await app.emitFixesAt(OFF_ROUTE_OFFSETS);
  return app;
}

describe('off route', () => {
  test('points and names the way back', async () => {
    await openOffRoute();

    expect(screen.getByText('The route is to the west')).toBeOnTheScreen();
    expect(screen.getByTestId('way-back-arrow')).toHaveStyle({ transform: [{ rotate: '270deg' }] });
  });

  test('gives the distance in feet in imperial units', async () => {
    await openOffRoute({ settings: { units: 'imperial' } });

    expect(screen.getByText('Off route · 262 ft')).toBeOnTheScreen();
  });

  test('is announced once, however the distance changes', async () => {
    const { emitFixesAt } = await openFollowScreen();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await emitFixesAt([...OFF_ROUTE_OFFSETS, [90, 2000]]);

    expect(announce.mock.calls).toEqual([['Off route · 80 m. The route is to the west']]);
  });

  test('gives no direction toward a gap', async () => {
    const gpxText = createGpx([
      [0, 0],
      [0, 1000],
      [0, 3000],
      [0, 4000],
    ]).replace(/(<trkpt.*\n){2}/, '$&</trkseg><trkseg>');

    const { fakes } = await openOffRoute({ gpxText });

    expect(screen.getByText('No track here')).toBeOnTheScreen();
    expect(fakes.MapView.getFeatures('wayBack')).toEqual([]);
  });

  test('counts a mute down', async () => {
    const { emitFixesAt } = await openOffRoute();
    await pressControl('Mute for 5 min');

    await emitFixesAt(Array<Offset>(65).fill([80, 2000]));

    expect(screen.getByText('Muted · 4 min left')).toBeOnTheScreen();
  });

  test('offers both mutes again after Unmute', async () => {
    await openOffRoute();
    await pressControl('Mute until I’m back');

    await pressControl('Unmute');

    expect(screen.getAllByRole('button', { name: /^Mute/ })).toHaveLength(2);
  });

  test('is remembered when GPS is lost', async () => {
    await openOffRoute();

    await advanceTime(30_000);

    expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
    expect(screen.getByText('You were off route when it was lost.')).toBeOnTheScreen();
  });
});

describe('direction', () => {
  test('accepting the reverse offer swaps the distances done and left', async () => {
    const { walkAlong } = await openFollowScreen();
    await walkAlong([
      [0, 2240],
      [0, 2000],
    ]);

    await pressControl('Reverse route');

    expect(screen.getByLabelText('Done: 8.0 km')).toBeOnTheScreen();
  });

  test('declining the reverse offer hides it', async () => {
    const { walkAlong } = await openFollowScreen();
    await walkAlong([
      [0, 2240],
      [0, 2000],
    ]);

    await pressControl('Keep direction');

    expect(screen.queryByText('Walking the other way?')).toBeNull();
  });

  test('leaving the route after arriving shows no red banner', async () => {
    const { walkAlong } = await openFollowScreen();

    await walkAlong([
      [0, 9760],
      [0, 10_000],
      [200, 10_000],
    ]);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect(screen.queryByText(/^Off route/)).toBeNull();
  });
});

describe('background alerts', () => {
  test('accepting the offer turns them on', async () => {
    await openFollowScreen({ settings: {} });

    await pressControl('Turn on');

    expect(screen.getByText('Background alerts')).toBeOnTheScreen();
    expect(screen.queryByText('No alerts with screen off')).toBeNull();
  });

  test.each(['Not now', 'Don’t ask again'])(
    'the warning turns them on after %s',
    async (answer) => {
      const { fakes } = await openFollowScreen({ settings: {} });
      await pressControl(answer);

      await pressControl('No alerts with screen off');

      expect(fakes.locationSource.getBackgroundOptions()).not.toBeNull();
    },
  );

  test('denied notifications are explained', async () => {
    const fakes = createFakeServices();
    fakes.notifier.access = 'denied';
    await openFollowScreen({ fakes });

    await pressControl('No alerts with screen off');

    expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
  });

  test('a refused background task is explained', async () => {
    const { fakes } = await openFollowScreen();
    jest
      .spyOn(fakes.locationSource, 'startBackgroundUpdates')
      .mockRejectedValue(new Error('Refused'));

    await pressControl('No alerts with screen off');

    expect(screen.getByText('Background alerts didn’t start')).toBeOnTheScreen();
  });
});
