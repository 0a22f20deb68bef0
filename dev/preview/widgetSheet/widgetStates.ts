import { HOUR_MS } from '@goldwick/market-data';
import type { WidgetStyle } from '../../../mobile/src/domain/widgetConfig';
import { buildPair } from '../../../test/fixtures/pairs';
import {
  buildFxResponse,
  buildSampleCandles,
  buildSamplePrices,
  buildWidgetPrice,
  SAMPLE_PAIR_COUNTS,
  SAMPLE_PORTFOLIO,
  SAMPLE_TIME,
  type WidgetOverrides,
} from '../../../test/fixtures/widgets';

/** Keyed by caption. */
export type WidgetStates = Record<string, WidgetOverrides>;

const YESTERDAY = new Date(2027, 0, 8, 23, 10).getTime();
const DEPEGGED_RATES = { fx: buildFxResponse({ EUR: 0.9, USDT: 1 / 0.95 }), referenceTickers: {} };
const PAUSED: WidgetOverrides = {
  data: { quietInterval: { startTime: SAMPLE_TIME, endTime: new Date(2027, 0, 10, 7).getTime() } },
};

function buildPriceStates(pairCount: number): WidgetStates {
  const tinyPrice = { base: 'BABYDOGE', lastPrice: 0.0000000031, priceDecimals: 12 };
  const hugePrice = { quote: 'IDR', lastPrice: 1_650_000_000, priceDecimals: 0 };
  const otherPrices = buildSamplePrices(pairCount).slice(1);
  const ether = buildPair({ base: 'ETH', lastPrice: 3482.2, updatedAt: SAMPLE_TIME });
  return {
    loading: { data: { prices: buildSamplePrices(pairCount, {}, { ticker: null }) } },
    'first fetch failed': {
      data: {
        prices: buildSamplePrices(pairCount, {}, { ticker: null, hasFetchFailed: true }),
        exchangeErrorKind: 'network',
      },
    },
    'regional block': { data: { exchangeErrorKind: 'regionBlocked' } },
    unavailable: {
      data: { prices: buildSamplePrices(pairCount, { base: 'ABC' }, { isUnavailable: true }) },
    },
    'stale since yesterday': {
      data: { prices: buildSamplePrices(pairCount, { updatedAt: YESTERDAY }) },
    },
    'stale, name and time hidden': {
      appearance: { showName: false, showUpdateTime: false },
      data: { prices: buildSamplePrices(pairCount, {}, { hasFetchFailed: true }) },
    },
    paused: PAUSED,
    'title, change since 00:00 UTC': {
      config: { title: '長期保有 Long-term hold', exchange: 'kraken' },
      data: { prices: buildSamplePrices(pairCount, { changeBasis: 'utcDay', exchange: 'kraken' }) },
    },
    'in EUR, USDT depegged': {
      config: { baseCurrency: 'EUR' },
      data: { conversionData: DEPEGGED_RATES },
    },
    'in EUR, no rate': { config: { baseCurrency: 'EUR' } },
    'in ETH': {
      config: { baseCurrency: 'ETH' },
      data: { conversionData: { fx: null, referenceTickers: { ETH: ether } } },
    },
    'tiny price': {
      data: {
        prices: [buildWidgetPrice(tinyPrice), ...otherPrices],
        candles: buildSampleCandles(tinyPrice.lastPrice),
      },
    },
    'huge price': {
      data: {
        prices: [buildWidgetPrice(hugePrice), ...otherPrices],
        candles: buildSampleCandles(hugePrice.lastPrice),
      },
    },
  };
}

const UNPRICED_HOLDING = { coin: 'ABC', amount: '1000', value: null, change24hPct: null };
const NO_TOTALS = {
  totalValue: null,
  change24h: null,
  change24hPct: null,
  totalPnl: null,
  allocation: [],
  updatedAt: null,
};

const PORTFOLIO_STATES: WidgetStates = {
  'privacy mode': { data: { isPrivacyModeOn: true } },
  'no holdings': { data: { portfolio: { ...SAMPLE_PORTFOLIO, ...NO_TOTALS, holdings: [] } } },
  'stale since yesterday': { data: { portfolio: { ...SAMPLE_PORTFOLIO, updatedAt: YESTERDAY } } },
  paused: PAUSED,
  'one unpriced': {
    data: {
      portfolio: {
        ...SAMPLE_PORTFOLIO,
        holdings: [...SAMPLE_PORTFOLIO.holdings, UNPRICED_HOLDING],
        unpricedCount: 1,
      },
    },
  },
  'all unpriced': {
    data: {
      portfolio: {
        ...SAMPLE_PORTFOLIO,
        ...NO_TOTALS,
        holdings: [UNPRICED_HOLDING],
        unpricedCount: 1,
      },
    },
  },
  'USDT depegged': { data: { conversionData: DEPEGGED_RATES } },
};

const MIXED_PRICES = [
  buildWidgetPrice(),
  buildWidgetPrice({ base: 'ETH', lastPrice: 3482.2, updatedAt: SAMPLE_TIME - HOUR_MS }),
  buildWidgetPrice({ base: 'ABC' }, { isUnavailable: true }),
  buildWidgetPrice({ base: 'SOL' }, { ticker: null }),
];

const STYLE_STATES: Partial<Record<WidgetStyle, WidgetStates>> = {
  large: {
    line: { config: { chartType: 'line' } },
    'chart loading': { data: { candles: null } },
  },
  multiCoin: {
    'six pairs': { data: { prices: buildSamplePrices(6) } },
    'six pairs, smallest': {
      data: { prices: buildSamplePrices(6) },
      size: { width: 250, height: 56 },
    },
    'short row': { size: { width: 356, height: 64 } },
    'title, smallest': { config: { title: 'Savings' }, size: { width: 250, height: 56 } },
    'title, tall row': { config: { title: 'Savings' }, size: { width: 356, height: 104 } },
    'mixed states': { data: { prices: MIXED_PRICES } },
    'resized to 4×2': { size: { width: 356, height: 146 } },
    'mixed states in rows': { data: { prices: MIXED_PRICES }, size: { width: 356, height: 170 } },
  },
};

export function getWidgetStates(style: WidgetStyle): WidgetStates {
  const pairCount = SAMPLE_PAIR_COUNTS[style];
  return pairCount === 0
    ? PORTFOLIO_STATES
    : { ...STYLE_STATES[style], ...buildPriceStates(pairCount) };
}
