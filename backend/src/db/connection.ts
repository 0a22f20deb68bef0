import { Socket } from 'node:net';
import { SECOND_MS } from '@goldwick/market-data';
import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { describeError } from '../describeError';
import { enforceTimeout } from '../enforceTimeout';
import type { Database, Tables } from './schema';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;
/** Releases the locks of an instance that lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;
/** Above the 30 s for which another instance can hold a lock, and the pool's 10 s idle timeout. */
const SOCKET_TIMEOUT_MS = 40 * SECOND_MS;

/**
 * After a failover, TCP takes about 15 minutes to fail a query that gets no reply. The driver's
 * `query_timeout` would return such a connection to the pool, possibly inside a transaction.
 */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () =>
    socket.destroy(new Error(`PostgreSQL sent no data for ${SOCKET_TIMEOUT_MS} ms`)),
  );
}

export function createPool(databaseUrl: string, logger: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: createSocket,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  const logConnectionLoss = (error: Error): void =>
    logger.warn({ reason: describeError(error) }, 'PostgreSQL connection lost');
  // An error event without a listener ends the process. The pool emits those of idle clients only.
  pool.on('error', logConnectionLoss);
  pool.on('connect', client => client.on('error', logConnectionLoss));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Rejects with the server's address, but not its credentials, when PostgreSQL does not answer. */
export async function checkConnection(pool: Pool, databaseUrl: string): Promise<void> {
  try {
    await enforceTimeout(pool.query('select 1'), CONNECTION_TIMEOUT_MS, 'select 1');
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (DATABASE_URL): ${describeError(error)}`,
    );
  }
}
