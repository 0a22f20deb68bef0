import { backgroundRunsSlice } from './backgroundRunsSlice';
import { backgroundSessionSlice } from './backgroundSessionSlice';
import { bubbleSlice } from './bubbleSlice';

export const backgroundSlices = [backgroundRunsSlice, backgroundSessionSlice, bubbleSlice] as const;
