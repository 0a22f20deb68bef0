import { buildHolding, buildHoldings, buildMarketAsset } from '../fixtures/holdings';
import { startPortfolioApp } from '../portfolioTestApp';

jest.useFakeTimers();

function listDisplayedSymbols(market) {
  return market.fetchTickers.mock.calls.flatMap(([_pairs, options]) => options.displayedSymbols);
}

test('the eleventh holding requests its rolling 24h change from Kraken', async () => {
  const asset = buildMarketAsset({ base: 'DOGE', exchange: 'kraken' });
  const app = await startPortfolioApp([...buildHoldings(10), buildHolding({ asset })]);

  await app.runCycle();

  expect(listDisplayedSymbols(app.markets.kraken)).toEqual(['DOGEUSDT']);
});

test('a Coinbase holding requests no 24h high and low', async () => {
  const asset = buildMarketAsset({ base: 'DOGE', exchange: 'coinbase' });
  const app = await startPortfolioApp([buildHolding({ asset })]);

  await app.runCycle();

  expect(listDisplayedSymbols(app.markets.coinbase)).toEqual([]);
});
