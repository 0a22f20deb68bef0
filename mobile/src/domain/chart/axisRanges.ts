import type { CandleSeries } from './candleSeries';
import type { ChartOptions } from './chartSettings';
import { computeMovingAverage, MOVING_AVERAGE_PERIODS } from './movingAverage';
import { findCandleRange, findValueRange, widenRange, type PriceRange } from './priceRange';
import { clampValue, type Viewport } from './viewport';

export const MIN_PRICE_TICK_COUNT = 4;

export type AxisRangesInput = {
  /** Must have at least one candle. */
  series: Pick<CandleSeries, 'candles' | 'originIndex' | 'isStale'>;
  /** `endPosition` must be an integer. */
  viewport: Viewport;
  options: ChartOptions;
  plotWidth: number;
  priceDecimals: number;
  alertPrices: readonly number[];
  /** The axis extends to an alert that is within this multiple of the visible price span. */
  alertFitRatio: number;
};

export type AxisRanges = { minPrice: number; maxPrice: number; maxVolume: number };

/** Returns the start index and the exclusive end index of the visible candles. */
export function findVisibleIndexes({
  series,
  viewport,
  plotWidth,
}: AxisRangesInput): [number, number] {
  const endIndex = clampValue(
    viewport.endPosition + series.originIndex + 1,
    1,
    series.candles.length,
  );
  return [Math.max(0, endIndex - Math.ceil(plotWidth / viewport.candleSpacing)), endIndex];
}

function includeNearAlerts(
  { min, max }: PriceRange,
  { alertPrices, alertFitRatio }: AxisRangesInput,
): PriceRange {
  const maxDistance = (max - min) * alertFitRatio;
  const nearPrices = alertPrices.filter(
    price => price >= min - maxDistance && price <= max + maxDistance,
  );
  return findValueRange([min, max, ...nearPrices]);
}

/** Fits both axes to the visible candles, their moving averages and the alerts near them. */
export function fitAxisRanges(input: AxisRangesInput): AxisRanges {
  const { series, options, priceDecimals } = input;
  const [startIndex, endIndex] = findVisibleIndexes(input);
  const visibleCandles = series.candles.slice(startIndex, endIndex);
  const seriesRange =
    options.chartType === 'candle'
      ? findCandleRange(visibleCandles)
      : findValueRange(visibleCandles.map(candle => candle.close));
  const averageLists = (options.hasMovingAverages ? MOVING_AVERAGE_PERIODS : []).map(period =>
    computeMovingAverage(series.candles, period, startIndex, endIndex),
  );
  const plottedRange = widenRange(
    findValueRange([seriesRange.min, seriesRange.max].concat(...averageLists)),
    MIN_PRICE_TICK_COUNT * 10 ** -priceDecimals,
  );
  const { min, max } = includeNearAlerts(plottedRange, input);
  return {
    minPrice: Math.max(0, min),
    maxPrice: max,
    maxVolume: findValueRange(visibleCandles.map(candle => candle.volume)).max || 1,
  };
}
