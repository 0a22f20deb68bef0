import { z } from 'zod';
import { MAX_STORED_VALUE_BYTES } from '../../platform/KeyValueStorage';

/** One storage key. Its value is the JSON `{ version, data }`. */
export type StoredValueFormat<Data> = { key: string; version: number; schema: z.ZodType<Data> };

type ParseResult<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' | 'corrupt' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.number(), data: z.unknown().optional() });

export function serializeStoredValue<Data>(format: StoredValueFormat<Data>, data: Data): string {
  const text = JSON.stringify({ version: format.version, data });
  if (text.length > MAX_STORED_VALUE_BYTES) {
    throw new Error(`${format.key} has length ${text.length}, above ${MAX_STORED_VALUE_BYTES}`);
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
