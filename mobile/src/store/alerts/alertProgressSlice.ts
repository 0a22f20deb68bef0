import { getPairId } from '@goldwick/market-data';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  alertProgressSchema,
  mergeProgress,
  type AlertProgress,
} from '../../domain/alerts/alertProgress';
import { getArmingKey, type PriceAlert } from '../../domain/alerts/priceAlert';
import { persistSlice } from '../persistence/persistSlice';

export type ProgressByArmingKey = Record<string, AlertProgress>;

const stateSchema = z.object({
  byArmingKey: z.record(z.string(), alertProgressSchema),
  /** Local clock, by pair id. */
  candleSearchTimes: z.record(z.string(), z.number()),
});

const initialState: z.infer<typeof stateSchema> = { byArmingKey: {}, candleSearchTimes: {} };

function deleteOtherKeys(record: Record<string, unknown>, retainedKeys: string[]): void {
  const retainedKeySet = new Set(retainedKeys);
  Object.keys(record)
    .filter(key => !retainedKeySet.has(key))
    .forEach(key => delete record[key]);
}

const slice = createSlice({
  name: 'alertProgress',
  initialState,
  reducers: {
    /** Never moves progress back, because overlapping evaluations finish in any order. */
    advanceProgress(draft, { payload }: PayloadAction<ProgressByArmingKey>) {
      // Reading through the draft would create a proxy for each alert on every poll.
      const { byArmingKey } = original(draft) ?? draft;
      for (const [armingKey, progress] of Object.entries(payload)) {
        const stored = byArmingKey[armingKey];
        const merged = mergeProgress(stored ?? progress, progress);
        if (
          merged.lastEvaluatedAt !== stored?.lastEvaluatedAt ||
          merged.minCandleOpenTime !== stored.minCandleOpenTime
        ) {
          draft.byArmingKey[armingKey] = merged;
        }
      }
    },
    recordCandleSearch(state, { payload }: PayloadAction<{ pairId: string; startedAt: number }>) {
      state.candleSearchTimes[payload.pairId] = payload.startedAt;
    },
    pruneProgress(state, { payload: activeAlerts }: PayloadAction<PriceAlert[]>) {
      deleteOtherKeys(state.byArmingKey, activeAlerts.map(getArmingKey));
      deleteOtherKeys(
        state.candleSearchTimes,
        activeAlerts.map(alert => getPairId(alert.pair)),
      );
    },
  },
});

/** A cache: without an entry, an alert is evaluated again from `armedAt`. */
export const alertProgressSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: stateSchema,
});
export const { advanceProgress, recordCandleSearch, pruneProgress } = slice.actions;
