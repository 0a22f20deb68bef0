import { alertsSlice } from './alertsSlice';

export const alertSlices = [alertsSlice] as const;
