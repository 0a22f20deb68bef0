import { MINUTE_MS, type Pair } from '@goldwick/market-data';
import { getRefreshIntervalMs, type RefreshSettings } from '../settings';

export const SCREEN_MAX_AGE_MS = 2 * MINUTE_MS;

/** The cached price of one pair, with what is known about its validity. */
export type PriceState = {
  /** Null before the first successful fetch. */
  ticker: Pair | null;
  /** The exchange reports the symbol as unknown or not trading. */
  isUnavailable: boolean;
  /** The last ticker request for this pair, or to its exchange, failed. */
  hasFetchFailed: boolean;
};

export function getWidgetMaxAgeMs(settings: RefreshSettings): number {
  return Math.max(2 * getRefreshIntervalMs(settings), SCREEN_MAX_AGE_MS);
}

/** Data dated more than `maxAgeMs` ahead of `now` is also expired, because the clock was set back. */
export function isExpired(updatedAt: number, now: number, maxAgeMs = SCREEN_MAX_AGE_MS): boolean {
  return Math.abs(now - updatedAt) > maxAgeMs;
}

/** False when there is no price to show. */
export function isPriceStale(
  { ticker, isUnavailable, hasFetchFailed }: PriceState,
  now: number,
  maxAgeMs = SCREEN_MAX_AGE_MS,
): boolean {
  if (!ticker || isUnavailable) {
    return false;
  }
  return hasFetchFailed || isExpired(ticker.updatedAt, now, maxAgeMs);
}
