import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeSnapshotRows } from '../../domain/backup/mergeBackup';
import type { Snapshot } from '../../domain/portfolio/snapshot';
import { getRowDate, upsertSnapshotRow } from '../../domain/portfolio/snapshotRows';
import { applyBackup } from '../backup/applyBackupAction';
import { persistSlice } from '../persistence/persistSlice';
import { deleteHolding, upsertHolding } from './holdingsSlice';

const snapshotsSchema = z.object({
  /** Encoded snapshots, oldest first. */
  rows: z.array(z.string()),
  /** When a snapshot was last saved; null once the holdings have changed since. */
  savedAt: z.number().nullable(),
});

const initialState: z.infer<typeof snapshotsSchema> = { rows: [], savedAt: null };

const slice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    upsertSnapshot: (
      { rows },
      { payload }: PayloadAction<{ snapshot: Snapshot; savedAt: number }>,
    ) => ({
      rows: upsertSnapshotRow(original(rows) ?? rows, payload.snapshot),
      savedAt: payload.savedAt,
    }),
    deleteSnapshot: ({ rows }, { payload: date }: PayloadAction<string>) => ({
      rows: (original(rows) ?? rows).filter(row => getRowDate(row) !== date),
      savedAt: null,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(applyBackup, ({ rows }, { payload }) => ({
        rows: mergeSnapshotRows(original(rows) ?? rows, payload.snapshots).items,
        savedAt: null,
      }))
      .addMatcher(isAnyOf(upsertHolding, deleteHolding), snapshots => {
        snapshots.savedAt = null;
      }),
});

export const snapshotsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: snapshotsSchema,
});
export const { upsertSnapshot, deleteSnapshot } = slice.actions;
