import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

const RIDGE_GPX = createGpx(
  [
    [0, 0, 1000],
    [0, 2500, 1400],
  ],
  { name: 'Ridge' },
);

async function renderWithRoute(fakes = createFakeServices()) {
  await seedRoute(fakes, RIDGE_GPX);
  return renderApp({ fakes });
}

async function chooseMenuItem(name: string) {
  await pressControl('Options for Ridge');
  await pressControl(name, 'menuitem');
}

async function enterRouteName(name: string) {
  await chooseMenuItem('Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), name);
}

test('lists a route with its distance, ascent and map badge', async () => {
  await renderWithRoute();

  expect(screen.getByRole('button', { name: 'Ridge' })).toHaveTextContent(
    /2\.5 km · ↑ 400 m.*No map/,
  );
});

test('reads no points file', async () => {
  const { fakes } = await renderWithRoute();

  expect(fakes.fileStore.readPaths).toEqual([]);
});

test('offers Rename and Delete on a long press', async () => {
  await renderWithRoute();

  fireEvent(screen.getByText('Ridge'), 'longPress');
  await advanceTime();

  expect(screen.getAllByRole('menuitem', { name: /^(Rename|Delete)$/ })).toHaveLength(2);
});

test('lists a renamed route with collapsed whitespace', async () => {
  await renderWithRoute();
  await enterRouteName('  North   ridge ');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Options for North ridge' })).toBeOnTheScreen();
});

test('disables Save for a blank name', async () => {
  await renderWithRoute();

  await enterRouteName('   ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the entered name when the rename fails', async () => {
  const { fakes } = await renderWithRoute();
  await enterRouteName('North ridge');
  fakes.disk.failAtWrite(1);

  await pressControl('Save');

  expect(screen.getByText('The new name was not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('North ridge');
});

test('keeps the route when its deletion is canceled', async () => {
  await renderWithRoute();
  await chooseMenuItem('Delete');

  await pressControl('Cancel');

  expect(screen.getByText('Ridge')).toBeOnTheScreen();
});

describe('with an unreadable record', () => {
  async function renderWithUnreadableRecord() {
    const fakes = createFakeServices();
    await fakes.keyValueStore.setItem('routes/corrupt', '{');
    return renderWithRoute(fakes);
  }

  test('reports it beside the readable routes', async () => {
    await renderWithUnreadableRecord();

    expect(screen.getByText('1 saved route cannot be read')).toBeOnTheScreen();
    expect(screen.getByText('Ridge')).toBeOnTheScreen();
  });

  test('deletes it after confirmation', async () => {
    const { fakes } = await renderWithUnreadableRecord();

    await pressControl('Delete');
    await pressControl('Delete for good');

    expect(await fakes.keyValueStore.listEntries('routes/corrupt')).toEqual([]);
  });
});
