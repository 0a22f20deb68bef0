import { hasElapsed } from '@goldwick/market-data';
import type { AppServices } from '../../platform/AppServices';
import { listChangedSlices, type RootState } from '../rootReducer';
import { serializeStoredValue } from './storedValue';

/** Writes the slices that differ between two states, in one atomic storage call. */
export class StateWriter {
  private lastCacheWriteAt: number | null = null;

  constructor(
    private readonly services: Pick<AppServices, 'storage' | 'logger'>,
    private writtenCacheState: RootState,
  ) {}

  /** Rejects a value that fails its schema, because the next start would discard the whole slice. */
  async writeUserData(previousState: RootState, nextState: RootState): Promise<void> {
    const entries: Record<string, string> = {};
    for (const { name, persistence } of listChangedSlices('user', previousState, nextState)) {
      persistence.schema.parse(nextState[name]);
      entries[persistence.key] = serializeStoredValue(persistence, nextState[name]);
    }
    if (Object.keys(entries).length > 0) {
      await this.services.storage.setMany(entries);
    }
  }

  /** Does nothing within `minIntervalMs` of the previous cache write. Skips an oversized slice. */
  async writeCaches(state: RootState, minIntervalMs: number): Promise<void> {
    const now = Date.now();
    if (!hasElapsed(this.lastCacheWriteAt, minIntervalMs, now)) {
      return;
    }
    const entries: Record<string, string> = {};
    for (const { name, persistence } of listChangedSlices('cache', this.writtenCacheState, state)) {
      try {
        entries[persistence.key] = serializeStoredValue(persistence, state[name]);
      } catch (error) {
        this.services.logger.logError(`Serializing ${persistence.key} failed`, error);
      }
    }
    if (Object.keys(entries).length > 0) {
      await this.services.storage.setMany(entries);
      this.lastCacheWriteAt = now;
    }
    this.writtenCacheState = state;
  }
}
