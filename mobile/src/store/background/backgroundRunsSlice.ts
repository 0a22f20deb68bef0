import { exchangeIdSchema } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const backgroundRunsSchema = z.object({
  /** When the wait for the next cycle began. Null while nothing needs background cycles. */
  gapStartTime: z.number().nullable(),
  /** The end of the last cycle that received prices. */
  lastCheckAt: z.number().nullable(),
  /** The exchanges that the last cycle needed and could not read. */
  failedExchanges: z.array(exchangeIdSchema),
  /** The latest gap in which Android ran no cycle, until the user dismisses it. */
  missedInterval: z.object({ startTime: z.number(), endTime: z.number() }).nullable(),
});
type BackgroundRuns = z.infer<typeof backgroundRunsSchema>;

const initialState: BackgroundRuns = {
  gapStartTime: null,
  lastCheckAt: null,
  failedExchanges: [],
  missedInterval: null,
};

const slice = createSlice({
  name: 'backgroundRuns',
  initialState,
  reducers: {
    updateBackgroundRuns(runs, { payload }: PayloadAction<Partial<BackgroundRuns>>) {
      Object.assign(runs, payload);
    },
  },
});

export const backgroundRunsSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: backgroundRunsSchema,
});
export const { updateBackgroundRuns } = slice.actions;
