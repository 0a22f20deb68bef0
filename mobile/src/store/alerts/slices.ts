import { alertProgressSlice } from './alertProgressSlice';
import { alertsSlice } from './alertsSlice';

export const alertSlices = [alertsSlice, alertProgressSlice] as const;
