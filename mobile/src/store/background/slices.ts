import { backgroundRunsSlice } from './backgroundRunsSlice';
import { backgroundSessionSlice } from './backgroundSessionSlice';

export const backgroundSlices = [backgroundRunsSlice, backgroundSessionSlice] as const;
