import { extractPairRef, getPairId, pairRefSchema, type PairRef } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeWatchlists } from '../../domain/backup/mergeBackup';
import { applyBackup } from '../backup/applyBackupAction';
import { persistSlice } from '../persistence/persistSlice';
import { applyFirstRunDefaults } from './firstRunAction';

export const MAX_WATCHLIST_PAIR_COUNT = 200;

const initialState: PairRef[] = [];

const slice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    /** Appends `pair` unless `index` is given. */
    addWatchlistPair(pairs, { payload }: PayloadAction<{ pair: PairRef; index?: number }>) {
      const isListed = pairs.some(pair => getPairId(pair) === getPairId(payload.pair));
      if (!isListed && pairs.length < MAX_WATCHLIST_PAIR_COUNT) {
        pairs.splice(payload.index ?? pairs.length, 0, extractPairRef(payload.pair));
      }
    },
    replaceWatchlist: (_pairs, { payload }: PayloadAction<PairRef[]>) => payload,
    removeWatchlistPair(pairs, { payload: pairId }: PayloadAction<string>) {
      return pairs.filter(pair => getPairId(pair) !== pairId);
    },
    moveWatchlistPair(pairs, { payload }: PayloadAction<{ pairId: string; toIndex: number }>) {
      const fromIndex = pairs.findIndex(pair => getPairId(pair) === payload.pairId);
      if (fromIndex !== -1) {
        pairs.splice(payload.toIndex, 0, ...pairs.splice(fromIndex, 1));
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyFirstRunDefaults, (pairs, { payload }) =>
        pairs.length === 0 ? payload.pairs : pairs,
      )
      .addCase(
        applyBackup,
        (pairs, { payload }) =>
          mergeWatchlists(pairs, payload.watchlist, MAX_WATCHLIST_PAIR_COUNT).items,
      ),
});

export const watchlistSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: z.array(pairRefSchema),
});
export const { addWatchlistPair, removeWatchlistPair, moveWatchlistPair, replaceWatchlist } =
  slice.actions;
