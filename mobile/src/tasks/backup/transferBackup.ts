import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupData,
  type ParseFailure,
} from '../../domain/backup/backupFile';
import { formatSnapshotDate } from '../../domain/portfolio/snapshot';
import { applyBackup } from '../../store/backup/applyBackupAction';
import {
  selectBackupData,
  selectImportPreview,
  type ImportPreview,
} from '../../store/backup/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { armImportedAlerts } from '../alerts/armAlerts';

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

/** Saves all of `backup` in one write. When that fails, it rejects and nothing has changed. */
export function importBackup(backup: BackupData): AppThunk<Promise<void>> {
  return dispatch => {
    const alerts = dispatch(armImportedAlerts(backup.alerts));
    return dispatch(saveChange(applyBackup({ ...backup, alerts })));
  };
}
