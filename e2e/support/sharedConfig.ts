import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8097;
const EXPORT_URL = `http://localhost:${EXPORT_PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Runs against a fresh export of dev/browser, or against the running server at `APP_URL`. */
export const sharedConfig = defineConfig({
  // Long enough for a map download on a busy machine. A passing test does not wait for them.
  timeout: 600_000,
  expect: { timeout: 120_000 },
  fullyParallel: true,
  // Chromium's software WebGL uses several cores, and a container can report those of its host.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  use: {
    baseURL: process.env.APP_URL ?? EXPORT_URL,
    actionTimeout: 120_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // The time zone of the generated terrain, so that sunset times read sensibly.
    timezoneId: 'Europe/Rome',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `npx tsx dev/cli/serveBrowserExport.ts --port ${EXPORT_PORT}`,
        cwd: PROJECT_DIRECTORY,
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
