import { newsSlice } from './newsSlice';

export const newsSlices = [newsSlice] as const;
