import { hasElapsed } from '@goldwick/market-data';
import { SNAPSHOT_INTERVAL_MS } from '../../domain/portfolio/refreshIntervals';
import { formatSnapshotDate, isMoreComplete } from '../../domain/portfolio/snapshot';
import { saveChange } from '../../store/persistence/saveChange';
import { selectSavedSnapshot, selectTodaySnapshot } from '../../store/portfolio/selectors';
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
      const saved = selectSavedSnapshot(state, formatSnapshotDate(now));
      const snapshot = selectTodaySnapshot(state, now);
      if (!snapshot || snapshot === saved) {
        return;
      }
      if (!saved || isMoreComplete(snapshot, saved) || selectIsSnapshotDue(state, now)) {
        await dispatch(saveChange(upsertSnapshot({ snapshot, savedAt: now })));
      }
    });
}
