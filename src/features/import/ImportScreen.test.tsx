import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFakeDocument } from '@dev/fakes/fakeDocumentSource';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpxXml, createLineXml, createTrackXml } from '@dev/testing/builders/gpx';
import { pickGpxFile, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';
import { createSettingsStore } from '@state/settingsStore';

const ONE_TRACK = createGpxXml(createTrackXml('Ridge', createLineXml(0, 1000)));
const TWO_TRACKS_WITH_GAP = createGpxXml(
  createTrackXml('Stage 1', createLineXml(0, 1000)),
  createTrackXml('Stage 2', createLineXml(3000, 7000)),
);

async function openPreview(content: string, fakes = createFakeServices()) {
  const app = await renderApp({ fakes });
  await pickGpxFile(fakes, content);
  return app;
}

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Route name'), name);
}

test('saves under the edited name and opens the route', async () => {
  const { stores, getPathname } = await openPreview(ONE_TRACK);

  typeName(' Sunday   walk ');
  await pressControl('Save route');

  const [route] = stores.routeStore.getState().routes;
  expect(route.name).toBe('Sunday walk');
  expect(getPathname()).toBe(`/routes/${route.id}`);
});

test('disables saving while the name is blank', async () => {
  await openPreview(ONE_TRACK);

  typeName(' ');

  expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
});

test.each([
  ['Keep editing', '/import'],
  ['Leave', '/'],
])('asks before it discards a typed name, and %s leads to %s', async (answer, expectedPathname) => {
  const { getPathname } = await openPreview(ONE_TRACK);
  typeName('Sunday walk');
  await pressControl('Cancel');

  await pressControl(answer);

  expect(getPathname()).toBe(expectedPathname);
});

test('closes the keyboard, which would cover the discard dialog', async () => {
  await openPreview(ONE_TRACK);
  typeName('Sunday walk');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Cancel');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('saves the typed name on a second try after a full disk', async () => {
  const { fakes, stores } = await openPreview(ONE_TRACK);
  typeName('Sunday walk');
  fakes.disk.freeSpaceBytes = 0;

  await pressControl('Save route');
  expect(screen.getByText('The route could not be saved')).toBeOnTheScreen();

  fakes.disk.freeSpaceBytes = 1e9;
  await pressControl('Save route');
  expect(stores.routeStore.getState().routes).toMatchObject([{ name: 'Sunday walk' }]);
});

test('Cancel ends a read that is still running', async () => {
  const { fakes, stores } = await renderApp();
  fakes.documentSource.pickResult = {
    ...createFakeDocument('slow.gpx', ONE_TRACK),
    readBytes: () => new Promise(jest.fn()),
  };
  await pressControl('Import GPX');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(stores.importStore.getState().session.status).toBe('idle');
});

test('unticking a track updates the name and the figures', async () => {
  await openPreview(TWO_TRACKS_WITH_GAP);

  await pressControl(/Stage 1/, 'checkbox');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Stage 2');
  expect(screen.getByLabelText('Distance: 4.0 km')).toBeOnTheScreen();
});

test.each([
  ['metric', '2.0 km'],
  ['imperial', '1.2 mi'],
] as const)('states the total of the gaps in %s units', async (units, expectedDistance) => {
  const fakes = createFakeServices();
  await createSettingsStore(fakes).getState().updateSettings({ units });

  await openPreview(TWO_TRACKS_WITH_GAP, fakes);

  expect(screen.getByText(`1 gap with no track · ${expectedDistance}`)).toBeOnTheScreen();
});

test('states how many points were skipped', async () => {
  await openPreview(ONE_TRACK.replace('<trkseg>', '<trkseg><trkpt/><trkpt/>'));

  expect(screen.getByText('2 points skipped')).toBeOnTheScreen();
});

test('offers to open a route that is already saved', async () => {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, ONE_TRACK);
  const { getPathname } = await openPreview(ONE_TRACK, fakes);

  await pressControl('Open saved route');

  expect(getPathname()).toBe(`/routes/${route.id}`);
});

test('previews another file after a refusal', async () => {
  const { fakes } = await openPreview('<gpx/>');
  fakes.documentSource.pickResult = createFakeDocument('ridge.gpx', ONE_TRACK);

  await pressControl('Try another file');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Ridge');
});
