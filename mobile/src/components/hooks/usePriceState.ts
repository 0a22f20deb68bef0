import type { PairRef } from '@goldwick/market-data';
import { shallowEqual } from 'react-redux';
import { isPriceStale, type PriceState } from '../../domain/prices/staleness';
import { selectPriceState } from '../../store/core/selectors';
import { useAppSelector } from './storeHooks';
import { useClockValue } from './useNow';

/** Reads the cached price of `pair`; `usePricePolling` keeps it current. */
export function usePriceState(pair: PairRef): PriceState & { isStale: boolean } {
  const priceState = useAppSelector(state => selectPriceState(state, pair), shallowEqual);
  const isStale = useClockValue(now => isPriceStale(priceState, now));
  return { ...priceState, isStale };
}
