import { MarketSourceError } from '@goldwick/market-data';
import { parseTime, startAlertScenario } from '../AlertScenario';

jest.useFakeTimers();

/** Puts 70,000 inside the 24h range before any alert is armed. */
const EARLIER_HIGH = { '09:00': 70_500, '09:05': 69_900 };

describe('lastEvaluatedAt', () => {
  test('advances over closed candles only', async () => {
    const scenario = await startAlertScenario({
      ...EARLIER_HIGH,
      '12:14': 69_910,
      '12:15': 69_920,
    });
    await scenario.armAt('12:00');

    await scenario.runCycleAt('12:15:30');

    expect(scenario.lastEvaluatedAt).toBe(parseTime('12:15'));
  });

  test('does not advance when the candle request fails', async () => {
    const scenario = await startAlertScenario({ ...EARLIER_HIGH, '12:14': 69_910 });
    await scenario.armAt('12:00');
    jest
      .spyOn(scenario.market, 'fetchCandles')
      .mockRejectedValue(new MarketSourceError('server', 'HTTP 503'));

    await scenario.runCycleAt('12:15');

    expect(scenario.lastEvaluatedAt).toBe(scenario.alert.armedAt);
  });

  test('lets the next cycle cover the gap of a failed candle request', async () => {
    const scenario = await startAlertScenario({ '12:07': 70_000, '12:08': 69_950 });
    await scenario.armAt('12:00');
    jest
      .spyOn(scenario.market, 'fetchCandles')
      .mockRejectedValueOnce(new MarketSourceError('server', 'HTTP 503'));
    await scenario.runCycleAt('12:15');

    await scenario.runCycleAt('12:30');

    expect(scenario.alert.trigger.crossing.earliestTime).toBe(parseTime('12:07'));
  });

  test('does not advance past an arming candle whose finer candles failed to load', async () => {
    const scenario = await startAlertScenario({
      '12:07': 70_000,
      '12:08': 69_950,
      '19:00': 69_900,
    });
    await scenario.armAt('12:05');
    const fetchCandles = scenario.market.fetchCandles.bind(scenario.market);
    jest
      .spyOn(scenario.market, 'fetchCandles')
      .mockImplementationOnce(fetchCandles)
      .mockRejectedValueOnce(new MarketSourceError('server', 'HTTP 503'));

    await scenario.runCycleAt('20:00');

    expect(scenario.lastEvaluatedAt).toBe(scenario.alert.armedAt);
  });

  test('advances without a write of user data', async () => {
    const scenario = await startAlertScenario();
    await scenario.armAt('12:00');
    const setMany = jest.spyOn(scenario.app.device.storage, 'setMany');

    await scenario.runCycleAt('12:15');

    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    expect(writtenKeys.filter(key => key.includes('alert'))).toEqual(['cache:alertProgress']);
  });

  test('is removed from the cache once the alert is not active', async () => {
    const scenario = await startAlertScenario({ '12:20': 70_100 });
    await scenario.armAt('12:00');
    await scenario.runCycleAt('12:15');

    await scenario.runCycleAt('12:30');

    expect(scenario.app.state.alertProgress).toEqual({});
  });
});

describe('candle requests', () => {
  test('are not sent while every target is outside the 24h range', async () => {
    const scenario = await startAlertScenario({ '12:05': 69_999, '12:10': 69_001 });
    await scenario.armAt('12:00');
    await scenario.armAt('12:00', { id: 'alert-2', condition: 'below', target: '69000' });

    for (const time of ['12:15', '01-09 08:00', '01-10 04:00']) {
      await scenario.runCycleAt(time);
    }

    expect(scenario.market.candleRequests).toEqual([]);
  });

  test('are sent at most once a minute for a pair', async () => {
    const scenario = await startAlertScenario(EARLIER_HIGH);
    await scenario.armAt('12:00');
    await scenario.armAt('12:00', { id: 'alert-2', target: '70200' });

    for (const time of ['12:00:05', '12:00:35', '12:01:04', '12:01:05']) {
      await scenario.pollAt(time);
    }

    expect(scenario.market.candleRequests).toHaveLength(2);
  });

  test('cover a night without a crossing with one page of coarser candles', async () => {
    const scenario = await startAlertScenario(EARLIER_HIGH);
    await scenario.armAt('23:00');

    await scenario.runCycleAt('01-09 07:00');

    expect(scenario.market.candleRequests).toMatchObject([{ timeframe: '15m', limit: 33 }]);
  });
});

describe('a slow candle request', () => {
  test('does not delay an alert that the next fetched price reaches', async () => {
    const scenario = await startAlertScenario({ ...EARLIER_HIGH, '12:00:08': 70_050 });
    await scenario.armAt('12:00');
    scenario.blockCandleResponses();
    void scenario.pollAt('12:00:05');
    await jest.advanceTimersByTimeAsync(0);

    void scenario.pollAt('12:00:10');
    await jest.advanceTimersByTimeAsync(0);

    expect(scenario.notifications).toHaveLength(1);
  });

  test('gives way to a time range after two seconds', async () => {
    const scenario = await startAlertScenario({ '12:04': 70_050 });
    await scenario.armAt('12:00');
    scenario.blockCandleResponses();

    void scenario.runCycleAt('12:15');
    await jest.advanceTimersByTimeAsync(2000);

    expect(scenario.notifications).toMatchObject([
      { body: 'Reached 70,050.00 between 12:00 and 12:15 · Now 70,050.00 on Binance' },
    ]);
  });

  test('refines the stored crossing time after the notification', async () => {
    const scenario = await startAlertScenario({ '12:04': 70_050 });
    await scenario.armAt('12:00');
    const unblockResponses = scenario.blockCandleResponses();
    const cycle = scenario.runCycleAt('12:15');
    await jest.advanceTimersByTimeAsync(2000);

    unblockResponses();
    await cycle;

    expect(scenario.alert.trigger).toMatchObject({
      crossing: { latestTime: parseTime('12:04') },
      isNotificationPending: false,
    });
  });
});
