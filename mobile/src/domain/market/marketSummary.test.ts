import { buildPair } from '../../../../test/fixtures/pairs';
import { summarizeMarket } from './marketSummary';

const summary = summarizeMarket(
  [
    buildPair({ base: 'ETH', change24hPct: 5, quoteVolume24h: 300 }),
    buildPair({ base: 'BTC', quote: 'USDC', change24hPct: 2.1, quoteVolume24h: 200 }),
    buildPair({ base: 'BTC', change24hPct: 2, quoteVolume24h: 400 }),
    buildPair({ base: 'SOL', change24hPct: -1, quoteVolume24h: 90 }),
    buildPair({ base: 'XRP', change24hPct: -8, quoteVolume24h: 10 }),
    buildPair({ base: 'DAI', change24hPct: 0, quoteVolume24h: null }),
  ],
  0,
);

test('adds the quote volume of every pair', () => {
  expect(summary.totalQuoteVolume).toBe(1000);
});

test('leaves unchanged pairs out of the rising share', () => {
  expect(summary.risingPct).toBe(60);
});

test.each([
  ['topVolume', ['BTCUSDT', 'ETHUSDT', 'BTCUSDC', 'SOLUSDT', 'XRPUSDT', 'DAIUSDT']],
  ['gainers', ['ETHUSDT', 'BTCUSDT']],
  ['losers', ['XRPUSDT', 'SOLUSDT']],
])('ranks %s', (rankingName, expected) => {
  expect(summary.rankings[rankingName].map(ticker => ticker.symbol)).toEqual(expected);
});
