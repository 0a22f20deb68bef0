import {
  buildExchangeRecord,
  exchangeIdSchema,
  MARKET_SOURCE_ERROR_KINDS,
  sentimentResponseSchema,
  type ExchangeId,
  type SentimentResponse,
} from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { marketSummarySchema } from '../../domain/market/marketSummary';
import { persistSlice } from '../persistence/persistSlice';

const summaryStateSchema = z.object({
  summary: marketSummarySchema.nullable(),
  requestedAt: z.number().nullable(),
  errorKind: z.enum(MARKET_SOURCE_ERROR_KINDS).nullable(),
});
type SummaryState = z.infer<typeof summaryStateSchema>;

const dashboardSchema = z.object({
  /** Null follows the default exchange. */
  selectedExchange: exchangeIdSchema.nullable(),
  summaries: z.record(exchangeIdSchema, summaryStateSchema),
  sentiment: sentimentResponseSchema.nullable(),
  hasSentimentFailed: z.boolean(),
});

const initialState: z.infer<typeof dashboardSchema> = {
  selectedExchange: null,
  summaries: buildExchangeRecord(() => ({ summary: null, requestedAt: null, errorKind: null })),
  sentiment: null,
  hasSentimentFailed: false,
};

const slice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {
    setDashboardExchange(dashboard, { payload }: PayloadAction<ExchangeId>) {
      dashboard.selectedExchange = payload;
    },
    updateSummaryState(
      dashboard,
      {
        payload: { exchange, ...changes },
      }: PayloadAction<Partial<SummaryState> & { exchange: ExchangeId }>,
    ) {
      Object.assign(dashboard.summaries[exchange], changes);
    },
    /** Null records a failure and keeps the cached value. */
    storeSentimentResult(dashboard, { payload }: PayloadAction<SentimentResponse | null>) {
      dashboard.sentiment = payload ?? dashboard.sentiment;
      dashboard.hasSentimentFailed = payload === null;
    },
  },
});

export const dashboardSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: dashboardSchema,
});
export const { setDashboardExchange, updateSummaryState, storeSentimentResult } = slice.actions;
