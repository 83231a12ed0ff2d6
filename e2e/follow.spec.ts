import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ simulator }) => {
  await simulator.importSample();
  await simulator.startFollowing();
  await simulator.placeWalker(1200);
});

test('leaving the route alerts once, and rejoining confirms', async ({ app, simulator }) => {
  await expect(app.getByLabel('Done: 1.2 km')).toBeVisible();

  await simulator.leaveRoute(85);
  await expect(app.getByText(/^Off route · \d+ m$/)).toBeVisible();
  expect(await simulator.countEvents('sound')).toBe(1);
  expect(await simulator.countEvents('vibration')).toBe(1);

  await simulator.rejoinRoute();
  await expect(app.getByText('On route', { exact: true })).toBeVisible();
  expect(await simulator.countEvents('haptic')).toBe(1);
});

test('a locked phone gets a notification that can mute the alert', async ({
  page,
  app,
  simulator,
}) => {
  await app.getByRole('button', { name: 'Turn on' }).click();
  await expect(app.getByText('Background alerts', { exact: true })).toBeVisible();
  await simulator.setPhone({ isLocked: true });

  await simulator.leaveRoute(85);
  await page.getByRole('button', { name: 'Mute for 5 min' }).click();
  await simulator.setPhone({ isLocked: false });

  await expect(app.getByText('Muted · 5 min left')).toBeVisible();
});

test('the map requests no tile until Stop', async ({ app, simulator, tileServer }) => {
  const requestCount = tileServer.getRequests().length;

  await simulator.placeWalker(3000);
  await expect(app.getByLabel('Done: 3.0 km')).toBeVisible();
  expect(tileServer.getRequests()).toHaveLength(requestCount);

  await app.getByRole('button', { name: 'Stop' }).click();
  await simulator.startDownload();
  await expect.poll(() => tileServer.getRequests().length).toBeGreaterThan(requestCount);
});
