import { topVolumeSlice } from './topVolumeSlice';
import { widgetCandlesSlice } from './widgetCandlesSlice';
import { widgetSessionSlice } from './widgetSessionSlice';
import { widgetsSlice } from './widgetsSlice';

export const widgetSlices = [
  topVolumeSlice,
  widgetCandlesSlice,
  widgetSessionSlice,
  widgetsSlice,
] as const;
