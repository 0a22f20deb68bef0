import type { ExchangeId } from '@goldwick/market-data';
import { sql } from 'kysely';
import type { Database } from './schema';

export type Device = { id: string; token: string };

export async function upsertDevice(
  db: Database,
  token: string,
  exchanges: ExchangeId[],
): Promise<void> {
  await db
    .insertInto('devices')
    .values({ token, exchanges })
    .onConflict(conflict => conflict.column('token').doUpdateSet({ exchanges }))
    .execute();
}

/** `tokens` must not be empty. */
export async function deleteDevices(db: Database, tokens: string[]): Promise<void> {
  await db.deleteFrom('devices').where('token', 'in', tokens).execute();
}

/** `deviceIds` must not be empty. */
export function selectDevices(db: Database, deviceIds: string[]): Promise<Device[]> {
  return db.selectFrom('devices').select(['id', 'token']).where('id', 'in', deviceIds).execute();
}

/** Yields the ids of the subscribers of `exchange`, holding one batch in memory at a time. */
export async function* iterateSubscriberIds(
  db: Database,
  exchange: ExchangeId,
  batchSize: number,
): AsyncGenerator<string[]> {
  let lastId = '0';
  while (true) {
    const rows = await db
      .selectFrom('devices')
      .select('id')
      .where('id', '>', lastId)
      .where('exchanges', '@>', sql.val([exchange]))
      .orderBy('id')
      .limit(batchSize)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return;
    }
    yield rows.map(row => row.id);
    lastId = lastRow.id;
  }
}
