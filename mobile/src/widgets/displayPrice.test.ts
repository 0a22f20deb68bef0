import { DAY_MS, HOUR_MS } from '@goldwick/market-data';
import { buildPair } from '../../../test/fixtures/pairs';
import {
  buildFxResponse,
  buildSampleWidget,
  buildWidgetPrice,
  findAccessibilityLabel,
  listTexts,
  SAMPLE_TIME,
} from '../../../test/fixtures/widgets';

const ETHER = buildWidgetPrice({
  base: 'ETH',
  lastPrice: 3000,
  change24hPct: 10,
  low24h: 2900,
  high24h: 3100,
});
const BITCOIN = buildPair({ lastPrice: 60_000, change24hPct: 25, updatedAt: SAMPLE_TIME });

function buildEtherWidget(baseCurrency, { fx = null, referenceTickers = {} } = {}) {
  return buildSampleWidget('standard', {
    config: { baseCurrency },
    data: { prices: [ETHER], conversionData: { fx, referenceTickers } },
  });
}

test.each([
  [0.999, '2,700.00'],
  [0.95, '2,565.00'],
])('converts 3,000 USDT at %d USD to %s EUR', (usdPrice, expectedText) => {
  const fx = buildFxResponse({ EUR: 0.9, USDT: 1 / usdPrice });

  expect(listTexts(buildEtherWidget('EUR', { fx })).slice(0, 3)).toEqual([
    'ETH',
    '/EUR',
    expectedText,
  ]);
});

test('shows the market rate of a depegged USDT', () => {
  const fx = buildFxResponse({ EUR: 0.9, USDT: 1 / 0.95 });

  expect(listTexts(buildEtherWidget('EUR', { fx }))).toContain('USDT at 0.95 USD');
});

test('converts the low and high with a fiat rate', () => {
  const texts = listTexts(buildEtherWidget('EUR', { fx: buildFxResponse({ EUR: 0.9 }) }));

  expect(texts).toEqual(expect.arrayContaining(['L 2,610.00', 'H 2,790.00']));
});

test('labels the price with its quote when no rate is known', () => {
  expect(listTexts(buildEtherWidget('EUR'))).toContain('3,000.00 USDT');
});

test('does not convert a coin to itself', () => {
  expect(listTexts(buildEtherWidget('ETH', { referenceTickers: { ETH: ETHER.ticker } }))).toContain(
    '3,000.00 USDT',
  );
});

describe('in BTC', () => {
  const texts = listTexts(buildEtherWidget('BTC', { referenceTickers: { BTC: BITCOIN } }));

  test('shows significant digits', () => {
    expect(texts).toContain('0.050000');
  });

  test('computes the change with the rate at both ends', () => {
    expect(texts).toContain('−12.00%');
  });

  test('keeps the low and high in the quote and says so', () => {
    expect(texts).toEqual(expect.arrayContaining(['L 2,900.00', 'Binance · L/H in USDT']));
  });
});

test.each([
  [
    'a BTC rate of an hour ago',
    'BTC',
    { referenceTickers: { BTC: { ...BITCOIN, updatedAt: SAMPLE_TIME - HOUR_MS } } },
    'Stale since Jan 9, 13:32',
  ],
  [
    'a fiat rate of an hour ago',
    'EUR',
    { fx: buildFxResponse({ EUR: 0.9 }, SAMPLE_TIME - HOUR_MS) },
    'Updated 14:32',
  ],
  [
    'a fiat rate of two days ago',
    'EUR',
    { fx: buildFxResponse({ EUR: 0.9 }, SAMPLE_TIME - 2 * DAY_MS) },
    'Stale since Jan 7, 14:32',
  ],
])('dates a price that is converted with %s', (_name, baseCurrency, rates, expectedStatus) => {
  expect(findAccessibilityLabel(buildEtherWidget(baseCurrency, rates))).toContain(expectedStatus);
});
