import { upsertResponse } from '../db/responses';
import type { Database, StoredResponseKey } from '../db/schema';
import { serializeResponse } from './ResponseCache';

/** Stores `response` serialized. Every instance serves it after its next cache reload. */
export async function publishResponse(
  db: Database,
  key: StoredResponseKey,
  response: { updatedAt: string },
): Promise<void> {
  const updatedAt = new Date(response.updatedAt);
  await upsertResponse(db, { key, ...serializeResponse(response), updatedAt });
}
