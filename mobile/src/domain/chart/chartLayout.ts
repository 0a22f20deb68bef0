import type { Candle } from '@goldwick/market-data';
import {
  findVisibleIndexes,
  fitAxisRanges,
  MIN_PRICE_TICK_COUNT,
  type AxisRanges,
  type AxisRangesInput,
} from './axisRanges';
import {
  computeMovingAverage,
  MOVING_AVERAGE_PERIODS,
  type MovingAveragePeriod,
} from './movingAverage';
import { listPriceLevels, PRICE_TAG_HEIGHT, type PriceLevel } from './priceLevels';
import { createPriceScale, type PriceScale } from './priceScale';
import { getPositionX } from './viewport';

const MIN_PLOT_SIZE = 40;
const PRICE_PANE_PADDING = 12;
const VOLUME_PANE_RATIO = 0.15;
const PRICE_TICK_DISTANCE = 56;

export type ChartLayoutInput = AxisRangesInput & {
  plotHeight: number;
  /** Candles are drawn this far beyond both edges, so that a pan shows them without a render. */
  overscanWidth: number;
};

export type ChartLayout = Pick<
  ChartLayoutInput,
  'viewport' | 'options' | 'plotWidth' | 'plotHeight' | 'overscanWidth' | 'priceDecimals'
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

/** An alert beyond an edge of the pane keeps its tag there, clear of the last price's. */
function getPanePadding(hasAlertBeyondEdge: boolean): number {
  return PRICE_PANE_PADDING + (hasAlertBeyondEdge ? PRICE_TAG_HEIGHT : 0);
}

/**
 * Reads only the candles near the viewport, so its cost does not grow with the series.
 * Returns null while the plot is unmeasured or too small to draw in.
 */
export function buildChartLayout(
  input: ChartLayoutInput,
  { minPrice, maxPrice, maxVolume }: AxisRanges = fitAxisRanges(input),
): ChartLayout | null {
  const { viewport, options, plotWidth, plotHeight, overscanWidth, priceDecimals, alertPrices } =
    input;
  const { candles, originIndex, isStale } = input.series;
  if (Math.min(plotWidth, plotHeight) < MIN_PLOT_SIZE) {
    return null;
  }

  const [visibleStart, visibleEnd] = findVisibleIndexes(input);
  const overscanCount = Math.ceil(overscanWidth / viewport.candleSpacing);
  const drawnStart = Math.max(0, visibleStart - overscanCount);
  const drawnEnd = Math.min(candles.length, visibleEnd + overscanCount);

  const volumePaneHeight = options.hasVolume ? plotHeight * VOLUME_PANE_RATIO : 0;
  const pricePaneHeight = plotHeight - volumePaneHeight;
  const priceScale = createPriceScale({
    range: { min: minPrice, max: maxPrice },
    top: getPanePadding(alertPrices.some(price => price > maxPrice)),
    bottom: pricePaneHeight - getPanePadding(alertPrices.some(price => price < minPrice)),
    tickCount: Math.max(MIN_PRICE_TICK_COUNT, pricePaneHeight / PRICE_TICK_DISTANCE),
    minTickStep: 10 ** -priceDecimals,
    isLogarithmic: options.isLogarithmic,
  });
  const pricePane = { height: pricePaneHeight, getY: priceScale.getY };

  return {
    viewport,
    options,
    plotWidth,
    plotHeight,
    overscanWidth,
    priceDecimals,
    candles: candles.slice(drawnStart, drawnEnd),
    getX: index => getPositionX(drawnStart + index - originIndex, viewport, plotWidth),
    movingAverages: (options.hasMovingAverages ? MOVING_AVERAGE_PERIODS : []).map(period => ({
      period,
      values: computeMovingAverage(candles, period, drawnStart, drawnEnd),
    })),
    pricePaneHeight,
    priceScale,
    priceLevels: listPriceLevels(candles.at(-1)?.close ?? 0, alertPrices, pricePane, { isStale }),
    getVolumeY: volume => plotHeight - Math.min(1, volume / maxVolume) * volumePaneHeight,
  };
}
