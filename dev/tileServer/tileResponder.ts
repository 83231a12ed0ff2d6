import { getTileKey } from '@core/tiles/tileRanges';
import type { TileCoordinate } from '@core/tiles/types';

import { renderBlankTile } from './plainTiles';
import { NO_FAULTS, type TileFaults } from './tileFaults';
import type { TileRenderer } from './tileRenderer';

const PORTAL_PAGE = '<!doctype html><title>Hut Wi-Fi</title><h1>Sign in to continue</h1>';

export interface HttpReply {
  status: number;
  contentType: string;
  body: Uint8Array | string;
}

export interface TileResponder {
  getFaults: () => TileFaults;
  /** Merges `patch` into the faults. Setting `failure` also restarts `notFoundOnce`. */
  setFaults: (patch: Partial<TileFaults>) => void;
  createReply: (tile: TileCoordinate) => Promise<HttpReply>;
}

export function createTextReply(status: number, body: string): HttpReply {
  return { status, contentType: 'text/plain', body };
}

function createPngReply(body: Uint8Array): HttpReply {
  return { status: 200, contentType: 'image/png', body };
}

/** Chooses between the rendered tile and the configured failure. */
export function createTileResponder(renderTile: TileRenderer): TileResponder {
  let faults = NO_FAULTS;
  const refusedTileKeys = new Set<string>();

  function setFaults(patch: Partial<TileFaults>): void {
    faults = { ...faults, ...patch };
    if (patch.failure !== undefined) refusedTileKeys.clear();
  }

  async function refuseFirstRequest(tile: TileCoordinate): Promise<HttpReply> {
    const tileKey = getTileKey(tile);
    if (refusedTileKeys.has(tileKey)) return createPngReply(await renderTile(tile));
    refusedTileKeys.add(tileKey);
    return createTextReply(404, 'Not Found');
  }

  async function createReply(tile: TileCoordinate): Promise<HttpReply> {
    switch (tile.z >= faults.minZoom ? faults.failure : 'none') {
      case 'none':
        return createPngReply(await renderTile(tile));
      case 'tooManyRequests':
        return createTextReply(429, 'Too Many Requests');
      case 'serverError':
        return createTextReply(500, 'Internal Server Error');
      case 'notFound':
        return createTextReply(404, 'Not Found');
      case 'notFoundOnce':
        return refuseFirstRequest(tile);
      case 'blank':
        return createPngReply(await renderBlankTile());
      case 'html':
        return { status: 200, contentType: 'text/html', body: PORTAL_PAGE };
    }
  }

  return { getFaults: () => faults, setFaults, createReply };
}
