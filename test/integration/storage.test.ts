import { addRecentPair } from '../../mobile/src/store/core/recentPairsSlice';
import { recordRateLimit } from '../../mobile/src/store/core/exchangeStatusSlice';
import { addWatchlistPair } from '../../mobile/src/store/core/watchlistSlice';
import { writeCaches } from '../../mobile/src/store/persistence/writeCaches';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers({ now: 1_800_000_000_000 });

const btcPair = buildPairRef();
const ethPair = buildPairRef({ base: 'ETH' });

let app;

beforeEach(async () => {
  app = await startTestApp();
});

test('keeps saved user data across a process restart', async () => {
  await app.saveChange(addWatchlistPair({ pair: btcPair }));

  await app.startProcess();

  expect(app.state.watchlist).toEqual([btcPair]);
});

test('keeps both of two concurrent changes', async () => {
  await Promise.all([btcPair, ethPair].map(pair => app.saveChange(addWatchlistPair({ pair }))));

  await app.startProcess();

  expect(app.state.watchlist).toEqual([btcPair, ethPair]);
});

test('leaves the state unchanged when a write fails', async () => {
  app.device.storage.isWriteFailing = true;

  await expect(app.saveChange(addWatchlistPair({ pair: btcPair }))).rejects.toThrow(
    'write failure',
  );

  expect(app.state.watchlist).toEqual([]);
});

test('refuses a change that would make its whole slice unreadable at the next start', async () => {
  const invalidPair = buildPairRef({ priceDecimals: NaN });

  await expect(app.saveChange(addWatchlistPair({ pair: invalidPair }))).rejects.toThrow(
    'priceDecimals',
  );
});

test('refuses a user data change that bypasses saveChange', () => {
  expect(() => app.store.dispatch(addWatchlistPair({ pair: btcPair }))).toThrow('saveChange');
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"sym'],
  ['data of the wrong shape', '{"version":1,"data":[{"symbol":5}]}'],
])('a value with %s', (_description, corruptText) => {
  beforeEach(async () => {
    app.device.storage.values['user:watchlist'] = corruptText;
    await app.startProcess();
  });

  test('is kept under a backup key', () => {
    expect(app.device.storage.values[app.state.storageReport[0].backupKey]).toBe(corruptText);
  });

  test('is still reported once after another restart', async () => {
    await app.startProcess();

    expect(app.state.storageReport).toMatchObject([{ sliceName: 'watchlist' }]);
  });

  test('does not affect other values', () => {
    expect(app.state.settings.defaultExchange).toBe('binance');
  });
});

test('writes nothing when a value has a newer version', async () => {
  app.device.storage.values['user:settings'] = '{"version":2,"data":{}}';
  app.device.storage.writeCount = 0;
  app.createRuntime();

  await app.runCycle();

  expect(app.device.storage.writeCount).toBe(0);
});

describe('after a failed read', () => {
  beforeEach(async () => {
    app.device.storage.isReadFailing = true;
    app.device.storage.writeCount = 0;
    app.createRuntime();
    await app.runCycle();
  });

  test('nothing is written', () => {
    expect(app.device.storage.writeCount).toBe(0);
  });

  test('the next task reads again', async () => {
    app.device.storage.isReadFailing = false;

    const store = await app.runtime.getStore();

    expect(store.getState().settings.defaultExchange).toBe('binance');
  });
});

test('writes polled caches at most once in 30 s', async () => {
  app.device.storage.writeCount = 0;

  for (let pollIndex = 0; pollIndex < 12; pollIndex += 1) {
    app.store.dispatch(addRecentPair(btcPair));
    await app.store.dispatch(writeCaches({ isThrottled: true }));
    jest.advanceTimersByTime(5000);
  }

  expect(app.device.storage.writeCount).toBe(2);
});

test('writes a cache again after a failed write', async () => {
  app.store.dispatch(addRecentPair(btcPair));
  app.device.storage.isWriteFailing = true;
  await app.store.dispatch(writeCaches({ isThrottled: false }));
  app.device.storage.isWriteFailing = false;

  await app.store.dispatch(writeCaches({ isThrottled: false }));
  await app.startProcess();

  expect(app.state.recentPairs).toEqual([btcPair]);
});

test.each([
  ['characters', 'x'.repeat(1_000_000)],
  ['UTF-8 bytes', '币'.repeat(340_000)],
])('writes the other caches when one exceeds the size limit in %s', async (_unit, symbol) => {
  const rateLimit = { limitedAt: 1, retryAt: 2 };
  app.store.dispatch(addRecentPair(buildPairRef({ symbol })));
  app.store.dispatch(recordRateLimit({ exchange: 'okx', ...rateLimit }));

  await app.store.dispatch(writeCaches({ isThrottled: false }));
  await app.startProcess();

  expect(app.state.exchangeStatus.okx.rateLimit).toEqual(rateLimit);
});
