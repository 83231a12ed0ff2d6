import { getTileKey } from '@core/tiles/tileRanges';
import type { TileCoordinate } from '@core/tiles/types';
import type { TileResponse, TileSource } from '@services/tileSource';

import type { FakeNetworkMonitor } from './fakeSystem';

/** Larger than a blank tile. */
const TILE_SIZE_BYTES = 8500;

export interface FakeTileSource extends TileSource {
  /** Every requested tile, oldest first, including those requested while offline. */
  requestedTiles: TileCoordinate[];
  /** Replace it to inject a status, a body or a delay. It returns a valid PNG by default. */
  createResponse: (tile: TileCoordinate) => TileResponse | Promise<TileResponse>;
}

/** Returns a PNG signature and trailer with padding between: all that the app validates. */
export function createPngBytes(sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(Buffer.from('89504e470d0a1a0a', 'hex'));
  bytes.set(Buffer.from('49454e44ae426082', 'hex'), sizeBytes - 8);
  return bytes;
}

/** Serves tiles from memory with no timer or socket, so it works under fake timers. */
export function createFakeTileSource(networkMonitor: FakeNetworkMonitor): FakeTileSource {
  const bytes = createPngBytes(TILE_SIZE_BYTES);
  const fake: FakeTileSource = {
    maxZoom: 17,
    requestedTiles: [],
    createResponse: () => ({ status: 200, bytes }),
    fetchTile: (tile, signal) =>
      new Promise((resolve, reject) => {
        const requestName = `Request for tile ${getTileKey(tile)}`;
        if (signal.aborted) throw new Error(`${requestName} was aborted before it was sent`);
        fake.requestedTiles.push(tile);
        if (!networkMonitor.isOnline()) throw new TypeError(`${requestName} failed: no network`);
        signal.addEventListener('abort', () => reject(new Error(`${requestName} was aborted`)));
        Promise.resolve(fake.createResponse(tile)).then(resolve, reject);
      }),
  };
  return fake;
}
