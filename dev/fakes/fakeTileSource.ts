import { crc32, deflateSync } from 'node:zlib';

import type { TileCoordinate } from '@core/tiles/types';
import type { TileResponse, TileSource } from '@services/tileSource';

import type { FakeNetworkMonitor } from './fakeSystem';

const TILE_SIZE_PX = 256;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export interface FakeTileSource extends TileSource {
  /** Every requested tile, oldest first, including those requested while offline. */
  requestedTiles: TileCoordinate[];
  /** Replace it to inject a status, a body or a delay. It returns a valid PNG by default. */
  createResponse: (tile: TileCoordinate) => TileResponse | Promise<TileResponse>;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Returns a 1-bit grayscale PNG of 8.5 kB, uncompressed so that it is larger than a blank tile. */
function createTilePng(): Uint8Array {
  const size = encodeUint32(TILE_SIZE_PX);
  const scanlines = Buffer.alloc(TILE_SIZE_PX * (1 + TILE_SIZE_PX / 8));
  return new Uint8Array(
    Buffer.concat([
      Buffer.from(PNG_SIGNATURE),
      encodePngChunk('IHDR', Buffer.concat([size, size, Buffer.from([1, 0, 0, 0, 0])])),
      encodePngChunk('IDAT', deflateSync(scanlines, { level: 0 })),
      encodePngChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}

/** Serves tiles from memory with no timer or socket, so it works under fake timers. */
export function createFakeTileSource(networkMonitor: FakeNetworkMonitor): FakeTileSource {
  const bytes = createTilePng();
  const fake: FakeTileSource = {
    maxZoom: 17,
    requestedTiles: [],
    createResponse: () => ({ status: 200, bytes }),
    fetchTile: (tile, signal) =>
      new Promise((resolve, reject) => {
        const requestName = `Request for tile ${tile.z}/${tile.x}/${tile.y}`;
        if (signal.aborted) throw new Error(`${requestName} was aborted before it was sent`);
        fake.requestedTiles.push(tile);
        if (!networkMonitor.isOnline()) throw new TypeError(`${requestName} failed: no network`);
        signal.addEventListener('abort', () => reject(new Error(`${requestName} was aborted`)));
        Promise.resolve(fake.createResponse(tile)).then(resolve, reject);
      }),
  };
  return fake;
}
