import { createFakeServices } from '@dev/fakes/fakeServices';
import { createPngBytes } from '@dev/fakes/fakeTileSource';
import { delayTileResponses } from '@dev/testing/drivers/offlineMapDriver';

import { requestTileWithRetries } from './retry';
import { createTileRequestQueue } from './tileRequestQueue';

const TILE = { z: 10, x: 534, y: 362 };

function createQueue({ responseDelayMs = 0 } = {}) {
  const fakes = createFakeServices();
  delayTileResponses(fakes, responseDelayMs);
  return { tileSource: fakes.tileSource, queue: createTileRequestQueue(fakes.tileSource) };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('holds a third request until one of the first two has ended', async () => {
  const { tileSource, queue } = createQueue({ responseDelayMs: 100 });

  for (const x of [1, 2, 3]) void queue.requestTile({ ...TILE, x });
  await jest.advanceTimersByTimeAsync(99);
  const countBefore = tileSource.requestedTiles.length;
  await jest.advanceTimersByTimeAsync(1);

  expect([countBefore, tileSource.requestedTiles.length]).toEqual([2, 3]);
});

test('disabling it interrupts the requests in flight and never sends the waiting one', async () => {
  const { tileSource, queue } = createQueue({ responseDelayMs: 100 });
  const results = Promise.all([1, 2, 3].map((x) => queue.requestTile({ ...TILE, x })));
  await jest.advanceTimersByTimeAsync(50);

  queue.setEnabled(false);

  expect(await results).toEqual(Array(3).fill({ ok: false, code: 'interrupted' }));
  expect(tileSource.requestedTiles).toHaveLength(2);
});

test('refuses every truncation of a PNG', async () => {
  const { tileSource, queue } = createQueue();
  const bytes = createPngBytes(300);

  for (let length = 0; length < bytes.length; length += 1) {
    tileSource.createResponse = () => ({ status: 200, bytes: bytes.subarray(0, length) });

    expect(await queue.requestTile(TILE)).toEqual({ ok: false, code: 'invalidResponse' });
  }
});

test('times out after 15 s and retries after 1, 2 and 4 s', async () => {
  const { tileSource, queue } = createQueue();
  const requestTimesMs: number[] = [];
  tileSource.createResponse = () => new Promise(() => requestTimesMs.push(Date.now()));

  const result = requestTileWithRetries(queue, TILE, new AbortController().signal);
  await jest.runAllTimersAsync();

  expect(requestTimesMs).toEqual([0, 16_000, 33_000, 52_000]);
  expect(await result).toEqual({ ok: false, code: 'serverUnreachable' });
});

test('an abort during the backoff ends the retries at once', async () => {
  const { tileSource, queue } = createQueue({ responseDelayMs: 60_000 });
  const controller = new AbortController();
  const result = requestTileWithRetries(queue, TILE, controller.signal);
  await jest.advanceTimersByTimeAsync(15_500);

  controller.abort();

  expect(await result).toEqual({ ok: false, code: 'interrupted' });
  expect(tileSource.requestedTiles).toHaveLength(1);
});
