import { dashboardSlice } from './dashboardSlice';
import { sparklinesSlice } from './sparklinesSlice';

export const marketSlices = [dashboardSlice, sparklinesSlice] as const;
