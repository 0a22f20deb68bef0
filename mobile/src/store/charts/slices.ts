import { candlesSlice } from './candlesSlice';
import { chartSettingsSlice } from './chartSettingsSlice';

export const chartSlices = [candlesSlice, chartSettingsSlice] as const;
