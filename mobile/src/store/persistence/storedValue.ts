import { z } from 'zod';
import { MAX_STORED_VALUE_BYTES } from '../../platform/KeyValueStorage';

/** One storage key. Its value is the JSON `{ version, data }`. */
export type StoredValueFormat<Data> = { key: string; version: number; schema: z.ZodType<Data> };

type ParseResult<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' | 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.number(), data: z.unknown().optional() });

/** An upper bound: a UTF-16 code unit outside ASCII takes at most three bytes. */
function estimateUtf8Bytes(text: string): number {
  const nonAsciiCount = text.match(/[^ -~]/g)?.length ?? 0;
  return text.length + 2 * nonAsciiCount;
}

export function serializeStoredValue<Data>(format: StoredValueFormat<Data>, data: Data): string {
  const text = JSON.stringify({ version: format.version, data });
  const byteCount = estimateUtf8Bytes(text);
  if (byteCount > MAX_STORED_VALUE_BYTES) {
    throw new Error(`${format.key} has up to ${byteCount} bytes, above ${MAX_STORED_VALUE_BYTES}`);
  }
  return text;
}

export function parseStoredValue<Data>(
  format: StoredValueFormat<Data>,
  text: string | null | undefined,
): ParseResult<Data> {
  if (text === null || text === undefined) {
    return { status: 'missing' };
  }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > format.version
      ? { status: 'newerVersion' }
      : { status: 'valid', data: format.schema.parse(data) };
  } catch {
    return { status: 'corrupt' };
  }
}
