import { SECOND_MS, type ExchangeId, type MarketSourceErrorKind } from '@goldwick/market-data';
import { useState } from 'react';
import type { ExchangeSymbols } from '../../../domain/widgets/resolveWidgetPairs';
import { selectDefaultExchange } from '../../../store/core/selectors';
import type { AppThunk } from '../../../store/types';
import { ensureFirstRunDefaults } from '../../../tasks/core/firstRun';
import { runIsolated } from '../../../tasks/core/runIsolated';
import { getErrorKind } from '../../../tasks/refresh/callExchange';
import type { RefreshOptions } from '../../../tasks/refresh/PriceRequest';
import { loadSymbols } from '../../../tasks/refresh/symbolLists';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePolling } from '../../hooks/usePolling';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export type SymbolState = ExchangeSymbols & {
  errorKind: MarketSourceErrorKind | null;
  reloadSymbols: () => Promise<void>;
};

type ErrorKinds = Partial<Record<ExchangeId, MarketSourceErrorKind | null>>;

/** Loads the symbols of `chosenExchange`, or of the default exchange when it is null. */
export function useExchangeSymbols(chosenExchange: ExchangeId | null): SymbolState {
  const appDispatch = useAppDispatch();
  const exchange = useAppSelector(state => chosenExchange ?? selectDefaultExchange(state));
  const list = useAppSelector(state => state.symbols[exchange]);
  const [errorKinds, setErrorKinds] = useState<ErrorKinds>({});

  function loadList(options: RefreshOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      if (chosenExchange === null) {
        await dispatch(runIsolated([ensureFirstRunDefaults()]));
      }
      const requestedExchange = chosenExchange ?? selectDefaultExchange(getState());
      const request = dispatch(loadSymbols(requestedExchange, options));
      const errorKind = await request.then(() => null, getErrorKind);
      setErrorKinds(kinds => ({ ...kinds, [requestedExchange]: errorKind }));
    };
  }

  // A loaded list is reused for a day, so only a failed request is repeated.
  usePolling(loadList({}), RETRY_INTERVAL_MS, chosenExchange ?? '');

  return {
    exchange,
    symbols: list?.symbols ?? [],
    errorKind: errorKinds[exchange] ?? null,
    reloadSymbols: () => appDispatch(loadList({ isManual: true })),
  };
}
