import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { pressControl, renderApp } from '@dev/testing/drivers/appDriver';

const initialUrl = '/settings';

test.each([
  ['radio', '100 m', { thresholdM: 100 }],
  ['switch', 'Sound', { sound: false }],
  ['switch', 'Vibration', { vibration: false }],
  ['switch', 'Background alerts', { backgroundAlerts: true }],
  ['radio', 'Battery saver (5 s)', { gpsMode: 'saver' }],
  ['switch', 'Keep screen on', { keepAwake: true }],
  ['radio', 'Heading up', { orientation: 'heading' }],
  ['radio', 'Dark', { theme: 'dark' }],
])('the %s "%s" sets %j', async (role, name, expectedSettings) => {
  const { stores } = await renderApp({ initialUrl });

  await pressControl(name, role);

  expect(stores.settingsStore.getState().settings).toMatchObject(expectedSettings);
});

test('shows the thresholds in feet when units are imperial', async () => {
  await renderApp({ initialUrl });

  await pressControl('Imperial', 'radio');

  expect(screen.getByRole('radio', { name: '164 ft' })).toBeChecked();
});

test('plays the test alert with the enabled signals only', async () => {
  const { fakes } = await renderApp({ initialUrl });
  await pressControl('Sound', 'switch');

  await pressControl('Test the alert');

  expect(fakes.alertPlayer.playedAlerts).toEqual([{ sound: false, vibration: true }]);
});

test('explains that background alerts are blocked when notifications are denied', async () => {
  const fakes = createFakeServices();
  fakes.notifier.access = 'undetermined';
  fakes.notifier.promptAnswer = 'denied';
  await renderApp({ fakes, initialUrl });

  await pressControl('Background alerts', 'switch');

  expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
});

test('reports a change that could not be saved', async () => {
  const { fakes } = await renderApp({ initialUrl });
  fakes.disk.failAtWrite(1);

  await pressControl('Sound', 'switch');

  expect(screen.getByText('Your last change was not saved')).toBeOnTheScreen();
});

test('shows the tile attribution', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText(/© OpenStreetMap contributors.*© OpenTopoMap/)).toBeOnTheScreen();
});

test('opens the privacy statement', async () => {
  await renderApp({ initialUrl });

  await pressControl('Privacy and licences');

  expect(screen.getByText('Nothing is collected')).toBeOnTheScreen();
});
