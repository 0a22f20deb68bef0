import { DAY_MS, getCandleCloseTime } from '@goldwick/market-data';
import { z } from 'zod';
import type { ExchangeMarket, Instrument } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import { findTimeframe, formatStatistics, formatTickSize, readInteger } from './wireFormat';

const INTERVALS = ['1m', '15m', '30m', '1h', '4h', '1d', '1w', '1M'];
const DECIMAL_COUNT = 8;
const UNKNOWN_SYMBOL = { status: 400, body: { code: -1121, msg: 'Invalid symbol.' } };

// prettier-ignore
const CONSTANT_SYMBOL_FIELDS = {
  baseAssetPrecision: 8, quotePrecision: 8, quoteAssetPrecision: 8, baseCommissionPrecision: 8,
  quoteCommissionPrecision: 8, icebergAllowed: true, ocoAllowed: true, otoAllowed: true,
  orderTypes: ['LIMIT', 'LIMIT_MAKER', 'MARKET', 'STOP_LOSS', 'STOP_LOSS_LIMIT', 'TAKE_PROFIT', 'TAKE_PROFIT_LIMIT'],
  quoteOrderQtyMarketAllowed: true, allowTrailingStop: true, cancelReplaceAllowed: true,
  amendAllowed: true, pegInstructionsAllowed: true, isSpotTradingAllowed: true,
  isMarginTradingAllowed: false, permissions: [], permissionSets: [],
  defaultSelfTradePreventionMode: 'EXPIRE_MAKER',
  allowedSelfTradePreventionModes: ['EXPIRE_TAKER', 'EXPIRE_MAKER', 'EXPIRE_BOTH', 'DECREMENT'],
};

// prettier-ignore
const CONSTANT_FILTERS = [
  { filterType: 'LOT_SIZE', minQty: '0.00100000', maxQty: '500000.00000000', stepSize: '0.00100000' },
  { filterType: 'ICEBERG_PARTS', limit: 50 },
  { filterType: 'MARKET_LOT_SIZE', minQty: '0.00000000', maxQty: '25000.00000000', stepSize: '0.00000000' },
  { filterType: 'TRAILING_DELTA', minTrailingAboveDelta: 10, maxTrailingAboveDelta: 1500, minTrailingBelowDelta: 10, maxTrailingBelowDelta: 1500 },
  { filterType: 'PERCENT_PRICE_BY_SIDE', bidMultiplierUp: '4', bidMultiplierDown: '0.25', askMultiplierUp: '4', askMultiplierDown: '0.25', avgPriceMins: 5 },
  { filterType: 'NOTIONAL', minNotional: '1.00000000', applyMinToMarket: true, maxNotional: '5000000.00000000', applyMaxToMarket: false, avgPriceMins: 5 },
  { filterType: 'MAX_NUM_ORDERS', maxNumOrders: 100 },
  { filterType: 'MAX_NUM_ALGO_ORDERS', maxNumAlgoOrders: 5 },
];

function filterByStatus(instruments: Instrument[], query: URLSearchParams): Instrument[] {
  const isTradingOnly = query.get('symbolStatus') === 'TRADING';
  return instruments.filter(({ delistedAt }) => !isTradingOnly || delistedAt === null);
}

function serveSymbols(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const symbols = filterByStatus(market.listInstruments(), query).map(instrument => ({
    symbol: instrument.symbol,
    status: instrument.delistedAt === null ? 'TRADING' : 'BREAK',
    baseAsset: instrument.base,
    quoteAsset: instrument.quote,
    ...CONSTANT_SYMBOL_FIELDS,
    filters: [
      { filterType: 'PRICE_FILTER', tickSize: formatTickSize(instrument, DECIMAL_COUNT) },
      ...CONSTANT_FILTERS,
    ],
  }));
  return { body: { timezone: 'UTC', serverTime: market.getTime(), symbols } };
}

function buildTickerRow(market: ExchangeMarket, instrument: Instrument): object {
  const text = formatStatistics(market.getStatistics(instrument), DECIMAL_COUNT);
  const closeTime = instrument.delistedAt ?? market.getTime();
  return {
    symbol: instrument.symbol,
    openPrice: text.open,
    highPrice: text.high,
    lowPrice: text.low,
    lastPrice: text.close,
    volume: text.volume,
    quoteVolume: text.quoteVolume,
    openTime: closeTime - DAY_MS,
    closeTime,
    firstId: 4_100_000_001,
    lastId: 4_101_250_000,
    count: 1_250_000,
  };
}

function serveTickers(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const symbolsJson = query.get('symbols');
  const instruments = symbolsJson
    ? z
        .array(z.string())
        .max(100)
        .parse(JSON.parse(symbolsJson))
        .map(symbol => market.findInstrument(symbol))
    : market.listInstruments();
  if (!instruments.every(instrument => instrument !== undefined)) {
    return UNKNOWN_SYMBOL;
  }
  return {
    body: filterByStatus(instruments, query).map(instrument => buildTickerRow(market, instrument)),
  };
}

function serveCandles(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instrument = market.findInstrument(query.get('symbol'));
  const timeframe = findTimeframe(INTERVALS, query.get('interval'));
  if (!instrument) {
    return UNKNOWN_SYMBOL;
  }
  if (!timeframe) {
    return { status: 400, body: { code: -1120, msg: 'Invalid interval.' } };
  }
  const limit = Math.min(readInteger(query, 'limit') ?? 500, 1000);
  const endTime = (readInteger(query, 'endTime') ?? Infinity) + 1;
  const rows = market.listCandles(instrument, timeframe, { limit, endTime }).map(candle => {
    const { open, high, low, close, volume, quoteVolume } = formatStatistics(candle, DECIMAL_COUNT);
    const closeTime = getCandleCloseTime(candle.openTime, timeframe) - 1;
    const takerVolumes = [candle.volume, candle.quoteVolume].map(total =>
      (total / 2).toFixed(DECIMAL_COUNT),
    );
    const tradeColumns = [closeTime, quoteVolume, 1250, ...takerVolumes, '0'];
    return [candle.openTime, open, high, low, close, volume, ...tradeColumns];
  });
  return { body: rows };
}

export const binanceProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USDT',
    coinCountsByQuote: { USDC: 40, BTC: 30, EUR: 16, ETH: 8, TRY: 5 },
    extraPairs: ['USDC/USDT', 'EUR/USDT'],
    volumeShare: 1,
    formatSymbol: (base, quote) => base + quote,
  },
  rateLimitedResponse: {
    status: 429,
    headers: { 'retry-after': '60' },
    body: { code: -1003, msg: 'Too much request weight used.' },
  },
  regionBlockedResponse: {
    status: 451,
    body: { code: 0, msg: 'Service unavailable from a restricted location.' },
  },
  routeRequest(market, path, query) {
    switch (path) {
      case '/api/v3/exchangeInfo':
        return { kind: 'symbols', ...serveSymbols(market, query) };
      case '/api/v3/ticker/24hr':
        return {
          kind: query.has('symbols') ? 'tickers' : 'fullTickers',
          ...serveTickers(market, query),
        };
      case '/api/v3/klines':
        return { kind: 'candles', ...serveCandles(market, query) };
      default:
        return null;
    }
  },
};
