import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createSideOffset } from '@dev/testing/builders/fixes';
import { pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';
import { LIGHT_COLORS } from '@ui/tokens';

test('acceptance check 7: three fixes 80 m off the line show the red banner and alert once per entry', async () => {
  const { fakes, emitFixesAt } = await openFollowScreen();
  const alert = { sound: true, vibration: true };

  await emitFixesAt([80, 80].map(createSideOffset));
  expect(screen.queryByText(/^Off route/)).not.toBeOnTheScreen();

  await emitFixesAt([80].map(createSideOffset));
  expect(screen.getByTestId('banner')).toHaveTextContent(/Off route · 80 m/);
  expect(screen.getByTestId('banner')).toHaveStyle({ backgroundColor: LIGHT_COLORS.alert });
  expect(fakes.alertPlayer.playedAlerts).toEqual([alert]);

  await emitFixesAt([80, 80, 80, 0, 80, 80, 80].map(createSideOffset));
  expect(fakes.alertPlayer.playedAlerts).toEqual([alert, alert]);
});

test('acceptance check 8: the hiker stays off route at 45 m and is back on route at 35 m', async () => {
  const { emitFixesAt } = await openFollowScreen();
  await emitFixesAt([80, 80, 80].map(createSideOffset));

  await emitFixesAt([createSideOffset(45)]);
  expect(screen.getByText('Off route · 45 m')).toBeOnTheScreen();

  await emitFixesAt([createSideOffset(35)]);
  expect(screen.getByText('On route')).toBeOnTheScreen();
  expect(screen.queryByText(/^Off route/)).not.toBeOnTheScreen();
});

test('acceptance check 9: the compass turns the map heading-up, and then north-up again', async () => {
  const { fakes, emitFixesAt } = await openFollowScreen();
  await emitFixesAt([createSideOffset(0)]);
  act(() => fakes.compass.emitHeading(120));
  expect(fakes.MapView.getProps().camera?.bearingDeg).toBe(0);

  await pressControl(/^Compass/);
  expect(fakes.MapView.getProps().camera?.bearingDeg).toBe(120);

  await pressControl(/^Compass/);
  expect(fakes.MapView.getProps().camera?.bearingDeg).toBe(0);
});

test('acceptance check 10: denied location shows an explanation, "Open settings" and the route', async () => {
  const fakes = createFakeServices();
  fakes.locationSource.access = 'denied';
  await openFollowScreen({ fakes });

  await pressControl('Open settings');

  expect(screen.getByText(/^Handrail needs your location/)).toBeOnTheScreen();
  expect(fakes.systemActions.openedSettings).toEqual(['app']);
  expect(fakes.MapView.getFeatures('route')).not.toHaveLength(0);
});
