import type { TileCoordinate } from '@core/tiles/types';

export interface TileResponse {
  /** HTTP status code. */
  status: number;
  /** The whole response body, unvalidated. */
  bytes: Uint8Array;
}

/** The tile server: the app's only network service. */
export interface TileSource {
  maxZoom: number;
  /** Sends one request. Rejects on a network error, or when `signal` aborts before the body ends. */
  fetchTile: (tile: TileCoordinate, signal: AbortSignal) => Promise<TileResponse>;
}
