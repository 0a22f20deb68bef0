import { EXCHANGE_IDS, type ExchangeId } from '@goldwick/market-data';
import type { Updateable } from 'kysely';
import type { Database, Tables } from './schema';

export async function insertMissingExchangeStates(db: Database): Promise<void> {
  await db
    .insertInto('exchangeStates')
    .values(EXCHANGE_IDS.map(exchange => ({ exchange })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Locks the exchange's row until `transaction` ends, which serializes checks across instances. */
export async function lockKnownAssets(
  transaction: Database,
  exchange: ExchangeId,
): Promise<string[]> {
  const { knownAssets } = await transaction
    .selectFrom('exchangeStates')
    .select('knownAssets')
    .where('exchange', '=', exchange)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return knownAssets;
}

export async function updateExchangeState(
  db: Database,
  exchange: ExchangeId,
  changes: Updateable<Tables['exchangeStates']>,
): Promise<void> {
  await db.updateTable('exchangeStates').set(changes).where('exchange', '=', exchange).execute();
}

export async function selectCheckTimes(db: Database): Promise<Map<ExchangeId, number>> {
  const rows = await db.selectFrom('exchangeStates').select(['exchange', 'checkedAt']).execute();
  const checkTimes = new Map<ExchangeId, number>();
  for (const { exchange, checkedAt } of rows) {
    if (checkedAt) {
      checkTimes.set(exchange, checkedAt.getTime());
    }
  }
  return checkTimes;
}

export async function selectRateLimitedExchanges(db: Database, now: number): Promise<ExchangeId[]> {
  const rows = await db
    .selectFrom('exchangeStates')
    .select('exchange')
    .where('retryAt', '>', new Date(now))
    .execute();
  return rows.map(row => row.exchange);
}
