import type { Catalog, ExchangeMarket } from '../market/ExchangeMarket';

/** Coinbase has one URL for its symbols and its full ticker list; it counts as `symbols`. */
export type RequestKind = 'symbols' | 'tickers' | 'fullTickers' | 'candles' | 'fx';

/** A string `body` is sent as it is, and any other as JSON. The default `status` is 200. */
export type WireResponse = { body: unknown; status?: number; headers?: Record<string, string> };

export type RoutedResponse = WireResponse & { kind: RequestKind };

/** One exchange's wire format, for the requests that the adapters and the backend send. */
export type ExchangeProtocol = {
  catalog: Catalog;
  rateLimitedResponse: WireResponse;
  /** Default: HTTP 451. */
  regionBlockedResponse?: WireResponse;
  /** Returns null for an unknown `path`. */
  routeRequest(market: ExchangeMarket, path: string, query: URLSearchParams): RoutedResponse | null;
};
