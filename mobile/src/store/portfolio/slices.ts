import { holdingRefreshSlice } from './holdingRefreshSlice';
import { holdingsSlice } from './holdingsSlice';
import { snapshotsSlice } from './snapshotsSlice';

export const portfolioSlices = [holdingsSlice, snapshotsSlice, holdingRefreshSlice] as const;
