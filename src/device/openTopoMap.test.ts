import { Platform } from 'react-native';

import { createOpenTopoMapSource } from './openTopoMap';

const source = createOpenTopoMapSource('1.2.3');
const { signal } = new AbortController();
const fetchMock = jest.fn();

beforeEach(() => {
  globalThis.fetch = fetchMock.mockClear();
  fetchMock.mockResolvedValue({ status: 200, arrayBuffer: () => new ArrayBuffer(0) });
});

test.each([
  [0, 'https://a.tile.opentopomap.org/10/0/3.png'],
  [1, 'https://b.tile.opentopomap.org/10/1/3.png'],
  [2, 'https://c.tile.opentopomap.org/10/2/3.png'],
])('requests column %d from %s', async (x, expectedUrl) => {
  await source.fetchTile({ z: 10, x, y: 3 }, signal);

  expect(fetchMock).toHaveBeenCalledWith(expectedUrl, expect.anything());
});

test('identifies the app, its version and the platform, and nothing else', async () => {
  await source.fetchTile({ z: 0, x: 0, y: 0 }, signal);

  const userAgent = `Handrail/1.2.3 (offline GPX route follower for hiking; ${Platform.OS})`;
  expect(fetchMock).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ headers: { 'User-Agent': userAgent } }),
  );
});

test('has a maximum zoom of 17', () => {
  expect(source.maxZoom).toBe(17);
});
