import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import { pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

test('acceptance check 4: a route without elevation shows the message and a blank ascent', async () => {
  const fakes = createFakeServices();
  await seedRoute(fakes, createDiagonalGpx({ name: 'Lake shore' }));
  await renderApp({ fakes });

  await pressControl(/^Lake shore/);

  expect(await screen.findByText('No elevation data in this file')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent: unknown')).not.toHaveTextContent(/\d/);
});
