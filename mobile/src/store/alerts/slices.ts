import { alertProgressSlice } from './alertProgressSlice';
import { alertsSlice } from './alertsSlice';
import { postedArmingKeysSlice } from './postedArmingKeysSlice';

export const alertSlices = [alertsSlice, alertProgressSlice, postedArmingKeysSlice] as const;
