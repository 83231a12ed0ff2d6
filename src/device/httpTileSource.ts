import type { TileCoordinate } from '@core/tiles/types';
import type { TileResponse, TileSource } from '@services/tileSource';

/** The deepest zoom level that OpenTopoMap renders. */
const DEFAULT_MAX_ZOOM = 17;

interface HttpTileSourceOptions {
  /** Contains `{z}`, `{x}` and `{y}`, and `{s}` when `subdomains` is given. */
  urlTemplate: string;
  subdomains?: readonly string[];
  maxZoom?: number;
  userAgent?: string;
}

/** Fetches tiles from an XYZ server. Imports no native module, so it runs in any runtime. */
export function createHttpTileSource(options: HttpTileSourceOptions): TileSource {
  const { maxZoom = DEFAULT_MAX_ZOOM, userAgent } = options;

  async function requestTile(tile: TileCoordinate, signal: AbortSignal): Promise<TileResponse> {
    const response = await fetch(buildTileUrl(options, tile), {
      credentials: 'omit',
      headers: userAgent === undefined ? {} : { 'User-Agent': userAgent },
      // Following a redirect would disclose the tile coordinate to another host.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  }

  return {
    maxZoom,
    fetchTile: (tile, signal) => rejectOnAbort(requestTile(tile, signal), signal),
  };
}

function buildTileUrl(options: HttpTileSourceOptions, { z, x, y }: TileCoordinate): string {
  const { urlTemplate, subdomains = [''] } = options;
  return urlTemplate
    .replace('{s}', subdomains[(x + y) % subdomains.length])
    .replace('{z}', String(z))
    .replace('{x}', String(x))
    .replace('{y}', String(y));
}

/** On Android, Expo's `arrayBuffer()` resolves with the partial body after an abort. */
function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The tile request was aborted'));
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
