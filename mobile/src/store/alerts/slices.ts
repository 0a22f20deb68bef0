import { alertProgressSlice } from './alertProgressSlice';
import { alertsSlice } from './alertsSlice';
import { postedAlertsSlice } from './postedAlertsSlice';

export const alertSlices = [alertsSlice, alertProgressSlice, postedAlertsSlice] as const;
