import { EXCHANGE_IDS, type ExchangeId } from '@goldwick/market-data';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { findCoinName, POPULAR_COINS } from '../../config/coins';
import { buildSymbolSearchIndex, type SymbolSearchIndex } from '../../domain/pairs/searchSymbols';
import { buildCoinCatalog, type CatalogEntry } from '../../domain/portfolio/coinCatalog';
import { selectDefaultExchange } from '../../store/core/selectors';
import { loadSymbols } from '../../tasks/refresh/symbolLists';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';

type CoinCatalog = {
  searchIndex: SymbolSearchIndex<CatalogEntry>;
  loadingExchanges: ExchangeId[];
  /** The exchanges whose request failed, and that have no stored list. */
  failedExchanges: ExchangeId[];
  loadLists: () => void;
};

/** Loads the symbols of all exchanges. The index grows as each list arrives. */
export function useCoinCatalog(): CoinCatalog {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(state => state.symbols);
  const defaultExchange = useAppSelector(selectDefaultExchange);
  const [rejectedExchanges, setRejectedExchanges] = useState<ExchangeId[]>([]);

  const loadLists = useCallback(() => {
    setRejectedExchanges([]);
    for (const exchange of EXCHANGE_IDS) {
      dispatch(loadSymbols(exchange, { isManual: true })).catch(() =>
        setRejectedExchanges(exchanges => [...exchanges, exchange]),
      );
    }
  }, [dispatch]);
  useEffect(loadLists, [loadLists]);

  const searchIndex = useMemo(() => {
    const exchanges = [...new Set([defaultExchange, ...EXCHANGE_IDS])];
    const catalog = buildCoinCatalog(
      exchanges.map(exchange => ({ exchange, symbols: lists[exchange]?.symbols ?? [] })),
    );
    return buildSymbolSearchIndex(catalog, {
      popularCoins: POPULAR_COINS,
      preferredQuotes: [],
      findCoinName,
    });
  }, [defaultExchange, lists]);

  const missingExchanges = EXCHANGE_IDS.filter(exchange => !lists[exchange]);
  return {
    searchIndex,
    loadingExchanges: missingExchanges.filter(exchange => !rejectedExchanges.includes(exchange)),
    failedExchanges: missingExchanges.filter(exchange => rejectedExchanges.includes(exchange)),
    loadLists,
  };
}
