import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

test('says that an unknown route was not found', async () => {
  await renderApp({ initialUrl: '/routes/unknown' });

  expect(screen.getByText('Route not found')).toBeOnTheScreen();
});

test('says that a route without its points file cannot be opened', async () => {
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, TWO_HILL_GPX);
  fakes.disk.files.clear();

  await renderApp({ fakes, initialUrl: `/routes/${route.id}` });

  expect(await screen.findByText('This route can’t be opened')).toBeOnTheScreen();
});
