import { hasElapsed } from '@goldwick/market-data';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { listChangedSlices, type RootState } from '../rootReducer';
import type { PersistenceKind } from './persistSlice';
import { serializeStoredValue } from './storedValue';

/** Writes the slices that differ between two states, in one atomic storage call. */
export class StateWriter {
  private lastCacheWriteAt: number | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private writtenCacheState: RootState,
  ) {}

  async writeUserData(previousState: RootState, nextState: RootState): Promise<void> {
    await this.writeChangedSlices('user', previousState, nextState);
  }

  /** Does nothing within `minIntervalMs` of the previous cache write. */
  async writeCaches(state: RootState, minIntervalMs: number): Promise<void> {
    const now = Date.now();
    if (!hasElapsed(this.lastCacheWriteAt, minIntervalMs, now)) {
      return;
    }
    const sliceCount = await this.writeChangedSlices('cache', this.writtenCacheState, state);
    this.writtenCacheState = state;
    if (sliceCount > 0) {
      this.lastCacheWriteAt = now;
    }
  }

  /** Resolves to the number of slices written. */
  private async writeChangedSlices(
    kind: PersistenceKind,
    previousState: RootState,
    nextState: RootState,
  ): Promise<number> {
    const entries = listChangedSlices(kind, previousState, nextState).map(
      ({ name, persistence }) => [
        persistence.key,
        serializeStoredValue(persistence, nextState[name]),
      ],
    );
    if (entries.length > 0) {
      await this.storage.setMany(Object.fromEntries(entries));
    }
    return entries.length;
  }
}
