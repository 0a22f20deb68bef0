import { HOUR_MS } from '@goldwick/market-data';
import { fireEvent, screen } from '@testing-library/react-native';
import * as seriesPaths from '../../mobile/src/domain/chart/seriesPaths';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import {
  LAST_OPEN_TIME,
  listPriceLabels,
  moveCrosshair,
  panChart,
  pressControl,
  renderChart,
  rotateToLandscape,
  serveCloses,
  startChartApp,
} from '../chartDriver';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildRisingPrices } from '../fixtures/candles';
import { buildCandle, buildPairRef } from '../fixtures/pairs';
import { advanceTime } from '../renderApp';
import type { TestApp } from '../TestApp';

const LAST_CANDLE_POINT = { x: 280, y: 100 };

let app: TestApp;

beforeEach(async () => {
  app = await startChartApp();
});

afterEach(() => jest.restoreAllMocks());

function countRisingCandles() {
  return screen.getByTestId('rising-candles').props.d.match(/M/g).length;
}

describe('series', () => {
  test.each([1, 2])('draws a series of %p', async candleCount => {
    serveCloses(app, buildRisingPrices(candleCount));

    await renderChart(app);

    expect(countRisingCandles()).toBe(candleCount);
  });

  test('labels prices on both sides of a flat series', async () => {
    serveCloses(app, Array(50).fill(69_900));

    await renderChart(app);

    expect(listPriceLabels()).toEqual(['69,899.98', '69,899.99', '69,900.01', '69,900.02']);
  });

  test('gives prices from 0.00001230 to 0.00001238 distinct labels', async () => {
    app.markets.binance.setTicker({ lastPrice: 0.00001238, priceDecimals: 8 });
    serveCloses(app, [0.0000123, 0.00001234, 0.00001238]);

    await renderChart(app);

    expect(listPriceLabels()).toEqual(['0.00001230', '0.00001232', '0.00001234', '0.00001236']);
  });

  test('replaces the candles with a line', async () => {
    await renderChart(app);

    await pressControl('radio', 'Line');

    expect(screen.getByTestId('close-line')).toBeOnTheScreen();
    expect(screen.queryByTestId('rising-candles')).toBeNull();
  });

  test('hides the moving averages from the options sheet', async () => {
    await renderChart(app);
    expect(screen.getByText('MA5 69,898.00')).toBeOnTheScreen();

    await pressControl('button', 'Chart options');
    await pressControl('switch', 'Moving averages');

    expect(screen.queryByText(/MA5/)).toBeNull();
  });

  test('draws only the active alerts of the pair', async () => {
    const alerts = [
      buildPriceAlert({ id: 'active', target: '69905' }),
      buildPriceAlert({ id: 'disabled', target: '69906', state: 'disabled' }),
      buildPriceAlert({ id: 'okx', target: '69907', pair: buildPairRef({ exchange: 'okx' }) }),
    ];
    await Promise.all(alerts.map(alert => app.saveChange(upsertAlert(alert))));

    await renderChart(app);

    expect(screen.getByTestId('alert-tag')).toHaveTextContent('69,905.00');
  });

  test('moves the price tag with the live price', async () => {
    await renderChart(app);

    app.markets.binance.setTicker({ lastPrice: 69_950.5 });
    await advanceTime(5000);

    expect(screen.getByTestId('lastPrice-tag')).toHaveTextContent('69,950.50');
  });
});

