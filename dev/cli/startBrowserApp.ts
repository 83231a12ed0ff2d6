import { BROWSER_PROJECT_DIRECTORY, copyMapWorker } from './browserProject';
import { OFFLINE_ENVIRONMENT, runExpoCli } from './expoCli';
import { TERRAIN_SERVER_OPTIONS } from '../tileServer/terrainTiles';
import { startTileServer } from '../tileServer/tileServer';

/** Passes its arguments, such as `--port 9000`, on to `expo start`. */
async function startBrowserApp(): Promise<void> {
  await copyMapWorker();
  const tileServer = await startTileServer(TERRAIN_SERVER_OPTIONS);
  // Port 0 selects the first free port from 8081.
  const args = ['start', BROWSER_PROJECT_DIRECTORY, '--port', '0'];
  process.exitCode = await runExpoCli([...args, ...process.argv.slice(2)], {
    ...OFFLINE_ENVIRONMENT,
    EXPO_PUBLIC_TILE_SERVER_ORIGIN: tileServer.origin,
  });
  await tileServer.close();
}

void startBrowserApp();
