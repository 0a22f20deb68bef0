import { exchangeIdSchema, type ExchangeId } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const holdingRefreshSchema = z.object({
  /** The exchanges with so many held pairs that a refresh downloads their full ticker list. */
  fullListExchanges: z.array(exchangeIdSchema),
  /** The start of the last background cycle that fetched each of those lists. */
  fullListRefreshTimes: z.partialRecord(exchangeIdSchema, z.number()),
});

const initialState: z.infer<typeof holdingRefreshSchema> = {
  fullListExchanges: [],
  fullListRefreshTimes: {},
};

const slice = createSlice({
  name: 'holdingRefresh',
  initialState,
  reducers: {
    setFullListExchanges(state, { payload }: PayloadAction<ExchangeId[]>) {
      // An equal value keeps its identity, so that a cold start causes no write.
      if (payload.join() !== state.fullListExchanges.join()) {
        state.fullListExchanges = payload;
      }
    },
    recordFullListRefresh(
      state,
      { payload }: PayloadAction<{ exchange: ExchangeId; startedAt: number }>,
    ) {
      state.fullListRefreshTimes[payload.exchange] = payload.startedAt;
    },
  },
});

export const holdingRefreshSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: holdingRefreshSchema,
});
export const { setFullListExchanges, recordFullListRefresh } = slice.actions;
