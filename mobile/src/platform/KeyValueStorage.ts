/** Android cannot read back rows that are much larger. */
export const MAX_STORED_VALUE_BYTES = 1_000_000;

export interface KeyValueStorage {
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
