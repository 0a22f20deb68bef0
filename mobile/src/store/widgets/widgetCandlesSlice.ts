import { candleSchema, timeframeSchema } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

/** All eight timeframes of four pairs, and about 150 KB as JSON. */
const MAX_SERIES_COUNT = 32;

const candleSeriesSchema = z.object({
  pairId: z.string(),
  timeframe: timeframeSchema,
  candles: z.array(candleSchema),
  fetchedAt: z.number(),
});
export type WidgetCandleSeries = z.infer<typeof candleSeriesSchema>;

/** Most recently fetched first. */
const initialState: WidgetCandleSeries[] = [];

const slice = createSlice({
  name: 'widgetCandles',
  initialState,
  reducers: {
    storeWidgetCandles(allSeries, { payload }: PayloadAction<WidgetCandleSeries>) {
      const otherSeries = allSeries.filter(
        ({ pairId, timeframe }) => pairId !== payload.pairId || timeframe !== payload.timeframe,
      );
      return [payload, ...otherSeries].slice(0, MAX_SERIES_COUNT);
    },
  },
});

export const widgetCandlesSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.array(candleSeriesSchema),
});
export const { storeWidgetCandles } = slice.actions;
