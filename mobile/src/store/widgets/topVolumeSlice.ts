import {
  buildExchangeRecord,
  exchangeIdSchema,
  MARKET_SOURCE_ERROR_KINDS,
  pairRefSchema,
  type ExchangeId,
} from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const rankingSchema = z.object({
  /** The last successful ranking, highest volume first. */
  pairs: z.array(pairRefSchema),
  requestedAt: z.number().nullable(),
  /** Null unless the request at `requestedAt` failed. */
  errorKind: z.enum(MARKET_SOURCE_ERROR_KINDS).nullable(),
});
type Ranking = z.infer<typeof rankingSchema>;

const slice = createSlice({
  name: 'topVolume',
  initialState: buildExchangeRecord<Ranking>(() => ({
    pairs: [],
    requestedAt: null,
    errorKind: null,
  })),
  reducers: {
    storeTopVolumeRanking(
      rankings,
      { payload: { exchange, ...ranking } }: PayloadAction<Ranking & { exchange: ExchangeId }>,
    ) {
      rankings[exchange] = ranking;
    },
  },
});

export const topVolumeSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.record(exchangeIdSchema, rankingSchema),
});
export const { storeTopVolumeRanking } = slice.actions;
