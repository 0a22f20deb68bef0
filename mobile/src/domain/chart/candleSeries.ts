import {
  getCandleCloseTime,
  getPairId,
  MINUTE_MS,
  TIMEFRAME_DURATIONS_MS,
  type Candle,
  type Pair,
  type PairRef,
  type Timeframe,
} from '@goldwick/market-data';

const MAX_SERIES_CANDLE_COUNT = 10_000;
/** A ticker older than the candles by more than this is a cached one, not the live price. */
const MAX_TICKER_LAG_MS = MINUTE_MS;

/**
 * A candle's position is its index minus `originIndex`. Unlike the index, it stays the same when
 * older candles are prepended, so the viewport and the crosshair are expressed in positions.
 */
export type CandleSeries = {
  /** Oldest first. A period without trades may have no candle. */
  candles: Candle[];
  originIndex: number;
  /** Local clock when the newest candles arrived. */
  updatedAt: number;
  /** The state of loading candles before the first one. */
  historyStatus: 'idle' | 'loading' | 'failed' | 'complete';
  /** Set for display by `useCandleSeries`, never in the store. */
  isStale?: boolean;
};

export function getSeriesKey(pair: PairRef, timeframe: Timeframe): string {
  return `${getPairId(pair)}:${timeframe}`;
}

export function createCandleSeries(candles: Candle[], updatedAt: number): CandleSeries {
  return { candles, originIndex: 0, updatedAt, historyStatus: 'idle' };
}

export function getLastPosition({ candles, originIndex }: CandleSeries): number {
  return candles.length - 1 - originIndex;
}

/** The request limit that reaches from `now` back to the last known candle, with one to spare. */
export function countCandlesSince(lastCandle: Candle, timeframe: Timeframe, now: number): number {
  const elapsedMs = Math.max(0, now - lastCandle.openTime);
  return Math.floor(elapsedMs / TIMEFRAME_DURATIONS_MS[timeframe]) + 2;
}

/** True when candles may exist between `lastCandle` and `newestCandles`. */
export function hasGapAfter(lastCandle: Candle, newestCandles: Candle[]): boolean {
  const [firstNewCandle] = newestCandles;
  return firstNewCandle !== undefined && firstNewCandle.openTime > lastCandle.openTime;
}

/** Starts a new series when `newestCandles` do not reach back to the end of `series`. */
export function mergeNewestCandles(
  series: CandleSeries | undefined,
  newestCandles: Candle[],
  updatedAt: number,
): CandleSeries {
  const firstCandle = series?.candles[0];
  const lastCandle = series?.candles.at(-1);
  if (!series || !firstCandle || !lastCandle || hasGapAfter(lastCandle, newestCandles)) {
    return createCandleSeries(newestCandles, updatedAt);
  }
  const newCandles = newestCandles.filter(candle => candle.openTime >= firstCandle.openTime);
  const replacedFrom = newCandles[0]?.openTime ?? Infinity;
  const keptCandles = series.candles.filter(candle => candle.openTime < replacedFrom);
  return { ...series, candles: keptCandles.concat(newCandles), updatedAt };
}

/** A page with nothing older than the series marks the end of the history. */
export function prependOlderCandles(series: CandleSeries, page: Candle[]): CandleSeries {
  const firstOpenTime = series.candles[0]?.openTime ?? Infinity;
  const olderCandles = page.filter(candle => candle.openTime < firstOpenTime);
  const candles = olderCandles.concat(series.candles);
  const isComplete = olderCandles.length === 0 || candles.length >= MAX_SERIES_CANDLE_COUNT;
  return {
    ...series,
    candles,
    originIndex: series.originIndex + olderCandles.length,
    historyStatus: isComplete ? 'complete' : 'idle',
  };
}

/** Closes the current candle at the ticker's price, so that the header and the chart agree. */
export function applyLivePrice(
  series: CandleSeries,
  timeframe: Timeframe,
  { lastPrice, exchangeTime, updatedAt }: Pair,
): CandleSeries {
  const lastCandle = series.candles.at(-1);
  if (
    !lastCandle ||
    lastCandle.close === lastPrice ||
    updatedAt < series.updatedAt - MAX_TICKER_LAG_MS ||
    exchangeTime < lastCandle.openTime ||
    exchangeTime >= getCandleCloseTime(lastCandle.openTime, timeframe)
  ) {
    return series;
  }
  const liveCandle = {
    ...lastCandle,
    high: Math.max(lastCandle.high, lastPrice),
    low: Math.min(lastCandle.low, lastPrice),
    close: lastPrice,
  };
  return { ...series, candles: series.candles.slice(0, -1).concat(liveCandle) };
}
