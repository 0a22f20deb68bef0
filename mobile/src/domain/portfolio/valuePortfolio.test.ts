import { buildHolding, buildMarketAsset } from '../../../../test/fixtures/holdings';
import { buildPair } from '../../../../test/fixtures/pairs';
import { valuePortfolio } from './valuePortfolio';

const ETH = buildMarketAsset({ base: 'ETH' });
const BTC_TICKER = buildPair({ lastPrice: 70_000 });
const ETH_TICKER = buildPair({ base: 'ETH', lastPrice: 3000 });

function computeValuation(
  holdings,
  { tickers = [BTC_TICKER, ETH_TICKER], rates = {}, currency = 'USDT' } = {},
) {
  const dollarTickers = tickers.filter(ticker => ticker.quote === 'USDT');
  const prices = {
    tickersById: new Map(tickers.map(ticker => [ticker.id, ticker])),
    conversionData: {
      fx: { base: 'USD', rates, updatedAt: '2027-01-08T00:00:00Z' },
      referenceTickers: Object.fromEntries(dollarTickers.map(ticker => [ticker.base, ticker])),
    },
  };
  return valuePortfolio(holdings.map(buildHolding), prices, currency);
}

describe('the total', () => {
  test('of 0.1 and 0.2 BTC is exactly 0.3 BTC, without any price', () => {
    const holdings = [{ amount: '0.1' }, { amount: '0.2' }];

    const { totalValue } = computeValuation(holdings, { currency: 'BTC', tickers: [] });

    expect(totalValue.toFixed()).toBe('0.3');
  });

  test.each([
    [0.999, '2700.00'],
    [0.95, '2565.00'],
  ])('of 1 ETH with USDT at %d USD is %s EUR', (usdtPrice, expected) => {
    const rates = { EUR: 0.9, USDT: 1 / usdtPrice };

    const { totalValue } = computeValuation([{ asset: ETH }], { currency: 'EUR', rates });

    expect(totalValue.toFixed(2)).toBe(expected);
  });

  test.each([
    ['USDT', '100'],
    ['USDC', '100'],
    ['USD', '100'],
    ['EUR', '125'],
  ])('of 100 %s is %s USDT', (coin, expected) => {
    const holding = { asset: { kind: 'currency', coin }, amount: '100' };

    const { totalValue } = computeValuation([holding], { rates: { EUR: 0.8 } });

    expect(totalValue.toFixed()).toBe(expected);
  });

  test('uses the exchange that a holding is pinned to', () => {
    const tickers = [
      buildPair({ base: 'ABC', exchange: 'kucoin', lastPrice: 0.002 }),
      buildPair({ base: 'ABC', exchange: 'binance', lastPrice: 0.3 }),
    ];
    const asset = buildMarketAsset({ base: 'ABC', exchange: 'kucoin' });

    const { totalValue } = computeValuation([{ asset, amount: '1000' }], { tickers });

    expect(totalValue.toFixed()).toBe('2');
  });

  test('converts a coin that trades only against BTC', () => {
    const pair = { base: 'ABC', quote: 'BTC' };
    const tickers = [BTC_TICKER, buildPair({ ...pair, lastPrice: 0.001 })];

    const { totalValue } = computeValuation([{ asset: buildMarketAsset(pair) }], { tickers });

    expect(totalValue.toFixed()).toBe('70');
  });

  test('is null while the rate of the base currency is unknown', () => {
    expect(computeValuation([{}], { currency: 'EUR' }).totalValue).toBeNull();
  });
});

describe('PnL', () => {
  test.each([
    ['EUR', '200'],
    ['USD', '250'],
  ])('of 1 ETH bought at 2,000 EUR and now at 2,200 EUR is, in %s, %s', (currency, expected) => {
    const holding = { asset: ETH, buyPrice: { price: '2000', currency: 'EUR' } };
    const tickers = [buildPair({ base: 'ETH', lastPrice: 2750 })];

    const { totalPnl } = computeValuation([holding], { tickers, rates: { EUR: 0.8 }, currency });

    expect(totalPnl.toFixed()).toBe(expected);
  });

  test('leaves out holdings without a buy price', () => {
    const { totalPnl } = computeValuation([
      { amount: '0.5', buyPrice: { price: '60000', currency: 'USDT' } },
      { asset: ETH, amount: '10' },
    ]);

    expect(totalPnl.toFixed()).toBe('5000');
  });

  test('is null when no holding has a buy price', () => {
    expect(computeValuation([{}]).totalPnl).toBeNull();
  });

  test('equals the value at a buy price of zero', () => {
    const { totalPnl } = computeValuation([{ buyPrice: { price: '0', currency: 'USDT' } }]);

    expect(totalPnl.toFixed()).toBe('70000');
  });
});

describe('the 24h change', () => {
  test('of holdings worth 150 after +50% and 50 after -50% is 0%', () => {
    const tickers = [
      buildPair({ lastPrice: 150, change24hPct: 50 }),
      buildPair({ base: 'ETH', lastPrice: 50, change24hPct: -50 }),
    ];

    expect(computeValuation([{}, { asset: ETH }], { tickers }).change24hPct).toBe(0);
  });

  test('in BTC uses the rate at both ends', () => {
    const tickers = [buildPair({ lastPrice: 70_000, change24hPct: 25 }), ETH_TICKER];

    const { change24hPct } = computeValuation([{ asset: ETH }], { tickers, currency: 'BTC' });

    expect(change24hPct).toBeCloseTo(-20);
  });

  test.each([null, -100])('is null for a reported change of %s', change24hPct => {
    const tickers = [buildPair({ change24hPct })];

    expect(computeValuation([{}], { tickers }).change24h).toBeNull();
  });
});

describe('a holding without a market price', () => {
  const manualPrice = { price: '5', currency: 'USD' };

  test('is counted, and listed after the priced ones', () => {
    const valuation = computeValuation([
      { asset: { kind: 'custom', coin: 'GOLD' } },
      { asset: ETH },
      {},
    ]);

    expect(valuation.unpricedCount).toBe(1);
    expect(valuation.holdings.map(({ holding }) => holding.id)).toEqual(['BTC', 'ETH', 'GOLD']);
  });

  test('takes its manual price', () => {
    expect(computeValuation([{ manualPrice }], { tickers: [] }).totalValue.toFixed()).toBe('5');
  });

  test('returns to the market price when trading resumes', () => {
    expect(computeValuation([{ manualPrice }]).totalValue.toFixed()).toBe('70000');
  });

  test('never takes the price of a coin that shares its custom name', () => {
    const holding = { asset: { kind: 'custom', coin: 'BTC' } };

    expect(computeValuation([holding], { currency: 'BTC' }).totalValue).toBeNull();
  });
});
