import { LISTING_RETENTION_MS } from '@goldwick/market-data';
import { selectCheckTimes } from '../db/exchangeStates';
import { selectListingsSince } from '../db/listings';
import { selectResponse, selectResponseEtags } from '../db/responses';
import { buildListingsResponse, type ListingsSnapshot } from './buildListingsResponse';
import { serializeResponse, type ResponseCache } from './ResponseCache';
import type { ServiceContext } from './ServiceContext';

/** Copies what the jobs of any instance have stored into this instance's `responseCache`. */
export class CacheLoader {
  readonly responseCache: ResponseCache = new Map();
  private listingsSnapshot: ListingsSnapshot = { listings: [], checkTimes: new Map() };
  private lastReload = Promise.resolve();

  constructor(private readonly context: ServiceContext) {}

  /** Reloads run in call order, so an older read never replaces a newer one. A failure keeps the cache. */
  reloadResponses(): Promise<void> {
    this.lastReload = Promise.allSettled([this.lastReload]).then(async () => {
      await this.reloadListings();
      await this.reloadStoredResponses();
    });
    return this.lastReload;
  }

  /** Needs no database, so coverage also expires during an outage and the app takes over. */
  rebuildListingsResponse(): void {
    if (this.listingsSnapshot.checkTimes.size > 0) {
      const response = buildListingsResponse(this.listingsSnapshot, this.context.getTime());
      this.responseCache.set('listings', serializeResponse(response));
    }
  }

  private async reloadListings(): Promise<void> {
    const { db, getTime } = this.context;
    this.listingsSnapshot = {
      checkTimes: await selectCheckTimes(db),
      listings: await selectListingsSince(db, getTime() - LISTING_RETENTION_MS),
    };
    this.rebuildListingsResponse();
  }

  private async reloadStoredResponses(): Promise<void> {
    const { db } = this.context;
    const storedEtags = await selectResponseEtags(db);
    for (const key of this.responseCache.keys()) {
      if (key !== 'listings' && !storedEtags.has(key)) {
        this.responseCache.delete(key);
      }
    }
    for (const [key, etag] of storedEtags) {
      const isCurrent = this.responseCache.get(key)?.etag === etag;
      const changedResponse = isCurrent ? undefined : await selectResponse(db, key);
      if (changedResponse) {
        this.responseCache.set(key, changedResponse);
      }
    }
  }
}
