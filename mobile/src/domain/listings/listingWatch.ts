import { MINUTE_MS, SECOND_MS, type Listing } from '@goldwick/market-data';
import { z } from 'zod';

/** The largest error of the local clock for which a comparison with `listedAt` is reliable. */
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** A seed this long after the toggle came from a repeated request. */
const MIN_SEED_DELAY_MS = 30 * SECOND_MS;

/** Years of listings on the busiest exchange. Older tokens are in `knownAssets`. */
const MAX_HANDLED_ASSET_COUNT = 2000;

/** The notification state of one exchange. Times are on the local clock. */
export const listingWatchSchema = z.object({
  /** Null while the toggle is off. */
  enabledAt: z.number().nullable(),
  /** The time of the first symbol list since `enabledAt`; null before it. */
  seededAt: z.number().nullable(),
  /** True once the backend's feed has been read since `enabledAt`. */
  hasReadFeed: z.boolean(),
  /** Every base asset that this device has seen trading. */
  knownAssets: z.array(z.string()),
  /** The base assets that were notified or found to predate the toggle. None notifies again. */
  handledAssets: z.array(z.string()),
});
export type ListingWatch = z.infer<typeof listingWatchSchema>;

/** Whether an unhandled listing from a push or the backend's feed is later than the toggle. */
export function isListedSinceEnabled(watch: ListingWatch, listing: Listing): boolean {
  const { enabledAt, seededAt, hasReadFeed, knownAssets } = watch;
  if (enabledAt === null) {
    return false;
  }
  const listedAt = Date.parse(listing.listedAt);
  const isCertainlyLater = listedAt > enabledAt + CLOCK_TOLERANCE_MS;

  if (knownAssets.includes(listing.base)) {
    // A seeded token is later only if it was listed while the seed was delayed, as when offline.
    const isBeforeSeed = seededAt !== null && listedAt <= seededAt + CLOCK_TOLERANCE_MS;
    const wasSeedDelayed = seededAt !== null && seededAt - enabledAt >= MIN_SEED_DELAY_MS;
    return isBeforeSeed && (isCertainlyLater || (wasSeedDelayed && hasReadFeed));
  }
  if (hasReadFeed) {
    // The first feed handled every earlier listing.
    return true;
  }
  if (seededAt !== null) {
    // The seed omits an earlier listing only if its trading was halted.
    return listedAt >= enabledAt - CLOCK_TOLERANCE_MS;
  }
  return isCertainlyLater;
}

/** Returns one of `listings` per base asset that `watch` has not handled. */
export function filterUnhandledListings(watch: ListingWatch, listings: Listing[]): Listing[] {
  const listingsByAsset = new Map(listings.map(listing => [listing.base, listing]));
  watch.handledAssets.forEach(asset => listingsByAsset.delete(asset));
  return [...listingsByAsset.values()];
}

export function addHandledAssets(watch: ListingWatch, listings: Listing[]): ListingWatch {
  const assets = new Set([...watch.handledAssets, ...listings.map(listing => listing.base)]);
  return { ...watch, handledAssets: [...assets].slice(-MAX_HANDLED_ASSET_COUNT) };
}
