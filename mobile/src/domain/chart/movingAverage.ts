import type { Candle } from '@goldwick/market-data';

export const MOVING_AVERAGE_PERIODS = [5, 10, 20] as const;
export type MovingAveragePeriod = (typeof MOVING_AVERAGE_PERIODS)[number];

/**
 * Returns the simple moving average of the closes for the candles from `startIndex` up to, but not
 * including, `endIndex`. The first `period - 1` candles of a series have no average and are omitted.
 */
export function computeMovingAverage(
  candles: readonly Candle[],
  period: number,
  startIndex: number,
  endIndex: number,
): number[] {
  const closes = candles
    .slice(Math.max(0, startIndex - period + 1), endIndex)
    .map(candle => candle.close);
  const averages: number[] = [];
  let sum = 0;
  closes.forEach((close, index) => {
    sum += close;
    if (index >= period - 1) {
      averages.push(sum / period);
      sum -= closes[index - period + 1] ?? 0;
    }
  });
  return averages;
}
