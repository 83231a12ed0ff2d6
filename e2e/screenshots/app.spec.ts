import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@ui/tokens';

import { test } from './capture';
import { PROJECT_DIRECTORY } from '../support/sharedConfig';

/** The system draws these outside the app, so each is shown on a page of its own. */
const SYSTEM_IMAGES = [
  { name: 'icon', light: 'icon', dark: 'icon-dark', style: 'width: 120px; border-radius: 27px' },
  { name: 'splash', light: 'splash-light', dark: 'splash-dark', style: 'width: 200px' },
];

function readImageUri(imageName: string) {
  const imagePath = path.join(PROJECT_DIRECTORY, 'assets/images', `${imageName}.png`);
  return `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
}

test('Icon and splash screen', async ({ page, app, captureScreen }) => {
  const background = `light-dark(${LIGHT_COLORS.background}, ${DARK_COLORS.background})`;
  for (const { name, light, dark, style } of SYSTEM_IMAGES) {
    await page.frame('app')?.setContent(`
      <picture style="position: fixed; inset: 0; display: flex; align-items: center;
        justify-content: center; color-scheme: light dark; background: ${background}">
        <source media="(prefers-color-scheme: dark)" srcset="${readImageUri(dark)}" />
        <img alt="${name}" src="${readImageUri(light)}" style="${style}" />
      </picture>`);
    await expect(app.getByAltText(name)).toBeVisible();
    await captureScreen(`app-${name}`);
  }
});

test('Unknown link', async ({ app, simulator, captureScreen }) => {
  await simulator.openPath('/no-such-screen');

  await expect(app.getByRole('button', { name: 'Go to Routes' })).toBeVisible();
  await captureScreen('app-unknown-link');
});

test.describe(() => {
  test.use({ expectedError: /Simulated render error/ });

  test('Unexpected error', async ({ app, simulator, captureScreen }) => {
    await simulator.importSample();
    await simulator.setPhone({ shouldMapThrow: true });
    await expect(app.getByText('Something went wrong')).toBeVisible();
    await captureScreen('app-unexpected-error');

    await app.getByRole('button', { name: 'Go to Routes' }).click();
    await expect(app.getByRole('heading', { name: 'Routes' })).toBeVisible();
  });
});
