import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { buildPairRef } from '../fixtures/pairs';
import { getWidgetLabel, getWidgetText, placeConfiguredWidget } from '../placedWidgets';
import { startTestApp } from '../TestApp';

const START_TIME = new Date(2027, 0, 9, 14, 32);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

async function startAppWithWidget(overrides = {}) {
  const app = await startTestApp();
  const widgetId = await placeConfiguredWidget(app, overrides);
  await app.runCycle();
  return { app, widgetId };
}

async function setResumedActivity(app, activity) {
  app.device.activityMonitor.setResumedActivity(activity);
  await jest.advanceTimersByTimeAsync(0);
}

describe('a cycle', () => {
  test('draws the fetched price in a new process', async () => {
    const app = await startTestApp();
    const widgetId = await placeConfiguredWidget(app);
    await app.startProcess();

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('69,900.00');
  });

  test('sends one ticker request for all widgets of an exchange', async () => {
    const app = await startTestApp();
    await placeConfiguredWidget(app, { style: 'multiCoin' });
    await placeConfiguredWidget(app, {
      pairs: [buildPairRef({ base: 'XRP' })],
      baseCurrency: 'EUR',
    });

    await app.runCycle();

    expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(1);
  });

  test('draws each widget once', async () => {
    const app = await startTestApp();
    for (const style of ['standard', 'large', 'topVolume', 'wallet']) {
      await placeConfiguredWidget(app, { style });
    }
    app.device.widgetHost.drawCount = 0;

    await app.runCycle();

    expect(app.device.widgetHost.drawCount).toBe(4);
  });

  test('draws a widget while another exchange has not responded', async () => {
    const app = await startTestApp();
    await placeConfiguredWidget(app);
    const okxWidgetId = await placeConfiguredWidget(app, { exchange: 'okx' });
    app.markets.binance.responseDelay = new Promise(() => {});

    void app.runCycle();
    await jest.advanceTimersByTimeAsync(0);

    expect(getWidgetText(app, okxWidgetId)).toContain('69,900.00');
  });

  test('converts the price to a fiat base currency', async () => {
    const app = await startTestApp();
    const fx = { base: 'USD', rates: { EUR: 0.9 }, updatedAt: START_TIME.toISOString() };
    app.backendClient.fetchFxRates.mockResolvedValue(fx);
    const widgetId = await placeConfiguredWidget(app, { baseCurrency: 'EUR' });

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('62,910.00');
  });

  test('fetches the reference price of a crypto base currency', async () => {
    const { app, widgetId } = await startAppWithWidget({ baseCurrency: 'ETH' });

    expect(getWidgetText(app, widgetId)).toContain('23.300');
  });

  test('keeps the last price as stale when the request fails', async () => {
    const { app, widgetId } = await startAppWithWidget();
    app.markets.binance.failRequests();

    await app.runCycle();

    expect(getWidgetLabel(app, widgetId)).toMatch(/69,900\.00.*Stale since/);
  });

  test('shows a delisted pair as unavailable', async () => {
    const { app, widgetId } = await startAppWithWidget();
    app.markets.binance.tickers.delete('BTCUSDT');

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('Pair unavailable');
  });
});

describe('a second cycle within 30 s', () => {
  async function runSecondCycle(app, trigger = 'service') {
    jest.advanceTimersByTime(10 * SECOND_MS);
    app.markets.binance.setTicker({ lastPrice: 70_050 });
    await app.runCycle(trigger);
  }

  test('draws while the app is closed', async () => {
    const { app, widgetId } = await startAppWithWidget();

    await runSecondCycle(app);

    expect(getWidgetText(app, widgetId)).toContain('70,050.00');
  });

  test('does not draw while the app is open', async () => {
    const { app, widgetId } = await startAppWithWidget();
    await setResumedActivity(app, 'main');

    await runSecondCycle(app);

    expect(getWidgetText(app, widgetId)).toContain('69,900.00');
  });

  test('is drawn when the user leaves the app', async () => {
    const { app, widgetId } = await startAppWithWidget();
    await setResumedActivity(app, 'main');
    await runSecondCycle(app);

    await setResumedActivity(app, null);

    expect(getWidgetText(app, widgetId)).toContain('70,050.00');
  });

  test('draws while the app is open when it is manual', async () => {
    const { app, widgetId } = await startAppWithWidget();
    await setResumedActivity(app, 'main');

    await runSecondCycle(app, 'manual');

    expect(getWidgetText(app, widgetId)).toContain('70,050.00');
  });
});

