import type { FastifyInstance } from 'fastify';
import { checkConnection, createDatabase, createPool } from './db/connection';
import { insertMissingExchangeStates } from './db/exchangeStates';
import { createJobQueue, startJobQueue } from './db/jobQueue';
import { migrateDatabase } from './db/migrateDatabase';
import { PollingLoops } from './jobs/PollingLoops';
import { QUEUE_NAMES, startJobs } from './jobs/startJobs';
import { addRoutes } from './routers/addRoutes';
import { createServer, type ServerOptions } from './routers/createServer';
import { CacheLoader } from './services/CacheLoader';
import { createDeviceRegistry } from './services/createDeviceRegistry';
import type { ServiceContext } from './services/ServiceContext';

export type BackendOptions = { databaseUrl: string } & ServerOptions &
  Pick<ServiceContext, 'upstreams' | 'newsFeeds' | 'pushGateway' | 'getTime'>;

export type Backend = {
  server: FastifyInstance;
  context: ServiceContext;
  cacheLoader: CacheLoader;
  startJobs(): void;
  /** Finishes the requests and jobs in progress, then disconnects from PostgreSQL. */
  close(): Promise<void>;
};

/** Connects, migrates and fills the cache. The caller then starts `server` and the jobs. */
export async function createBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, upstreams, newsFeeds, pushGateway, getTime } = options;
  const server = createServer(options);
  const logger = server.log;
  const pool = createPool(databaseUrl, logger);
  const db = createDatabase(pool);
  const jobQueue = createJobQueue(pool, logger);
  const context = { db, jobQueue, logger, upstreams, newsFeeds, pushGateway, getTime };
  const cacheLoader = new CacheLoader(context);
  const loops = new PollingLoops(logger);

  async function close(): Promise<void> {
    await Promise.all([server.close(), loops.stopLoops()]);
    await jobQueue.stop();
    await pool.end();
  }

  try {
    await checkConnection(pool, databaseUrl);
    await migrateDatabase(db);
    await insertMissingExchangeStates(db);
    await startJobQueue(jobQueue, db, QUEUE_NAMES);
    await cacheLoader.reloadResponses();
  } catch (error) {
    await close();
    throw error;
  }

  addRoutes(server, {
    responseCache: cacheLoader.responseCache,
    deviceRegistry: pushGateway && createDeviceRegistry(db, pushGateway),
    checkHealth: () => checkConnection(pool, databaseUrl),
  });
  return {
    server,
    context,
    cacheLoader,
    startJobs: () => startJobs(loops, context, cacheLoader),
    close,
  };
}
