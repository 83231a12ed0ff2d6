import { expect } from '@playwright/test';

import { test } from './capture';

test.beforeEach(({ app }) => app.getByRole('button', { name: 'Settings' }).click());

test('Settings', { tag: '@main' }, async ({ app, captureScreen }) => {
  await expect(app.getByText('Warn me when I stray')).toBeVisible();
  await captureScreen('settings');

  await app.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');
});

test('Settings with background alerts blocked', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ notificationAccess: 'denied' });
  await app.getByRole('switch', { name: 'Background alerts' }).click();

  await expect(app.getByText('Notifications are not allowed')).toBeVisible();
  await captureScreen('settings-background-alerts-blocked');
});

test('Privacy and licenses', async ({ app, captureScreen }) => {
  await app.getByText('Privacy and licences').click();
  await expect(app.getByRole('heading', { name: 'Privacy and licences' })).toBeVisible();
  await captureScreen('settings-privacy');

  await app.getByText('MIT Licence').last().scrollIntoViewIfNeeded();
  await captureScreen('settings-licenses');
});
