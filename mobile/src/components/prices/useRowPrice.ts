import type { Pair, PairRef } from '@goldwick/market-data';
import { shallowEqual, useStore } from 'react-redux';
import { isPriceStale } from '../../domain/prices/staleness';
import { selectPriceState } from '../../store/core/selectors';
import type { RootState } from '../../store/types';
import { useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

export type RowPrice = {
  lastPrice: number | undefined;
  priceDecimals: number;
  change24hPct: number | null;
  changeBasis: Pair['changeBasis'] | undefined;
  isStale: boolean;
  isUnavailable?: boolean;
  hasFetchFailed?: boolean;
};

function selectRowPrice(state: RootState, pair: PairRef, now: number): RowPrice {
  const priceState = selectPriceState(state, pair);
  const { ticker, ...flags } = priceState;
  return {
    ...flags,
    lastPrice: ticker?.lastPrice,
    priceDecimals: pair.priceDecimals,
    change24hPct: ticker?.change24hPct ?? null,
    changeBasis: ticker?.changeBasis,
    isStale: isPriceStale(priceState, now),
  };
}

/** Selects only what a row displays, so that a poll renders only the rows whose figures changed. */
export function useRowPrice(pair: PairRef): RowPrice {
  const store = useStore<RootState>();
  const rowPrice = useAppSelector(state => selectRowPrice(state, pair, Date.now()), shallowEqual);
  const isStale = useClockValue(now => selectRowPrice(store.getState(), pair, now).isStale);
  return { ...rowPrice, isStale };
}
