import { buildPair } from '../../../../test/fixtures/pairs';
import { convertAmount, convertChangePct, getConversionRate } from './conversion';

const referenceTickers = {
  ETH: buildPair({ base: 'ETH', lastPrice: 3000, updatedAt: 5000 }),
  BTC: buildPair({ base: 'BTC', lastPrice: 70_000, change24hPct: 10 }),
};

function buildConversionData(rates) {
  return { referenceTickers, fx: { base: 'USD', rates, updatedAt: new Date(2000).toISOString() } };
}

test.each([
  [0.999, '2700.00'],
  [0.995, '2700.00'],
  [0.95, '2565.00'],
])('with USDT at %d USD, 1 ETH converts to %s EUR', (usdtPrice, expected) => {
  const data = buildConversionData({ EUR: 0.9, USDT: 1 / usdtPrice });

  expect(convertAmount(1, getConversionRate('ETH', 'EUR', data)).toFixed(2)).toBe(expected);
});

test('counts USDT as 1 USD when its rate is unknown', () => {
  const rate = getConversionRate('USDT', 'USD', { referenceTickers, fx: null });

  expect(convertAmount(250, rate).toFixed()).toBe('250');
});

test('returns null for a fiat currency without a rate', () => {
  expect(getConversionRate('USDT', 'EUR', { referenceTickers, fx: null })).toBeNull();
});

test('converts the price of one BTC to exactly 1 BTC', () => {
  const rate = getConversionRate('USDT', 'BTC', buildConversionData({}));

  expect(convertAmount(70_000, rate).toFixed()).toBe('1');
});

test('converts a 24h change with the rate at both ends', () => {
  const rate = getConversionRate('USDT', 'BTC', buildConversionData({}));

  expect(convertChangePct(21, rate)).toBeCloseTo(10);
});

test('dates a rate by its oldest input', () => {
  expect(getConversionRate('ETH', 'EUR', buildConversionData({ EUR: 0.9 })).updatedAt).toBe(2000);
});
