import { expect } from '@playwright/test';

import { expectText, pressButton } from './support/appControls';
import { test } from './support/fixtures';

test.beforeEach(async ({ simulator }) => {
  await simulator.importSample();
  await simulator.startFollowing();
  await simulator.placeWalker(1200);
});

test('leaving the route alerts once', async ({ app, simulator }) => {
  await simulator.leaveRoute(85);

  await expectText(app, /^Off route · \d+ m$/);
  // The sound is recorded when playback has started, which is after the vibration.
  await expect.poll(() => simulator.countEvents('sound')).toBe(1);
  expect(await simulator.countEvents('vibration')).toBe(1);
});

test('rejoining the route is confirmed with a haptic', async ({ app, simulator }) => {
  await simulator.leaveRoute(85);

  await simulator.rejoinRoute();

  await expectText(app, /^On route$/);
  expect(await simulator.countEvents('haptic')).toBe(1);
});

test('a locked phone gets a notification that can mute the alert', async ({
  page,
  app,
  simulator,
}) => {
  await pressButton(app, 'Turn on');
  await expectText(app, /^Background alerts$/);
  await simulator.setPhone({ isLocked: true });

  await simulator.leaveRoute(85);
  await page.getByRole('button', { name: 'Mute for 5 min' }).click();
  await simulator.setPhone({ isLocked: false });

  await expectText(app, 'Muted · 5 min left');
});

test('the map requests no tile until Stop', async ({ app, simulator, tileServer }) => {
  await expect(app.getByLabel('Done: 1.2 km')).toBeVisible();
  tileServer.clearRequests();

  await simulator.placeWalker(3000);
  await expect(app.getByLabel('Done: 3.0 km')).toBeVisible();
  expect(tileServer.getRequests()).toEqual([]);

  await pressButton(app, 'Stop');
  await simulator.startDownload();
  await expect.poll(tileServer.getRequests).not.toEqual([]);
});
