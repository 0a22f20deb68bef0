import { MINUTE_MS } from '@goldwick/market-data';
import { screen } from '@testing-library/react-native';
import {
  listPriceLabels,
  measureChart,
  openChartsTab,
  panChart,
  pressControl,
  renderChart,
  rotateToLandscape,
  serveCloses,
  startChartApp,
} from '../chartDriver';
import { buildRisingPrices } from '../fixtures/candles';
import { advanceTime } from '../renderApp';
import type { TestApp } from '../TestApp';

let app: TestApp;
let shareViewAsPng: jest.Mock;

beforeEach(async () => {
  shareViewAsPng = jest.fn();
  app = await startChartApp({ sharer: { shareViewAsPng } });
});

function delayResponses(durationMs: number) {
  app.markets.binance.responseDelay = new Promise(resolve => setTimeout(resolve, durationMs));
}

describe('loading', () => {
  test('shows a skeleton, not the previous timeframe, until the candles arrive', async () => {
    await renderChart(app);
    delayResponses(2000);

    await pressControl('tab', '4 hours');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByTestId('chart')).toBeNull();
  });

  test('keeps the selected timeframe when the response for the previous one arrives last', async () => {
    serveCloses(app, buildRisingPrices(300, 400), '15m');
    serveCloses(app, buildRisingPrices(300, 1000), '1m');
    await renderChart(app);
    delayResponses(2000);
    await pressControl('tab', '15 minutes');
    delayResponses(0);
    await pressControl('tab', '1 minute');
    await measureChart();

    await advanceTime(2000);

    expect(app.state.candles.seriesByKey['binance:BTCUSDT:15m']).toBeDefined();
    expect(listPriceLabels()).toEqual(['960', '970', '980', '990']);
  });

  test('marks the price of old cached candles as stale while they reload', async () => {
    serveCloses(app, buildRisingPrices(300, 1000), '1m');
    await renderChart(app);
    await pressControl('tab', '1 minute');
    await pressControl('tab', '1 hour');
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    delayResponses(2000);

    await pressControl('tab', '1 minute');
    await measureChart();

    expect(screen.queryByTestId('lastPrice-tag')).not.toBeOnTheScreen();
    expect(screen.getByTestId('stalePrice-tag')).toHaveTextContent('1,000.00');
  });

  test('says so when the pair has no candles', async () => {
    serveCloses(app, []);

    await openChartsTab(app);

    expect(screen.getByText('No trades yet')).toBeOnTheScreen();
  });

  test('marks the end of the history', async () => {
    serveCloses(app, buildRisingPrices(100));
    await renderChart(app);

    await panChart(2000);

    expect(screen.getByText('No earlier prices')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  async function failTimeframe(errorKind: string) {
    serveCloses(app, buildRisingPrices(300), '4h');
    await renderChart(app);
    app.markets.binance.failRequests(errorKind);
    await pressControl('tab', '4 hours');
  }

  test('names the cause of a failed load', async () => {
    await failTimeframe('timeout');

    expect(screen.getByText('Binance is taking too long to respond')).toBeOnTheScreen();
  });

  test('loads the chart on retry', async () => {
    await failTimeframe('network');
    app.markets.binance.error = null;

    await pressControl('button', 'Try again');

    expect(screen.getByTestId('chart')).toBeOnTheScreen();
  });

  test('offers another exchange after a regional block', async () => {
    await failTimeframe('regionBlocked');

    expect(screen.getByRole('button', { name: 'Choose another exchange' })).toBeOnTheScreen();
  });

  test('keeps the candles under a stale banner when polling fails', async () => {
    await renderChart(app);
    app.markets.binance.failRequests();

    await advanceTime(5000);

    expect(screen.getByText('Binance chart stale since 14:30')).toBeOnTheScreen();
    expect(listPriceLabels()).toContain('69,890');
  });

  test('retries a failed older page from the left edge', async () => {
    await renderChart(app);
    app.markets.binance.failRequests();
    await panChart(3000);
    app.markets.binance.error = null;

    await pressControl('button', 'Try again');

    expect(app.state.candles.seriesByKey['binance:BTCUSDT:1h'].candles).toHaveLength(600);
  });

  test('replaces the chart when the pair is delisted', async () => {
    await renderChart(app);
    app.markets.binance.tickers.delete('BTCUSDT');

    await advanceTime(5000);

    expect(screen.getByText('Pair unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();
  });
});

describe('sharing', () => {
  test('captures the card only after its chart is laid out', async () => {
    await renderChart(app);

    await pressControl('button', 'Share chart');
    expect(shareViewAsPng).not.toHaveBeenCalled();
    await measureChart('static-chart');

    expect(shareViewAsPng.mock.calls).toEqual([[expect.anything(), 'Goldwick-BTC-USDT-1h.png']]);
  });

  test('names the pair, exchange, timeframe, app and time on the card', async () => {
    await renderChart(app);

    await pressControl('button', 'Share chart');

    expect(screen.getByTestId('share-card', { includeHiddenElements: true })).toHaveTextContent(
      /^BTC\/USDTBinance · 1 hour.*GoldwickJan 8, 2027 · 14:30$/,
    );
  });

  test('shows a failed share', async () => {
    shareViewAsPng.mockRejectedValue(new Error('Simulated capture failure'));
    await renderChart(app);

    await pressControl('button', 'Share chart');
    await measureChart('static-chart');

    expect(screen.getByText('Couldn’t share the chart. Try again.')).toBeOnTheScreen();
  });
});

test('offers "Set alert" while the side menu is collapsed', async () => {
  await renderChart(app);
  await rotateToLandscape();
  await pressControl('button', 'Hide menu');

  await pressControl('button', 'Set alert');

  expect(screen.getByText('Target price')).toBeOnTheScreen();
});
