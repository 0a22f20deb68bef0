import { createHash } from 'node:crypto';
import type { StoredResponseKey } from '../db/schema';

type ResponseKey = StoredResponseKey | 'listings';

export type SerializedResponse = { body: Buffer; etag: string };

/** One instance's in-memory responses. Requests read nothing else. */
export type ResponseCache = Map<ResponseKey, SerializedResponse>;

export function serializeResponse(response: object): SerializedResponse {
  const body = Buffer.from(JSON.stringify(response));
  return { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
}
