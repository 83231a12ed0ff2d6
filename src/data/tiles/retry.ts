import type { TileCoordinate } from '@core/tiles/types';

import type { TileRequestQueue, TileResult } from './tileRequestQueue';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);

    function finishWait(): void {
      clearTimeout(timeout);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

/** Retries a timeout or a network error. A server that has answered is not asked again. */
export async function requestTileWithRetries(
  requestQueue: TileRequestQueue,
  tile: TileCoordinate,
  signal: AbortSignal,
): Promise<TileResult> {
  for (const delayMs of RETRY_DELAYS_MS) {
    const result = await requestQueue.requestTile(tile, signal);
    if (result.ok || result.code !== 'serverUnreachable') return result;
    await waitForDelay(delayMs, signal);
  }
  return requestQueue.requestTile(tile, signal);
}
