export const listingSlices = [] as const;
