import { buildExchangeRecord, exchangeIdSchema, type ExchangeId } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { exchangeStatusSchema, type ExchangeStatus } from '../../domain/prices/exchangeStatus';
import { persistSlice } from '../persistence/persistSlice';
import { recordTickerFailure, storeTickers } from './tickerActions';

type RateLimit = { exchange: ExchangeId; limitedAt: number; retryAt: number };

const slice = createSlice({
  name: 'exchangeStatus',
  initialState: buildExchangeRecord<ExchangeStatus>(() => ({
    lastSuccessAt: null,
    failure: null,
    rateLimit: null,
    clockOffsetMs: null,
  })),
  reducers: {
    recordRateLimit(statuses, { payload: { exchange, ...rateLimit } }: PayloadAction<RateLimit>) {
      statuses[exchange].rateLimit = rateLimit;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storeTickers, (statuses, { payload: { exchange, pairs, receivedAt } }) => {
        const status = statuses[exchange];
        const [ticker] = pairs;
        status.lastSuccessAt = receivedAt;
        status.failure = null;
        if (ticker) {
          status.clockOffsetMs = ticker.exchangeTime - ticker.updatedAt;
        }
      })
      .addCase(recordTickerFailure, (statuses, { payload }) => {
        const { exchange, kind, requestedAt, failedAt } = payload;
        const status = statuses[exchange];
        const previousCount = status.failure?.count ?? 0;
        // Requests that were in flight together are one attempt.
        const isSameAttempt = status.failure !== null && requestedAt < status.failure.failedAt;
        const count = isSameAttempt ? previousCount : previousCount + 1;
        status.failure = { kind, failedAt, count };
      }),
});

export const exchangeStatusSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.record(exchangeIdSchema, exchangeStatusSchema),
});
export const { recordRateLimit } = slice.actions;
