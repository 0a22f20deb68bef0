import type { ExchangeMarket, Instrument } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import {
  findTimeframe,
  formatStatistics,
  formatTickSize,
  getChangeFraction,
  readInteger,
} from './wireFormat';

const INTERVALS = ['1', '15', '30', '60', '240', 'D', 'W', 'M'];
const UNKNOWN_SYMBOL_MESSAGE = 'Not supported symbols';

// prettier-ignore
const CONSTANT_INSTRUMENT_FIELDS = {
  status: 'Trading', innovation: '0', marginTrading: 'utaOnly', stTag: '0', symbolType: '',
  xstockMultiplier: '1', riskParameters: { priceLimitRatioX: '0.01', priceLimitRatioY: '0.02' },
  lotSizeFilter: {
    basePrecision: '0.0001', quotePrecision: '0.000001', minOrderQty: '0.0001',
    maxOrderQty: '500000', minOrderAmt: '1', maxOrderAmt: '2000000', maxLimitOrderQty: '500000',
    maxMarketOrderQty: '250000', postOnlyMaxLimitOrderSize: '2500000',
  },
};

function buildSuccess(market: ExchangeMarket, list: unknown[]): WireResponse {
  const result = { category: 'spot', list };
  return { body: { retCode: 0, retMsg: 'OK', result, retExtInfo: {}, time: market.getTime() } };
}

function buildParameterError(market: ExchangeMarket, retMsg: string): WireResponse {
  return { body: { retCode: 10001, retMsg, result: {}, retExtInfo: {}, time: market.getTime() } };
}

function serveSymbols(market: ExchangeMarket): WireResponse {
  const rows = market.listTradingInstruments().map(instrument => ({
    symbol: instrument.symbol,
    baseCoin: instrument.base,
    quoteCoin: instrument.quote,
    priceFilter: { tickSize: formatTickSize(instrument) },
    ...CONSTANT_INSTRUMENT_FIELDS,
  }));
  return buildSuccess(market, rows);
}

function buildTickerRow(market: ExchangeMarket, instrument: Instrument): object {
  const statistics = market.getStatistics(instrument);
  const text = formatStatistics(statistics);
  return {
    symbol: instrument.symbol,
    bid1Price: text.close,
    bid1Size: '2.718281',
    ask1Price: text.close,
    ask1Size: '3.141592',
    lastPrice: text.close,
    prevPrice24h: text.open,
    price24hPcnt: getChangeFraction(statistics).toFixed(4),
    highPrice24h: text.high,
    lowPrice24h: text.low,
    turnover24h: text.quoteVolume,
    volume24h: text.volume,
    usdIndexPrice: instrument.quote === 'USDT' ? text.close : undefined,
  };
}

function serveTickers(market: ExchangeMarket, symbol: string | null): WireResponse {
  const instruments =
    symbol === null ? market.listTradingInstruments() : [market.findTradingInstrument(symbol)];
  if (!instruments.every(instrument => instrument !== undefined)) {
    return buildParameterError(market, UNKNOWN_SYMBOL_MESSAGE);
  }
  return buildSuccess(
    market,
    instruments.map(instrument => buildTickerRow(market, instrument)),
  );
}

function serveCandles(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instrument = market.findTradingInstrument(query.get('symbol'));
  const timeframe = findTimeframe(INTERVALS, query.get('interval'));
  if (!instrument || !timeframe) {
    return buildParameterError(market, instrument ? 'Invalid period!' : UNKNOWN_SYMBOL_MESSAGE);
  }
  const limit = Math.min(readInteger(query, 'limit') ?? 200, 1000);
  const endTime = (readInteger(query, 'end') ?? Infinity) + 1;
  const rows = market.listCandles(instrument, timeframe, { limit, endTime }).map(candle => {
    const { open, high, low, close, volume, quoteVolume } = formatStatistics(candle);
    return [String(candle.openTime), open, high, low, close, volume, quoteVolume];
  });
  return buildSuccess(market, rows.reverse());
}

export const bybitProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USDT',
    coinCountsByQuote: { USDC: 30, BTC: 10, EUR: 8 },
    extraPairs: ['USDC/USDT', 'USDT/EUR'],
    volumeShare: 0.45,
    formatSymbol: (base, quote) => base + quote,
  },
  rateLimitedResponse: { body: { retCode: 10006, retMsg: 'Too many visits!', result: {} } },
  regionBlockedResponse: {
    status: 403,
    body: '<html><body>This service is configured to block access from your country.</body></html>',
  },
  routeRequest(market, path, query) {
    if (query.get('category') !== 'spot') {
      return null;
    }
    switch (path) {
      case '/v5/market/instruments-info':
        return { kind: 'symbols', ...serveSymbols(market) };
      case '/v5/market/tickers':
        return {
          kind: query.has('symbol') ? 'tickers' : 'fullTickers',
          ...serveTickers(market, query.get('symbol')),
        };
      case '/v5/market/kline':
        return { kind: 'candles', ...serveCandles(market, query) };
      default:
        return null;
    }
  },
};
