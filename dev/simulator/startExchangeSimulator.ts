import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { exchangeIdSchema, type ExchangeId } from '@goldwick/market-data';
import { applyControl } from './applyControl';
import type { RequestKind, WireResponse } from './protocols/ExchangeProtocol';
import { SimulatedExchanges } from './SimulatedExchanges';
import type { SimulatorControls } from './SimulatorControls';

const HOST = '127.0.0.1';
const DEFAULT_SEED = 1;
const MAX_LOG_LENGTH = 200_000;
const NOT_FOUND = { status: 404, body: 'Not Found' };
const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'cache-control, content-type',
  'access-control-max-age': '7200',
  'access-control-expose-headers': 'date, retry-after, gw-ratelimit-reset',
  'cache-control': 'no-store',
};

export type LoggedRequest = { exchange: ExchangeId; kind: RequestKind; responseBytes: number };

type SimulatorOptions = {
  /** Default: a free port. */
  port?: number;
  seed?: number;
  /** Delays each exchange response. */
  latencyMs?: number;
};

export interface ExchangeSimulator extends SimulatorControls {
  url: string;
  /** Exchange requests, oldest first. A full log discards its older half. */
  getRequestLog(): LoggedRequest[];
  clearRequestLog(): void;
  /** Undoes every control, clears the log, and restarts the seeded prices at the present. */
  reset(): void;
  close(): Promise<void>;
}

function serializeBody({ body }: WireResponse): string {
  return typeof body === 'string' ? body : JSON.stringify(body);
}

function sendResponse(output: ServerResponse, response: WireResponse, time: number): void {
  output.writeHead(response.status ?? 200, {
    ...COMMON_HEADERS,
    'content-type': typeof response.body === 'string' ? 'text/plain' : 'application/json',
    date: new Date(time).toUTCString(),
    ...response.headers,
  });
  output.end(serializeBody(response));
}

async function listenOnLoopback(server: Server, port: number): Promise<string> {
  // The default of 5 s equals the polling interval, and would close sockets as they are reused.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, HOST), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return `http://${HOST}:${address.port}`;
}

/** Serves the six exchanges' wire formats under `getExchangeBaseUrl(url, exchange)`. */
export async function startExchangeSimulator({
  port = 0,
  seed = DEFAULT_SEED,
  latencyMs = 0,
}: SimulatorOptions = {}): Promise<ExchangeSimulator> {
  let exchanges = new SimulatedExchanges(seed);
  let requestLog: LoggedRequest[] = [];

  async function serveExchange(
    exchange: ExchangeId,
    path: string,
    query: URLSearchParams,
  ): Promise<WireResponse | null> {
    if (latencyMs > 0) {
      await delay(latencyMs);
    }
    const outcome = exchanges.handleRequest(exchange, path, query);
    if (!outcome) {
      return NOT_FOUND;
    }
    const { kind, response } = outcome;
    if (requestLog.length >= MAX_LOG_LENGTH) {
      requestLog = requestLog.slice(MAX_LOG_LENGTH / 2);
    }
    const responseBytes = response ? Buffer.byteLength(serializeBody(response)) : 0;
    requestLog.push({ exchange, kind, responseBytes });
    return response;
  }

  async function routeRequest(request: IncomingMessage): Promise<WireResponse | null> {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
    const [, prefix, ...segments] = pathname.split('/');
    if (request.method === 'OPTIONS') {
      return { status: 204, body: '' };
    }
    if (request.method === 'POST' && prefix === 'control') {
      applyControl(exchanges, segments.join('/'), await readJson(request));
      return { body: {} };
    }
    const exchange = exchangeIdSchema.safeParse(prefix).data;
    return exchange ? serveExchange(exchange, `/${segments.join('/')}`, searchParams) : NOT_FOUND;
  }

  const server = createServer(async (request, output) => {
    const response = await routeRequest(request).catch(error => ({
      status: 400,
      body: String(error),
    }));
    if (response) {
      sendResponse(output, response, exchanges.prices.getTime());
    }
  });

  return {
    url: await listenOnLoopback(server, port),
    setPrice: (coin, usdPrice) => exchanges.setPrice(coin, usdPrice),
    setClockOffset: offsetMs => exchanges.setClockOffset(offsetMs),
    setFailure: (exchange, failure) => exchanges.setFailure(exchange, failure),
    listToken: (exchange, coin, ageMs) => exchanges.listToken(exchange, coin, ageMs),
    delistToken: (exchange, coin) => exchanges.delistToken(exchange, coin),
    getRequestLog: () => [...requestLog],
    clearRequestLog() {
      requestLog = [];
    },
    reset() {
      exchanges = new SimulatedExchanges(seed);
      requestLog = [];
    },
    async close() {
      const closeEvent = once(server.close(), 'close');
      server.closeAllConnections();
      await closeEvent;
    },
  };
}
