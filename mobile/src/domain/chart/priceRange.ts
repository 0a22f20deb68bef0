import type { Candle } from '@goldwick/market-data';

export type PriceRange = { min: number; max: number };

/** Returns `{ min: 0, max: 0 }` for no values. */
export function findValueRange(values: readonly number[]): PriceRange {
  let min = values[0] ?? 0;
  let max = min;
  for (const value of values) {
    if (value < min) {
      min = value;
    } else if (value > max) {
      max = value;
    }
  }
  return { min, max };
}

export function findCandleRange(candles: readonly Candle[]): PriceRange {
  return {
    min: findValueRange(candles.map(candle => candle.low)).min,
    max: findValueRange(candles.map(candle => candle.high)).max,
  };
}

/** Grows `range` about its centre until it spans at least `minSpan`. */
export function widenRange({ min, max }: PriceRange, minSpan: number): PriceRange {
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}
