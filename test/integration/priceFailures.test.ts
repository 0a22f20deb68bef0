import { isPriceStale } from '../../mobile/src/domain/prices/staleness';
import { selectPriceState } from '../../mobile/src/store/core/selectors';
import { runRefreshCycle } from '../../mobile/src/tasks/refresh/runRefreshCycle';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers({ now: 1_800_000_000_000 });

const btcPair = buildPairRef({ exchange: 'kraken' });
const ethPair = buildPairRef({ exchange: 'kraken', base: 'ETH' });
const solPair = buildPairRef({ exchange: 'kraken', base: 'SOL' });

let app;
let kraken;

beforeEach(async () => {
  app = await startTestApp();
  kraken = app.markets.kraken;
});

function refreshPair(pair) {
  return app.store.dispatch(runRefreshCycle({ pairs: [pair] }));
}

function getBtcState() {
  return selectPriceState(app.state, btcPair);
}

describe('a pair that a successful response omits', () => {
  function refreshWithoutBtcPrice() {
    kraken.fetchTickers.mockResolvedValueOnce({ pairs: [], unavailableSymbols: [] });
    return refreshPair(btcPair);
  }

  test('is stale at once', async () => {
    await refreshPair(btcPair);

    await refreshWithoutBtcPrice();

    expect(isPriceStale(getBtcState(), Date.now())).toBe(true);
  });

  test('is failed, not loading, when it has no earlier price', async () => {
    await refreshWithoutBtcPrice();

    expect(getBtcState()).toEqual({ ticker: null, isUnavailable: false, hasFetchFailed: true });
  });

  test('is live again after its next price', async () => {
    await refreshWithoutBtcPrice();

    await refreshPair(btcPair);

    expect(getBtcState().hasFetchFailed).toBe(false);
  });
});

test('keeps a failed pair stale when another pair of its exchange succeeds', async () => {
  await refreshPair(btcPair);
  kraken.failRequests();
  await refreshPair(btcPair);
  kraken.error = null;

  await refreshPair(ethPair);

  expect(isPriceStale(getBtcState(), Date.now())).toBe(true);
});

test('reports a failure when the rate limit of another request keeps a price from loading', async () => {
  kraken.failRequests('rateLimited', Date.now() + 60_000);
  const conversionAssets = [{ asset: 'ETH', exchange: 'kraken' as const }];
  await app.store.dispatch(runRefreshCycle({ conversionAssets }));

  await refreshPair(btcPair);

  expect(getBtcState().hasFetchFailed).toBe(true);
});

test('counts concurrent requests that fail together as one failure', async () => {
  kraken.failRequests('timeout');
  kraken.responseDelay = new Promise(resolve => setTimeout(resolve, 10_000));

  const refreshes = Promise.all([btcPair, ethPair, solPair].map(refreshPair));
  await jest.advanceTimersByTimeAsync(10_000);
  await refreshes;

  expect(app.state.exchangeStatus.kraken.failure.count).toBe(1);
});

describe('a halted pair whose ticker still returns a price', () => {
  beforeEach(() => {
    kraken.fetchSymbols.mockResolvedValue([ethPair]);
  });

  /** The market source reports the halt, and then loses that knowledge with its process. */
  async function detectHaltAndRestart() {
    await refreshPair(btcPair);
    kraken.fetchTickers.mockResolvedValueOnce({ pairs: [], unavailableSymbols: ['BTCUSDT'] });
    await refreshPair(btcPair);
    await app.runCycle();
    await app.startProcess();
  }

  test('stays unavailable after a process restart', async () => {
    await detectHaltAndRestart();

    await refreshPair(btcPair);

    expect(getBtcState().isUnavailable).toBe(true);
  });

  test('recovers when its price changes', async () => {
    await detectHaltAndRestart();
    kraken.setTicker({ lastPrice: 70_100 });

    await refreshPair(btcPair);

    expect(getBtcState().isUnavailable).toBe(false);
  });

  test('is unavailable once it has no trades for 24 hours', async () => {
    kraken.setTicker({ quoteVolume24h: 0 });

    await refreshPair(btcPair);

    expect(getBtcState().isUnavailable).toBe(true);
  });
});

test('shows the price of a listed pair that has no trades for 24 hours', async () => {
  kraken.setTicker({ quoteVolume24h: 0 });

  await refreshPair(btcPair);

  expect(getBtcState()).toMatchObject({ ticker: { lastPrice: 69_900 }, isUnavailable: false });
});

test('does not treat a failed symbol list request as a halt', async () => {
  kraken.setTicker({ quoteVolume24h: 0 });
  kraken.fetchSymbols.mockRejectedValue(new Error('Simulated failure'));

  await refreshPair(btcPair);

  expect(getBtcState().isUnavailable).toBe(false);
});
