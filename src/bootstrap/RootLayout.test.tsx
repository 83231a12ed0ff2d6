import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { createGpx } from '@dev/testing/builders/gpx';
import { advanceTime, pressControl, renderApp } from '@dev/testing/drivers/appDriver';
import { seedRoute } from '@dev/testing/drivers/importDriver';

afterEach(() => jest.restoreAllMocks());

test('returns to Routes from an unknown link', async () => {
  await renderApp({ initialUrl: '/unknown/link' });

  await pressControl('Go to Routes');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

test('returns to Routes after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const fakes = createFakeServices();
  await renderApp({ fakes });
  Object.defineProperty(fakes, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable');
    },
  });
  await pressControl('Settings');

  await pressControl('Go to Routes');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

test('opens the route of a tapped notification', async () => {
  const fakes = createFakeServices();
  const route = await seedRoute(
    fakes,
    createGpx([
      [0, 0],
      [0, 500],
    ]),
  );
  const { getPathname } = await renderApp({ fakes });

  act(() => fakes.notifier.emitResponse({ action: 'open', routeId: route.id }));
  await advanceTime();

  expect(getPathname()).toBe(`/routes/${route.id}`);
});
