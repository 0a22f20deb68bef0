import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const corruptValueSchema = z.object({ sliceName: z.string(), backupKey: z.string() });
export type CorruptValue = z.infer<typeof corruptValueSchema>;

const initialState: CorruptValue[] = [];

/** Corrupt values not yet reported to the user. Stored, because a headless task may find them. */
const slice = createSlice({
  name: 'storageReport',
  initialState,
  reducers: { clearStorageReport: () => [] },
});

export const storageReportSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: z.array(corruptValueSchema),
});
export const { clearStorageReport } = slice.actions;
