import {
  MINUTE_MS,
  type Candle,
  type CandleQuery,
  type PairRef,
  type Timeframe,
} from '@goldwick/market-data';
import {
  countCandlesSince,
  getSeriesKey,
  hasGapAfter,
  mergeNewestCandles,
  prependOlderCandles,
  type CandleSeries,
} from '../../domain/chart/candleSeries';
import {
  clearCandleError,
  recordCandleError,
  storeCandleSeries,
} from '../../store/charts/candlesSlice';
import type { AppThunk } from '../../store/types';
import { callExchange, getErrorKind } from '../refresh/callExchange';
import type { RefreshOptions } from '../refresh/PriceRequest';
import { readCachedSeries, writeCachedSeries } from './candleCache';

/** Some exchanges build weeks and months from days, where a long page costs many requests. */
const PAGE_SIZES: Partial<Record<Timeframe, number>> = { '1w': 120, '1M': 48 };
const DEFAULT_PAGE_SIZE = 300;

function getPageSize(timeframe: Timeframe): number {
  return PAGE_SIZES[timeframe] ?? DEFAULT_PAGE_SIZE;
}

function fetchCandles(
  { exchange, symbol }: PairRef,
  timeframe: Timeframe,
  candleQuery: CandleQuery,
  options: RefreshOptions,
): AppThunk<Promise<Candle[]>> {
  return callExchange(
    exchange,
    source => source.fetchCandles(symbol, timeframe, candleQuery),
    options,
  );
}

/** Requests the candles since `lastCandle`, and at most one page. */
function fetchNewestCandles(
  pair: PairRef,
  timeframe: Timeframe,
  lastCandle: Candle | undefined,
  options: RefreshOptions,
): AppThunk<Promise<Candle[]>> {
  return async (dispatch, getState) => {
    const exchangeTime = Date.now() + (getState().exchangeStatus[pair.exchange].clockOffsetMs ?? 0);
    const limit = lastCandle ? countCandlesSince(lastCandle, timeframe, exchangeTime) : Infinity;
    if (lastCandle && limit < getPageSize(timeframe)) {
      const candles = await dispatch(fetchCandles(pair, timeframe, { limit }, options));
      // A gap remains when the device's clock is behind, which makes `limit` too small.
      if (!hasGapAfter(lastCandle, candles)) {
        return candles;
      }
    }
    return dispatch(fetchCandles(pair, timeframe, { limit: getPageSize(timeframe) }, options));
  };
}

function restoreCachedSeries(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().candles.seriesByKey[key]) {
      return;
    }
    const series = await dispatch(readCachedSeries(key));
    if (series) {
      dispatch(storeCandleSeries({ key, series }));
    }
  };
}

/** True for the first update of each clock minute. */
function isCacheWriteDue(previous: CandleSeries | undefined, series: CandleSeries): boolean {
  return (
    !previous ||
    Math.floor(previous.updatedAt / MINUTE_MS) !== Math.floor(series.updatedAt / MINUTE_MS)
  );
}

/** Loads a series, or brings it up to date. A failure is recorded in `state.candles`. */
export function refreshCandles(
  pair: PairRef,
  timeframe: Timeframe,
  options: RefreshOptions = {},
): AppThunk<Promise<void>> {
  const key = getSeriesKey(pair, timeframe);
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runShared(`chartCandles:${key}`, async () => {
      await dispatch(restoreCachedSeries(key));
      const lastCandle = getState().candles.seriesByKey[key]?.candles.at(-1);
      if (options.isManual && !lastCandle) {
        dispatch(clearCandleError(key));
      }
      try {
        const candles = await dispatch(fetchNewestCandles(pair, timeframe, lastCandle, options));
        // Older candles may have been prepended during the request.
        const previousSeries = getState().candles.seriesByKey[key];
        const series = mergeNewestCandles(previousSeries, candles, Date.now());
        dispatch(storeCandleSeries({ key, series }));
        dispatch(clearCandleError(key));
        if (isCacheWriteDue(previousSeries, series)) {
          await dispatch(writeCachedSeries(key, series));
        }
      } catch (error) {
        dispatch(recordCandleError({ key, kind: getErrorKind(error) }));
      }
    });
}

/** Prepends one page to a loaded series. The outcome is recorded in its `historyStatus`. */
export function loadOlderCandles(pair: PairRef, timeframe: Timeframe): AppThunk<Promise<void>> {
  const key = getSeriesKey(pair, timeframe);
  return async (dispatch, getState) => {
    const series = getState().candles.seriesByKey[key];
    const endTime = series?.candles[0]?.openTime;
    if (
      !series ||
      endTime === undefined ||
      ['loading', 'complete'].includes(series.historyStatus)
    ) {
      return;
    }
    dispatch(storeCandleSeries({ key, series: { ...series, historyStatus: 'loading' } }));
    const page = await dispatch(
      fetchCandles(pair, timeframe, { limit: getPageSize(timeframe), endTime }, { isManual: true }),
    ).catch(() => null);

    // The series may have been replaced or evicted during the request.
    const currentSeries = getState().candles.seriesByKey[key];
    if (currentSeries?.candles[0]?.openTime === endTime) {
      const nextSeries: CandleSeries = page
        ? prependOlderCandles(currentSeries, page)
        : { ...currentSeries, historyStatus: 'failed' };
      dispatch(storeCandleSeries({ key, series: nextSeries }));
    }
  };
}
