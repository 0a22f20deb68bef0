import { getPairId } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  alertProgressSchema,
  mergeProgress,
  type TrackedAlert,
} from '../../domain/alerts/alertProgress';
import { getArmingKey, type PriceAlert } from '../../domain/alerts/priceAlert';
import { persistSlice } from '../persistence/persistSlice';

const pairProgressSchema = z.object({
  /** Local clock. */
  lastCandleSearchAt: z.number().nullable(),
  byArmingKey: z.record(z.string(), alertProgressSchema),
});
type PairProgress = z.infer<typeof pairProgressSchema>;
type ProgressByPairId = Record<string, PairProgress>;

const initialState: ProgressByPairId = {};

function ensurePairProgress(state: ProgressByPairId, pairId: string): PairProgress {
  return (state[pairId] ??= { lastCandleSearchAt: null, byArmingKey: {} });
}

function deleteOtherKeys(record: Record<string, unknown>, retainedKeys: Set<string>): void {
  Object.keys(record)
    .filter(key => !retainedKeys.has(key))
    .forEach(key => delete record[key]);
}

const slice = createSlice({
  name: 'alertProgress',
  initialState,
  reducers: {
    /** Never moves progress back, because overlapping evaluations finish in any order. */
    advanceProgress(state, { payload }: PayloadAction<TrackedAlert[]>) {
      for (const { alert, progress } of payload) {
        const { byArmingKey } = ensurePairProgress(state, getPairId(alert.pair));
        const armingKey = getArmingKey(alert);
        byArmingKey[armingKey] = mergeProgress(byArmingKey[armingKey] ?? progress, progress);
      }
    },
    recordCandleSearch(state, { payload }: PayloadAction<{ pairId: string; startedAt: number }>) {
      ensurePairProgress(state, payload.pairId).lastCandleSearchAt = payload.startedAt;
    },
    pruneProgress(state, { payload: activeAlerts }: PayloadAction<PriceAlert[]>) {
      const armingKeys = new Set(activeAlerts.map(getArmingKey));
      deleteOtherKeys(state, new Set(activeAlerts.map(alert => getPairId(alert.pair))));
      Object.values(state).forEach(({ byArmingKey }) => deleteOtherKeys(byArmingKey, armingKeys));
    },
  },
});

/** A cache: without an entry, an alert is evaluated again from `armedAt`. */
export const alertProgressSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.record(z.string(), pairProgressSchema),
});
export const { advanceProgress, recordCandleSearch, pruneProgress } = slice.actions;
