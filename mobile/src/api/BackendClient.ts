import type {
  ExchangeId,
  FxResponse,
  ListingsResponse,
  NewsResponse,
  SentimentResponse,
} from '@goldwick/market-data';

type ListingsResult =
  { status: 'notModified' } | { status: 'modified'; feed: ListingsResponse; etag: string | null };

/** Every method rejects when the backend is unreachable or its response is invalid. */
export interface BackendClient {
  fetchSentiment(): Promise<SentimentResponse>;
  /** Rates per one USD. */
  fetchFxRates(): Promise<FxResponse>;
  fetchNews(language: string): Promise<NewsResponse>;
  fetchListings(etag: string | null): Promise<ListingsResult>;
  registerDevice(token: string, exchanges: ExchangeId[]): Promise<void>;
  unregisterDevice(token: string): Promise<void>;
}
