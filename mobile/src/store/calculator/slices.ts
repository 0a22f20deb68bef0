export const calculatorSlices = [] as const;
