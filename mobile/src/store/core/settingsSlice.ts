import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
import { applyBackup } from '../backup/applyBackupAction';
import { persistSlice } from '../persistence/persistSlice';
import { applyFirstRunDefaults } from './firstRunAction';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyFirstRunDefaults, (settings, { payload }) => {
        settings.defaultExchange ??= payload.exchange;
      })
      .addCase(applyBackup, (settings, { payload }) => {
        Object.assign(settings, payload.settings);
      }),
});

export const settingsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: settingsSchema,
});
export const { updateSettings } = slice.actions;
