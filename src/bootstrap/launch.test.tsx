import { act, render, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Fragment } from 'react';
import { Linking } from 'react-native';

import { createFakeDocument } from '@dev/fakes/fakeDocumentSource';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { createGpxXml, createLineXml, createTrackXml } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';
import { createStores, loadStores, type Stores } from '@state/createStores';

import { AppProviders } from './AppProviders';

/** Unlike `renderApp`, lets the router ask the system for `launchUrl`, as it does on a phone. */
async function mountApp(fakes: FakeServices, stores: Stores, launchUrl: string) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  render(
    <AppProviders
      services={fakes}
      stores={stores}
      loadPromise={Promise.resolve()}
      Wrapper={Fragment}
    >
      <ExpoRoot context={getMockContext('./app')} />
    </AppProviders>,
  );
  await advanceTime();
}

describe('a cold start through "Open with"', () => {
  const ANDROID_URI = 'content://com.example.files/document/primary%3ADownload%2F7?a=1&b=~+';
  const IOS_URI = 'file:///private/var/mobile/Documents/Inbox/Cr%C3%AAte%20100%25.gpx';

  async function launchWithFile(uri: string) {
    jest.useFakeTimers();
    const fakes = createFakeServices();
    const gpxText = createGpxXml(createTrackXml('Ridge', createLineXml(0, 1000)));
    fakes.documentSource.documentsByUri.set(uri, createFakeDocument('attachment', gpxText));
    const stores = createStores(fakes);
    await loadStores(fakes, stores);
    await mountApp(fakes, stores, uri);
  }

  test.each([ANDROID_URI, IOS_URI])('previews %s', async (uri) => {
    await launchWithFile(uri);

    expect(await screen.findByDisplayValue('Ridge')).toBeOnTheScreen();
  });

  test('leads to Routes on Cancel', async () => {
    await launchWithFile(ANDROID_URI);

    await pressControl('Cancel');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});

describe('an activity that is recreated during Follow', () => {
  async function recreateActivity() {
    const { fakes, stores, emitFixesAt } = await openFollowScreen({
      settings: { backgroundAlerts: true },
    });
    await emitFixesAt([[0, 2000]]);
    act(() => fakes.appLifecycle.setForeground(false));
    screen.unmount();
    fakes.appLifecycle.setForeground(true);
    await mountApp(fakes, stores, 'handrail:///');
  }

  test('shows the same session', async () => {
    await recreateActivity();

    expect(await screen.findByLabelText('Done: 2.0 km')).toBeOnTheScreen();
  });

  test('returns to Route Detail on Stop', async () => {
    await recreateActivity();

    await pressControl('Stop');

    expect(screen.getByRole('button', { name: 'Start following' })).toBeOnTheScreen();
  });
});
