import {
  buildExchangeRecord,
  createMarketSource,
  EXCHANGE_IDS,
  findDollarSymbol,
  getCandleCloseTime,
  TIMEFRAMES,
} from '@goldwick/market-data';
import { getExchangeBaseUrl } from '../../dev/simulator/SimulatorControls';
import { startExchangeSimulator } from '../../dev/simulator/startExchangeSimulator';
import { getSeriesKey } from '../../mobile/src/domain/chart/candleSeries';
import { loadOlderCandles, refreshCandles } from '../../mobile/src/tasks/charts/loadCandles';
import { loadSymbols } from '../../mobile/src/tasks/refresh/symbolLists';
import { startTestApp, type TestApp } from '../TestApp';

let simulator;
let app: TestApp;

beforeAll(async () => {
  simulator = await startExchangeSimulator();
  const marketSources = buildExchangeRecord(exchange =>
    createMarketSource(exchange, { baseUrl: getExchangeBaseUrl(simulator.url, exchange) }),
  );
  app = await startTestApp({ marketSources });
});

afterAll(() => simulator.close());

describe.each(EXCHANGE_IDS)('%s', exchange => {
  test.each(TIMEFRAMES)('joins two %s pages and a live update without a gap', async timeframe => {
    const symbols = await app.store.dispatch(loadSymbols(exchange));
    const pair = { ...findDollarSymbol(exchange, symbols, 'BTC'), exchange };

    await app.store.dispatch(refreshCandles(pair, timeframe));
    await app.store.dispatch(loadOlderCandles(pair, timeframe));
    await app.store.dispatch(refreshCandles(pair, timeframe));

    const { candles, historyStatus } = app.state.candles.seriesByKey[getSeriesKey(pair, timeframe)];
    const closeTimes = candles.map(candle => getCandleCloseTime(candle.openTime, timeframe));
    expect(app.state.candles.errorKindsByKey).toEqual({});
    expect(historyStatus).not.toBe('failed');
    expect(candles.length).toBeGreaterThan(20);
    expect(candles.slice(1).map(candle => candle.openTime)).toEqual(closeTimes.slice(0, -1));
  });
});
