import type { Result } from '@core/result';
import { isCompletePng } from '@core/tiles/tileImage';
import type { TileCoordinate } from '@core/tiles/types';
import type { TileResponse, TileSource } from '@services/tileSource';

export const MAX_CONCURRENT_REQUESTS = 2;

/** Covers the headers and the body. */
const REQUEST_TIMEOUT_MS = 15_000;

/** On success, the bytes of a complete PNG. */
export type TileResult = Result<
  Uint8Array,
  'interrupted' | 'notFound' | 'serverRefused' | 'serverUnreachable' | 'invalidResponse'
>;

/** The only path to the tile server. Requests are sent in order of arrival. */
export interface TileRequestQueue {
  /** Makes one attempt, and never rejects. */
  requestTile: (tile: TileCoordinate, signal?: AbortSignal) => Promise<TileResult>;
  /** While disabled, every request ends as `interrupted`, including those already in flight. */
  setEnabled: (isEnabled: boolean) => void;
}

export function createTileRequestQueue(tileSource: TileSource): TileRequestQueue {
  const activeControllers = new Set<AbortController>();
  const slotWaiters: (() => void)[] = [];
  let freeSlotCount = MAX_CONCURRENT_REQUESTS;
  let isEnabled = true;

  async function acquireSlot(): Promise<void> {
    if (freeSlotCount > 0) {
      freeSlotCount -= 1;
    } else {
      await new Promise<void>((resolve) => slotWaiters.push(resolve));
    }
  }

  function releaseSlot(): void {
    const wakeWaiter = slotWaiters.shift();
    if (wakeWaiter) {
      wakeWaiter();
    } else {
      freeSlotCount += 1;
    }
  }

  async function sendRequest(tile: TileCoordinate, signal?: AbortSignal): Promise<TileResult> {
    const isInterrupted = (): boolean => !isEnabled || signal?.aborted === true;
    if (isInterrupted()) return { ok: false, code: 'interrupted' };

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    activeControllers.add(controller);
    try {
      return validateResponse(await tileSource.fetchTile(tile, controller.signal));
    } catch {
      return { ok: false, code: isInterrupted() ? 'interrupted' : 'serverUnreachable' };
    } finally {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abortRequest);
      activeControllers.delete(controller);
    }
  }

  return {
    async requestTile(tile, signal) {
      await acquireSlot();
      return sendRequest(tile, signal).finally(releaseSlot);
    },
    setEnabled(nextValue) {
      isEnabled = nextValue;
      if (!isEnabled) activeControllers.forEach((controller) => controller.abort());
    },
  };
}

function validateResponse({ status, bytes }: TileResponse): TileResult {
  if (status === 404) return { ok: false, code: 'notFound' };
  if (status !== 200) return { ok: false, code: 'serverRefused' };
  return isCompletePng(bytes) ? { ok: true, value: bytes } : { ok: false, code: 'invalidResponse' };
}
