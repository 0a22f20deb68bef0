import { extractPairRef, findDollarSymbol, type ExchangeId } from '@goldwick/market-data';
import { listDistinctPairs } from '../../domain/pairs/listDistinctPairs';
import { updateSettings } from '../../store/core/settingsSlice';
import { replaceWatchlist } from '../../store/core/watchlistSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';

/**
 * Moves the watchlist and the default from `blockedExchange` to `exchange`, whose symbol list must be
 * loaded. A coin that `exchange` does not list stays where it is.
 */
export function replaceExchange(
  blockedExchange: ExchangeId,
  exchange: ExchangeId,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const symbols = getState().symbols[exchange]?.symbols ?? [];
    const pairs = getState().watchlist.map(pair => {
      const symbolInfo =
        symbols.find(({ base, quote }) => base === pair.base && quote === pair.quote) ??
        findDollarSymbol(exchange, symbols, pair.base);
      return pair.exchange === blockedExchange && symbolInfo
        ? extractPairRef({ ...symbolInfo, exchange })
        : pair;
    });
    await dispatch(saveChange(replaceWatchlist(listDistinctPairs(pairs))));
    if (getState().settings.defaultExchange === blockedExchange) {
      await dispatch(saveChange(updateSettings({ defaultExchange: exchange })));
    }
  };
}
