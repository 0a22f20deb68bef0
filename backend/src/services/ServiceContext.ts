import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';
import type { NewsFeed } from '../config/loadConfig';
import type { Database } from '../db/schema';
import type { PushGateway } from './PushGateway';
import type { Upstreams } from './Upstreams';

export type ServiceContext = {
  db: Database;
  jobQueue: PgBoss;
  logger: FastifyBaseLogger;
  upstreams: Upstreams;
  newsFeeds: NewsFeed[];
  /** Null turns device registration and push jobs off. */
  pushGateway: PushGateway | null;
  /** Epoch milliseconds. */
  getTime(): number;
};
