import { calculatorSlice } from './calculatorSlice';

export const calculatorSlices = [calculatorSlice] as const;
