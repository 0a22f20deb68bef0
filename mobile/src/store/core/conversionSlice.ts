import {
  fxResponseSchema,
  pairRefSchema,
  type FxResponse,
  type PairRef,
} from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const conversionSchema = z.object({
  fx: fxResponseSchema.nullable(),
  lastFxRequestAt: z.number().nullable(),
  hasFxRequestFailed: z.boolean(),
  /** The dollar-quoted pair that prices each coin, keyed by its base asset. */
  referencePairs: z.record(z.string(), pairRefSchema),
});

const initialState: z.infer<typeof conversionSchema> = {
  fx: null,
  lastFxRequestAt: null,
  hasFxRequestFailed: false,
  referencePairs: {},
};

const slice = createSlice({
  name: 'conversion',
  initialState,
  reducers: {
    /** A null `fx` records a failure and keeps the cached rates. */
    storeFxResult(
      state,
      { payload }: PayloadAction<{ fx: FxResponse | null; requestedAt: number }>,
    ) {
      state.fx = payload.fx ?? state.fx;
      state.hasFxRequestFailed = payload.fx === null;
      state.lastFxRequestAt = payload.requestedAt;
    },
    storeReferencePair(state, { payload }: PayloadAction<PairRef>) {
      state.referencePairs[payload.base] = payload;
    },
  },
});

export const conversionSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: conversionSchema,
});
export const { storeFxResult, storeReferencePair } = slice.actions;
