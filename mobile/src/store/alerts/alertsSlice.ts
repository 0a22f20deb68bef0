import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { priceAlertSchema, type PriceAlert } from '../../domain/alerts/priceAlert';
import { persistSlice } from '../persistence/persistSlice';

const initialState: PriceAlert[] = [];

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    upsertAlert(alerts, { payload }: PayloadAction<PriceAlert>) {
      const index = alerts.findIndex(alert => alert.id === payload.id);
      alerts[index === -1 ? alerts.length : index] = payload;
    },
  },
});

export const alertsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: z.array(priceAlertSchema),
});
export const { upsertAlert } = slice.actions;
