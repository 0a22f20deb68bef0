import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery, sql } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import { describeError } from '../describeError';
import type { Database } from './schema';

const MAINTENANCE_INTERVAL_SECONDS = 5;

export function createJobQueue(pool: Pool, logger: FastifyBaseLogger): PgBoss {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    // The cron scheduler runs on `work()`, which `processNextJob` replaces for the reason given there.
    schedule: false,
  });
  jobQueue.on('error', error =>
    logger.warn({ reason: describeError(error) }, 'Job queue maintenance failed'),
  );
  return jobQueue;
}

/** Installs pg-boss's schema and creates the queues. */
export async function startJobQueue(
  jobQueue: PgBoss,
  db: Database,
  queueNames: string[],
): Promise<void> {
  await db.transaction().execute(async transaction => {
    // Two instances that create the same queue concurrently can deadlock.
    await sql`select pg_advisory_xact_lock(hashtext('goldwick.startJobQueue'))`.execute(
      transaction,
    );
    await jobQueue.start();
    for (const queueName of queueNames) {
      await jobQueue.createQueue(queueName);
    }
  });
}

/** Returns the value for pg-boss's `db` option that makes a command part of `transaction`. */
export function adaptTransaction(transaction: Database): PgBoss.Db {
  return {
    executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
  };
}
