import { screen } from '@testing-library/react-native';

import type { Settings } from '@core/settings/settings';
import { advanceTime, pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';

async function openSheetAtStart(settings: Partial<Settings> = {}) {
  const follow = await openFollowScreen({
    settings: { ...settings, shouldOfferBackgroundAlerts: false },
  });
  await follow.emitFixesAt([[0, 0]], { accuracyM: 6, altM: 1205 });
  await pressControl('My position');
  return follow;
}

test('shows the coordinates in both notations', async () => {
  await openSheetAtStart();

  expect(screen.getByText('46.50000° N 8.00000° E')).toBeOnTheScreen();
  expect(screen.getByText('46° 30′ 00.0″ N 8° 00′ 00.0″ E')).toBeOnTheScreen();
});

test.each([
  { units: 'metric' as const, altitude: '1,205 m', accuracy: '±6 m' },
  { units: 'imperial' as const, altitude: '3,953 ft', accuracy: '±20 ft' },
])('shows altitude and accuracy in $units units', async ({ units, altitude, accuracy }) => {
  await openSheetAtStart({ units });

  expect(screen.getByLabelText(`Altitude: ${altitude}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Accuracy: ${accuracy}`)).toBeOnTheScreen();
});

test('warns that the position is old once GPS has stopped', async () => {
  await openSheetAtStart();

  await advanceTime(31_000);

  expect(screen.getByLabelText('Updated: 31 s ago')).toBeOnTheScreen();
  expect(screen.getByText(/^This is where you were at/)).toBeOnTheScreen();
});

test('stays current at rest in Battery saver', async () => {
  const { emitFixesAt } = await openSheetAtStart({ gpsMode: 'saver' });
  await advanceTime(20_000);

  await emitFixesAt([[0, 1]]);
  await advanceTime(1000);

  expect(screen.getByLabelText('Updated: 1 s ago')).toBeOnTheScreen();
});

test.each([
  { buttonName: 'Copy', recordName: 'copiedTexts' as const },
  { buttonName: 'Share', recordName: 'sharedTexts' as const },
])('$buttonName passes the position to the system', async ({ buttonName, recordName }) => {
  const { fakes } = await openSheetAtStart();

  await pressControl(buttonName);

  expect(fakes.systemActions[recordName]).toEqual([expect.stringContaining('46.50000, 8.00000')]);
});

test('reports a share sheet that fails to open', async () => {
  const { fakes } = await openSheetAtStart();
  jest.spyOn(fakes.systemActions, 'shareText').mockRejectedValue(new Error('No activity'));

  await pressControl('Share');

  expect(screen.getByText(/Your position was not shared/)).toBeOnTheScreen();
});

test('offers nothing to share before the first fix', async () => {
  await openFollowScreen();

  await pressControl('My position');

  expect(screen.getByText(/Your coordinates will appear here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
