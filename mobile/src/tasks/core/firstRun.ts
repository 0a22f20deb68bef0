import { EXCHANGE_IDS, extractPairRef, findDollarSymbol } from '@goldwick/market-data';
import { DEFAULT_WATCHLIST_COINS } from '../../config/defaults';
import { applyFirstRunDefaults } from '../../store/core/firstRunAction';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { loadSymbolsOrCached } from '../refresh/symbolLists';
import type { FeatureTasks } from './FeatureTasks';

/**
 * Makes the first exchange that responds the default, and fills the watchlist from it.
 * `settings.defaultExchange` stays null when none responds, and a later call tries again.
 */
export function ensureFirstRunDefaults(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runShared('firstRun', async () => {
      if (getState().settings.defaultExchange !== null) {
        return;
      }
      for (const exchange of EXCHANGE_IDS) {
        const symbols = await dispatch(loadSymbolsOrCached(exchange));
        const pairs = DEFAULT_WATCHLIST_COINS.flatMap(
          coin => findDollarSymbol(exchange, symbols, coin) ?? [],
        ).map(symbolInfo => extractPairRef({ ...symbolInfo, exchange }));
        if (pairs.length > 0) {
          return dispatch(saveChange(applyFirstRunDefaults({ exchange, pairs })));
        }
      }
    });
}

export const firstRunTasks: FeatureTasks = {
  handleAppResume: ensureFirstRunDefaults,
  fetchCycleData: ensureFirstRunDefaults,
};
