import { TIMEFRAMES, type Timeframe } from '@goldwick/market-data';
import Big from 'big.js';
import type { Instrument, Statistics } from '../market/ExchangeMarket';

/** Pads to `minDecimals`, never rounds, and never uses exponent notation. */
export function formatDecimal(value: number, minDecimals = 0): string {
  const paddedText = value.toFixed(minDecimals);
  return Number(paddedText) === value ? paddedText : new Big(value).toFixed();
}

export function formatTickSize({ priceDecimals }: Instrument, minDecimals = 0): string {
  return formatDecimal(Number(`1e-${priceDecimals}`), minDecimals);
}

export function formatStatistics(
  statistics: Statistics,
  minPriceDecimals = 0,
): Record<keyof Statistics, string> {
  return {
    open: formatDecimal(statistics.open, minPriceDecimals),
    high: formatDecimal(statistics.high, minPriceDecimals),
    low: formatDecimal(statistics.low, minPriceDecimals),
    close: formatDecimal(statistics.close, minPriceDecimals),
    volume: statistics.volume.toFixed(8),
    quoteVolume: statistics.quoteVolume.toFixed(8),
  };
}

export function getChangeFraction({ open, close }: Statistics): number {
  return close / open - 1;
}

/** Returns the parameter multiplied by `scale`, or undefined unless it is a whole number. */
export function readInteger(query: URLSearchParams, name: string, scale = 1): number | undefined {
  const text = query.get(name) ?? '';
  return /^\d+$/.test(text) ? Number(text) * scale : undefined;
}

/** `intervals` holds an exchange's names in the order of `TIMEFRAMES`; null marks an unserved one. */
export function findTimeframe(
  intervals: (string | null)[],
  interval: string | null,
): Timeframe | undefined {
  return interval === null ? undefined : TIMEFRAMES[intervals.indexOf(interval)];
}
