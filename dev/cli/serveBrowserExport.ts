import path from 'node:path';

import { BROWSER_PROJECT_DIRECTORY, copyMapWorker } from './browserProject';
import { OFFLINE_ENVIRONMENT, runExpoCli } from './expoCli';

const EXPORT_DIRECTORY = path.join(BROWSER_PROJECT_DIRECTORY, 'dist');

/** Builds dev/browser for production and serves it. Its arguments go to `expo serve`. */
async function serveBrowserExport(): Promise<void> {
  await copyMapWorker();
  const exportArgs = ['export', BROWSER_PROJECT_DIRECTORY, '--platform', 'web'];
  const serveArgs = ['serve', EXPORT_DIRECTORY, ...process.argv.slice(2)];
  process.exitCode =
    (await runExpoCli(exportArgs, OFFLINE_ENVIRONMENT)) ||
    (await runExpoCli(serveArgs, OFFLINE_ENVIRONMENT));
}

void serveBrowserExport();
