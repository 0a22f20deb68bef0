import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupData,
  type ParseFailure,
} from '../../domain/backup/backupFile';
import { mergeSettings } from '../../domain/backup/mergeBackup';
import { formatSnapshotDate } from '../../domain/portfolio/snapshot';
import { applyBackup } from '../../store/backup/applyBackupAction';
import {
  selectBackupData,
  selectImportPreview,
  selectNewListingExchanges,
  type ImportPreview,
} from '../../store/backup/selectors';
import { changeWatch } from '../../store/listings/listingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { armImportedAlerts } from '../alerts/armAlerts';
import { requestNotificationPermission } from '../core/notifications';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

type ImportFailure = ParseFailure | 'tooLarge' | 'unreadable';

export type PickedBackup =
  { status: 'valid'; backup: Backup; preview: ImportPreview } | { status: ImportFailure };

export function exportBackup(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { sharer }) => {
    const now = Date.now();
    const json = serializeBackup(selectBackupData(getState()), now);
    await sharer.shareJsonFile(json, `goldwick-backup-${formatSnapshotDate(now)}.json`);
  };
}

/** Reads the file that the user chooses, and changes nothing. Resolves to null when they cancel. */
export function pickBackup(): AppThunk<Promise<PickedBackup | null>> {
  return async (_dispatch, getState, { documentPicker, logger }) => {
    try {
      const document = await documentPicker.pickTextDocument(MAX_BACKUP_BYTES);
      if (document.status !== 'picked') {
        return document.status === 'tooLarge' ? document : null;
      }
      const result = parseBackup(document.text);
      return result.status === 'valid'
        ? { ...result, preview: selectImportPreview(getState(), result.backup) }
        : result;
    } catch (error) {
      logger.logError('Reading the backup file failed', error);
      return { status: 'unreadable' };
    }
  };
}

function requiresNotifications({ alerts, listingExchanges, settings }: BackupData): boolean {
  const hasActiveAlert = alerts.some(alert => alert.state === 'active');
  return hasActiveAlert || listingExchanges.length > 0 || settings.refreshMode === 'aggressive';
}

/**
 * Saves the lists and settings in one write, and then each listing toggle. Rejects when a write
 * fails; a repeated call completes the import without duplicates.
 */
export function importBackup(backup: BackupData): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alerts = dispatch(armImportedAlerts(backup.alerts));
    const settings = mergeSettings(getState().settings, backup.settings);
    await dispatch(saveChange(applyBackup({ ...backup, alerts, settings })));
    for (const exchange of selectNewListingExchanges(getState(), backup)) {
      await dispatch(saveChange(changeWatch({ exchange, isEnabled: true, now: Date.now() })));
    }
    if (requiresNotifications(backup)) {
      await dispatch(requestNotificationPermission());
    }
  };
}
