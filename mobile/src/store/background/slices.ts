export const backgroundSlices = [] as const;
