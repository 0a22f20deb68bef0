import { SECOND_MS, TIMEFRAME_DURATIONS_MS } from '@goldwick/market-data';
import { ASSETS, COINS } from '../market/assets';
import type { ExchangeMarket, Instrument } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import {
  findTimeframe,
  formatDecimal,
  formatStatistics,
  formatTickSize,
  getChangeFraction,
  readInteger,
} from './wireFormat';

const PRODUCTS_PATH = '/api/v3/brokerage/market/products';
const CANDLES_PATH_PATTERN = new RegExp(`^${PRODUCTS_PATH}/([^/]+)/candles$`);
const INTERVALS = [
  'ONE_MINUTE',
  'FIFTEEN_MINUTE',
  'THIRTY_MINUTE',
  'ONE_HOUR',
  'FOUR_HOUR',
  'ONE_DAY',
];
const MAX_CANDLE_COUNT = 350;

// prettier-ignore
const CONSTANT_PRODUCT_FIELDS = {
  volume_percentage_change_24h: '4.81516234200000', base_increment: '0.00000001',
  quote_min_size: '1', quote_max_size: '50000000', base_min_size: '0.00000001',
  base_max_size: '250000', watched: false, is_disabled: false, new: false, cancel_only: false,
  limit_only: false, post_only: false, auction_mode: false, product_type: 'SPOT',
  fcm_trading_session_details: null, mid_market_price: '', alias_to: [], view_only: false,
  product_venue: 'CBE', new_at: '2023-01-01T00:00:00Z', market_cap: '', base_cbrn: '',
  quote_cbrn: '', product_cbrn: '', icon_color: '', icon_url: '', display_name_overwrite: '',
  is_alpha_testing: false, about_description: '', best_bid_price: '', best_ask_price: '',
  hidden_from_discovery: false,
};

function buildError(status: number, error: string, message: string): WireResponse {
  return { status, body: { error, error_details: message, message } };
}

function buildProductRow(market: ExchangeMarket, instrument: Instrument): object {
  const { symbol, base, quote, delistedAt } = instrument;
  // A USDC product is an alias that repeats the USD book.
  const aliasedInstrument = quote === 'USDC' ? market.findInstrument(`${base}-USD`) : undefined;
  const statistics = market.getStatistics(aliasedInstrument ?? instrument);
  const text = formatStatistics(statistics);
  const isTrading = delistedAt === null;
  return {
    product_id: symbol,
    price: text.close,
    price_percentage_change_24h: isTrading ? (100 * getChangeFraction(statistics)).toFixed(14) : '',
    volume_24h: isTrading ? text.volume : '',
    approximate_quote_24h_volume: isTrading
      ? (statistics.volume * statistics.close).toFixed(2)
      : '',
    high_24h: isTrading ? text.high : '',
    low_24h: isTrading ? text.low : '',
    status: isTrading ? 'online' : 'delisted',
    trading_disabled: !isTrading,
    base_currency_id: base,
    quote_currency_id: quote,
    base_name: base,
    quote_name: quote,
    base_display_symbol: base,
    quote_display_symbol: aliasedInstrument?.quote ?? quote,
    display_name: symbol,
    alias: aliasedInstrument?.symbol ?? '',
    price_increment: formatTickSize(instrument),
    quote_increment: formatTickSize(instrument),
    ...CONSTANT_PRODUCT_FIELDS,
  };
}

function serveProducts(market: ExchangeMarket, productIds: string[]): WireResponse {
  const unknownId = productIds.find(id => !market.findInstrument(id));
  if (unknownId !== undefined) {
    return buildError(404, 'NOT_FOUND', `Product ${unknownId} not supported`);
  }
  const products = market
    .listInstruments()
    .filter(({ symbol }) => productIds.length === 0 || productIds.includes(symbol))
    .map(instrument => buildProductRow(market, instrument));
  return { body: { products, num_products: products.length, pagination: null } };
}

function serveCandles(
  market: ExchangeMarket,
  productId: string,
  query: URLSearchParams,
): WireResponse {
  const instrument = market.findInstrument(productId);
  const timeframe = findTimeframe(INTERVALS, query.get('granularity'));
  const startTime = readInteger(query, 'start', SECOND_MS);
  const lastTime = readInteger(query, 'end', SECOND_MS);
  if (!instrument) {
    return buildError(404, 'NOT_FOUND', `Product ${productId} not supported`);
  }
  if (!timeframe || startTime === undefined || lastTime === undefined) {
    return buildError(400, 'INVALID_ARGUMENT', 'granularity, start and end are required');
  }
  if (startTime > market.getTime()) {
    return buildError(400, 'INVALID_ARGUMENT', 'start must not be in the future');
  }
  if (lastTime - startTime >= MAX_CANDLE_COUNT * TIMEFRAME_DURATIONS_MS[timeframe]) {
    return buildError(
      400,
      'INVALID_ARGUMENT',
      `number of candles requested should be less than ${MAX_CANDLE_COUNT}`,
    );
  }
  const range = { limit: MAX_CANDLE_COUNT, startTime, endTime: lastTime + 1 };
  const candles = market.listCandles(instrument, timeframe, range).map(candle => {
    const { low, high, open, close, volume } = formatStatistics(candle);
    return { start: String(candle.openTime / SECOND_MS), low, high, open, close, volume };
  });
  return { body: { candles: candles.reverse() } };
}

function serveExchangeRates(market: ExchangeMarket, currency: string): WireResponse {
  const currencyPrice = market.prices.getUsdPrice(currency);
  const rates = ASSETS.map(({ code }) => {
    const rate = currencyPrice / market.prices.getUsdPrice(code);
    return [code, formatDecimal(Number(rate.toPrecision(10)), 1)];
  });
  return { body: { data: { currency, rates: Object.fromEntries(rates) } } };
}

export const coinbaseProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USD',
    coinCountsByQuote: { USDC: COINS.length, EUR: 16, BTC: 14, GBP: 8, USDT: 5 },
    extraPairs: ['USDT/USD', 'USDT/USDC', 'USDT/EUR', 'USDC/EUR'],
    volumeShare: 0.32,
    formatSymbol: (base, quote) => `${base}-${quote}`,
  },
  rateLimitedResponse: { status: 429, body: 'Too Many Requests' },
  routeRequest(market, path, query) {
    if (path === PRODUCTS_PATH) {
      const productIds = query.getAll('product_ids');
      return {
        kind: productIds.length > 0 ? 'tickers' : 'symbols',
        ...serveProducts(market, productIds),
      };
    }
    if (path === '/v2/exchange-rates') {
      return { kind: 'fx', ...serveExchangeRates(market, query.get('currency') ?? 'USD') };
    }
    const productId = CANDLES_PATH_PATTERN.exec(path)?.[1];
    return productId
      ? { kind: 'candles', ...serveCandles(market, decodeURIComponent(productId), query) }
      : null;
  },
};
