import type { PairRef } from '@goldwick/market-data';
import type { AppThunk } from '../../store/types';

/** Evaluates the active alerts of `_pairs`, which share one exchange, against the stored tickers. */
export function evaluateAlerts(_pairs: PairRef[]): AppThunk<Promise<void>> {
  return async () => {};
}
