import type { Timeframe } from './candle';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FIRST_MONDAY_TIME = Date.UTC(1970, 0, 5);

/** The `1M` value is nominal; `getCandleCloseTime` follows the calendar. */
export const TIMEFRAME_DURATIONS_MS: Record<Timeframe, number> = {
  '1m': MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '30m': 30 * MINUTE_MS,
  '1h': HOUR_MS,
  '4h': 4 * HOUR_MS,
  '1d': DAY_MS,
  '1w': 7 * DAY_MS,
  '1M': 30 * DAY_MS,
};

/** Returns the open time of the candle that contains `time`. Weeks open on Monday, in UTC. */
export function getCandleOpenTime(time: number, timeframe: Timeframe): number {
  if (timeframe === '1M') {
    const date = new Date(time);
    return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
  }
  const durationMs = TIMEFRAME_DURATIONS_MS[timeframe];
  return FIRST_MONDAY_TIME + Math.floor((time - FIRST_MONDAY_TIME) / durationMs) * durationMs;
}

/** Returns the open time `candleCount` candles later, or earlier when the count is negative. */
export function shiftCandleOpenTime(
  openTime: number,
  timeframe: Timeframe,
  candleCount: number,
): number {
  if (timeframe === '1M') {
    const date = new Date(openTime);
    return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + candleCount);
  }
  return openTime + candleCount * TIMEFRAME_DURATIONS_MS[timeframe];
}

/** Returns the exclusive end of the candle that opens at `openTime`. */
export function getCandleCloseTime(openTime: number, timeframe: Timeframe): number {
  return shiftCandleOpenTime(openTime, timeframe, 1);
}

/** Also true when `startTime` is null, or after `now` because the clock was set back. */
export function hasElapsed(startTime: number | null, durationMs: number, now: number): boolean {
  return startTime === null || now < startTime || now - startTime >= durationMs;
}
