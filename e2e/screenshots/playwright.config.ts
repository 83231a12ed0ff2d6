import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../support/sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: '*.spec.ts',
  // Many states follow a download, for which the tile server renders the terrain.
  timeout: 600_000,
  expect: { timeout: 120_000 },
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
  projects: [
    { name: '390x844' },
    { name: '320x568', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
  ],
});
