import { DAY_MS, SECOND_MS } from '@goldwick/market-data';
import type { ExchangeMarket, Instrument, Statistics } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import { findTimeframe, formatStatistics, formatTickSize, readInteger } from './wireFormat';

const INTERVALS = ['1', '15', '30', '60', '240', '1440'];
/** 720 closed candles and the open one. */
const MAX_CANDLE_COUNT = 721;
const LEGACY_NAMES = new Map([
  ['BTC', 'XBT'],
  ['DOGE', 'XDG'],
]);
const UNKNOWN_PAIR = { body: { error: ['EQuery:Unknown asset pair'] } };

// prettier-ignore
const FIAT_AND_STABLECOIN_PAIRS = [
  'EUR/USD', 'GBP/USD', 'AUD/USD', 'USD/CAD', 'USD/CHF', 'USD/JPY', 'EUR/GBP', 'EUR/CAD',
  'EUR/CHF', 'EUR/JPY', 'EUR/AUD', 'AUD/JPY', 'USDT/USD', 'USDT/EUR', 'USDT/GBP', 'USDC/USD',
  'USDC/USDT', 'USDC/EUR', 'USDC/GBP',
];

// prettier-ignore
const CONSTANT_PAIR_FIELDS = {
  aclass_base: 'currency', aclass_quote: 'currency', lot: 'unit', cost_decimals: 5, lot_decimals: 8,
  lot_multiplier: 1, leverage_buy: [2, 3], leverage_sell: [2, 3], fees: [], fees_maker: [],
  fee_volume_currency: 'USD', margin_call: 80, margin_stop: 40, ordermin: '0.001', costmin: '0.5',
  execution_venue: 'international', long_position_limit: 5000, short_position_limit: 5000,
};

function getLegacyName(asset: string): string {
  return LEGACY_NAMES.get(asset) ?? asset;
}

function formatAveragePrice({ volume, quoteVolume }: Statistics, priceDecimals: number): string {
  return (volume > 0 ? quoteVolume / volume : 0).toFixed(priceDecimals);
}

function getResultKey({ symbol, base, quote }: Instrument, query: URLSearchParams): string {
  return query.get('assetVersion') === '1' ? `${base}/${quote}` : symbol;
}

function buildResult(entries: [string, unknown][]): WireResponse {
  return { body: { error: [], result: Object.fromEntries(entries) } };
}

function buildSymbolRow(instrument: Instrument): object {
  const { symbol, base, quote, priceDecimals } = instrument;
  return {
    altname: symbol,
    wsname: `${getLegacyName(base)}/${getLegacyName(quote)}`,
    base,
    quote,
    pair_decimals: priceDecimals,
    tick_size: formatTickSize(instrument),
    status: 'online',
    ...CONSTANT_PAIR_FIELDS,
  };
}

function serveSymbols(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instruments = market.listTradingInstruments();
  return buildResult(
    instruments.map(instrument => [getResultKey(instrument, query), buildSymbolRow(instrument)]),
  );
}

function buildTickerRow(market: ExchangeMarket, instrument: Instrument): object {
  const decimalCount = Math.max(instrument.priceDecimals + 1, 5);
  const todayStatistics = market.getStatistics(instrument, market.getTime() % DAY_MS);
  const rollingStatistics = market.getStatistics(instrument);
  const today = formatStatistics(todayStatistics, decimalCount);
  const rolling = formatStatistics(rollingStatistics, decimalCount);
  return {
    a: [rolling.close, '3', '3.000'],
    b: [rolling.close, '2', '2.000'],
    c: [rolling.close, '0.25000000'],
    v: [today.volume, rolling.volume],
    p: [todayStatistics, rollingStatistics].map(statistics =>
      formatAveragePrice(statistics, decimalCount),
    ),
    t: [12_500, 48_000],
    l: [today.low, rolling.low],
    h: [today.high, rolling.high],
    o: today.open,
  };
}

function serveTickers(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const symbols = query.get('pair')?.split(',');
  const instruments =
    symbols?.map(symbol => market.findTradingInstrument(symbol)) ?? market.listTradingInstruments();
  if (!instruments.every(instrument => instrument !== undefined)) {
    return UNKNOWN_PAIR;
  }
  return buildResult(
    instruments.map(instrument => [
      getResultKey(instrument, query),
      buildTickerRow(market, instrument),
    ]),
  );
}

function serveCandles(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instrument = market.findTradingInstrument(query.get('pair'));
  const timeframe = findTimeframe(INTERVALS, query.get('interval'));
  if (!instrument) {
    return UNKNOWN_PAIR;
  }
  if (!timeframe) {
    return { body: { error: ['EGeneral:Invalid arguments'] } };
  }
  const startTime = (readInteger(query, 'since', SECOND_MS) ?? 0) + 1;
  const candles = market.listCandles(instrument, timeframe, { limit: MAX_CANDLE_COUNT, startTime });
  const rows = candles.map(candle => {
    const { open, high, low, close, volume } = formatStatistics(candle, instrument.priceDecimals);
    const averagePrice = formatAveragePrice(candle, instrument.priceDecimals);
    return [candle.openTime / SECOND_MS, open, high, low, close, averagePrice, volume, 1250];
  });
  return buildResult([
    [getResultKey(instrument, query), rows],
    ['last', rows.at(-2)?.[0] ?? 0],
  ]);
}

export const krakenProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USD',
    coinCountsByQuote: { EUR: 60, BTC: 20, USDT: 14, USDC: 10, GBP: 8 },
    extraPairs: FIAT_AND_STABLECOIN_PAIRS,
    volumeShare: 0.11,
    formatSymbol: (base, quote) => getLegacyName(base) + getLegacyName(quote),
  },
  rateLimitedResponse: { body: { error: ['EGeneral:Too many requests'] } },
  routeRequest(market, path, query) {
    switch (path) {
      case '/0/public/AssetPairs':
        return { kind: 'symbols', ...serveSymbols(market, query) };
      case '/0/public/Ticker':
        return {
          kind: query.has('pair') ? 'tickers' : 'fullTickers',
          ...serveTickers(market, query),
        };
      case '/0/public/OHLC':
        return { kind: 'candles', ...serveCandles(market, query) };
      default:
        return null;
    }
  },
};