describe('without a cycle', () => {
  test('a language change is drawn', async () => {
    const { app, widgetId } = await startAppWithWidget();

    await app.saveSettings({ language: 'de' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getWidgetText(app, widgetId)).toContain('69.900,00');
  });

  test('a device locale change is drawn by a new process', async () => {
    const { app, widgetId } = await startAppWithWidget();
    app.device.locale = { languageTags: ['de-DE'], uses24HourClock: true };
    await app.startProcess();

    await app.device.sendEvent({ type: 'systemChanged' });

    expect(getWidgetText(app, widgetId)).toContain('69.900,00');
  });

  test('a longer refresh interval postpones the stale state', async () => {
    const { app, widgetId } = await startAppWithWidget();

    await app.saveSettings({ classicIntervalMin: 300 });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getWidgetLabel(app, widgetId)).not.toMatch(/Stale since/);
  });

  test('quiet hours are shown from their start', async () => {
    const { app, widgetId } = await startAppWithWidget();

    await app.saveSettings({ quietHours: { startMinute: 15 * 60, endMinute: 16 * 60 } });
    await jest.advanceTimersByTimeAsync(28 * MINUTE_MS);

    expect(getWidgetText(app, widgetId)).toContain('Paused until 16:00');
  });
});

describe('the topVolume style', () => {
  async function startAppWithRanking() {
    const app = await startTestApp();
    app.markets.binance.setTicker({ base: 'ADA', quoteVolume24h: 9e9 });
    app.markets.binance.setTicker({ base: 'SOL', quoteVolume24h: 8e9 });
    app.markets.binance.setTicker({ base: 'XRP', quoteVolume24h: 1 });
    app.markets.binance.setTicker({ base: 'LTC', quote: 'TRY', quoteVolume24h: 1e12 });
    const widgetId = await placeConfiguredWidget(app, { style: 'topVolume' });
    await app.runCycle();
    return { app, widgetId };
  }

  test('shows the five USDT pairs with the highest quote volume', async () => {
    const { app, widgetId } = await startAppWithRanking();

    const coins = getWidgetText(app, widgetId).match(/ADA|SOL|BTC|ETH|DOGE|XRP|LTC/g);

    expect(coins).toEqual(['ADA', 'SOL', 'BTC', 'ETH', 'DOGE']);
  });

  test('updates its prices in every cycle', async () => {
    const { app, widgetId } = await startAppWithRanking();
    app.markets.binance.setTicker({ lastPrice: 70_050 });

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('70,050.00');
  });

  test.each([
    [14, false],
    [15, true],
  ])('after %d minutes, ranks again: %p', async (minuteCount, isRanked) => {
    const { app, widgetId } = await startAppWithRanking();
    app.markets.binance.setTicker({ base: 'XRP', quoteVolume24h: 1e10 });
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);

    await app.runCycle('manual');

    expect(getWidgetText(app, widgetId).includes('XRP')).toBe(isRanked);
  });

  test('keeps its ranking when the request fails', async () => {
    const { app, widgetId } = await startAppWithRanking();
    app.markets.binance.failRequests();
    jest.advanceTimersByTime(15 * MINUTE_MS);

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('ADA');
  });

  test('repeats a failed first ranking on a manual refresh', async () => {
    const app = await startTestApp();
    const widgetId = await placeConfiguredWidget(app, { style: 'topVolume' });
    app.markets.binance.failRequests();
    await app.runCycle();
    app.markets.binance.error = null;

    await app.runCycle('manual');

    expect(getWidgetText(app, widgetId)).toContain('69,900.00');
  });
});
