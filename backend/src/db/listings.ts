import type { Listing } from '@goldwick/market-data';
import type { Database } from './schema';

/** `listings` must not be empty. A token that is already recorded keeps its first time. */
export async function insertListings(db: Database, listings: Listing[]): Promise<void> {
  await db
    .insertInto('listings')
    .values(listings.map(listing => ({ ...listing, listedAt: new Date(listing.listedAt) })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function selectListingsSince(db: Database, startTime: number): Promise<Listing[]> {
  const rows = await db
    .selectFrom('listings')
    .select(['exchange', 'symbol', 'base', 'quote', 'priceDecimals', 'listedAt'])
    .where('listedAt', '>=', new Date(startTime))
    .execute();
  return rows.map(row => ({ ...row, listedAt: row.listedAt.toISOString() }));
}
