import { randomBytes } from 'node:crypto';
import { Pool } from 'pg';
import { checkConnection } from '../backend/src/db/connection';

/** A login for local development only. The role needs CREATEDB. */
const DEFAULT_DATABASE_URL = 'postgres://goldwick:goldwick@127.0.0.1:5432/postgres';

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

async function executeStatement(serverUrl: string, statement: string): Promise<void> {
  const pool = new Pool({ connectionString: serverUrl, connectionTimeoutMillis: 5000 });
  try {
    await checkConnection(pool, serverUrl);
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Creates an empty database on the server at `serverUrl`, for one test or benchmark. */
export async function createTemporaryDatabase(
  serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
): Promise<TemporaryDatabase> {
  const name = `goldwick_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `drop database ${name} with (force)`),
  };
}
