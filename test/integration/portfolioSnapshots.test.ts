import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { buildHistoryPoint } from '../../mobile/src/domain/portfolio/history';
import { decodeSnapshot } from '../../mobile/src/domain/portfolio/snapshotRows';
import { deleteHolding, upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import { buildHolding, buildMarketAsset } from '../fixtures/holdings';
import { startPortfolioApp } from '../portfolioTestApp';

const BTC_HOLDING = buildHolding({ buyPrice: { price: '60000', currency: 'USDT' } });
const SOL_HOLDING = buildHolding({ asset: buildMarketAsset({ base: 'SOL', exchange: 'okx' }) });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

function listSnapshots(app) {
  return app.state.snapshots.rows.map(decodeSnapshot);
}

async function startWithSnapshot(holdings = [BTC_HOLDING]) {
  const app = await startPortfolioApp(holdings);
  await app.runCycle();
  return app;
}

function runCycleAfter(app, durationMs) {
  jest.advanceTimersByTime(durationMs);
  return app.runCycle();
}

test('a background cycle stores a snapshot that survives the process', async () => {
  const app = await startWithSnapshot();

  await app.startProcess();

  expect(listSnapshots(app)).toEqual([
    {
      date: '2027-01-08',
      valueUsd: 69_900,
      pnlUsd: 9900,
      missingPriceCount: 0,
      usdRates: { USDT: 1, USDC: 1, USD: 1, BTC: 69_900, ETH: 3000 },
    },
  ]);
});

test('an empty portfolio has no snapshot', async () => {
  expect(listSnapshots(await startWithSnapshot([]))).toEqual([]);
});

test.each([
  [59, 69_900],
  [60, 71_000],
])('after %d minutes, the one snapshot of the day is %d', async (minuteCount, valueUsd) => {
  const app = await startWithSnapshot();
  app.markets.binance.setTicker({ lastPrice: 71_000 });

  await runCycleAfter(app, minuteCount * MINUTE_MS);

  expect(listSnapshots(app)).toMatchObject([{ valueUsd }]);
});

test('the first cycle after local midnight starts a new snapshot', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 50));
  const app = await startWithSnapshot();

  await runCycleAfter(app, 15 * MINUTE_MS);

  expect(listSnapshots(app)).toMatchObject([{ date: '2027-01-08' }, { date: '2027-01-09' }]);
});

test('a day offline has no snapshot', async () => {
  const app = await startWithSnapshot();
  app.markets.binance.failRequests();

  await runCycleAfter(app, DAY_MS);

  expect(listSnapshots(app)).toMatchObject([{ date: '2027-01-08' }]);
});

test('adding 500 USDT bought at 1 raises the value at once, and not the PnL', async () => {
  const app = await startWithSnapshot();
  const asset = { kind: 'currency', coin: 'USDT' };
  const buyPrice = { price: '1', currency: 'USDT' };

  await app.saveChange(upsertHolding(buildHolding({ asset, amount: '500', buyPrice })));
  await app.runCycle();

  expect(listSnapshots(app)).toMatchObject([{ valueUsd: 70_400, pnlUsd: 9900 }]);
});

test('1 BTC is 1 BTC on every day, although the default exchange quotes another price', async () => {
  const asset = buildMarketAsset({ exchange: 'kraken' });
  const app = await startPortfolioApp([buildHolding({ asset })]);

  for (const lastPrice of [60_000, 70_000]) {
    app.markets.kraken.setTicker({ lastPrice });
    await runCycleAfter(app, DAY_MS);
  }

  const series = { metric: 'value', currency: 'BTC' };
  expect(listSnapshots(app).map(item => buildHistoryPoint(item, series).amount)).toEqual([1, 1]);
});

test.each([
  ['stale', market => market.failRequests()],
  ['missing', market => market.tickers.delete('SOLUSDT')],
])('a snapshot with a %s price does not replace a complete one', async (_name, breakMarket) => {
  const app = await startWithSnapshot([BTC_HOLDING, SOL_HOLDING]);
  app.markets.binance.setTicker({ lastPrice: 71_000 });
  breakMarket(app.markets.okx);

  await runCycleAfter(app, HOUR_MS);

  expect(listSnapshots(app)).toMatchObject([{ valueUsd: 70_070, missingPriceCount: 0 }]);
});

test('a complete snapshot replaces a partial one within the hour', async () => {
  const app = await startPortfolioApp([BTC_HOLDING, SOL_HOLDING]);
  app.markets.okx.failRequests();
  await app.runCycle();
  app.markets.okx.error = null;

  await runCycleAfter(app, MINUTE_MS);

  expect(listSnapshots(app)).toMatchObject([{ valueUsd: 70_070, missingPriceCount: 0 }]);
});

test('deleting the last holding deletes the snapshot of that day only', async () => {
  const app = await startWithSnapshot();
  await runCycleAfter(app, DAY_MS);

  await app.saveChange(deleteHolding('BTC'));
  await jest.advanceTimersByTimeAsync(0);

  expect(listSnapshots(app)).toMatchObject([{ date: '2027-01-08' }]);
});

test('a corrected amount replaces the snapshot although a base rate has become stale', async () => {
  const app = await startWithSnapshot([{ ...SOL_HOLDING, amount: '1000' }]);
  app.markets.binance.failRequests();

  await app.saveChange(upsertHolding({ ...SOL_HOLDING, amount: '10' }));
  await runCycleAfter(app, MINUTE_MS);

  expect(listSnapshots(app)).toMatchObject([{ valueUsd: 1700, usdRates: { BTC: 69_900 } }]);
});
