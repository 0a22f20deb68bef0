import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeHoldingLists } from '../../domain/backup/mergeBackup';
import { holdingSchema, MAX_HOLDING_COUNT, type Holding } from '../../domain/portfolio/holding';
import { applyBackup } from '../backup/applyBackupAction';
import { persistSlice } from '../persistence/persistSlice';

const initialState: Holding[] = [];

const slice = createSlice({
  name: 'holdings',
  initialState,
  reducers: {
    upsertHolding(holdings, { payload }: PayloadAction<Holding>) {
      const index = (original(holdings) ?? holdings).findIndex(({ id }) => id === payload.id);
      if (index !== -1) {
        holdings[index] = payload;
      } else if (holdings.length < MAX_HOLDING_COUNT) {
        holdings.push(payload);
      }
    },
    deleteHolding(holdings, { payload: holdingId }: PayloadAction<string>) {
      return holdings.filter(({ id }) => id !== holdingId);
    },
  },
  extraReducers: builder =>
    builder.addCase(
      applyBackup,
      (holdings, { payload }) =>
        mergeHoldingLists(original(holdings) ?? holdings, payload.holdings).items,
    ),
});

export const holdingsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: z.array(holdingSchema),
});
export const { upsertHolding, deleteHolding } = slice.actions;
