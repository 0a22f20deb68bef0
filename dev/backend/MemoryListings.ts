import {
  detectListings,
  EXCHANGE_IDS,
  getListingId,
  type ExchangeId,
  type Listing,
} from '@goldwick/market-data';
import { buildListingsResponse } from '../../backend/src/services/buildListingsResponse';
import { serializeResponse, type ResponseCache } from '../../backend/src/services/ResponseCache';
import type { DevEnvironment } from './DevEnvironment';

/** The fake backend's listing job and tables. */
export class MemoryListings {
  private readonly knownAssets = new Map<ExchangeId, string[]>();
  private readonly checkTimes = new Map<ExchangeId, number>();
  private readonly listingsById = new Map<string, Listing>();

  constructor(
    private readonly environment: DevEnvironment,
    private readonly responseCache: ResponseCache,
  ) {}

  async checkExchanges(): Promise<void> {
    await Promise.allSettled(EXCHANGE_IDS.map(exchange => this.checkExchange(exchange)));
    this.publishFeed();
  }

  /** Returns those of `listings` that were not stored before. */
  storeListings(listings: Listing[]): Listing[] {
    const newListings = listings.filter(listing => !this.listingsById.has(getListingId(listing)));
    newListings.forEach(listing => this.listingsById.set(getListingId(listing), listing));
    this.publishFeed();
    return newListings;
  }

  private async checkExchange(exchange: ExchangeId): Promise<void> {
    const { upstreams, pushGateway, getTime } = this.environment;
    const symbols = await upstreams.marketSources[exchange].fetchSymbols();
    const now = getTime();
    const knownAssets = this.knownAssets.get(exchange) ?? [];
    const detection = detectListings({ exchange, knownAssets, symbols, now });
    this.knownAssets.set(exchange, detection.knownAssets);
    this.checkTimes.set(exchange, now);

    const listings = this.storeListings(detection.listings);
    if (listings.length > 0) {
      const tokens = pushGateway.listSubscribers(exchange);
      await Promise.all(tokens.map(token => pushGateway.send(token, { listings })));
    }
  }

  private publishFeed(): void {
    const snapshot = { listings: [...this.listingsById.values()], checkTimes: this.checkTimes };
    const response = buildListingsResponse(snapshot, this.environment.getTime());
    this.responseCache.set('listings', serializeResponse(response));
  }
}
