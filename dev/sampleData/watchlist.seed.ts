import { findDollarSymbol, getPairId, type ExchangeId } from '@goldwick/market-data';
import { addWatchlistPair, removeWatchlistPair } from '../../mobile/src/store/core/watchlistSlice';
import { saveChange } from '../../mobile/src/store/persistence/saveChange';
import type { AppStore } from '../../mobile/src/store/types';
import { loadSymbolsOrCached } from '../../mobile/src/tasks/refresh/symbolLists';

const SAMPLE_COINS: [ExchangeId, string][] = [
  ['binance', 'BTC'],
  ['coinbase', 'ETH'],
  ['okx', 'SOL'],
  ['kraken', 'XRP'],
  ['bybit', 'DOGE'],
  ['kucoin', 'ADA'],
];

/** Replaces the default watchlist with one pair of each exchange. */
export default async function seedWatchlist({ dispatch, getState }: AppStore): Promise<void> {
  for (const pair of getState().watchlist) {
    await dispatch(saveChange(removeWatchlistPair(getPairId(pair))));
  }
  for (const [exchange, coin] of SAMPLE_COINS) {
    const symbolInfo = findDollarSymbol(
      exchange,
      await dispatch(loadSymbolsOrCached(exchange)),
      coin,
    );
    if (symbolInfo) {
      await dispatch(saveChange(addWatchlistPair({ pair: { ...symbolInfo, exchange } })));
    }
  }
}
