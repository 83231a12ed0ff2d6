import { Platform } from 'react-native';

import type { TileSource } from '@services/tileSource';

import { createHttpTileSource } from './httpTileSource';

/** The only server that the app contacts. */
export function createOpenTopoMapSource(appVersion: string): TileSource {
  return createHttpTileSource({
    urlTemplate: 'https://{s}.tile.opentopomap.org/{z}/{x}/{y}.png',
    subdomains: ['a', 'b', 'c'],
    userAgent: `Handrail/${appVersion} (offline GPX route follower for hiking; ${Platform.OS})`,
  });
}
