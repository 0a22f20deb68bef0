import { getListingId, LISTING_RETENTION_MS, type Listing } from '@goldwick/market-data';

const MAX_FEED_LENGTH = 1000;

export function filterRecentListings(listings: Listing[], now: number): Listing[] {
  return listings.filter(listing => now - Date.parse(listing.listedAt) <= LISTING_RETENTION_MS);
}

/** Returns the last 30 days, newest first, with each token's earliest report. */
export function mergeListings(feed: Listing[], listings: Listing[], now: number): Listing[] {
  const entriesById = new Map<string, { listing: Listing; time: number }>();
  for (const listing of [...feed, ...listings]) {
    const id = getListingId(listing);
    const time = Date.parse(listing.listedAt);
    if (time < (entriesById.get(id)?.time ?? Infinity)) {
      entriesById.set(id, { listing, time });
    }
  }
  const sortedListings = [...entriesById.values()]
    .sort((first, second) => second.time - first.time)
    .map(entry => entry.listing);
  return filterRecentListings(sortedListings, now).slice(0, MAX_FEED_LENGTH);
}
