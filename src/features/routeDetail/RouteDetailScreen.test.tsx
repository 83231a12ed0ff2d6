import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Units } from '@core/settings/settings';
import { createFakeServices, relaunchFakeServices } from '@dev/fakes/fakeServices';
import { createPosition } from '@dev/testing/builders/points';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';
import { ELEVATION_AXIS_WIDTHS } from '@ui/chart/ChartAxes';

const PLOT_WIDTH = 300;

async function openRouteDetail(units: Units = 'metric') {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, TWO_HILL_GPX);
  const routeUrl = `/routes/${route.id}`;
  const app = await renderApp({ fakes, initialUrl: routeUrl });
  await act(() => app.stores.settingsStore.getState().updateSettings({ units }));
  return { ...app, routeUrl };
}

async function dragOnChart(routeFraction: number, units: Units = 'metric') {
  const startX = ELEVATION_AXIS_WIDTHS[units];
  const endX = startX + routeFraction * PLOT_WIDTH;
  const layout = { width: startX + PLOT_WIDTH };
  fireEvent(screen.getByLabelText('Elevation chart'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  act(() =>
    fireGestureHandler(getByGestureTestId('elevation-chart-drag'), [
      { x: startX },
      { x: startX },
      { x: endX },
    ]),
  );
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

describe.each([
  {
    units: 'metric' as const,
    stats: [
      'Distance: 10.0 km',
      'Ascent: 800 m',
      'Descent: 600 m',
      'Lowest: 1,000 m',
      'Highest: 1,600 m',
    ],
    readout: '7.0 km · 1,350 m · 25%',
    climb: /From 6.0 km · 2.0 km at 25%↑ 500 m/,
    hut: /1,120 m · 350 m off the route5.0 km/,
  },
  {
    units: 'imperial' as const,
    stats: [
      'Distance: 6.2 mi',
      'Ascent: 2,625 ft',
      'Descent: 1,969 ft',
      'Lowest: 3,281 ft',
      'Highest: 5,249 ft',
    ],
    readout: '4.3 mi · 4,429 ft · 25%',
    climb: /From 3.7 mi · 1.2 mi at 25%↑ 1,640 ft/,
    hut: /3,675 ft · 0.2 mi off the route3.1 mi/,
  },
])('in $units units', ({ units, stats, readout, climb, hut }) => {
  beforeEach(() => openRouteDetail(units));

  test('shows the figures of the route', () => {
    for (const label of [...stats, 'Points: 7'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('dragging on the chart shows distance, altitude and grade', async () => {
    await dragOnChart(0.7, units);

    expect(screen.getByText(readout)).toBeOnTheScreen();
  });

  test('lists a climb with its start, length, grade and gain', () => {
    expect(getRow(/Climb 2/)).toHaveTextContent(climb);
  });

  test('says how far a waypoint is off the route', () => {
    expect(getRow(/Hut/)).toHaveTextContent(hut);
  });
});

test('labels the walking time as without breaks', async () => {
  await openRouteDetail();

  expect(screen.root).toHaveTextContent(/Walking timeWithout breaks5 h 05/);
});

describe('the chart', () => {
  test('moves a marker on the map', async () => {
    const { fakes } = await openRouteDetail();

    await dragOnChart(0.7);

    const [marker] = fakes.MapView.getFeatures('cursor');
    expect(marker).toHaveProperty(
      'geometry.coordinates.1',
      expect.closeTo(createPosition([0, 7000]).lat, 5),
    );
  });

  test('shows the cursor on a tap', async () => {
    await openRouteDetail();

    act(() => fireGestureHandler(getByGestureTestId('elevation-chart-tap'), [{ x: 0 }]));

    expect(screen.getByText('0.0 km · 1,000 m · 0%')).toBeOnTheScreen();
  });

  test('ignores a touch that becomes a vertical scroll', async () => {
    const { fakes } = await openRouteDetail();
    const { handlerTag } = getByGestureTestId('elevation-chart-drag');

    // `fireGestureHandler` always passes through the active state.
    act(() => {
      for (const change of [
        { oldState: State.UNDETERMINED, state: State.BEGAN },
        { oldState: State.BEGAN, state: State.FAILED },
      ]) {
        DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...change, handlerTag, x: 100 });
      }
    });

    expect(fakes.MapView.getFeatures('cursor')).toEqual([]);
  });

  test('can be stepped through with a screen reader', async () => {
    await openRouteDetail();
    const chart = screen.getByRole('adjustable', { name: 'Elevation chart' });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(chart).toHaveAccessibilityValue({ text: '0.5 km · 1,000 m · 0%' });
  });
});

describe('selection', () => {
  test('tapping a climb highlights it on the map', async () => {
    const { fakes } = await openRouteDetail();

    await pressControl(/Climb 2/);

    const [line] = fakes.MapView.getFeatures('highlight');
    expect(line).toHaveProperty(
      'geometry.coordinates.0.1',
      expect.closeTo(createPosition([0, 6000]).lat, 5),
    );
  });

  test('tapping a climb highlights its share of the chart', async () => {
    await openRouteDetail();
    await dragOnChart(0);

    await pressControl(/Climb 2/);

    expect(screen.getByTestId('chart-highlight')).toHaveStyle({ width: PLOT_WIDTH / 5 });
  });

  test('steps to the next climb', async () => {
    await openRouteDetail();
    await pressControl(/Climb 1/);

    await pressControl('Next climb');

    expect(screen.getByLabelText('Gain: 500 m')).toBeOnTheScreen();
  });

  test('cannot step beyond the last climb', async () => {
    await openRouteDetail();

    await pressControl(/Climb 2/);

    expect(screen.getByRole('button', { name: 'Next climb' })).toBeDisabled();
  });

  test('dragging outside the climb clears it', async () => {
    const { fakes } = await openRouteDetail();
    await pressControl(/Climb 2/);

    await dragOnChart(0.4);

    expect(fakes.MapView.getFeatures('highlight')).toEqual([]);
  });

  test('tapping a waypoint centers the map on it', async () => {
    const { fakes } = await openRouteDetail();

    await pressControl(/Hut/);

    expect(fakes.MapView.getProps().camera?.center.lon).toBeCloseTo(
      createPosition([350, 5000]).lon,
      5,
    );
  });

  test('closing it fits the whole route again', async () => {
    const { fakes } = await openRouteDetail();
    const routeZoom = fakes.MapView.getProps().camera?.zoom ?? NaN;
    await pressControl(/Hut/);

    await pressControl('Show the whole route');

    expect(fakes.MapView.getProps().camera?.zoom).toBeCloseTo(routeZoom);
  });
});

describe('Walk in reverse', () => {
  test('flips the figures and the climbs', async () => {
    await openRouteDetail();

    await pressControl('Walk in reverse', 'switch');

    expect(screen.getByLabelText('Ascent: 600 m')).toBeOnTheScreen();
    expect(getRow(/Climb 1/)).toHaveTextContent(/From 0.0 km · 2.0 km at 20%/);
  });

  test('clears the selected climb', async () => {
    const { fakes } = await openRouteDetail();
    await pressControl(/Climb 2/);

    await pressControl('Walk in reverse', 'switch');

    expect(fakes.MapView.getFeatures('highlight')).toEqual([]);
  });

  test('is kept after a restart', async () => {
    const { fakes, routeUrl } = await openRouteDetail();
    await pressControl('Walk in reverse', 'switch');
    screen.unmount();

    await renderApp({ fakes: relaunchFakeServices(fakes), initialUrl: routeUrl });

    expect(screen.getByRole('switch', { name: 'Walk in reverse' })).toBeChecked();
  });

  test('reports a failed write', async () => {
    const { fakes } = await openRouteDetail();
    jest.spyOn(fakes.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Walk in reverse', 'switch');

    expect(screen.getByText(/The direction was not changed/)).toBeOnTheScreen();
  });
});

describe('Start following without a map', () => {
  test.each([
    ['Download map', 'download'],
    ['Follow anyway', 'follow'],
  ])('offers %s while online', async (buttonName, screenName) => {
    const { getPathname, routeUrl } = await openRouteDetail();

    await pressControl('Start following');
    await pressControl(buttonName);

    expect(getPathname()).toBe(`${routeUrl}/${screenName}`);
  });

  test('opens Follow at once while offline', async () => {
    const { fakes, getPathname, routeUrl } = await openRouteDetail();
    act(() => fakes.networkMonitor.setOnline(false));

    await pressControl('Start following');

    expect(getPathname()).toBe(`${routeUrl}/follow`);
  });
});

test('returns to Routes after deleting the route', async () => {
  await openRouteDetail();

  await pressControl('Delete');
  await pressControl('Delete route');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});
