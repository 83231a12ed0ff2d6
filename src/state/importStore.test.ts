import { MAX_FILE_SIZE_BYTES } from '@data/gpxImport';
import { createFakeDocument } from '@dev/fakes/fakeDocumentSource';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpxXml, createLineXml, createTrackXml } from '@dev/testing/builders/gpx';

import { createImportStore } from './importStore';
import { createRouteStore } from './routeStore';

const URI = 'content://mail/1';
const TWO_STAGES = createGpxXml(
  createTrackXml('Stage 1', createLineXml(0, 1000)),
  createTrackXml('Stage 2', createLineXml(1000, 3000)),
);

function setUpStores(content = TWO_STAGES) {
  const fakes = createFakeServices();
  const document = createFakeDocument('trek.gpx', content);
  fakes.documentSource.documentsByUri.set(URI, document);
  const routeStore = createRouteStore(fakes);
  const { getState, subscribe } = createImportStore(fakes, routeStore);
  return { fakes, document, routeStore, getState, subscribe };
}

describe('picking', () => {
  test('shows nothing when the picker is canceled', async () => {
    const { getState } = setUpStores();

    expect(await getState().pickFile()).toBe(false);
    expect(getState().session.status).toBe('idle');
  });

  test('opens one picker for a double tap', async () => {
    const { fakes, document, getState } = setUpStores();
    fakes.documentSource.pickResult = document;

    const results = await Promise.all([getState().pickFile(), getState().pickFile()]);

    expect(results).toEqual([true, false]);
  });

  test('reports a failure of the picker', async () => {
    const { fakes, getState } = setUpStores();
    fakes.documentSource.pickResult = new Error('Copy failed');

    expect(await getState().pickFile()).toBe(true);
    expect(getState().session).toMatchObject({ status: 'failed', code: 'unreadable' });
  });
});

describe('reading', () => {
  test('refuses a file over 20 MB without reading it', async () => {
    const { document, getState } = setUpStores();
    document.sizeBytes = MAX_FILE_SIZE_BYTES + 1;

    await getState().openFile(URI);

    expect(getState().session).toMatchObject({ status: 'failed', code: 'tooLarge' });
    expect(document.readCount).toBe(0);
  });

  test('refuses a file over 20 MB whose reported size was 0', async () => {
    const { document, getState } = setUpStores(TWO_STAGES + ' '.repeat(MAX_FILE_SIZE_BYTES));
    document.sizeBytes = 0;

    await getState().openFile(URI);

    expect(getState().session).toMatchObject({ status: 'failed', code: 'tooLarge' });
  });

  test.each([
    ['valid', TWO_STAGES],
    ['invalid', 'plain text'],
  ])('releases a file that is %s', async (_description, content) => {
    const { document, getState } = setUpStores(content);

    await getState().openFile(URI);

    expect(document.isReleased).toBe(true);
  });

  test('stops and releases the file when the session is closed halfway', async () => {
    const { document, getState, subscribe } = setUpStores(TWO_STAGES + ' '.repeat(100_000));
    subscribe(({ session, closeSession }) => {
      if (session.status === 'reading' && session.progress >= 0.5) closeSession();
    });

    await getState().openFile(URI);

    expect(getState().session.status).toBe('idle');
    expect(document.isReleased).toBe(true);
  });

  test('shows only the later of two files', async () => {
    const { fakes, getState } = setUpStores(TWO_STAGES + ' '.repeat(100_000));
    fakes.documentSource.documentsByUri.set('file:///b', createFakeDocument('b.gpx', TWO_STAGES));

    await Promise.all([getState().openFile(URI), getState().openFile('file:///b')]);

    expect(getState().session).toMatchObject({ status: 'preview', fileName: 'b.gpx' });
  });
});

describe('saving', () => {
  test('saves only the selected tracks', async () => {
    const { getState } = setUpStores();
    await getState().openFile(URI);

    await getState().selectTracks(new Set([1]));
    const route = await getState().saveDraft('Day two');

    expect(route?.distanceM).toBeCloseTo(2000);
  });

  test('saves nothing when no track is selected', async () => {
    const { getState } = setUpStores();
    await getState().openFile(URI);

    await getState().selectTracks(new Set());

    expect(await getState().saveDraft('Trek')).toBeNull();
  });

  test('saves once for repeated taps', async () => {
    const { routeStore, getState } = setUpStores();
    await getState().openFile(URI);

    await Promise.all([getState().saveDraft('Trek'), getState().saveDraft('Trek')]);
    await getState().saveDraft('Trek');

    expect(routeStore.getState().routes).toHaveLength(1);
  });
});
