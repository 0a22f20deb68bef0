import { symbolInfoSchema, type ExchangeId } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const symbolListSchema = z.object({
  symbols: z.array(symbolInfoSchema),
  fetchedAt: z.number(),
});
export type SymbolList = z.infer<typeof symbolListSchema>;

const initialState: Partial<Record<ExchangeId, SymbolList>> = {};

/** Each list has its own storage key and is read on demand, which keeps hydration short. */
export const symbolsSlice = createSlice({
  name: 'symbols',
  initialState,
  reducers: {
    storeSymbolList(lists, { payload }: PayloadAction<{ exchange: ExchangeId; list: SymbolList }>) {
      lists[payload.exchange] = payload.list;
    },
  },
});

export const { storeSymbolList } = symbolsSlice.actions;
