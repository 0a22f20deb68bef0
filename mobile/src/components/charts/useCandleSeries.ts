import {
  getPairId,
  MINUTE_MS,
  type MarketSourceErrorKind,
  type PairRef,
  type Timeframe,
} from '@goldwick/market-data';
import { useMemo } from 'react';
import { applyLivePrice, getSeriesKey, type CandleSeries } from '../../domain/chart/candleSeries';
import { refreshCandles } from '../../tasks/charts/loadCandles';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';
import { usePolling } from '../hooks/usePolling';

/** Longer than every polling interval. */
const STALE_AGE_MS = 2 * MINUTE_MS;

export type CandleSeriesState = {
  /** Undefined until a cached or fetched series is available. It can have no candles. */
  series: CandleSeries | undefined;
  errorKind: MarketSourceErrorKind | undefined;
  refreshSeries: () => Promise<void>;
};

/** Loads a series, polls its newest candles while the screen is visible, and applies the live price. */
export function useCandleSeries(
  pair: PairRef,
  timeframe: Timeframe,
  intervalMs: number,
): CandleSeriesState {
  const dispatch = useAppDispatch();
  const key = getSeriesKey(pair, timeframe);
  const storedSeries = useAppSelector(state => state.candles.seriesByKey[key]);
  const errorKind = useAppSelector(state => state.candles.errorKindsByKey[key]);
  const ticker = useAppSelector(state => state.prices.tickersById[getPairId(pair)]);
  usePolling(refreshCandles(pair, timeframe), intervalMs, key);

  const isOutdated = useClockValue(now => now - (storedSeries?.updatedAt ?? now) > STALE_AGE_MS);
  const isStale = isOutdated || errorKind !== undefined;
  const series = useMemo(() => {
    const markedSeries = storedSeries && { ...storedSeries, isStale };
    return markedSeries && ticker ? applyLivePrice(markedSeries, timeframe, ticker) : markedSeries;
  }, [isStale, storedSeries, ticker, timeframe]);
  return {
    series,
    errorKind,
    refreshSeries: () => dispatch(refreshCandles(pair, timeframe, { isManual: true })),
  };
}
