import { screen } from '@testing-library/react-native';

import type { Units } from '@core/settings/settings';
import { pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';

/** The sun sets on the test route at about 19:25 UTC on this date. */
const MORNING = '2027-06-21T08:00Z';
const EVENING = '2027-06-21T17:00Z';

/** Follows the route to 2.6 km, which is 400 m before the top of its first climb. */
async function expandPanel(isoTime: string, units: Units = 'metric') {
  const follow = await openFollowScreen({
    settings: { units, shouldOfferBackgroundAlerts: false },
  });
  jest.setSystemTime(Date.parse(isoTime));
  await follow.emitFixesAt([[0, 2600]]);
  await pressControl('Show what lies ahead');
}

describe.each([
  {
    units: 'metric' as const,
    climb: '↑ 60 m in 0.4 km',
    ascent: /Ascent left: 5[56]\d m/,
    hut: '350 m off the route2.4 km',
  },
  {
    units: 'imperial' as const,
    climb: '↑ 197 ft in 0.2 mi',
    ascent: /Ascent left: 1,8\d\d ft/,
    hut: '0.2 mi off the route1.5 mi',
  },
])('in $units units', ({ units, climb, ascent, hut }) => {
  beforeEach(() => expandPanel(MORNING, units));

  test('shows what is left of the current climb', () => {
    expect(screen.getByText(climb)).toBeOnTheScreen();
  });

  test('shows the ascent left', () => {
    expect(screen.getByLabelText(ascent)).toBeOnTheScreen();
  });

  test('lists the next waypoint with its time and distance', () => {
    expect(screen.root).toHaveTextContent(`HutAbout 55 min, then ${hut}`, { exact: false });
  });
});

test('shows the time left', async () => {
  await expandPanel(MORNING);

  expect(screen.getByLabelText('Time left: 4 h')).toBeOnTheScreen();
});

test('gives no warning when the finish is before sunset', async () => {
  await expandPanel(MORNING);

  expect(screen.getByLabelText(/^Sunset: \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByText(/after sunset/)).toBeNull();
});

test('warns when the finish is after sunset', async () => {
  await expandPanel(EVENING);

  expect(screen.getByText(/^You would finish 1 h 3\d after sunset$/)).toBeOnTheScreen();
});
