import type { TileCoordinate } from '@core/tiles/types';
import type { TileSource } from '@services/tileSource';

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
  const headers = userAgent === undefined ? undefined : { 'User-Agent': userAgent };
  return {
    maxZoom,
    async fetchTile(tile, signal) {
      const url = buildTileUrl(options, tile);
      const response = await fetch(url, { credentials: 'omit', headers, signal });
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    },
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
