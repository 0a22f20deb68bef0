import { MarketSourceError } from '../MarketSourceError';
import { hasElapsed } from '../time';
import type { TickerResponse } from './tickerResponse';

/** `isReused` is true when the request started before the call that received it. */
type FullList = { response: TickerResponse; isReused: boolean };

/** Keeps the last all-tickers response, and shares the request that is in flight. */
export class FullListCache {
  private latest: { response: TickerResponse; requestedAt: number } | null = null;
  private pendingResponse: Promise<TickerResponse> | null = null;

  constructor(private readonly fetchAll: () => Promise<TickerResponse>) {}

  async loadList(maxAgeMs: number): Promise<FullList> {
    if (this.latest && !hasElapsed(this.latest.requestedAt, maxAgeMs, Date.now())) {
      return { response: this.latest.response, isReused: true };
    }
    if (this.pendingResponse) {
      return { response: await this.pendingResponse, isReused: true };
    }
    try {
      this.pendingResponse = this.downloadList();
      return { response: await this.pendingResponse, isReused: false };
    } finally {
      this.pendingResponse = null;
    }
  }

  private async downloadList(): Promise<TickerResponse> {
    const requestedAt = Date.now();
    const response = await this.fetchAll();
    if (response.rowCount === 0) {
      throw new MarketSourceError('invalidResponse', 'The all-tickers response has no rows');
    }
    this.latest = { response, requestedAt };
    return response;
  }
}
