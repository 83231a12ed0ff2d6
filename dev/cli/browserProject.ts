import { cp } from 'node:fs/promises';
import path from 'node:path';

export const BROWSER_PROJECT_DIRECTORY = path.resolve(__dirname, '../browser');

/** Metro emits no web worker, so maplibre-gl's is served as a static file. */
export function copyMapWorker(): Promise<void> {
  return cp(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    path.join(BROWSER_PROJECT_DIRECTORY, 'public/maplibre/maplibre-gl-worker.mjs'),
  );
}
