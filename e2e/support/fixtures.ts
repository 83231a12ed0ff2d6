import { test as baseTest, expect, type FrameLocator, type Page } from '@playwright/test';

import {
  startTileServer,
  type TileServer,
  type TileServerOptions,
} from '@dev/tileServer/tileServer';

import { createSimulatorDriver, type SimulatorDriver } from './simulatorDriver';

const START_TIME = '2027-06-12T09:41:00+02:00';

interface Options {
  /** Matches the console errors and uncaught exceptions that do not fail the test. */
  expectedError: RegExp | null;
  /** The default serves plain tiles, whose rendering takes no CPU time from the browser. */
  tileServerOptions: TileServerOptions;
}

interface Fixtures {
  /** This test's own server, so that its faults and its request log affect no other test. */
  tileServer: TileServer;
  /** A fresh install on Routes, with both permissions granted and the walker paused. */
  simulator: SimulatorDriver;
  /** The app's screen. System dialogs, the lock screen and the panel are on `page`. */
  app: FrameLocator;
}

/** Collects uncaught exceptions and `console.error` calls, which include React's warnings. */
function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium's own reports of failed requests have no arguments.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });
  return errors;
}

export const test = baseTest.extend<Fixtures & Options>({
  expectedError: [null, { option: true }],
  tileServerOptions: [{}, { option: true }],

  async tileServer({ tileServerOptions }, provide) {
    const tileServer = await startTileServer(tileServerOptions);
    await provide(tileServer);
    await tileServer.close();
  },

  simulator: [
    async ({ page, tileServer, expectedError }, provide) => {
      const errors = collectErrors(page);
      const simulator = createSimulatorDriver(page);
      // Keeps a dev server from reloading the page when a file changes during the test.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      await page.clock.install({ time: START_TIME });
      await page.goto(`/simulator.html?tileServer=${tileServer.origin}`);
      await simulator.waitForLaunch();
      await simulator.setPhone({ locationAccess: 'granted', notificationAccess: 'granted' });
      await simulator.setWalk({ isWalking: false });

      await provide(simulator);

      expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page }, provide) => provide(page.frameLocator('iframe')),
});
