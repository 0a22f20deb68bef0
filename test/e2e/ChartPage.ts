import { HOUR_MS } from '@goldwick/market-data';
import type { Locator, Page } from '@playwright/test';
import { expect, test as previewTest } from './fixtures';
import type { Preview, PreviewQuery } from './Preview';
import { TouchScreen } from './TouchScreen';

const REST_DURATION_MS = 500;

/** `candleTime` is a past UTC time without a year, such as `Jan 8, 14:00`. */
export function getAgeInHours(candleTime: string) {
  const year = new Date().getUTCFullYear();
  const time = [year, year - 1]
    .map(item => Date.parse(`${candleTime.replace(',', ` ${item}`)} UTC`))
    .find(item => item <= Date.now());
  return (Date.now() - time) / HOUR_MS;
}

/** The Charts tab. Points are given as shares of the chart's width and height. */
class ChartPage {
  readonly view: Locator;
  readonly series: Locator;
  readonly tooltip: Locator;

  constructor(
    private readonly page: Page,
    private readonly preview: Preview,
    private readonly simulator,
    readonly touchScreen: TouchScreen,
  ) {
    this.view = page.getByTestId('chart');
    this.series = this.view.getByTestId('chart-series');
    this.tooltip = page.getByTestId('candle-tooltip');
  }

  async openPair(query: PreviewQuery = {}, exchange = 'binance', symbol = 'BTCUSDT') {
    await this.preview.openPage({ link: `chart?exchange=${exchange}&symbol=${symbol}`, ...query });
    await this.series.waitFor();
  }

  /** Holds BTC at `price`, and multiplies Binance's earlier candles to lead up to it. */
  async scalePrices(price: number) {
    this.simulator.setPrice('BTC', price);
    await this.page.route('**/klines?*', async route => {
      const response = await route.fetch();
      const rows = await response.json();
      const factor = price / rows.at(-1)[1];
      const scaleValue = text =>
        Math.abs(Math.log(text / price)) < 1 ? text : (text * factor).toFixed(2);
      const json = rows.map(([time, ...values]) => [
        time,
        ...values.slice(0, 4).map(scaleValue),
        ...values.slice(4),
      ]);
      await route.fulfill({ response, json });
    });
  }

  /** Waits until the series has stopped moving. */
  async waitForRest() {
    const readPosition = async () => [
      (await this.series.boundingBox()).x,
      await this.readTimeLabels(),
    ];
    await expect(async () => {
      const position = await readPosition();
      await this.page.waitForTimeout(REST_DURATION_MS);
      expect(await readPosition()).toEqual(position);
    }).toPass();
  }

  async getPoint(xRatio: number, yRatio = 0.5) {
    const { x, y, width, height } = await this.view.boundingBox();
    return { x: x + xRatio * width, y: y + yRatio * height };
  }

  /** Leaves the pointer down. The first move is immediate, so that it never becomes a long press. */
  async startPan(fromRatio: number, toRatio: number) {
    const from = await this.getPoint(fromRatio);
    const to = await this.getPoint(toRatio);
    await Promise.all([
      this.touchScreen.startTouch([from]),
      this.touchScreen.moveTouch([{ ...from, x: from.x + 20 * Math.sign(to.x - from.x) }], 1),
    ]);
    await this.touchScreen.moveTouch([to]);
  }

  /** Leaves the pointer down. */
  async startLongPress(xRatio: number, yRatio?: number) {
    await this.touchScreen.startTouch([await this.getPoint(xRatio, yRatio)]);
    await this.tooltip.waitFor();
  }

  /** Returns the tooltip's first line for the candle at `xRatio`. */
  async readCandleTime(xRatio: number) {
    await this.tooltip.waitFor({ state: 'hidden' });
    await this.startLongPress(xRatio);
    await this.touchScreen.endTouch();
    return this.readCrosshairTime();
  }

  async readCrosshairTime() {
    return (await this.tooltip.innerText()).split('\n')[0];
  }

  async readCandleWidth() {
    return Number(await this.page.getByTestId('rising-candles').getAttribute('stroke-width'));
  }

  readTimeLabels() {
    return this.view.getByTestId('time-label').allTextContents();
  }
}

export const test = previewTest.extend({
  hasTouch: true,
  chart: async ({ page, preview, simulator }, provide) =>
    provide(new ChartPage(page, preview, simulator, await TouchScreen.attachToPage(page))),
});
