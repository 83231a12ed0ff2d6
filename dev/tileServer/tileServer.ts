import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { TileCoordinate } from '@core/tiles/types';

import { createDirectoryRenderer } from './directoryTiles';
import { renderPlainTile } from './plainTiles';
import { FAULTS_PATH, type TileFaults, tileFaultsPatchSchema } from './tileFaults';
import type { TileRenderer } from './tileRenderer';
import {
  createTextReply,
  createTileResponder,
  type HttpReply,
  type TileResponder,
} from './tileResponder';

/** Deepest zoom whose x and y fit JavaScript's 32-bit shift operators. */
const MAX_ZOOM = 30;

export interface TileServerOptions {
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to `renderPlainTile`. */
  renderTile?: TileRenderer;
  /** Directory of z/x/y.png files that take precedence over `renderTile`. */
  tileDirectory?: string;
}

interface TileRequest extends TileCoordinate {
  userAgent: string | undefined;
}

export interface TileServer {
  port: number;
  /** For example `http://127.0.0.1:8090`. */
  origin: string;
  /** `origin` followed by `/{z}/{x}/{y}.png`. Extra leading path segments are ignored. */
  urlTemplate: string;
  setFaults: (patch: Partial<TileFaults>) => void;
  /** Returns the tile requests received, oldest first. */
  getRequests: () => TileRequest[];
  /** Returns the largest number of tile requests that were open at once. */
  getPeakConcurrency: () => number;
  /** Resets the request log and the peak concurrency. */
  clearRequests: () => void;
  /** Stops listening and drops open connections. Does nothing when already closed. */
  close: () => Promise<void>;
}

/** Listens on a free port. */
export async function startTileServer({
  host = '127.0.0.1',
  renderTile = renderPlainTile,
  tileDirectory,
}: TileServerOptions = {}): Promise<TileServer> {
  const responder = createTileResponder(
    tileDirectory ? createDirectoryRenderer(tileDirectory, renderTile) : renderTile,
  );
  let requests: TileRequest[] = [];
  let openRequestCount = 0;
  let peakConcurrency = 0;

  async function routeRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<HttpReply> {
    const [path] = (request.url ?? '').split('?');
    if (request.method === 'OPTIONS') return createTextReply(204, '');
    if (path === FAULTS_PATH) return handleFaultsRequest(request, responder);
    const tile = parseTilePath(path);
    if (!tile) return createTextReply(404, `path must be /{z}/{x}/{y}.png, received ${path}`);

    requests.push({ ...tile, userAgent: request.headers['user-agent'] });
    openRequestCount += 1;
    peakConcurrency = Math.max(peakConcurrency, openRequestCount);
    response.once('close', () => (openRequestCount -= 1));

    const { delayMs } = responder.getFaults();
    if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
    return responder.createReply(tile);
  }

  const server = createServer((request, response) => {
    void routeRequest(request, response)
      .catch((error: unknown) => createTextReply(500, String(error)))
      .then((reply) => sendReply(response, reply));
  });
  await once(server.listen(0, host), 'listening');
  const port = getBoundPort(server);
  const origin = `http://${host}:${port}`;

  return {
    port,
    origin,
    urlTemplate: `${origin}/{z}/{x}/{y}.png`,
    setFaults: responder.setFaults,
    getRequests: () => [...requests],
    getPeakConcurrency: () => peakConcurrency,
    clearRequests: () => {
      requests = [];
      peakConcurrency = 0;
    },
    close: () => closeServer(server),
  };
}

function parseTilePath(path: string): TileCoordinate | null {
  const match = /\/(\d+)\/(\d+)\/(\d+)\.png$/.exec(path);
  if (!match) return null;
  const [z, x, y] = match.slice(1).map(Number);
  return z <= MAX_ZOOM && Math.max(x, y) < 2 ** z ? { z, x, y } : null;
}

async function handleFaultsRequest(
  request: IncomingMessage,
  responder: TileResponder,
): Promise<HttpReply> {
  if (request.method === 'POST') {
    try {
      responder.setFaults(tileFaultsPatchSchema.parse(await json(request)));
    } catch (error) {
      return createTextReply(400, `body must be a JSON patch of TileFaults: ${String(error)}`);
    }
  }
  return {
    status: 200,
    contentType: 'application/json',
    body: JSON.stringify(responder.getFaults()),
  };
}

function sendReply(response: ServerResponse, { status, contentType, body }: HttpReply): void {
  response.writeHead(status, {
    'Access-Control-Allow-Headers': '*',
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-store',
    'Content-Length': Buffer.byteLength(body),
    'Content-Type': contentType,
  });
  response.end(body);
}

function getBoundPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new TypeError(`server address must be a TCP address, received ${String(address)}`);
  }
  return address.port;
}

async function closeServer(server: Server): Promise<void> {
  if (!server.listening) return;
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
