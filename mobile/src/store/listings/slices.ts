import { listingChecksSlice } from './listingChecksSlice';
import { listingsSlice } from './listingsSlice';
import { pushRegistrationSlice } from './pushRegistrationSlice';

export const listingSlices = [listingsSlice, listingChecksSlice, pushRegistrationSlice] as const;
