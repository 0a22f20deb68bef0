import { TIMEFRAMES, type Candle, type Timeframe } from '@goldwick/market-data';
import { countCandlesSince } from '../chart/candleSeries';

export const WIDGET_CANDLE_COUNT = 48;

export function getNextTimeframe(timeframe: Timeframe): Timeframe {
  return TIMEFRAMES[TIMEFRAMES.indexOf(timeframe) + 1] ?? TIMEFRAMES[0];
}

/** Returns the `limit` that covers the last of `cachedCandles`, which was still open, up to `now`. */
export function getCandleRequestLimit(
  cachedCandles: Candle[],
  timeframe: Timeframe,
  now: number,
): number {
  const lastCandle = cachedCandles[cachedCandles.length - 1];
  if (!lastCandle || now < lastCandle.openTime) {
    return WIDGET_CANDLE_COUNT;
  }
  return Math.min(countCandlesSince(lastCandle, timeframe, now), WIDGET_CANDLE_COUNT);
}

/** Returns null when the two lists do not overlap, because candles may be missing between them. */
export function extendCandles(cachedCandles: Candle[], newCandles: Candle[]): Candle[] | null {
  const overlapIndex = cachedCandles.findIndex(
    candle => candle.openTime === newCandles[0]?.openTime,
  );
  if (overlapIndex === -1) {
    return null;
  }
  return [...cachedCandles.slice(0, overlapIndex), ...newCandles].slice(-WIDGET_CANDLE_COUNT);
}
