import type { Database, StoredResponse, StoredResponseKey } from './schema';

export async function upsertResponse(db: Database, response: StoredResponse): Promise<void> {
  await db
    .insertInto('responses')
    .values(response)
    .onConflict(conflict => conflict.column('key').doUpdateSet(response))
    .execute();
}

export async function deleteResponse(db: Database, key: StoredResponseKey): Promise<void> {
  await db.deleteFrom('responses').where('key', '=', key).execute();
}

export function selectResponse(
  db: Database,
  key: StoredResponseKey,
): Promise<StoredResponse | undefined> {
  return db.selectFrom('responses').selectAll().where('key', '=', key).executeTakeFirst();
}

export async function selectResponseEtags(db: Database): Promise<Map<StoredResponseKey, string>> {
  const rows = await db.selectFrom('responses').select(['key', 'etag']).execute();
  return new Map(rows.map(({ key, etag }) => [key, etag]));
}
