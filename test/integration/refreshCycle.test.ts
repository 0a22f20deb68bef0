import { isPriceStale } from '../../mobile/src/domain/prices/staleness';
import { selectConversionData, selectPriceState } from '../../mobile/src/store/core/selectors';
import { runRefreshCycle } from '../../mobile/src/tasks/refresh/runRefreshCycle';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const btcPair = buildPairRef();
const ethPair = buildPairRef({ base: 'ETH' });
const okxPair = buildPairRef({ exchange: 'okx' });

let app;

beforeEach(async () => {
  jest.setSystemTime(1_800_000_000_000);
  app = await startTestApp();
});

function refreshPairs(pairs, options) {
  return app.store.dispatch(runRefreshCycle({ pairs }, options));
}

async function failBinance(failureCount) {
  app.markets.binance.failRequests('server');
  for (let attempt = 0; attempt < failureCount; attempt += 1) {
    await refreshPairs([btcPair], { isManual: true });
  }
  app.markets.binance.error = null;
}

function getTicker(pair) {
  return selectPriceState(app.state, pair).ticker;
}

test('stores the result of one exchange while another is pending', async () => {
  app.markets.binance.responseDelay = new Promise(() => {});

  void refreshPairs([btcPair, okxPair]);
  await jest.advanceTimersByTimeAsync(0);

  expect(getTicker(okxPair).lastPrice).toBe(69_900);
});

test('shares one request between overlapping calls', async () => {
  await Promise.all([refreshPairs([btcPair, ethPair, btcPair]), refreshPairs([ethPair])]);

  expect(app.markets.binance.fetchTickers.mock.calls.map(([symbols]) => symbols)).toEqual([
    [btcPair, ethPair],
  ]);
});

describe('a delisted pair', () => {
  beforeEach(async () => {
    app.markets.binance.tickers.delete('BTCUSDT');
    await refreshPairs([btcPair, ethPair]);
  });

  test('is unavailable', () => {
    expect(selectPriceState(app.state, btcPair).isUnavailable).toBe(true);
  });

  test('does not keep the rest of its batch from updating', () => {
    expect(getTicker(ethPair).lastPrice).toBe(3000);
  });

  test('recovers when trading resumes', async () => {
    app.markets.binance.setTicker({ base: 'BTC' });

    await refreshPairs([btcPair]);

    expect(selectPriceState(app.state, btcPair).isUnavailable).toBe(false);
  });
});

test.each(['timeout', 'server', 'invalidResponse'])(
  'keeps the last price and its time after a %s failure',
  async kind => {
    await refreshPairs([btcPair]);
    jest.advanceTimersByTime(5000);
    app.markets.binance.failRequests(kind);

    await refreshPairs([btcPair]);

    expect(selectPriceState(app.state, btcPair)).toMatchObject({
      ticker: { lastPrice: 69_900, updatedAt: 1_800_000_000_000 },
      isUnavailable: false,
      hasFetchFailed: true,
    });
  },
);

test.each([
  [120_000, false],
  [120_001, true],
  [-3_600_000, true],
])('a price that is %d ms old has staleness %s on a screen', async (ageMs, expected) => {
  await refreshPairs([btcPair]);

  expect(isPriceStale(selectPriceState(app.state, btcPair), Date.now() + ageMs)).toBe(expected);
});

describe.each([
  [3, 30_000],
  [4, 60_000],
  [5, 120_000],
  [9, 120_000],
])('after %d consecutive failures', (failureCount, delayMs) => {
  beforeEach(() => failBinance(failureCount));

  test(`sends no request before ${delayMs} ms`, async () => {
    jest.advanceTimersByTime(delayMs - 1);

    await refreshPairs([btcPair]);

    expect(getTicker(btcPair)).toBeNull();
  });

  test(`sends a request at ${delayMs} ms`, async () => {
    jest.advanceTimersByTime(delayMs);

    await refreshPairs([btcPair]);

    expect(getTicker(btcPair)).not.toBeNull();
  });
});

test('does not back off after two failures', async () => {
  await failBinance(2);

  await refreshPairs([btcPair]);

  expect(getTicker(btcPair)).not.toBeNull();
});

test('backs off only the failing exchange', async () => {
  await failBinance(3);

  await refreshPairs([btcPair, okxPair]);

  expect(getTicker(okxPair)).not.toBeNull();
});

test('keeps the backoff across a process restart', async () => {
  await failBinance(3);
  await app.runCycle();
  await app.startProcess();

  await refreshPairs([btcPair]);

  expect(getTicker(btcPair)).toBeNull();
});

test('a manual refresh skips the backoff', async () => {
  await failBinance(3);

  await refreshPairs([btcPair], { isManual: true });

  expect(getTicker(btcPair)).not.toBeNull();
});

test('a manual refresh waits for the retryAt of a rate limit', async () => {
  app.markets.binance.failRequests('rateLimited', Date.now() + 60_000);
  await refreshPairs([btcPair]);

  await refreshPairs([btcPair], { isManual: true });

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(1);
});

test('fetches a reference pair for a conversion coin', async () => {
  await app.store.dispatch(runRefreshCycle({ conversionAssets: [{ asset: 'ETH' }] }));

  expect(selectConversionData(app.state).referenceTickers.ETH.lastPrice).toBe(3000);
});

test('keeps the cached fiat rates when the backend fails', async () => {
  const request = { conversionAssets: [{ asset: 'EUR' }] };
  app.backendClient.fetchFxRates.mockResolvedValueOnce({
    base: 'USD',
    rates: { EUR: 0.9 },
    updatedAt: new Date().toISOString(),
  });
  await app.store.dispatch(runRefreshCycle(request));

  await app.store.dispatch(runRefreshCycle(request, { isManual: true }));

  expect(selectConversionData(app.state).fx.rates).toEqual({ EUR: 0.9 });
});
