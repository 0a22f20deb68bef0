import {
  getPairId,
  type MarketSourceErrorKind,
  type PairRef,
  type Timeframe,
} from '@goldwick/market-data';
import { useMemo } from 'react';
import { applyLivePrice, getSeriesKey, type CandleSeries } from '../../domain/chart/candleSeries';
import { refreshCandles } from '../../tasks/charts/loadCandles';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { usePolling } from '../hooks/usePolling';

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

  const series = useMemo(
    () => (storedSeries && ticker ? applyLivePrice(storedSeries, timeframe, ticker) : storedSeries),
    [storedSeries, ticker, timeframe],
  );
  return {
    series,
    errorKind,
    refreshSeries: () => dispatch(refreshCandles(pair, timeframe, { isManual: true })),
  };
}
