import {
  getCandleOpenTime,
  HOUR_MS,
  MarketSourceError,
  TIMEFRAME_DURATIONS_MS,
} from '@goldwick/market-data';
import { selectWidgetData } from '../../mobile/src/store/widgets/selectWidgetData';
import { buildCandle, buildPairRef } from '../fixtures/pairs';
import { getWidgetLabel, getWidgetText, placeConfiguredWidget } from '../placedWidgets';
import { startTestApp } from '../TestApp';

const CLOSE_BY_TIMEFRAME = { '1h': 100, '4h': 400, '1d': 2400 };

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 9, 14, 32) }));

function setCurrentCandles(app) {
  for (const [timeframe, close] of Object.entries(CLOSE_BY_TIMEFRAME)) {
    const lastOpenTime = getCandleOpenTime(Date.now(), timeframe);
    const candles = Array.from({ length: 60 }, (_item, index) =>
      buildCandle({ close, openTime: lastOpenTime - index * TIMEFRAME_DURATIONS_MS[timeframe] }),
    );
    app.markets.binance.setCandles('BTCUSDT', timeframe, candles.reverse());
  }
}

async function startAppWithLargeWidget() {
  const app = await startTestApp();
  setCurrentCandles(app);
  const widgetId = await placeConfiguredWidget(app, { style: 'large', timeframe: '1h' });
  await app.runCycle();
  jest.clearAllMocks();
  return { app, widgetId };
}

function getDisplayedCandles(app) {
  return selectWidgetData(app.state, app.state.widgets.configs[0], Date.now()).candles;
}

function sendTap(app, widgetId, command) {
  return app.device.sendEvent({ type: 'widgetTap', widgetId, command });
}

describe('a tap on the large widget', () => {
  test('draws the next timeframe in a new process', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();
    await app.startProcess();

    await app.device.tapWidget(widgetId, 'body');

    expect(getWidgetText(app, widgetId)).toContain('4h');
  });

  test('shows the prefetched candles of the next timeframe', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();
    await app.startProcess();

    await app.device.tapWidget(widgetId, 'body');

    expect(getDisplayedCandles(app)[0].close).toBe(400);
  });

  test('sends no request', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();

    await app.device.tapWidget(widgetId, 'body');

    expect(app.markets.binance.fetchCandles).not.toHaveBeenCalled();
    expect(app.markets.binance.fetchTickers).not.toHaveBeenCalled();
  });

  test('does not wait for a pending cycle', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();
    app.markets.binance.responseDelay = new Promise(() => {});
    void app.runCycle();

    await app.device.tapWidget(widgetId, 'body');

    expect(getWidgetText(app, widgetId)).toContain('4h');
  });

  test('is not reverted by a cycle that started before it', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();
    app.markets.binance.responseDelay = new Promise(resolve => setTimeout(resolve, 5000));
    void app.runCycle();
    await app.device.tapWidget(widgetId, 'body');

    await jest.advanceTimersByTimeAsync(5000);

    expect(getWidgetText(app, widgetId)).toContain('4h');
  });
});

describe('two concurrent taps on the large widget', () => {
  async function tapTwice() {
    const { app, widgetId } = await startAppWithLargeWidget();
    await Promise.all([1, 2].map(() => app.device.tapWidget(widgetId, 'body')));
    return { app, widgetId };
  }

  test('advance two timeframes', async () => {
    const { app, widgetId } = await tapTwice();

    expect(getWidgetText(app, widgetId)).toContain('1d');
  });

  test('show no candles while that timeframe is not cached', async () => {
    const { app } = await tapTwice();

    expect(getDisplayedCandles(app)).toBeNull();
  });

  test('enqueue the work that fetches the missing candles', async () => {
    const { app } = await tapTwice();
    app.device.scheduler.schedule = null;

    await app.device.runDueWork();

    expect(getDisplayedCandles(app)[0].close).toBe(2400);
  });
});

describe('the candle cache', () => {
  test('is extended with only the newest candles', async () => {
    const { app } = await startAppWithLargeWidget();
    jest.advanceTimersByTime(HOUR_MS);
    setCurrentCandles(app);

    await app.runCycle();

    const requests = app.markets.binance.fetchCandles.mock.calls;
    expect(requests.filter(([, timeframe]) => timeframe === '1h')).toEqual([
      ['BTCUSDT', '1h', { limit: 3 }],
    ]);
  });

  test('marks the widget stale when only the price could be updated', async () => {
    const { app, widgetId } = await startAppWithLargeWidget();
    app.markets.binance.fetchCandles.mockRejectedValue(new MarketSourceError('server', 'HTTP 500'));
    jest.advanceTimersByTime(HOUR_MS);

    await app.runCycle();

    expect(getWidgetLabel(app, widgetId)).toMatch(/Stale since/);
  });

  test('is shared by widgets with the same pair and timeframe', async () => {
    const app = await startTestApp();
    await placeConfiguredWidget(app, { style: 'large' });
    await placeConfiguredWidget(app, { style: 'large' });

    await app.runCycle();

    const timeframes = app.markets.binance.fetchCandles.mock.calls.map(
      ([, timeframe]) => timeframe,
    );
    expect(timeframes).toEqual(['1h', '4h']);
  });

  test('holds at most 32 series', async () => {
    const app = await startTestApp();
    for (let index = 0; index < 17; index += 1) {
      const pairs = [buildPairRef({ base: `COIN${index}` })];
      await placeConfiguredWidget(app, { style: 'large', pairs });
    }

    await app.runCycle();

    expect(app.state.widgetCandles).toHaveLength(32);
  });
});

test('the large widget stops loading when its first candle request fails', async () => {
  const app = await startTestApp();
  const widgetId = await placeConfiguredWidget(app, { style: 'large' });
  app.markets.binance.fetchCandles.mockRejectedValue(new MarketSourceError('server', 'HTTP 500'));

  await app.runCycle();

  expect(getWidgetText(app, widgetId)).toContain('No chart data');
});

test('the time corner enqueues a manual refresh', async () => {
  const { app, widgetId } = await startAppWithLargeWidget();

  await app.device.tapWidget(widgetId, 'refresh');

  expect(app.device.scheduler.takeDueEvents(Date.now(), false)).toEqual([
    { type: 'refresh', trigger: 'manual' },
  ]);
});

test('flipPage changes the page of the tapped widget alone', async () => {
  const app = await startTestApp();
  await placeConfiguredWidget(app, { style: 'portfolioPro' });
  const widgetId = await placeConfiguredWidget(app, { style: 'portfolioPro' });

  await sendTap(app, widgetId, 'flipPage');

  expect(app.state.widgets.configs.map(config => config.page)).toEqual([0, 1]);
});

test.each([
  [1, true],
  [2, false],
])('%d concurrent togglePrivacy taps set privacyMode to %p', async (tapCount, expectedMode) => {
  const app = await startTestApp();
  const widgetId = await placeConfiguredWidget(app, { style: 'wallet' });

  await Promise.all(
    Array.from({ length: tapCount }, () => sendTap(app, widgetId, 'togglePrivacy')),
  );

  expect(app.state.settings.privacyMode).toBe(expectedMode);
});

test('togglePrivacy draws every portfolio widget before its task ends', async () => {
  const app = await startTestApp();
  const widgetId = await placeConfiguredWidget(app, { style: 'wallet' });
  await placeConfiguredWidget(app, { style: 'portfolioPro' });
  app.device.widgetHost.drawCount = 0;

  await sendTap(app, widgetId, 'togglePrivacy');

  expect(app.device.widgetHost.drawCount).toBe(2);
});
