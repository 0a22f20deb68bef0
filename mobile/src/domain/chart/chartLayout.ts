import type { Candle } from '@goldwick/market-data';
import type { CandleSeries } from './candleSeries';
import type { ChartOptions } from './chartSettings';
import {
  computeMovingAverage,
  MOVING_AVERAGE_PERIODS,
  type MovingAveragePeriod,
} from './movingAverage';
import { listPriceLevels, type PriceLevel } from './priceLevels';
import { findCandleRange, findValueRange, widenRange, type PriceRange } from './priceRange';
import { createPriceScale, type PriceScale } from './priceScale';
import { clampValue, getPositionX, type Viewport } from './viewport';

/** Candles are drawn this far beyond both edges, so that a pan shows them before the next render. */
export const OVERSCAN_WIDTH = 32;

const MIN_PLOT_SIZE = 40;
const PRICE_PANE_PADDING = 12;
const VOLUME_PANE_RATIO = 0.15;
const PRICE_TICK_DISTANCE = 56;
const MIN_PRICE_TICK_COUNT = 4;

type ChartLayoutInput = {
  /** Must have at least one candle. */
  series: Pick<CandleSeries, 'candles' | 'originIndex'>;
  /** `endPosition` must be an integer. */
  viewport: Viewport;
  options: ChartOptions;
  plotWidth: number;
  plotHeight: number;
  priceDecimals: number;
  alertPrices: readonly number[];
  /** The axis extends to an alert that is within this multiple of the visible price span. */
  alertFitRatio: number;
};

export type ChartLayout = Pick<
  ChartLayoutInput,
  'viewport' | 'options' | 'plotWidth' | 'plotHeight' | 'priceDecimals'
> & {
  /** The visible candles and the overscan. */
  candles: Candle[];
  /** Takes an index into `candles`. */
  getX: (index: number) => number;
  /** The last of `values` belongs to the last of `candles`. */
  movingAverages: { period: MovingAveragePeriod; values: number[] }[];
  /** The volume pane takes the rest of the plot. */
  pricePaneHeight: number;
  priceScale: PriceScale;
  priceLevels: PriceLevel[];
  getVolumeY: (volume: number) => number;
};

function fitPriceRange(
  visibleCandles: Candle[],
  visibleAverages: number[],
  { options, priceDecimals, alertPrices, alertFitRatio }: ChartLayoutInput,
): PriceRange {
  const seriesRange =
    options.chartType === 'candle'
      ? findCandleRange(visibleCandles)
      : findValueRange(visibleCandles.map(candle => candle.close));
  const { min, max } = widenRange(
    findValueRange(visibleAverages.concat(seriesRange.min, seriesRange.max)),
    MIN_PRICE_TICK_COUNT * 10 ** -priceDecimals,
  );
  const maxAlertDistance = (max - min) * alertFitRatio;
  const nearAlertPrices = alertPrices.filter(
    price => price >= min - maxAlertDistance && price <= max + maxAlertDistance,
  );
  return findValueRange([Math.max(0, min), max, ...nearAlertPrices]);
}

/**
 * Reads only the candles near the viewport, so its cost does not grow with the series.
 * Returns null while the plot is unmeasured or too small to draw in.
 */
export function buildChartLayout(input: ChartLayoutInput): ChartLayout | null {
  const { series, viewport, options, plotWidth, plotHeight, priceDecimals, alertPrices } = input;
  const { candles, originIndex } = series;
  if (Math.min(plotWidth, plotHeight) < MIN_PLOT_SIZE) {
    return null;
  }

  const overscanCount = Math.ceil(OVERSCAN_WIDTH / viewport.candleSpacing);
  const visibleCount = Math.ceil(plotWidth / viewport.candleSpacing);
  const visibleEnd = clampValue(viewport.endPosition + originIndex + 1, 1, candles.length);
  const visibleStart = Math.max(0, visibleEnd - visibleCount);
  const drawnEnd = Math.min(candles.length, visibleEnd + overscanCount);
  const drawnStart = Math.max(0, visibleStart - overscanCount);
  const visibleCandles = candles.slice(visibleStart, visibleEnd);

  const movingAverages = (options.hasMovingAverages ? MOVING_AVERAGE_PERIODS : []).map(period => ({
    period,
    values: computeMovingAverage(candles, period, drawnStart, drawnEnd),
  }));
  const visibleAverages = movingAverages.flatMap(({ values }) => {
    const firstIndex = drawnEnd - values.length;
    return values.slice(
      Math.max(0, visibleStart - firstIndex),
      Math.max(0, visibleEnd - firstIndex),
    );
  });

  const volumePaneHeight = options.hasVolume ? plotHeight * VOLUME_PANE_RATIO : 0;
  const pricePaneHeight = plotHeight - volumePaneHeight;
  const maxVolume = findValueRange(visibleCandles.map(candle => candle.volume)).max || 1;
  const priceScale = createPriceScale({
    range: fitPriceRange(visibleCandles, visibleAverages, input),
    top: PRICE_PANE_PADDING,
    bottom: pricePaneHeight - PRICE_PANE_PADDING,
    tickCount: Math.max(MIN_PRICE_TICK_COUNT, pricePaneHeight / PRICE_TICK_DISTANCE),
    minTickStep: 10 ** -priceDecimals,
    isLogarithmic: options.isLogarithmic,
  });

  return {
    viewport,
    options,
    plotWidth,
    plotHeight,
    priceDecimals,
    candles: candles.slice(drawnStart, drawnEnd),
    getX: index => getPositionX(drawnStart + index - originIndex, viewport, plotWidth),
    movingAverages,
    pricePaneHeight,
    priceScale,
    priceLevels: listPriceLevels(candles.at(-1)?.close ?? 0, alertPrices, {
      height: pricePaneHeight,
      getY: priceScale.getY,
    }),
    getVolumeY: volume => plotHeight - Math.min(1, volume / maxVolume) * volumePaneHeight,
  };
}
