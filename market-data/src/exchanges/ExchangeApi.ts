import type { Candle, Timeframe } from '../candle';
import type { ExchangeClient } from '../http/ExchangeClient';
import type { RequestLimit } from '../http/RequestThrottle';
import type { Pair } from '../pair';
import type { SymbolList } from '../symbols/readSymbolList';
import type { TickerResponse } from '../tickers/tickerResponse';

export type TickerEndpoints = {
  /** The most symbols that `fetchSelected` accepts: 1 when the exchange has no batch endpoint. */
  maxBatchSize: number;
  /** The most single-symbol requests that one poll may send within the rate limit. */
  maxSingleRequestCount: number;
  fetchSelected(symbols: string[]): Promise<TickerResponse>;
  fetchAll(): Promise<TickerResponse>;
};

/** Describes the same candles twice, as `limit` and as the range [`startTime`, `endTime`). */
export type CandlePageQuery = {
  symbol: string;
  timeframe: Timeframe;
  interval: string;
  limit: number;
  startTime: number;
  endTime: number;
  /** True when the page ends with the open candle, so that the request may omit `endTime`. */
  isLatest: boolean;
};

type CandleEndpoint = {
  /** A null interval is aggregated from daily candles. */
  intervals: Record<Timeframe, string | null>;
  pageSize: number;
  /**
   * `count`: a page has `limit` rows unless the history ends. `timeRange`: a page omits idle
   * periods, so a short one proves nothing. `none`: the first page is the whole history.
   */
  paging: 'count' | 'timeRange' | 'none';
  /** May return rows in any order, and rows outside the range. */
  fetchPage(query: CandlePageQuery): Promise<Candle[]>;
};

/** Derives the 24h statistics that a ticker lacks from the last day's 15-minute candles. */
export type StatisticsFallback = {
  maxCandleAgeMs: number;
  maxRequestsPerCall: number;
  isIncomplete(pair: Pair): boolean;
  completePair(pair: Pair, candles: Candle[]): Pair;
};

/** One exchange's wire format. Endpoint selection, caching and paging are shared. */
export type ExchangeApi = {
  client: ExchangeClient;
  requestLimit?: RequestLimit;
  fetchSymbolList(): Promise<SymbolList>;
  tickers: TickerEndpoints;
  candles: CandleEndpoint;
  statisticsFallback?: StatisticsFallback;
};
