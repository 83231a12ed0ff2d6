import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { createGpx } from '@dev/testing/routeBuilders';
import { seedRoute } from '@dev/testing/seedRoute';

test('acceptance check 4: a route without elevation shows the message and a blank ascent', async () => {
  const fakes = createFakeServices();
  await seedRoute(
    fakes,
    createGpx(
      [
        [0, 0],
        [0, 4000],
      ],
      { name: 'Lake shore' },
    ),
  );
  await renderApp({ fakes });

  await pressControl(/^Lake shore/);

  expect(await screen.findByText('No elevation data in this file')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent: unknown')).not.toHaveTextContent(/\d/);
});
