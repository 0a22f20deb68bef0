import { SECOND_MS } from '@goldwick/market-data';
import type { ExchangeMarket, Instrument } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import {
  findTimeframe,
  formatStatistics,
  formatTickSize,
  getChangeFraction,
  readInteger,
} from './wireFormat';

const INTERVALS = ['1min', '15min', '30min', '1hour', '4hour', '1day', null, '1month'];

// prettier-ignore
const CONSTANT_SYMBOL_FIELDS = {
  market: 'USDS', baseMinSize: '0.001', quoteMinSize: '0.1', baseMaxSize: '10000000000',
  quoteMaxSize: '99999999', baseIncrement: '0.000001', quoteIncrement: '0.000001',
  priceLimitRate: '0.05', minFunds: '0.1', isMarginEnabled: false, enableTrading: true,
  feeCategory: 1, makerFeeCoefficient: '1.00', takerFeeCoefficient: '1.00', st: false,
  callauctionIsEnabled: false, callauctionPriceFloor: null, callauctionPriceCeiling: null,
  callauctionFirstStageStartTime: null, callauctionSecondStageStartTime: null,
  callauctionThirdStageStartTime: null, tradingStartTime: null,
};

// prettier-ignore
const UNKNOWN_SYMBOL_FIELDS = {
  buy: null, sell: null, changeRate: null, changePrice: null, high: null, low: null, vol: null,
  volValue: null, last: null, averagePrice: null, takerFeeRate: null, makerFeeRate: null,
};

function buildSuccess(data: unknown): WireResponse {
  return { body: { code: '200000', data } };
}

function serveSymbols(market: ExchangeMarket): WireResponse {
  return buildSuccess(
    market.listTradingInstruments().map(instrument => ({
      symbol: instrument.symbol,
      name: instrument.symbol,
      baseCurrency: instrument.base,
      quoteCurrency: instrument.quote,
      feeCurrency: instrument.quote,
      priceIncrement: formatTickSize(instrument),
      ...CONSTANT_SYMBOL_FIELDS,
    })),
  );
}

function buildTickerRow(market: ExchangeMarket, instrument: Instrument): object {
  const statistics = market.getStatistics(instrument);
  const text = formatStatistics(statistics);
  return {
    symbol: instrument.symbol,
    buy: text.close,
    sell: text.close,
    changeRate: getChangeFraction(statistics).toFixed(4),
    changePrice: (statistics.close - statistics.open).toFixed(instrument.priceDecimals),
    high: text.high,
    low: text.low,
    vol: text.volume,
    volValue: text.quoteVolume,
    last: text.close,
    averagePrice: ((statistics.high + statistics.low) / 2).toFixed(8),
    takerFeeRate: '0.001',
    makerFeeRate: '0.001',
    takerCoefficient: '1',
    makerCoefficient: '1',
  };
}

function serveTicker(market: ExchangeMarket, symbol: string | null): WireResponse {
  const instrument = market.findTradingInstrument(symbol);
  const row = instrument
    ? buildTickerRow(market, instrument)
    : { symbol, ...UNKNOWN_SYMBOL_FIELDS };
  return buildSuccess({ time: market.getTime(), ...row });
}

function serveAllTickers(market: ExchangeMarket): WireResponse {
  const ticker = market.listTradingInstruments().map(instrument => ({
    ...buildTickerRow(market, instrument),
    symbolName: instrument.symbol,
    bestBidSize: '2.71828182',
    bestAskSize: '3.14159265',
    lastSize: '0.25000000',
  }));
  return buildSuccess({ time: market.getTime(), ticker });
}

function serveCandles(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instrument = market.findTradingInstrument(query.get('symbol'));
  const timeframe = findTimeframe(INTERVALS, query.get('type'));
  if (!instrument || !timeframe) {
    const msg = instrument ? 'Incorrect candlestick type.' : 'Unsupported trading pair.';
    return { body: { code: '400100', msg } };
  }
  const candles = market.listCandles(instrument, timeframe, {
    limit: 1500,
    startTime: readInteger(query, 'startAt', SECOND_MS),
    endTime: readInteger(query, 'endAt', SECOND_MS),
  });
  const rows = candles.map(candle => {
    const { open, high, low, close, volume, quoteVolume } = formatStatistics(candle);
    return [String(candle.openTime / SECOND_MS), open, close, high, low, volume, quoteVolume];
  });
  return buildSuccess(rows.reverse());
}

export const kucoinProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USDT',
    coinCountsByQuote: { USDC: 24, BTC: 30, ETH: 12, EUR: 3 },
    extraPairs: ['USDC/USDT', 'USDT/EUR'],
    volumeShare: 0.14,
    formatSymbol: (base, quote) => `${base}-${quote}`,
  },
  rateLimitedResponse: {
    status: 429,
    headers: { 'gw-ratelimit-reset': '20000' },
    body: { code: '429000', msg: 'Too Many Requests' },
  },
  routeRequest(market, path, query) {
    switch (path) {
      case '/api/v2/symbols':
        return { kind: 'symbols', ...serveSymbols(market) };
      case '/api/v1/market/stats':
        return { kind: 'tickers', ...serveTicker(market, query.get('symbol')) };
      case '/api/v1/market/allTickers':
        return { kind: 'fullTickers', ...serveAllTickers(market) };
      case '/api/v1/market/candles':
        return { kind: 'candles', ...serveCandles(market, query) };
      default:
        return null;
    }
  },
};
