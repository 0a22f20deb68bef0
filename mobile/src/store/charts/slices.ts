export const chartSlices = [] as const;
