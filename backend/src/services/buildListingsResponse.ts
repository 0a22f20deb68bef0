import {
  EXCHANGE_IDS,
  getListingId,
  LISTING_RETENTION_MS,
  MINUTE_MS,
  type ExchangeId,
  type Listing,
  type ListingsResponse,
} from '@goldwick/market-data';

/** An exchange is covered for this long after a successful check. */
const COVERAGE_DURATION_MS = 5 * MINUTE_MS;

export type ListingsSnapshot = {
  listings: Listing[];
  /** The time of each exchange's last successful check. */
  checkTimes: Map<ExchangeId, number>;
};

/** Ties are ordered by id, so that every instance computes the same ETag. */
function compareListings(first: Listing, second: Listing): number {
  return (
    Date.parse(second.listedAt) - Date.parse(first.listedAt) ||
    getListingId(first).localeCompare(getListingId(second), 'en')
  );
}

export function buildListingsResponse(snapshot: ListingsSnapshot, now: number): ListingsResponse {
  return {
    listings: snapshot.listings
      .filter(listing => now - Date.parse(listing.listedAt) <= LISTING_RETENTION_MS)
      .sort(compareListings),
    coveredExchanges: EXCHANGE_IDS.filter(exchange => {
      const checkedAt = snapshot.checkTimes.get(exchange);
      return checkedAt !== undefined && now - checkedAt <= COVERAGE_DURATION_MS;
    }),
  };
}
