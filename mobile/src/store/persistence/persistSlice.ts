import type { z } from 'zod';
import type { StoredValueFormat } from './storedValue';

/**
 * A `user` slice changes only through `saveChange`, which writes before it dispatches.
 * A `cache` slice changes through `dispatch`, and `writeCaches` writes it later.
 */
export type PersistenceKind = 'user' | 'cache';

type SlicePersistence = StoredValueFormat<unknown> & { kind: PersistenceKind };

type NamedSlice = { name: string; getInitialState(): unknown };

/** Marks `slice` for storage under the key `<kind>:<slice name>`. */
export function persistSlice<Slice extends NamedSlice>(
  slice: Slice,
  options: {
    kind: PersistenceKind;
    version: number;
    schema: z.ZodType<ReturnType<Slice['getInitialState']>>;
  },
): Slice & { persistence: SlicePersistence } {
  return { ...slice, persistence: { ...options, key: `${options.kind}:${slice.name}` } };
}
