import {
  MAX_STORED_VALUE_BYTES,
  type KeyValueStorage,
} from '../../mobile/src/platform/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  values: Record<string, string> = {};
  isReadFailing = false;
  isWriteFailing = false;
  writeCount = 0;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.isReadFailing) {
      throw new Error('Simulated storage read failure');
    }
    return Object.fromEntries(keys.map(key => [key, this.values[key] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    for (const [key, value] of Object.entries(entries)) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_STORED_VALUE_BYTES) {
        throw new Error(`${key} has ${byteCount} bytes, above ${MAX_STORED_VALUE_BYTES}`);
      }
    }
    Object.assign(this.values, entries);
    this.writeCount += 1;
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => delete this.values[key]);
    this.writeCount += 1;
  }

  private assertWritable(): void {
    if (this.isWriteFailing) {
      throw new Error('Simulated storage write failure');
    }
  }
}
