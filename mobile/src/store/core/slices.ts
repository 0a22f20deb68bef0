import { conversionSlice } from './conversionSlice';
import { exchangeStatusSlice } from './exchangeStatusSlice';
import { pricesSlice } from './pricesSlice';
import { recentPairsSlice } from './recentPairsSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { storageReportSlice } from './storageReportSlice';
import { symbolsSlice } from './symbolsSlice';
import { watchlistSlice } from './watchlistSlice';

export const coreSlices = [
  conversionSlice,
  exchangeStatusSlice,
  pricesSlice,
  recentPairsSlice,
  sessionSlice,
  settingsSlice,
  storageReportSlice,
  symbolsSlice,
  watchlistSlice,
] as const;
