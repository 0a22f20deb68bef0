import { MarketSourceError, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const ARMING_TIME = Date.parse('2027-01-08T12:00');

/** Arms "above 70,000" on `pairCount` Binance pairs, each with the target inside its 24h range. */
async function startWithAlerts(pairCount: number) {
  jest.setSystemTime(ARMING_TIME);
  const app = await startTestApp();
  for (let pairNumber = 1; pairNumber <= pairCount; pairNumber += 1) {
    const base = `COIN${pairNumber}`;
    app.markets.binance.setTicker({ base, high24h: 70_500 });
    await app.saveChange(upsertAlert(buildPriceAlert({ id: base, pair: buildPairRef({ base }) })));
  }
  return app;
}

function addSpike(market, symbol: string) {
  const prices = { open: 69_900, high: 70_100, low: 69_900, close: 69_900 };
  market.setCandles(symbol, '1m', [{ openTime: ARMING_TIME + MINUTE_MS, ...prices, volume: 1 }]);
}

/** Answers `maxRequestCount` candle requests, and then refuses requests for a minute. */
function limitCandleRequests(market, maxRequestCount: number) {
  const fetchCandles = market.fetchCandles.getMockImplementation();
  const requestTimes: number[] = [];
  market.fetchCandles.mockImplementation(async (...parameters) => {
    requestTimes.push(Date.now());
    if (requestTimes.filter(time => Date.now() - time < MINUTE_MS).length > maxRequestCount) {
      throw new MarketSourceError('rateLimited', 'HTTP 429', Date.now() + MINUTE_MS);
    }
    return fetchCandles(...parameters);
  });
}

test('runs two candle searches at a time on one exchange', async () => {
  const app = await startWithAlerts(5);
  app.markets.binance.fetchCandles.mockReturnValue(new Promise(() => {}));

  void app.runCycle();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.markets.binance.fetchCandles).toHaveBeenCalledTimes(2);
});

test.each(['COIN3USDT', 'COIN6USDT'])(
  'finds a spike of %s although a rate limit ends each cycle after two searches',
  async symbol => {
    const app = await startWithAlerts(6);
    addSpike(app.markets.binance, symbol);
    limitCandleRequests(app.markets.binance, 2);

    for (const minute of [15, 30, 45]) {
      jest.setSystemTime(ARMING_TIME + minute * MINUTE_MS);
      await app.startProcess();
      await app.runCycle();
    }

    expect(app.device.notifier.history).toHaveLength(1);
  },
);

test('ends a cycle within the 60 s task timeout when every candle request times out', async () => {
  const app = await startWithAlerts(20);
  app.markets.binance.fetchCandles.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 10 * SECOND_MS));
    throw new MarketSourceError('timeout', 'Simulated timeout');
  });
  const handleCycleEnd = jest.fn();

  void app.runCycle().then(handleCycleEnd);
  await jest.advanceTimersByTimeAsync(45 * SECOND_MS);

  expect(handleCycleEnd).toHaveBeenCalled();
});
