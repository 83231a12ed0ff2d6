import { fireEvent, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';

import { createFakeDocument } from '@dev/fakes/fakeDocumentSource';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpxXml, createLineXml, createTrackXml } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';

import { redirectSystemPath } from './openWith';

const ANDROID_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2F7?a=1&b=~+';
const IOS_URI = 'file:///private/var/mobile/Documents/Inbox/Cr%C3%AAte%20100%25.gpx';

function createFakesWithAttachments() {
  const fakes = createFakeServices();
  for (const [uri, name] of [
    [ANDROID_URI, 'From Android'],
    [IOS_URI, 'From iOS'],
  ]) {
    const text = createGpxXml(createTrackXml(name, createLineXml(0, 1000)));
    fakes.documentSource.documentsByUri.set(uri, createFakeDocument('attachment', text));
  }
  return fakes;
}

const addLinkListener = jest.spyOn(
  jest.requireMock<typeof Linking>('expo-linking'),
  'addEventListener',
);

/** Delivers `url` to the running router as the system does. */
async function emitSystemLink(url: string) {
  for (const [, listener] of addLinkListener.mock.calls) listener({ url });
  await advanceTime();
  await advanceTime();
}

beforeEach(() => addLinkListener.mockClear());

test('leaves a link into the app as it is', () => {
  expect(redirectSystemPath({ path: 'handrail://settings' })).toBe('handrail://settings');
});

test.each([
  [ANDROID_URI, 'From Android'],
  [IOS_URI, 'From iOS'],
])('previews %s on a warm start', async (uri, expectedName) => {
  await renderApp({ fakes: createFakesWithAttachments() });

  await emitSystemLink(uri);

  expect(await screen.findByDisplayValue(expectedName)).toBeOnTheScreen();
});

describe('a second file', () => {
  async function openTwoFiles() {
    const app = await renderApp({ fakes: createFakesWithAttachments() });
    await emitSystemLink(ANDROID_URI);
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Typed for the first file');
    await emitSystemLink(IOS_URI);
    return app;
  }

  test('replaces the preview of the first', async () => {
    await openTwoFiles();

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('From iOS');
  });

  test('adds no screen to the stack', async () => {
    const { getPathname } = await openTwoFiles();

    await pressControl('Cancel');

    expect(getPathname()).toBe('/');
  });
});

test('explains a file that can no longer be opened', async () => {
  await renderApp();

  await emitSystemLink(ANDROID_URI);

  expect(screen.getByText('This file could not be opened.')).toBeOnTheScreen();
});

describe('during Follow', () => {
  test('the off-route alert sounds while the preview is open', async () => {
    const { fakes, emitFixesAt } = await openFollowScreen({ fakes: createFakesWithAttachments() });
    await emitFixesAt([[0, 0]]);
    await emitSystemLink(ANDROID_URI);

    await emitFixesAt([
      [-80, -80],
      [-80, -80],
      [-80, -80],
    ]);

    expect(screen.getByDisplayValue('From Android')).toBeOnTheScreen();
    expect(fakes.alertPlayer.playedAlerts).toHaveLength(1);
  });

  test('saving returns to the same session', async () => {
    const { stores, routeId, getPathname } = await openFollowScreen({
      fakes: createFakesWithAttachments(),
    });
    const { session } = stores.followStore.getState();
    await emitSystemLink(ANDROID_URI);

    await pressControl('Save route');

    expect(stores.routeStore.getState().routes).toHaveLength(2);
    expect(getPathname()).toBe(`/routes/${routeId}/follow`);
    expect(stores.followStore.getState().session).toBe(session);
  });
});
