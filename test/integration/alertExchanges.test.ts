import {
  buildExchangeRecord,
  EXCHANGE_IDS,
  findDollarSymbol,
  MINUTE_MS,
} from '@goldwick/market-data';
import { armAlert } from '../../mobile/src/tasks/alerts/armAlerts';
import { runRefreshCycle } from '../../mobile/src/tasks/refresh/runRefreshCycle';
import { buildPriceAlert } from '../fixtures/alerts';
import { setUpClock, setUpSimulator } from '../fixtures/exchanges/setup';
import { startTestApp } from '../TestApp';

const START_TIME = Date.UTC(2027, 0, 14, 12);
const MINUTES_PER_DAY = 1440;

const clock = setUpClock();
const { getSimulator, createSource } = setUpSimulator();

/**
 * Arms "above 90,000" at minute 5.5 with BTC held at 69,900, lets BTC touch 90,000 for 6 s in
 * `spikeMinute`, and runs a cycle in a new process at `cycleMinute`. Minutes count from `START_TIME`
 * on the exchange clock.
 */
async function runSpikeScenario(exchange, { spikeMinute, cycleMinute, clockOffsetMin = 0 }) {
  const simulator = getSimulator();
  const setMinute = minute =>
    (clock.time = Math.round(START_TIME + (minute - clockOffsetMin) * MINUTE_MS));
  const marketSources = buildExchangeRecord(id => createSource(id));
  setMinute(0);
  simulator.setClockOffset(clockOffsetMin * MINUTE_MS);
  simulator.setPrice('BTC', 69_900);
  const app = await startTestApp({ marketSources });
  const symbols = await marketSources[exchange].fetchSymbols();
  const pair = { ...findDollarSymbol(exchange, symbols, 'BTC'), exchange };

  const steps = [
    [5.4, () => app.store.dispatch(runRefreshCycle({ priceOnlyPairs: [pair] }))],
    [5.5, () => app.store.dispatch(armAlert(buildPriceAlert({ pair, target: '90000' })))],
    [spikeMinute + 0.1, () => simulator.setPrice('BTC', 90_000)],
    [spikeMinute + 0.2, () => simulator.setPrice('BTC', 69_900)],
  ];
  for (const [minute, runStep] of steps
    .filter(([stepMinute]) => stepMinute < cycleMinute)
    .sort(([first], [second]) => first - second)) {
    setMinute(minute);
    await runStep();
  }
  setMinute(cycleMinute);
  marketSources[exchange] = createSource(exchange);
  await app.startProcess();
  await app.runCycle();
  return app;
}

function getCrossingMinutes(app) {
  const { earliestTime, latestTime } = app.state.alerts[0].trigger.crossing;
  return [earliestTime, latestTime].map(time => (time - START_TIME) / MINUTE_MS);
}

describe.each(EXCHANGE_IDS)('backfill through the %s adapter', exchange => {
  test.each([0, 5, -5])('finds a spike with a clock offset of %i minutes', async clockOffsetMin => {
    const app = await runSpikeScenario(exchange, {
      spikeMinute: 7,
      cycleMinute: 10,
      clockOffsetMin,
    });

    expect(getCrossingMinutes(app)).toEqual([7, 7]);
  });

  test('finds a spike in the candle that is still open', async () => {
    const app = await runSpikeScenario(exchange, { spikeMinute: 20, cycleMinute: 20.5 });

    expect(app.device.notifier.history).toHaveLength(1);
  });

  test('dates a spike in the arming quarter hour after 8 hours', async () => {
    const app = await runSpikeScenario(exchange, { spikeMinute: 7, cycleMinute: 480 });

    expect(getCrossingMinutes(app)).toEqual([7, 7]);
  });

  test.each([
    [3, [1500, 1515]],
    [20, [1500, 1560]],
    [200, [720, 2160]],
  ])('dates a spike after %i days as finely as history allows', async (dayCount, krakenMinutes) => {
    const app = await runSpikeScenario(exchange, {
      spikeMinute: 1507,
      cycleMinute: dayCount * MINUTES_PER_DAY,
    });

    expect(getCrossingMinutes(app)).toEqual(exchange === 'kraken' ? krakenMinutes : [1507, 1507]);
  });

  test.each([20, 3 * MINUTES_PER_DAY])(
    'ignores a spike before arming in the same minute, at minute %i',
    async cycleMinute => {
      const app = await runSpikeScenario(exchange, { spikeMinute: 5, cycleMinute });

      expect(app.state.alerts[0].state).toBe('active');
    },
  );

  test('requests no candles while the target is outside the 24h range', async () => {
    await runSpikeScenario(exchange, { spikeMinute: Infinity, cycleMinute: 20 });

    expect(
      getSimulator()
        .getRequestLog()
        .map(request => request.kind),
    ).not.toContain('candles');
  });
});
