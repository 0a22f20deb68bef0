import { EXCHANGE_IDS, MINUTE_MS } from '@goldwick/market-data';
import { addRoutes } from '../../backend/src/routers/addRoutes';
import { createServer } from '../../backend/src/routers/createServer';
import { fetchCoinbaseRates, fetchKrakenRates } from '../../backend/src/services/fetchFxRates';
import { fetchSentiment } from '../../backend/src/services/fetchSentiment';
import { serializeResponse, type ResponseCache } from '../../backend/src/services/ResponseCache';
import type { DevBackend } from './DevBackend';
import { DevEnvironment } from './DevEnvironment';
import { MemoryListings } from './MemoryListings';
import { addPublisherRoutes } from './news/addPublisherRoutes';
import { buildSampleNewsResponses } from './news/sampleFeeds';
import { serveDevBackend } from './serveDevBackend';

type FakeBackendOptions = { simulatorUrl: string; port?: number };

/** Serves the production routes from memory, without PostgreSQL. Every route has data on return. */
export async function startFakeBackend(options: FakeBackendOptions): Promise<DevBackend> {
  const environment = new DevEnvironment(options.simulatorUrl);
  const { upstreams, pushGateway, getTime } = environment;
  const responseCache: ResponseCache = new Map();
  const memoryListings = new MemoryListings(environment, responseCache);
  const server = createServer({ logLevel: 'silent', trustedProxies: [] });

  async function refreshSentiment(): Promise<void> {
    const response = await fetchSentiment(upstreams, EXCHANGE_IDS, getTime());
    responseCache.set('sentiment', serializeResponse(response));
  }

  async function refreshFxRates(): Promise<void> {
    const response = await fetchCoinbaseRates(upstreams, getTime()).catch(() =>
      fetchKrakenRates(upstreams, getTime()),
    );
    responseCache.set('fx', serializeResponse(response));
  }

  async function refreshMarketData(): Promise<void> {
    for (const response of buildSampleNewsResponses(server.listeningOrigin, getTime())) {
      responseCache.set(`news:${response.language}`, serializeResponse(response));
    }
    // A failed upstream keeps its last response, as in the real backend.
    await Promise.allSettled([refreshSentiment(), refreshFxRates()]);
  }

  async function runJobs(): Promise<void> {
    await Promise.all([memoryListings.checkExchanges(), refreshMarketData()]);
  }

  addRoutes(server, { responseCache, deviceRegistry: pushGateway, checkHealth: async () => {} });
  addPublisherRoutes(server);
  const jobTimer = setInterval(runJobs, MINUTE_MS).unref();
  server.addHook('preClose', async () => clearInterval(jobTimer));

  const backend = await serveDevBackend(
    {
      server,
      responseCache,
      refreshMarketData,
      checkListings: () => memoryListings.checkExchanges(),
      async storeListings(listings) {
        memoryListings.storeListings(listings);
      },
    },
    environment,
    options.port ?? 0,
  );
  await runJobs();
  return backend;
}
