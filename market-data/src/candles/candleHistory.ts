import type { Timeframe } from '../candle';
import type { ExchangeId } from '../exchange';
import { DAY_MS, getCandleCloseTime, getCandleOpenTime, TIMEFRAME_DURATIONS_MS } from '../time';

export const KRAKEN_HISTORY_CANDLE_COUNT = 720;

/**
 * Returns the open time of the oldest `timeframe` candle that `exchange` is certain to serve at
 * `exchangeTime`, or 0 when it serves a pair's whole history.
 */
export function getCandleHistoryStartTime(
  exchange: ExchangeId,
  timeframe: Timeframe,
  exchangeTime: number,
): number {
  if (exchange !== 'kraken') {
    return 0;
  }
  // Weeks and months are aggregated from days, so they reach no further back than days do.
  const rowDurationMs = Math.min(TIMEFRAME_DURATIONS_MS[timeframe], DAY_MS);
  const oldestRowIndex = Math.floor(exchangeTime / rowDurationMs) - KRAKEN_HISTORY_CANDLE_COUNT + 1;
  const lastMissingTime = oldestRowIndex * rowDurationMs - 1;
  return getCandleCloseTime(getCandleOpenTime(lastMissingTime, timeframe), timeframe);
}
