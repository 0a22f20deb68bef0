import { CandleFetcher } from './candles/CandleFetcher';
import type { ExchangeId } from './exchange';
import { createBinanceApi } from './exchanges/binance';
import { createBybitApi } from './exchanges/bybit';
import { createCoinbaseApi } from './exchanges/coinbase';
import type { ExchangeApi } from './exchanges/ExchangeApi';
import { createKrakenApi } from './exchanges/kraken';
import { createKucoinApi } from './exchanges/kucoin';
import { createOkxApi } from './exchanges/okx';
import type { MarketSource } from './MarketSource';
import { MarketSourceError } from './MarketSourceError';
import { HaltedSymbolFilter } from './tickers/HaltedSymbolFilter';
import { StatisticsCompleter } from './tickers/StatisticsCompleter';
import { TickerFetcher } from './tickers/TickerFetcher';

const API_FACTORIES: Record<ExchangeId, (baseUrl?: string) => ExchangeApi> = {
  binance: createBinanceApi,
  coinbase: createCoinbaseApi,
  kraken: createKrakenApi,
  okx: createOkxApi,
  bybit: createBybitApi,
  kucoin: createKucoinApi,
};

type MarketSourceOptions = {
  /** Replaces the exchange's origin, and may end in a path prefix. */
  baseUrl?: string;
  /** False suits a `baseUrl` without a rate limit: no request then waits. Default: true. */
  isThrottled?: boolean;
};

/** A source holds caches and a request throttle, so a process creates one per exchange. */
export function createMarketSource(
  exchange: ExchangeId,
  { baseUrl, isThrottled = true }: MarketSourceOptions = {},
): MarketSource {
  const api = API_FACTORIES[exchange](baseUrl);
  if (isThrottled && api.requestLimit) {
    api.client.setRequestLimit(api.requestLimit);
  }
  const tickerFetcher = new TickerFetcher(exchange, api.tickers);
  const haltedSymbolFilter = new HaltedSymbolFilter();
  const candleFetcher = new CandleFetcher(exchange, api);
  const fetchCandles = candleFetcher.fetchCandles.bind(candleFetcher);
  const statisticsCompleter =
    api.statisticsFallback && new StatisticsCompleter(api.statisticsFallback, fetchCandles);

  return {
    async fetchSymbols() {
      const { tradingSymbols, haltedSymbols } = await api.fetchSymbolList();
      if (tradingSymbols.length === 0) {
        throw new MarketSourceError('invalidResponse', `${exchange} listed no trading symbols`);
      }
      haltedSymbolFilter.setHaltedSymbols(haltedSymbols);
      return tradingSymbols;
    },
    async fetchTickers(symbols, { maxFullListAgeMs = 0, displayedSymbols = [] } = {}) {
      const { pairs, unavailableSymbols } = haltedSymbolFilter.filterResult(
        await tickerFetcher.fetchTickers(symbols, maxFullListAgeMs),
      );
      const completedPairs = await statisticsCompleter?.completePairs(pairs, displayedSymbols);
      return { pairs: completedPairs ?? pairs, unavailableSymbols };
    },
    fetchCandles,
    requiresFullList: symbolCount => tickerFetcher.requiresFullList(symbolCount),
  };
}
