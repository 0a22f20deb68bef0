import type { Candle, Timeframe } from '../candle';
import { getCandleOpenTime } from '../time';

/** Sorts oldest first. Of two candles with one `openTime`, the later entry is kept. */
export function sortDistinctCandles(candles: Candle[]): Candle[] {
  const candlesByTime = new Map(candles.map(candle => [candle.openTime, candle]));
  return [...candlesByTime.values()].sort((first, second) => first.openTime - second.openTime);
}

/** Merges `candles`, which are sorted oldest first, into candles of the longer `timeframe`. */
export function aggregateCandles(candles: Candle[], timeframe: Timeframe): Candle[] {
  const buckets: Candle[] = [];
  for (const candle of candles) {
    const openTime = getCandleOpenTime(candle.openTime, timeframe);
    const bucket = buckets[buckets.length - 1];
    if (bucket?.openTime === openTime) {
      bucket.high = Math.max(bucket.high, candle.high);
      bucket.low = Math.min(bucket.low, candle.low);
      bucket.close = candle.close;
      bucket.volume += candle.volume;
    } else {
      buckets.push({ ...candle, openTime });
    }
  }
  return buckets;
}
