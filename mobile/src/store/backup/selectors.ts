import type { ExchangeId } from '@goldwick/market-data';
import { BACKUP_SETTING_NAMES, type BackupData } from '../../domain/backup/backupFile';
import {
  countReplacedSettings,
  mergeAlerts,
  mergeHoldingLists,
  mergeSnapshotRows,
  mergeWatchlists,
  type MergeCounts,
} from '../../domain/backup/mergeBackup';
import { MAX_WATCHLIST_PAIR_COUNT } from '../core/watchlistSlice';
import { selectWatchedExchanges } from '../listings/selectors';
import type { RootState } from '../types';

/** A listing toggle counts as a setting. */
export type ImportPreview = Record<Exclude<keyof BackupData, 'listingExchanges'>, MergeCounts>;

/** Returns a new object on each call. */
export function selectBackupData(state: RootState): BackupData {
  const { holdings, snapshots, alerts, watchlist, settings } = state;
  const listingExchanges = selectWatchedExchanges(state);
  return { holdings, snapshots: snapshots.rows, alerts, watchlist, settings, listingExchanges };
}

export function selectNewListingExchanges(state: RootState, backup: BackupData): ExchangeId[] {
  const watchedExchanges = selectWatchedExchanges(state);
  return backup.listingExchanges.filter(exchange => !watchedExchanges.includes(exchange));
}

export function selectImportPreview(state: RootState, backup: BackupData): ImportPreview {
  return {
    holdings: mergeHoldingLists(state.holdings, backup.holdings),
    snapshots: mergeSnapshotRows(state.snapshots.rows, backup.snapshots),
    alerts: mergeAlerts(state.alerts, backup.alerts),
    watchlist: mergeWatchlists(state.watchlist, backup.watchlist, MAX_WATCHLIST_PAIR_COUNT),
    settings: {
      addedCount: selectNewListingExchanges(state, backup).length,
      replacedCount: countReplacedSettings(state.settings, backup.settings),
      overLimitCount: 0,
      maxCount: BACKUP_SETTING_NAMES.length,
    },
  };
}
