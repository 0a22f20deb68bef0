export const marketSlices = [] as const;
