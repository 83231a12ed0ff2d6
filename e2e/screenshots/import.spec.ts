import { expect } from '@playwright/test';

import {
  createGpx,
  createGpxXml,
  createPointsXml,
  createTrackXml,
} from '@dev/testing/builders/gpx';
import { densifyOffsets, type Offset } from '@dev/testing/builders/points';

import { LONG_ROUTE_NAME, test } from './capture';
import { createPickedFile } from '../support/pickedFile';

const OUTBOUND_CORNERS: Offset[] = [
  [0, 0, 900],
  [1400, 600, 1150],
  [1900, 2300, 1500],
];
const RIDGE_CORNERS: Offset[] = [
  [1900, 2300, 1500],
  [3300, 2900, 1850],
  [4800, 2400, 1700],
];
/** Starts 1 km from the end of the ridge, which leaves a gap. */
const DESCENT_CORNERS: Offset[] = [
  [5400, 1600, 1400],
  [5100, 500, 1100],
  [6200, -300, 950],
];

const REFUSED_FILES = [
  { state: 'invalid', text: 'Bring sandwiches.', message: 'This file is not a valid GPX.' },
  { state: 'no-points', text: createGpx([]), message: 'No track points found.' },
  { state: 'too-large', text: ' '.repeat(21 * 2 ** 20), message: 'larger than 20 MB' },
];

function createStageXml(name: string, corners: Offset[]) {
  return createTrackXml(name, createPointsXml(densifyOffsets(corners, 25)));
}

test('Import preview', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.openSample();
  await expect(app.getByRole('button', { name: 'Save route' })).toBeVisible();
  await captureScreen('import-preview');

  await app.getByRole('textbox', { name: 'Route name' }).fill(LONG_ROUTE_NAME);
  await captureScreen('import-long-name');
});

test('Import reading', async ({ page, app, simulator, captureScreen }) => {
  await simulator.openPath('/import');
  await expect(app.getByText('Choose a GPX file')).toBeVisible();
  await captureScreen('import-no-file');

  // A browser finishes a real file before it can be captured, so the state is set directly.
  await page.evaluate(() =>
    window.simulator.appStores.importStore.setState({
      session: { status: 'reading', fileName: 'long-recording.gpx', progress: 0.4 },
    }),
  );
  await expect(app.getByRole('progressbar')).toBeVisible();
  await captureScreen('import-reading');
});

test('Import of several tracks', async ({ app, simulator, captureScreen }) => {
  const tracks = [
    createStageXml('Up the valley', OUTBOUND_CORNERS),
    createStageXml('Along the ridge', RIDGE_CORNERS),
  ];
  await simulator.pickFile(createPickedFile('hut-to-hut.gpx', createGpxXml(...tracks)));

  const trackRow = app.getByText('Along the ridge');
  await trackRow.scrollIntoViewIfNeeded();
  await expect(trackRow).toBeInViewport();
  await captureScreen('import-several-tracks');
});

test('Import with a gap and a skipped point', async ({ app, simulator, captureScreen }) => {
  const tracks = [
    createStageXml('Along the ridge', RIDGE_CORNERS).replace(/lat="[^"]*"/, 'lat="unknown"'),
    createStageXml('Down to the lake', DESCENT_CORNERS),
  ];
  await simulator.pickFile(createPickedFile('hut-to-hut.gpx', createGpxXml(...tracks)));

  const notice = app.getByText('Points with no usable position');
  await notice.scrollIntoViewIfNeeded();
  await expect(notice).toBeInViewport();
  await captureScreen('import-gap-and-skipped-point');
});

test('Import of a saved route', async ({ app, simulator, captureScreen }) => {
  await simulator.importSample();
  await simulator.openSample();

  await expect(app.getByText('You already have this route')).toBeVisible();
  await captureScreen('import-already-imported');
});

test('Import onto a full disk', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ freeSpaceBytes: 0 });
  await simulator.openSample();
  await app.getByRole('button', { name: 'Save route' }).click();

  await expect(app.getByText('The route could not be saved')).toBeVisible();
  await captureScreen('import-save-failed');
});

test('Import of refused files', async ({ app, simulator, captureScreen }) => {
  for (const { state, text, message } of REFUSED_FILES) {
    await simulator.pickFile(createPickedFile('saturday.gpx', text));
    await expect(app.getByText(message)).toBeVisible();
    await captureScreen(`import-${state}`);
    await simulator.returnToRoutes();
  }

  await simulator.openPath(`/import?uri=${encodeURIComponent('content://mail/deleted')}`);
  await expect(app.getByText('This file could not be opened.')).toBeVisible();
  await captureScreen('import-unreadable');
});
