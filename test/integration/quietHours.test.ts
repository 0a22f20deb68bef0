import { HOUR_MS, MINUTE_MS, TIMEFRAME_DURATIONS_MS } from '@goldwick/market-data';
import {
  addActiveAlert,
  OVERNIGHT_QUIET_HOURS,
  runDeviceFor,
  startAppAt,
} from '../backgroundTestApp';
import { buildCandle } from '../fixtures/pairs';

jest.useFakeTimers();

async function startAggressiveAppAt(localTime: string) {
  const app = await startAppAt(localTime, {
    refreshMode: 'aggressive',
    quietHours: OVERNIGHT_QUIET_HOURS,
  });
  await addActiveAlert(app);
  return app;
}

/** Serves flat candles for the next ten hours, except for a high of 70,100 at `spikeTime`. */
function servePriceSpike(market, spikeTime: number) {
  market.setTicker({ high24h: 70_100 });
  for (const timeframe of ['1m', '15m'] as const) {
    const durationMs = TIMEFRAME_DURATIONS_MS[timeframe];
    const candles = Array.from({ length: (10 * HOUR_MS) / durationMs }, (_, index) => {
      const openTime = Date.now() + index * durationMs;
      return buildCandle({ openTime, high: openTime === spikeTime ? 70_100 : 69_900 });
    });
    market.setCandles('BTCUSDT', timeframe, candles);
  }
}

test.each([
  ['2027-01-08T22:59', true],
  ['2027-01-08T23:00', false],
  ['2027-01-09T06:59', false],
  ['2027-01-09T07:00', true],
])('the published schedule runs the service at %s: %s', async (localTime, expected) => {
  const app = await startAggressiveAppAt('2027-01-08T12:00');

  expect(app.device.scheduler.isServiceRunning(Date.parse(localTime))).toBe(expected);
});

test.each(['periodic', 'service'])('a %s cycle fetches nothing in quiet hours', async trigger => {
  const app = await startAggressiveAppAt('2027-01-08T23:00');

  await app.runCycle(trigger);

  expect(app.markets.binance.fetchTickers).not.toHaveBeenCalled();
});

test('a manual refresh fetches once in quiet hours', async () => {
  const app = await startAggressiveAppAt('2027-01-09T03:00');

  await app.runCycle('manual');
  await runDeviceFor(app, 20 * MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(1);
});

test('polling resumes at 07:00 after a reboot in quiet hours', async () => {
  const app = await startAggressiveAppAt('2027-01-09T06:50');
  await app.startProcess();
  await app.device.sendEvent({ type: 'systemChanged' });

  await runDeviceFor(app, 11 * MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(3);
});

test('a classic run that quiet hours skipped is repeated when they end', async () => {
  const app = await startAppAt('2027-01-09T06:54', {
    classicIntervalMin: 300,
    quietHours: OVERNIGHT_QUIET_HOURS,
  });
  await addActiveAlert(app);

  await runDeviceFor(app, 7 * MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(1);
});

test('switching quiet hours off restarts the service at once', async () => {
  const app = await startAggressiveAppAt('2027-01-09T03:00');

  await app.saveSettings({ quietHours: null });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.device.scheduler.isServiceRunning()).toBe(true);
});

test('the first cycle after quiet hours reports a target crossed during them', async () => {
  const app = await startAggressiveAppAt('2027-01-08T23:00');
  servePriceSpike(app.markets.binance, Date.parse('2027-01-09T03:00'));
  await runDeviceFor(app, 8 * HOUR_MS - MINUTE_MS);
  expect(app.device.notifier.history).toHaveLength(0);

  await runDeviceFor(app, MINUTE_MS);

  expect(app.device.notifier.history).toHaveLength(1);
});
