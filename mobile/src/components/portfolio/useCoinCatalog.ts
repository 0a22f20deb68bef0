import { EXCHANGE_IDS, type ExchangeId } from '@goldwick/market-data';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POPULAR_COINS } from '../../config/coins';
import { buildAssetSearchIndex, sortAssets } from '../../domain/pairs/assetSearch';
import type { SymbolSearchIndex } from '../../domain/pairs/searchSymbols';
import { buildCoinCatalog, type CoinCatalog } from '../../domain/portfolio/coinCatalog';
import { selectDefaultExchange } from '../../store/core/selectors';
import { loadSymbols } from '../../tasks/refresh/symbolLists';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { findAssetName } from '../prices/findAssetName';

type CoinCatalogState = {
  catalog: CoinCatalog;
  searchIndex: SymbolSearchIndex<string>;
  loadingExchanges: ExchangeId[];
  /** The exchanges whose request failed, and that have no stored list. */
  failedExchanges: ExchangeId[];
  loadLists: () => void;
};

/** Loads the symbols of all exchanges. The index grows as each list arrives. */
export function useCoinCatalog(): CoinCatalogState {
  const { t } = useTranslation();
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

  const catalog = useMemo(() => {
    const exchanges = [...new Set([defaultExchange, ...EXCHANGE_IDS])];
    return buildCoinCatalog(
      exchanges.map(exchange => ({ exchange, symbols: lists[exchange]?.symbols ?? [] })),
    );
  }, [defaultExchange, lists]);
  const searchIndex = useMemo(() => {
    const coins = sortAssets(catalog.keys(), POPULAR_COINS);
    return buildAssetSearchIndex(coins, coin => findAssetName(t, coin));
  }, [catalog, t]);

  const missingExchanges = EXCHANGE_IDS.filter(exchange => !lists[exchange]);
  return {
    catalog,
    searchIndex,
    loadingExchanges: missingExchanges.filter(exchange => !rejectedExchanges.includes(exchange)),
    failedExchanges: missingExchanges.filter(exchange => rejectedExchanges.includes(exchange)),
    loadLists,
  };
}
