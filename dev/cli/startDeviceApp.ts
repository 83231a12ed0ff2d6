import path from 'node:path';

import { runExpoCli } from './expoCli';
import { TERRAIN_SERVER_OPTIONS } from '../tileServer/terrainTiles';
import { startTileServer } from '../tileServer/tileServer';

const DEVICE_PROJECT_DIRECTORY = path.resolve(__dirname, '../device');

/** Passes its arguments on to `expo start`. */
async function startDeviceApp(): Promise<void> {
  // Like Metro, the server must be reachable from the phone.
  const tileServer = await startTileServer({ ...TERRAIN_SERVER_OPTIONS, host: '0.0.0.0' });
  const args = ['start', DEVICE_PROJECT_DIRECTORY, '--dev-client', '--scheme', 'handrail'];
  process.exitCode = await runExpoCli([...args, ...process.argv.slice(2)], {
    EXPO_PUBLIC_TILE_SERVER_PORT: String(tileServer.port),
  });
  await tileServer.close();
}

void startDeviceApp();
