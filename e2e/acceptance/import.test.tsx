import { screen } from '@testing-library/react-native';

import { createGpx } from '@dev/testing/builders/gpx';
import type { Offset } from '@dev/testing/builders/points';
import { pickGpxFile, pressControl, renderApp } from '@dev/testing/drivers/appDriver';

test('acceptance check 2: a valid GPX appears with its distance, ascent and chart', async () => {
  const offsets = Array.from({ length: 1200 }, (_, index): Offset => [
    0,
    index * 10,
    Math.min(500 + index * 4, 1300),
  ]);
  const { fakes } = await renderApp();

  await pickGpxFile(fakes, createGpx(offsets, { name: 'Long valley' }));
  await pressControl('Save route');

  expect(await screen.findByLabelText('Elevation chart')).toBeOnTheScreen();
  expect(screen.getByText('Long valley')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 12.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent: 799 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: 1,200')).toBeOnTheScreen();
});

test('acceptance check 3: a text file renamed .gpx is refused and nothing is saved', async () => {
  const { fakes } = await renderApp();

  await pickGpxFile(fakes, 'Meet at the car park at nine.');

  expect(await screen.findByText('This file is not a valid GPX.')).toBeOnTheScreen();
  expect([...fakes.disk.items, ...fakes.disk.files]).toEqual([]);
});
