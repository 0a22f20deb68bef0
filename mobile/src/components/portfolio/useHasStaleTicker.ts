import type { Pair } from '@goldwick/market-data';
import { isExpired } from '../../domain/prices/staleness';
import { selectPriceState } from '../../store/core/selectors';
import { useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

export function useHasStaleTicker(tickers: readonly Pair[]): boolean {
  const hasFetchFailed = useAppSelector(state =>
    tickers.some(ticker => selectPriceState(state, ticker).hasFetchFailed),
  );
  const hasExpired = useClockValue(now => tickers.some(ticker => isExpired(ticker.updatedAt, now)));
  return hasFetchFailed || hasExpired;
}
