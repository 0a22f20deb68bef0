import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { loadOlderCandles, refreshCandles } from '../../mobile/src/tasks/charts/loadCandles';
import { buildCandles, buildRisingPrices } from '../fixtures/candles';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp, type TestApp } from '../TestApp';

const START_TIME = Date.UTC(2027, 0, 8, 14);
const SERIES_KEY = 'binance:BTCUSDT:1h';
const pair = buildPairRef();

let app: TestApp;

function serveCandles(count: number, lastOpenTime = START_TIME) {
  const candles = buildCandles(buildRisingPrices(count), { lastOpenTime });
  app.markets.binance.setCandles('BTCUSDT', '1h', candles);
}

const refreshSeries = (pairRef = pair) => app.store.dispatch(refreshCandles(pairRef, '1h'));
const loadOlderPage = () => app.store.dispatch(loadOlderCandles(pair, '1h'));
const getSeries = () => app.state.candles.seriesByKey[SERIES_KEY];
const listRequestLimits = () =>
  app.markets.binance.fetchCandles.mock.calls.map(([, , { limit }]) => limit);

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  app = await startTestApp();
  serveCandles(700);
  await refreshSeries();
});

afterEach(() => jest.useRealTimers());

describe('newest candles', () => {
  test('requests one page, and then only the newest two candles', async () => {
    await refreshSeries();

    expect(listRequestLimits()).toEqual([300, 2]);
  });

  test('fills the gap after five hours away with one request', async () => {
    jest.setSystemTime(START_TIME + 5 * HOUR_MS);
    serveCandles(705, Date.now());

    await refreshSeries();

    expect(listRequestLimits()).toEqual([300, 7]);
    expect(getSeries().candles).toHaveLength(305);
  });

  test('fills the gap when the device clock is five hours behind', async () => {
    serveCandles(705, START_TIME + 5 * HOUR_MS);

    await refreshSeries();

    expect(getSeries().candles).toHaveLength(305);
  });

  test('replaces the series when the gap is longer than a page', async () => {
    jest.setSystemTime(START_TIME + 30 * DAY_MS);
    serveCandles(2000, Date.now());

    await refreshSeries();

    expect(getSeries().candles[0].openTime).toBe(Date.UTC(2027, 0, 26, 3));
  });
});

describe('older candles', () => {
  test('sends one request for concurrent loads', async () => {
    await Promise.all([loadOlderPage(), loadOlderPage()]);

    expect(listRequestLimits()).toEqual([300, 300]);
  });

  test('stops requesting after an empty page', async () => {
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await loadOlderPage();
    }

    expect(getSeries().candles).toHaveLength(700);
    expect(listRequestLimits()).toHaveLength(4);
  });

  test('does not treat a failed request as the end of the history', async () => {
    app.markets.binance.failRequests();

    await loadOlderPage();

    expect(getSeries().historyStatus).toBe('failed');
  });

  test('keeps both results when a live update overlaps an older page', async () => {
    serveCandles(701, START_TIME + HOUR_MS);

    await Promise.all([refreshSeries(), loadOlderPage()]);

    expect(getSeries().candles).toHaveLength(601);
  });
});

describe('offline cache', () => {
  async function restartOffline() {
    app.markets.binance.failRequests();
    await app.startProcess();
    await refreshSeries();
  }

  test('restores the candles with their true time', async () => {
    jest.setSystemTime(START_TIME + DAY_MS);

    await restartOffline();

    expect(getSeries().candles).toHaveLength(300);
    expect(getSeries().updatedAt).toBe(START_TIME);
  });

  test('is not read during hydration', async () => {
    const getMany = jest.spyOn(app.device.storage, 'getMany');

    await app.startProcess();

    expect(getMany.mock.calls.flat(2).join()).not.toContain('cache:candles');
  });

  test('is written once a minute while polling', async () => {
    app.device.storage.writeCount = 0;

    for (let elapsedMs = 5000; elapsedMs <= 2 * MINUTE_MS; elapsedMs += 5000) {
      jest.setSystemTime(START_TIME + elapsedMs);
      await refreshSeries();
    }

    expect(app.device.storage.writeCount).toBe(2);
  });

  test('holds 24 stored series with their index, and 10 in memory', async () => {
    for (let index = 0; index < 40; index += 1) {
      await refreshSeries(buildPairRef({ base: `COIN${index}` }));
    }

    const storageKeys = Object.keys(app.device.storage.values);
    expect(storageKeys.filter(key => key.startsWith('cache:candles'))).toHaveLength(25);
    expect(Object.keys(app.state.candles.seriesByKey)).toHaveLength(10);
  });

  test('ignores a corrupt stored series', async () => {
    app.device.storage.values['cache:candles:0'] = '{"version":1,"data":';

    await restartOffline();

    expect(getSeries()).toBeUndefined();
  });

  test('does not report a failed write as a failed request', async () => {
    app.device.storage.isWriteFailing = true;
    jest.setSystemTime(START_TIME + MINUTE_MS);

    await refreshSeries();

    expect(app.state.candles.errorKindsByKey).toEqual({});
  });
});
