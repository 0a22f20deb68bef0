import { parseTime, startAlertScenario } from '../AlertScenario';

jest.useFakeTimers();

const KRAKEN_HISTORY_CANDLE_COUNT = 720;

describe('a target crossed between polls', () => {
  test('fires once with the time of the crossing and the current price', async () => {
    const scenario = await startAlertScenario({ '12:07:10': 70_000, '12:07:20': 69_950 });
    await scenario.armAt('12:00');

    await scenario.runCycleAt('12:15');
    await scenario.runCycleAt('12:30');

    expect(scenario.notifications).toMatchObject([
      {
        title: 'BTC/USDT rose to 70,000.00',
        body: 'Reached 70,000.00 at 12:07 · Now 69,950.00 on Binance',
      },
    ]);
  });

  test('fires a below alert on the low', async () => {
    const scenario = await startAlertScenario({ '12:07:10': 68_990, '12:07:20': 69_950 });
    await scenario.armAt('12:00', { condition: 'below', target: '69000' });

    await scenario.runCycleAt('12:15');

    expect(scenario.notifications).toMatchObject([{ title: 'BTC/USDT fell to 69,000.00' }]);
  });

  test('fires inside the candle that is still open', async () => {
    const scenario = await startAlertScenario({ '12:15:10': 70_010, '12:15:20': 69_950 });
    await scenario.armAt('12:00');

    await scenario.runCycleAt('12:15:30');

    expect(scenario.alert.state).toBe('triggered');
  });

  test('reports the first crossing when the price is still past the target', async () => {
    const scenario = await startAlertScenario({ '12:04': 70_020, '12:10': 70_400 });
    await scenario.armAt('12:00');

    await scenario.runCycleAt('12:15');

    expect(scenario.notifications).toMatchObject([
      { body: 'Reached 70,020.00 at 12:04 · Now 70,400.00 on Binance' },
    ]);
  });

  test('is reported by the first cycle after quiet hours', async () => {
    const scenario = await startAlertScenario({ '01-09 03:12': 70_100, '01-09 03:13': 69_800 });
    await scenario.app.saveSettings({ quietHours: { startMinute: 23 * 60, endMinute: 7 * 60 } });
    await scenario.armAt('22:00');
    await scenario.runCycleAt('01-09 04:00');
    expect(scenario.notifications).toEqual([]);

    await scenario.runCycleAt('01-09 07:00');

    expect(scenario.notifications).toMatchObject([
      { body: 'Reached 70,100.00 at 03:12 · Now 69,800.00 on Binance' },
    ]);
  });

  test('is reported by the first cycle after an offline period', async () => {
    const scenario = await startAlertScenario({ '12:20': 70_100, '12:21': 69_800 });
    await scenario.armAt('12:00');
    scenario.market.isOffline = true;
    await scenario.runCycleAt('12:30');
    scenario.market.isOffline = false;

    await scenario.runCycleAt('12:45');

    expect(scenario.alert.trigger.crossing.earliestTime).toBe(parseTime('12:20'));
  });

  test.each(['01-11 09:00', '01-18 09:00', '02-20 09:00', '07-01 09:00', '12-30 09:00'])(
    'is dated to the minute when the phone was off until %s',
    async restartTime => {
      const scenario = await startAlertScenario({ '01-09 03:12': 70_100, '01-09 03:13': 69_800 });
      await scenario.armAt('12:00');
      await scenario.app.startProcess();

      await scenario.runCycleAt(restartTime);

      expect(scenario.notifications).toMatchObject([
        { body: 'Reached 70,100.00 at Jan 9, 03:12 · Now 69,800.00 on Binance' },
      ]);
    },
  );

  test('gets a time range when it is older than the one-minute history', async () => {
    const scenario = await startAlertScenario({ '13:07': 70_100, '13:08': 69_800 });
    scenario.market.historyCandleCount = KRAKEN_HISTORY_CANDLE_COUNT;
    await scenario.armAt('12:00');

    await scenario.runCycleAt('01-09 09:00');

    expect(scenario.notifications).toMatchObject([
      {
        body: 'Reached 70,100.00 between Jan 8, 13:00 and Jan 8, 13:15 · Now 69,800.00 on Binance',
      },
    ]);
  });
});

describe('the arming candle', () => {
  test.each(['12:00:40', '12:15', '20:00', '01-20 12:00'])(
    'does not fire at %s on a high from before arming',
    async cycleTime => {
      const scenario = await startAlertScenario({ '12:00:10': 70_100, '12:00:20': 69_900 });
      await scenario.armAt('12:00:30');

      await scenario.runCycleAt(cycleTime);
      await scenario.runCycleAt('01-21 12:00');

      expect(scenario.alert.state).toBe('active');
    },
  );

  test('does not fire on an earlier high when no finer history is left', async () => {
    const scenario = await startAlertScenario({ '12:02': 70_100, '12:03': 69_900 });
    scenario.market.historyCandleCount = KRAKEN_HISTORY_CANDLE_COUNT;
    await scenario.armAt('12:05');

    await scenario.runCycleAt('01-09 09:00');

    expect(scenario.alert.state).toBe('active');
  });

  test('does not fire on an earlier high that the exchange published late', async () => {
    const scenario = await startAlertScenario({
      '09:00': 70_500,
      '11:59': 69_900,
      '12:00:10': 70_100,
      '12:00:20': 69_900,
    });
    await scenario.armAt('11:58', { id: 'alert-2', target: '70400' });
    await scenario.pollAt('11:59:35');
    await scenario.armAt('12:00:30');
    const fetchCandles = scenario.market.fetchCandles.bind(scenario.market);
    jest
      .spyOn(scenario.market, 'fetchCandles')
      .mockImplementationOnce(async (...parameters) =>
        (await fetchCandles(...parameters)).slice(0, -1),
      );
    await scenario.pollAt('12:00:35');

    await scenario.runCycleAt('12:15');

    expect(scenario.notifications).toEqual([]);
  });

  test('is examined in one-minute candles after a long gap', async () => {
    const scenario = await startAlertScenario({
      '12:02': 70_300,
      '12:03': 69_900,
      '12:08': 70_100,
      '12:09': 69_900,
    });
    await scenario.armAt('12:05');

    await scenario.runCycleAt('01-15 09:00');

    expect(scenario.alert.trigger.crossing).toMatchObject({
      price: 70_100,
      earliestTime: parseTime('12:08'),
    });
  });

  test('fires on its close', async () => {
    const scenario = await startAlertScenario({ '12:00:50': 70_100, '12:01': 69_900 });
    await scenario.armAt('12:00:30');

    await scenario.runCycleAt('12:15');

    expect(scenario.alert.state).toBe('triggered');
  });

  test.each([
    ['the 24h range', {}],
    ['the candle itself', { '09:00': 70_500, '09:05': 69_900, '12:00:01': 69_910 }],
  ])(
    'fires on its high once %s has excluded a high from before arming',
    async (_source, earlierPrices) => {
      const scenario = await startAlertScenario({
        ...earlierPrices,
        '12:00:40': 70_100,
        '12:00:45': 69_900,
      });
      await scenario.armAt('12:00:10');
      await scenario.pollAt('12:00:15');

      await scenario.runCycleAt('12:15');

      expect(scenario.alert.state).toBe('triggered');
    },
  );
});
