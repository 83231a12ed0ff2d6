import path from 'node:path';

import { runExpoCli } from './expoCli';
import { renderTerrainTile } from '../tileServer/terrainTiles';
import { startTileServer } from '../tileServer/tileServer';

const DEVICE_PROJECT_DIRECTORY = path.resolve(__dirname, '../device');

/** Passes its arguments on to `expo start`. */
async function startDeviceApp(): Promise<void> {
  const tileServer = await startTileServer({
    // Like Metro, it must be reachable from the phone.
    host: '0.0.0.0',
    renderTile: renderTerrainTile,
    tileDirectory: process.env.TILE_DIRECTORY,
  });
  const args = ['start', DEVICE_PROJECT_DIRECTORY, '--dev-client', '--scheme', 'handrail'];
  process.exitCode = await runExpoCli([...args, ...process.argv.slice(2)], {
    EXPO_PUBLIC_TILE_SERVER_PORT: String(tileServer.port),
  });
  await tileServer.close();
}

void startDeviceApp();
