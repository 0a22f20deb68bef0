import { createAction } from '@reduxjs/toolkit';
import type { BackupData } from '../../domain/backup/backupFile';

/** Each slice of a backup merges its own part, so that one `saveChange` writes all parts or none. */
export const applyBackup = createAction<Omit<BackupData, 'listingExchanges'>>('backup/apply');