describe('viewport', () => {
  async function receiveNextCandle() {
    serveCloses(app, [69_900, 69_990], '1h', LAST_OPEN_TIME + HOUR_MS);
    await advanceTime(5000);
    await advanceTime(300);
  }

  test('refits the price axis after a pan', async () => {
    await renderChart(app);

    await panChart(700);

    expect(listPriceLabels()).toEqual(['69,760', '69,770', '69,780', '69,790']);
  });

  test('pans without drawing the series again while the axes are unchanged', async () => {
    const buildCandlePaths = jest.spyOn(seriesPaths, 'buildCandlePaths');
    serveCloses(app, Array(300).fill(69_900));
    await renderChart(app);

    await panChart(21);

    expect(screen.getByRole('button', { name: 'Back to latest' })).toBeOnTheScreen();
    expect(buildCandlePaths).toHaveBeenCalledTimes(1);
  });

  test('returns to the latest candle with its button', async () => {
    await renderChart(app);
    await panChart(700);

    await pressControl('button', 'Back to latest');

    expect(listPriceLabels()).toContain('69,890');
  });

  test('keeps the same candles in view when an older page arrives', async () => {
    await renderChart(app);

    await panChart(7 * 250);
    await moveCrosshair(LAST_CANDLE_POINT);

    expect(app.state.candles.seriesByKey['binance:BTCUSDT:1h'].candles).toHaveLength(600);
    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Close69,650.00/);
  });

  test('covers half of a widened plot with the oldest candles', async () => {
    serveCloses(app, buildRisingPrices(100));
    await renderChart(app);
    await panChart(2000);

    await rotateToLandscape();
    await moveCrosshair({ x: 570, y: 100 });

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Close69,837.00/);
  });

  test('follows a new candle', async () => {
    await renderChart(app);

    await receiveNextCandle();
    await moveCrosshair(LAST_CANDLE_POINT);

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Jan 8, 15:00/);
  });

  test('stays in the history when a new candle arrives', async () => {
    await renderChart(app);
    await panChart(70);

    await receiveNextCandle();
    await moveCrosshair(LAST_CANDLE_POINT);

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Jan 8, 04:00/);
  });
});

describe('crosshair', () => {
  test('shows the time, OHLC, change and volume of its candle', async () => {
    const prices = { open: 68_000, high: 70_100, low: 67_950.5, close: 69_900 };
    const candle = buildCandle({ ...prices, openTime: LAST_OPEN_TIME, volume: 4182 });
    app.markets.binance.setCandles('BTCUSDT', '1h', [candle]);
    await renderChart(app);

    await moveCrosshair(LAST_CANDLE_POINT);

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(
      'Jan 8, 14:00Open68,000.00High70,100.00Low67,950.50Close69,900.00Change+2.79%Volume4.18K BTC',
    );
  });

  test('shows the true time of the candle before a gap', async () => {
    const openTimes = [LAST_OPEN_TIME - 9 * HOUR_MS, LAST_OPEN_TIME];
    app.markets.binance.setCandles(
      'BTCUSDT',
      '1h',
      openTimes.map(openTime => buildCandle({ openTime })),
    );
    await renderChart(app);

    await moveCrosshair({ x: 212, y: 100 });

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Jan 8, 05:00/);
  });

  test('keeps its price when a live update refits the axis', async () => {
    await renderChart(app);
    await moveCrosshair({ x: 100, y: 12 });

    app.markets.binance.setTicker({ lastPrice: 71_000 });
    await advanceTime(5000);

    expect(screen.getAllByTestId('crosshair-tag')[0]).toHaveTextContent('69,900.00');
  });

  test('hides when a resize moves its candle', async () => {
    await renderChart(app);
    await moveCrosshair(LAST_CANDLE_POINT);

    await rotateToLandscape();

    expect(screen.queryByTestId('candle-tooltip')).not.toBeOnTheScreen();
  });

  test('plays one haptic tick per candle', async () => {
    await renderChart(app);

    for (const x of [220, 219, 212]) {
      await moveCrosshair({ x, y: 100 });
    }

    expect(app.device.hapticTickCount).toBe(2);
  });

  test('moves without rendering the series again', async () => {
    const buildCandlePaths = jest.spyOn(seriesPaths, 'buildCandlePaths');
    await renderChart(app);

    await moveCrosshair({ x: 200, y: 100 });
    await moveCrosshair({ x: 100, y: 150 });

    expect(screen.getByTestId('candle-tooltip')).toBeOnTheScreen();
    expect(buildCandlePaths).toHaveBeenCalledTimes(1);
  });

  test('steps through the candles with TalkBack actions', async () => {
    await renderChart(app);
    const chart = screen.getByRole('img', { name: 'BTC/USDT price chart, 1 hour' });

    for (const actionName of ['showCrosshair', 'previousCandle']) {
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    }

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(/Jan 8, 13:00/);
  });
});
