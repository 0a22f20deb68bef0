export const newsSlices = [] as const;
