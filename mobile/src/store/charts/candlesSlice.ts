import type { MarketSourceErrorKind } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CandleSeries } from '../../domain/chart/candleSeries';

const MAX_SERIES_COUNT = 10;

type CandlesState = {
  /** By `getSeriesKey`, in insertion order from the least to the most recently stored. */
  seriesByKey: Record<string, CandleSeries>;
  /** Has an entry while the last request for a series' newest candles has failed. */
  errorKindsByKey: Record<string, MarketSourceErrorKind>;
};

const initialState: CandlesState = { seriesByKey: {}, errorKindsByKey: {} };

/** Not hydrated: tasks/charts/candleCache.ts reads a stored series when a chart asks for it. */
export const candlesSlice = createSlice({
  name: 'candles',
  initialState,
  reducers: {
    storeCandleSeries(
      { seriesByKey },
      { payload: { key, series } }: PayloadAction<{ key: string; series: CandleSeries }>,
    ) {
      delete seriesByKey[key];
      // Immer skips a frozen value, and would otherwise visit every candle.
      seriesByKey[key] = Object.freeze(series);
      for (const evictedKey of Object.keys(seriesByKey).slice(0, -MAX_SERIES_COUNT)) {
        delete seriesByKey[evictedKey];
      }
    },
    recordCandleError(
      { errorKindsByKey },
      { payload: { key, kind } }: PayloadAction<{ key: string; kind: MarketSourceErrorKind }>,
    ) {
      errorKindsByKey[key] = kind;
    },
    clearCandleError({ errorKindsByKey }, { payload: key }: PayloadAction<string>) {
      delete errorKindsByKey[key];
    },
  },
});

export const { storeCandleSeries, recordCandleError, clearCandleError } = candlesSlice.actions;
