import sharp from 'sharp';

import { FAULTS_PATH, NO_FAULTS } from './tileFaults';
import { startTileServer, type TileServer } from './tileServer';

let server: TileServer;

beforeEach(async () => {
  server = await startTileServer();
});

afterEach(() => server.close());

async function sendRequest(path: string, options?: RequestInit) {
  const response = await fetch(server.origin + path, options);
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

async function getStatus(path: string) {
  return (await sendRequest(path)).status;
}

async function computeEntropy(path: string) {
  const { body } = await sendRequest(path);
  return (await sharp(body).stats()).entropy;
}

describe('tiles', () => {
  test.each(['/0/0/0.png', '/17/131071/131071.png', '/a/12/2160/1450.png'])(
    'returns a 256 px PNG for %s',
    async (path) => {
      const { body } = await sendRequest(path);

      expect(await sharp(body).metadata()).toMatchObject({
        format: 'png',
        width: 256,
        height: 256,
      });
    },
  );

  test.each(['/', '/1/2/0.png', '/1/0/2.png', '/1/-1/0.png', '/1/0/0.jpg', '/99/0/0.png'])(
    'returns 404 for %s',
    async (path) => {
      expect(await getStatus(path)).toBe(404);
    },
  );

  test('allows a cross-origin preflight', async () => {
    const { status, headers } = await sendRequest('/1/0/0.png', { method: 'OPTIONS' });

    expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([204, '*']);
  });

  test('returns 500 with the message when renderTile rejects', async () => {
    await server.close();
    server = await startTileServer({ renderTile: () => Promise.reject(new Error('no terrain')) });

    const { status, body } = await sendRequest('/1/0/0.png');

    expect([status, body.toString()]).toEqual([500, 'Error: no terrain']);
  });

  test('refuses connections after close', async () => {
    await server.close();

    await expect(sendRequest('/1/0/0.png')).rejects.toThrow('fetch failed');
  });
});

describe('faults', () => {
  test.each([
    ['tooManyRequests', 429],
    ['serverError', 500],
    ['notFound', 404],
  ] as const)('%s returns status %i', async (failure, expectedStatus) => {
    server.setFaults({ failure });

    expect(await getStatus('/1/0/0.png')).toBe(expectedStatus);
  });

  test('notFoundOnce refuses only the first request of each tile', async () => {
    server.setFaults({ failure: 'notFoundOnce' });

    const statuses = [
      await getStatus('/1/0/0.png'),
      await getStatus('/1/0/0.png'),
      await getStatus('/1/1/0.png'),
    ];

    expect(statuses).toEqual([404, 200, 404]);
  });

  test('html returns a page with status 200', async () => {
    server.setFaults({ failure: 'html' });

    const { status, body } = await sendRequest('/1/0/0.png');

    expect(status).toBe(200);
    expect(body.toString()).toMatch(/^<!doctype html>/);
  });

  test('blank returns a single-color PNG', async () => {
    server.setFaults({ failure: 'blank' });

    expect(await computeEntropy('/1/0/0.png')).toBeCloseTo(0);
  });

  test('a failure starts at minZoom', async () => {
    server.setFaults({ failure: 'serverError', minZoom: 14 });

    expect([await getStatus('/13/0/0.png'), await getStatus('/14/0/0.png')]).toEqual([200, 500]);
  });

  test('delayMs holds the response past a shorter client timeout', async () => {
    server.setFaults({ delayMs: 600_000 });

    const request = sendRequest('/1/0/0.png', { signal: AbortSignal.timeout(200) });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('control endpoint', () => {
  test('POST switches a failure on', async () => {
    await sendRequest(FAULTS_PATH, { method: 'POST', body: '{"failure":"tooManyRequests"}' });

    expect(await getStatus('/1/0/0.png')).toBe(429);
  });

  test('GET returns the current faults', async () => {
    server.setFaults({ minZoom: 14 });

    const { body } = await sendRequest(FAULTS_PATH);

    expect(JSON.parse(body.toString())).toEqual({ ...NO_FAULTS, minZoom: 14 });
  });

  test.each(['{', '{"failure":"418"}', '{"delayMs":-1}', '{"delay":5}'])(
    'POST refuses the body %s',
    async (body) => {
      const { status } = await sendRequest(FAULTS_PATH, { method: 'POST', body });

      expect(status).toBe(400);
    },
  );
});

describe('request log', () => {
  test('records the tile and the User-Agent', async () => {
    await sendRequest('/3/4/5.png', { headers: { 'User-Agent': 'Handrail/1.0' } });

    expect(server.getRequests()).toEqual([{ z: 3, x: 4, y: 5, userAgent: 'Handrail/1.0' }]);
  });

  test('reports a peak concurrency of 1 for sequential requests', async () => {
    await sendRequest('/1/0/0.png');
    await sendRequest('/1/1/0.png');

    expect(server.getPeakConcurrency()).toBe(1);
  });

  test('reports a peak concurrency of 2 when a request arrives during another', async () => {
    await server.close();
    server = await startTileServer({
      renderTile: async ({ z }) => (z === 0 ? (await sendRequest('/1/0/0.png')).body : Buffer.of()),
    });

    await sendRequest('/0/0/0.png');

    expect(server.getPeakConcurrency()).toBe(2);
  });

  test('clearRequests resets the log and the peak', async () => {
    await sendRequest('/1/0/0.png');

    server.clearRequests();

    expect([server.getRequests(), server.getPeakConcurrency()]).toEqual([[], 0]);
  });
});
