import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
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
    builder.addCase(applyFirstRunDefaults, (settings, { payload }) => {
      settings.defaultExchange ??= payload.exchange;
    }),
});

export const settingsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: settingsSchema,
});
export const { updateSettings } = slice.actions;
