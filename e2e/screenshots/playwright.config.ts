import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../support/sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: '*.spec.ts',
  // Each worker renders a terrain tile once, and keeps it for its later tests.
  workers: '50%',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
  projects: [
    { name: '390x844' },
    { name: '320x568', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
  ],
});
