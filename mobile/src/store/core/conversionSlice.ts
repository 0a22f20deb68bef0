import {
  fxResponseSchema,
  pairRefSchema,
  type FxResponse,
  type PairRef,
} from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

/** Above the holding limit, so that one refresh cycle never evicts a pair that it needs. */
const MAX_REFERENCE_PAIR_COUNT = 600;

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
    /** Evicts the oldest pair at the limit. A coin without a pair is looked up on its next use. */
    storeReferencePair(state, { payload }: PayloadAction<PairRef>) {
      const otherPairs = Object.values(state.referencePairs).filter(
        pair => pair.base !== payload.base,
      );
      const pairs = [...otherPairs, payload].slice(-MAX_REFERENCE_PAIR_COUNT);
      state.referencePairs = Object.fromEntries(pairs.map(pair => [pair.base, pair]));
    },
    removeReferencePair(state, { payload: coin }: PayloadAction<string>) {
      delete state.referencePairs[coin];
    },
  },
});

export const conversionSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: conversionSchema,
});
export const { storeFxResult, storeReferencePair, removeReferencePair } = slice.actions;
