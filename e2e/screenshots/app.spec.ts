import { expect } from '@playwright/test';

import { test } from './capture';

test('Unknown link', async ({ app, simulator, captureScreen }) => {
  await simulator.openPath('/no-such-screen');

  await expect(app.getByRole('button', { name: 'Back to routes' })).toBeVisible();
  await captureScreen('app-unknown-link');
});

test.describe(() => {
  test.use({ expectedError: /Simulated render error/ });

  test('Unexpected error', async ({ app, simulator, captureScreen }) => {
    await simulator.importSample();
    await simulator.setPhone({ shouldMapThrow: true });
    await expect(app.getByText('Something went wrong')).toBeVisible();
    await captureScreen('app-unexpected-error');

    await app.getByRole('button', { name: 'Back to routes' }).click();
    await expect(app.getByRole('heading', { name: 'Routes' })).toBeVisible();
  });
});
