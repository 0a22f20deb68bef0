export const portfolioSlices = [] as const;
