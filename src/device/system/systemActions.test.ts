import { setStringAsync } from 'expo-clipboard';
import { openSettings, sendIntent } from 'expo-linking';
import { Share } from 'react-native';

import { createFakeAppLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { describePlatform } from '@dev/testing/device/describePlatform';

import { createSystemActions } from './systemActions';

jest.mock('expo-clipboard');
jest.mock('expo-linking');

const POSITION_TEXT = '46.55810, 7.98260';
const actions = createSystemActions({
  appLifecycle: createFakeAppLifecycle(),
  logger: createFakeLogger(),
});

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens the system settings of the app', async () => {
  await actions.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('copies text to the clipboard', async () => {
  await actions.copyText(POSITION_TEXT);

  expect(setStringAsync).toHaveBeenCalledWith(POSITION_TEXT);
});

test('shares text as a message, the one field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await actions.shareText(POSITION_TEXT);

  expect(share).toHaveBeenCalledWith({ message: POSITION_TEXT });
});

describePlatform('android', () => {
  test('opens the location services switch', async () => {
    await actions.openLocationSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describePlatform('ios', () => {
  test('opens the settings of the app in place of the location services switch', async () => {
    await actions.openLocationSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
