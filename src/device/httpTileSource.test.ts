import { setImmediate as flushPromises } from 'node:timers/promises';

import { createHttpTileSource } from './httpTileSource';

const TILE = { z: 14, x: 8556, y: 5795 };
const source = createHttpTileSource({ urlTemplate: 'http://localhost/{z}/{x}/{y}.png' });
const fetchMock = jest.fn();

function mockResponse(status: number, body: Promise<ArrayBuffer>) {
  fetchMock.mockResolvedValue({ status, arrayBuffer: () => body });
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockClear();
  mockResponse(200, Promise.resolve(new ArrayBuffer(0)));
});

test('requests the URL of the tile without cookies or redirects', async () => {
  const { signal } = new AbortController();

  await source.fetchTile(TILE, signal);

  expect(fetchMock).toHaveBeenCalledWith('http://localhost/14/8556/5795.png', {
    credentials: 'omit',
    headers: {},
    redirect: 'manual',
    signal,
  });
});

test.each([200, 404, 429, 503])('returns status %d with its body', async (status) => {
  const bytes = new Uint8Array([1, 2, 3]);
  mockResponse(status, Promise.resolve(bytes.buffer));

  expect(await source.fetchTile(TILE, new AbortController().signal)).toEqual({ status, bytes });
});

test('rejects on a network error', async () => {
  fetchMock.mockRejectedValue(new Error('Connection reset'));

  await expect(source.fetchTile(TILE, new AbortController().signal)).rejects.toThrow('reset');
});

test('rejects on an abort that the pending body read ignores', async () => {
  mockResponse(200, new Promise(() => undefined));
  const controller = new AbortController();
  const request = source.fetchTile(TILE, controller.signal);
  await flushPromises();

  controller.abort();

  await expect(request).rejects.toThrow('aborted');
});
