import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  chartSettingsSchema,
  DEFAULT_CHART_SETTINGS,
  type ChartSettings,
} from '../../domain/chart/chartSettings';
import { persistSlice } from '../persistence/persistSlice';

const slice = createSlice({
  name: 'chartSettings',
  initialState: DEFAULT_CHART_SETTINGS,
  reducers: {
    updateChartSettings(settings, { payload }: PayloadAction<Partial<ChartSettings>>) {
      Object.assign(settings, payload);
    },
  },
});

/** A cache, so that full storage never prevents switching the pair or the timeframe. */
export const chartSettingsSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: chartSettingsSchema,
});
export const { updateChartSettings } = slice.actions;
