import { HOUR_MS, type ExchangeId, type MarketSourceErrorKind } from '@goldwick/market-data';
import { useCallback, useEffect, useState } from 'react';
import type { SymbolList } from '../../store/core/symbolsSlice';
import { getErrorKind } from '../../tasks/refresh/callExchange';
import { loadSymbols } from '../../tasks/refresh/symbolLists';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';

/** Shorter than the default, so that the picker follows listings and delistings. */
const PICKER_LIST_MAX_AGE_MS = HOUR_MS;

type SymbolListState = {
  /** An expired list stays available when its refresh fails. */
  list: SymbolList | undefined;
  errorKind: MarketSourceErrorKind | null;
  reloadList: () => Promise<void>;
};

/** The calling component is keyed by `exchange`, so that an error never outlives its exchange. */
export function useSymbolList(exchange: ExchangeId): SymbolListState {
  const dispatch = useAppDispatch();
  const list = useAppSelector(state => state.symbols[exchange]);
  const [errorKind, setErrorKind] = useState<MarketSourceErrorKind | null>(null);

  const loadList = useCallback(
    async (maxAgeMs: number) => {
      setErrorKind(null);
      await dispatch(loadSymbols(exchange, { maxAgeMs, isManual: true })).catch(error =>
        setErrorKind(getErrorKind(error)),
      );
    },
    [dispatch, exchange],
  );

  useEffect(() => {
    void loadList(PICKER_LIST_MAX_AGE_MS);
  }, [loadList]);

  return { list, errorKind, reloadList: () => loadList(0) };
}
