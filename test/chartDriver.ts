import { MINUTE_MS } from '@goldwick/market-data';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCandles, buildRisingPrices } from './fixtures/candles';
import { advanceTime, renderApp } from './renderApp';
import { startTestApp, type TestApp } from './TestApp';

export const LAST_OPEN_TIME = new Date(2027, 0, 8, 14).getTime();
export const BTC_CHART_LINK = 'goldwick://chart?exchange=binance&symbol=BTCUSDT';

const WINDOW_SIZE = { width: 320, height: 640, scale: 2, fontScale: 1 };
const CHART_SIZE = { width: 288, height: 300 };

export function serveCloses(
  app: TestApp,
  closes: number[],
  timeframe = '1h',
  lastOpenTime = LAST_OPEN_TIME,
) {
  app.markets.binance.setCandles('BTCUSDT', timeframe, buildCandles(closes, { lastOpenTime }));
}

/** Starts at 14:30 local time, with 700 hourly BTC/USDT candles that rise by 1 to 69,900. */
export async function startChartApp(serviceOverrides = {}) {
  jest.useFakeTimers({ now: LAST_OPEN_TIME + 30 * MINUTE_MS });
  Dimensions.set({ window: WINDOW_SIZE });
  const app = await startTestApp(serviceOverrides);
  serveCloses(app, buildRisingPrices(700));
  return app;
}

export async function openLink(app: TestApp, url: string) {
  act(() => app.device.openDeepLink(url));
  await advanceTime();
}

/** Jest has no layout engine, so the size is reported explicitly. */
export async function measureChart(testId = 'chart', size = CHART_SIZE) {
  const view = screen.getByTestId(testId, { includeHiddenElements: true });
  fireEvent(view, 'layout', { nativeEvent: { layout: size } });
  await advanceTime(100);
}

export async function rotateToLandscape() {
  act(() => Dimensions.set({ window: { ...WINDOW_SIZE, width: 844, height: 390 } }));
  await measureChart('chart', { width: 580, height: 300 });
  await advanceTime(300);
}

export async function openChartsTab(app: TestApp, url = BTC_CHART_LINK) {
  await renderApp(app);
  await openLink(app, url);
}

export async function renderChart(app: TestApp) {
  await openChartsTab(app);
  await measureChart();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(300);
}

async function fireDrag(testId: string, events: object[]) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      ...events.map(event => ({ state: State.ACTIVE, ...event })),
      { state: State.END, velocityX: 0 },
    ]),
  );
  await advanceTime(300);
}

/** A positive `distance` shows earlier candles, which are 7 dp apart. */
export function panChart(distance: number) {
  return fireDrag('chart-pan', [{ translationX: 0 }, { translationX: distance }]);
}

export function moveCrosshair(point: { x: number; y: number }) {
  return fireDrag('chart-crosshair', [point]);
}

export function listPriceLabels(): string[] {
  return screen.getAllByTestId('price-label').map(label => label.props.children);
}
