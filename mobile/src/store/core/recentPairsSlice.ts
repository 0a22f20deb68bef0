import { extractPairRef, getPairId, pairRefSchema, type PairRef } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const MAX_RECENT_PAIR_COUNT = 18;

const initialState: PairRef[] = [];

const slice = createSlice({
  name: 'recentPairs',
  initialState,
  reducers: {
    addRecentPair(pairs, { payload }: PayloadAction<PairRef>) {
      const otherPairs = pairs.filter(pair => getPairId(pair) !== getPairId(payload));
      return [extractPairRef(payload), ...otherPairs].slice(0, MAX_RECENT_PAIR_COUNT);
    },
  },
});

export const recentPairsSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.array(pairRefSchema),
});
export const { addRecentPair } = slice.actions;
