import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const MAX_SPARKLINE_COUNT = 200;

const sparklineSchema = z.object({ closes: z.array(z.number()), fetchedAt: z.number() });
type Sparkline = z.infer<typeof sparklineSchema>;

const initialState: Record<string, Sparkline> = {};

/** Keyed by pair id, in order of storing, so that the first key is the oldest. */
const slice = createSlice({
  name: 'sparklines',
  initialState,
  reducers: {
    storeSparkline(
      sparklines,
      { payload: { pairId, ...sparkline } }: PayloadAction<Sparkline & { pairId: string }>,
    ) {
      delete sparklines[pairId];
      sparklines[pairId] = sparkline;
      Object.keys(sparklines)
        .slice(0, -MAX_SPARKLINE_COUNT)
        .forEach(oldPairId => delete sparklines[oldPairId]);
    },
  },
});

export const sparklinesSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.record(z.string(), sparklineSchema),
});
export const { storeSparkline } = slice.actions;
