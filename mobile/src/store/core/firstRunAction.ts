import type { ExchangeId, PairRef } from '@goldwick/market-data';
import { createAction } from '@reduxjs/toolkit';

/** One action for the settings and the watchlist, so that both are written atomically. */
export const applyFirstRunDefaults = createAction<{ exchange: ExchangeId; pairs: PairRef[] }>(
  'firstRun/applyDefaults',
);
