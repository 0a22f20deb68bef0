import { EXCHANGE_IDS, type Listing } from '@goldwick/market-data';
import { createBackend, type Backend } from '../../backend/src/createBackend';
import { lockKnownAssets, updateExchangeState } from '../../backend/src/db/exchangeStates';
import { insertListings } from '../../backend/src/db/listings';
import { runJobIfDue, SCHEDULED_JOBS } from '../../backend/src/jobs/scheduledJobs';
import { checkListings } from '../../backend/src/services/checkListings';
import { refreshFxRates } from '../../backend/src/services/refreshFxRates';
import { refreshNews } from '../../backend/src/services/refreshNews';
import { refreshSentiment } from '../../backend/src/services/refreshSentiment';
import type { DevBackend } from './DevBackend';
import { DevEnvironment } from './DevEnvironment';
import { startPublisherServer } from './news/startPublisherServer';
import { serveDevBackend, type BackendImplementation } from './serveDevBackend';

type RealBackendOptions = { databaseUrl: string; simulatorUrl: string; port?: number };

function createImplementation({ server, context, cacheLoader }: Backend): BackendImplementation {
  /** As on the schedule, a failed job leaves its last result in use. */
  async function waitForJobs(jobs: Promise<void>[]): Promise<void> {
    await Promise.allSettled(jobs);
    await cacheLoader.reloadResponses();
  }

  /** Also marks the token as known, so that the next check does not push it. */
  function storeListing(listing: Listing): Promise<void> {
    return context.db.transaction().execute(async transaction => {
      const previousAssets = await lockKnownAssets(transaction, listing.exchange);
      const knownAssets = [...new Set([...previousAssets, listing.base])];
      await updateExchangeState(transaction, listing.exchange, { knownAssets });
      await insertListings(transaction, [listing]);
    });
  }

  return {
    server,
    responseCache: cacheLoader.responseCache,
    checkListings: () =>
      waitForJobs(EXCHANGE_IDS.map(exchange => checkListings(context, exchange))),
    refreshMarketData: () =>
      waitForJobs([refreshSentiment(context), refreshFxRates(context), refreshNews(context)]),
    async storeListings(listings) {
      await Promise.all(listings.map(storeListing));
      await cacheLoader.reloadResponses();
    },
  };
}

/** Completes the startup runs, which would otherwise race with the first controls. */
async function runDueJobs({ context }: Backend): Promise<void> {
  await Promise.all(SCHEDULED_JOBS.map(job => runJobIfDue(context, job)));
}

/** Runs the production backend on loopback stand-ins. Every route has data on return. */
export async function startRealBackend(options: RealBackendOptions): Promise<DevBackend> {
  const { databaseUrl, simulatorUrl, port = 0 } = options;
  const environment = new DevEnvironment(simulatorUrl);
  const { upstreams, pushGateway, getTime } = environment;
  const publisherServer = await startPublisherServer(getTime);
  let backend: Backend | undefined;

  async function close(): Promise<void> {
    await backend?.close();
    await publisherServer.close();
  }

  try {
    backend = await createBackend({
      databaseUrl,
      upstreams,
      pushGateway,
      getTime,
      newsFeeds: publisherServer.newsFeeds,
      logLevel: 'warn',
      trustedProxies: [],
    });
    const devBackend = await serveDevBackend(createImplementation(backend), environment, port);
    await runDueJobs(backend);
    // After a restart no job may be due, but the stored data belongs to the previous stand-ins.
    await devBackend.checkListings();
    await devBackend.refreshMarketData();
    backend.startJobs();
    return { ...devBackend, close };
  } catch (error) {
    await close();
    throw error;
  }
}
