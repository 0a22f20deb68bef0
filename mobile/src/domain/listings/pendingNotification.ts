import { getListingId, listingSchema, type Listing } from '@goldwick/market-data';
import { z } from 'zod';

const MIN_SUMMARY_TOKEN_COUNT = 4;

/** Grouped when it is recorded, so that posting it again after process death repeats the same id. */
export const pendingNotificationSchema = z.object({
  /** The only token, or the first one of a summary. */
  listing: listingSchema,
  /** The base assets of a summary; null for a single token. */
  summaryAssets: z.array(z.string()).nullable(),
});
export type PendingNotification = z.infer<typeof pendingNotificationSchema>;

export function getNotificationId({ listing }: PendingNotification): string {
  return `listing:${getListingId(listing)}`;
}

/** `listings` are the new tokens that one check of one exchange found. */
export function buildPendingNotifications(listings: Listing[]): PendingNotification[] {
  const [firstListing] = listings;
  if (firstListing && listings.length >= MIN_SUMMARY_TOKEN_COUNT) {
    return [{ listing: firstListing, summaryAssets: listings.map(listing => listing.base) }];
  }
  return listings.map(listing => ({ listing, summaryAssets: null }));
}
