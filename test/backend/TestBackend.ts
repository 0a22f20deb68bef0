import type { RequestListener } from 'node:http';
import { buildExchangeRecord, type ExchangeId } from '@goldwick/market-data';
import { createBackend, type Backend, type BackendOptions } from '../../backend/src/createBackend';
import { insertMissingExchangeStates } from '../../backend/src/db/exchangeStates';
import { checkListings } from '../../backend/src/services/checkListings';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { FakeMarketSource } from '../FakeMarketSource';
import { startHttpServer } from './startHttpServer';

const TABLE_NAMES = ['exchangeStates', 'listings', 'devices', 'newsFeeds', 'responses'] as const;

/** The real backend on PostgreSQL, with canned markets, a manual clock and no running jobs. */
class TestBackend {
  now: number;
  markets: Record<ExchangeId, FakeMarketSource>;
  pushGateway: FakePushGateway;
  /** What the loopback upstream answers, by path. `/rates` stands for Coinbase; other paths give 500. */
  upstreamRoutes: Record<string, RequestListener>;
  upstreamUrl: string;
  databaseUrl: string;
  instance: Backend;
  private readonly openInstances = new Set<Backend>();

  get context() {
    return this.instance.context;
  }

  async setUpTest() {
    this.now = Date.UTC(2027, 0, 9, 12);
    this.markets = buildExchangeRecord(exchange => new FakeMarketSource(exchange));
    this.pushGateway = new FakePushGateway();
    this.upstreamRoutes = {};
    this.instance = await this.createInstance();
  }

  /** Adds an instance on the same database. */
  async createInstance(overrides: Partial<BackendOptions> = {}) {
    const instance = await createBackend({
      databaseUrl: this.databaseUrl,
      upstreams: { marketSources: this.markets, coinbaseRatesUrl: `${this.upstreamUrl}/rates` },
      newsFeeds: [],
      pushGateway: this.pushGateway,
      getTime: () => this.now,
      logLevel: 'silent',
      trustedProxies: [],
      ...overrides,
    });
    this.openInstances.add(instance);
    return instance;
  }

  closeInstance(instance: Backend) {
    this.openInstances.delete(instance);
    return instance.close();
  }

  async tearDownTest() {
    const { db, jobQueue } = this.context;
    for (const tableName of TABLE_NAMES) {
      await db.deleteFrom(tableName).execute();
    }
    await insertMissingExchangeStates(db);
    await jobQueue.clearStorage();
    await Promise.all([...this.openInstances].map(instance => this.closeInstance(instance)));
  }

  setUpstreamBody(path: string, body: string | Buffer) {
    this.upstreamRoutes[path] = (_request, response) => response.end(body);
  }

  /** Reloads the cache first, as the running backend does every two seconds. */
  async sendGet(url: string) {
    await this.instance.cacheLoader.reloadResponses();
    return this.instance.server.inject(url);
  }

  async getJson(url: string) {
    return (await this.sendGet(url)).json();
  }

  sendPost(url: string, payload: object) {
    return this.instance.server.inject({ method: 'POST', url, payload });
  }

  registerDevice(token: string, exchanges: ExchangeId[] = ['binance']) {
    return this.sendPost('/devices/register', { token, exchanges });
  }

  checkListings(exchange: ExchangeId = 'binance') {
    return checkListings(this.context, exchange);
  }

  /** Seeds Binance, lists `assets` there and checks again. */
  async detectTokens(...assets: string[]) {
    await this.checkListings();
    assets.forEach(base => this.markets.binance.setTicker({ base }));
    await this.checkListings();
  }
}

/** Gives the test file its own database, and each test an empty backend on it. */
export function setUpTestBackend() {
  const backend = new TestBackend();
  let database: TemporaryDatabase | undefined;
  let upstream: Awaited<ReturnType<typeof startHttpServer>>;

  beforeAll(async () => {
    upstream = await startHttpServer((request, response) => {
      const handleRequest = backend.upstreamRoutes[request.url];
      return handleRequest ? handleRequest(request, response) : response.writeHead(500).end();
    });
    backend.upstreamUrl = upstream.url;
  });
  beforeEach(async () => {
    database ??= await createTemporaryDatabase();
    backend.databaseUrl = database.url;
    await backend.setUpTest();
  });
  afterEach(async () => {
    if (database) {
      await backend.tearDownTest();
    }
  });
  afterAll(async () => {
    upstream.close();
    await database?.drop();
  });
  return backend;
}
