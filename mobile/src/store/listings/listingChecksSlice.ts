import {
  buildExchangeRecord,
  exchangeIdSchema,
  MARKET_SOURCE_ERROR_KINDS,
  type ExchangeId,
  type MarketSourceErrorKind,
} from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  buildFailureStatus,
  buildSuccessStatus,
  INITIAL_REQUEST_STATUS,
  requestStatusSchema,
} from '../../domain/listings/requestStatus';
import { persistSlice } from '../persistence/persistSlice';
import { changeWatch } from './listingsSlice';

const schema = z.object({
  feed: requestStatusSchema,
  symbols: z.record(
    exchangeIdSchema,
    requestStatusSchema.extend({ errorKind: z.enum(MARKET_SOURCE_ERROR_KINDS).nullable() }),
  ),
});

type FeedCheck = { attemptedAt: number; hasFailed: boolean };
type SymbolCheck = {
  exchange: ExchangeId;
  attemptedAt: number;
  errorKind: MarketSourceErrorKind | null;
};

const INITIAL_SYMBOL_STATUS = { ...INITIAL_REQUEST_STATUS, errorKind: null };

const initialState: z.infer<typeof schema> = {
  feed: INITIAL_REQUEST_STATUS,
  symbols: buildExchangeRecord(() => INITIAL_SYMBOL_STATUS),
};

const slice = createSlice({
  name: 'listingChecks',
  initialState,
  reducers: {
    recordFeedCheck(checks, { payload: { attemptedAt, hasFailed } }: PayloadAction<FeedCheck>) {
      checks.feed = hasFailed
        ? buildFailureStatus(checks.feed, attemptedAt)
        : buildSuccessStatus(attemptedAt);
    },
    recordSymbolCheck(checks, { payload }: PayloadAction<SymbolCheck>) {
      const { exchange, attemptedAt, errorKind } = payload;
      const status = errorKind
        ? buildFailureStatus(checks.symbols[exchange], attemptedAt)
        : buildSuccessStatus(attemptedAt);
      checks.symbols[exchange] = { ...status, errorKind };
    },
  },
  extraReducers: builder =>
    builder.addCase(changeWatch, (checks, { payload }) => {
      checks.symbols[payload.exchange] = INITIAL_SYMBOL_STATUS;
    }),
});

export const listingChecksSlice = persistSlice(slice, { kind: 'cache', version: 1, schema });
export const { recordFeedCheck, recordSymbolCheck } = slice.actions;
