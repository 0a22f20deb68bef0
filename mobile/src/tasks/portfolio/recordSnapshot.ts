import { hasElapsed } from '@goldwick/market-data';
import { SNAPSHOT_INTERVAL_MS } from '../../domain/portfolio/refreshIntervals';
import { canReplaceSnapshot, formatSnapshotDate } from '../../domain/portfolio/snapshot';
import { saveChange } from '../../store/persistence/saveChange';
import { selectLiveSnapshot, selectSavedSnapshot } from '../../store/portfolio/selectors';
import { upsertSnapshot } from '../../store/portfolio/snapshotsSlice';
import type { AppThunk, RootState } from '../../store/types';

export function selectIsSnapshotDue(state: RootState, now: number): boolean {
  return (
    hasElapsed(state.snapshots.savedAt, SNAPSHOT_INTERVAL_MS, now) ||
    selectSavedSnapshot(state, formatSnapshotDate(now)) === null
  );
}

/** Saves today's snapshot from the cached prices, when it is due or more complete than the saved one. */
export function recordSnapshot(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runExclusive('recordSnapshot', async () => {
      const state = getState();
      const now = Date.now();
      const snapshot = selectLiveSnapshot(state, now);
      if (!snapshot) {
        return;
      }
      const saved = selectSavedSnapshot(state, snapshot.date);
      const isSavedLessComplete = saved !== null && !canReplaceSnapshot(snapshot, saved);
      const isDue = selectIsSnapshotDue(state, now) || isSavedLessComplete;
      if (isDue && canReplaceSnapshot(saved, snapshot)) {
        await dispatch(saveChange(upsertSnapshot({ snapshot, savedAt: now })));
      }
    });
}
