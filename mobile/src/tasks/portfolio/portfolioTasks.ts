import { EXCHANGE_IDS, hasElapsed, type ExchangeId } from '@goldwick/market-data';
import { BASE_CURRENCIES } from '../../domain/baseCurrency';
import { listDistinctPairs } from '../../domain/pairs/listDistinctPairs';
import { listHoldingPairs } from '../../domain/portfolio/holding';
import { FULL_LIST_INTERVAL_MS } from '../../domain/portfolio/refreshIntervals';
import { formatSnapshotDate } from '../../domain/portfolio/snapshot';
import { saveChange } from '../../store/persistence/saveChange';
import {
  recordFullListRefresh,
  setFullListExchanges,
} from '../../store/portfolio/holdingRefreshSlice';
import { deleteSnapshot } from '../../store/portfolio/snapshotsSlice';
import type { AppThunk, RootState } from '../../store/types';
import type { CycleContext, FeatureTasks } from '../core/FeatureTasks';
import type { PriceRequest } from '../refresh/PriceRequest';
import { recordSnapshot, selectIsSnapshotDue } from './recordSnapshot';
import { buildHoldingsRequest, selectHoldingsByValue } from './refreshPortfolio';

/** Selectors cannot ask a `MarketSource`, so its answer is kept in the store. */
function updateFullListExchanges(): AppThunk {
  return (dispatch, getState, { marketSources }) => {
    const pairs = listDistinctPairs(listHoldingPairs(getState().holdings));
    const exchanges = EXCHANGE_IDS.filter(exchange => {
      const pairCount = pairs.filter(pair => pair.exchange === exchange).length;
      return pairCount > 0 && marketSources[exchange].requiresFullList(pairCount);
    });
    dispatch(setFullListExchanges(exchanges));
  };
}

/** Returns the exchanges whose holdings the cycle of `context` leaves out. */
function selectThrottledExchanges(state: RootState, context: CycleContext): ExchangeId[] {
  // Android already spaces classic cycles, and one that starts a little early must not be skipped.
  const isClassicCycle = context.trigger === 'periodic' && state.settings.refreshMode === 'classic';
  if (context.isManual || isClassicCycle) {
    return [];
  }
  const { fullListExchanges, fullListRefreshTimes } = state.holdingRefresh;
  return fullListExchanges.filter(
    exchange =>
      !hasElapsed(fullListRefreshTimes[exchange] ?? null, FULL_LIST_INTERVAL_MS, context.startedAt),
  );
}

function selectPriceRequest(state: RootState, context: CycleContext): PriceRequest {
  const throttledExchanges = selectThrottledExchanges(state, context);
  const holdings = selectHoldingsByValue(state).filter(
    ({ asset }) => asset.kind !== 'market' || !throttledExchanges.includes(asset.pair.exchange),
  );
  const isSnapshotDue = selectIsSnapshotDue(state, context.startedAt);
  return buildHoldingsRequest(
    holdings,
    isSnapshotDue ? BASE_CURRENCIES : [state.settings.baseCurrency],
  );
}

function finishCycle(context: CycleContext): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const throttledExchanges = selectThrottledExchanges(state, context);
    for (const exchange of state.holdingRefresh.fullListExchanges) {
      if (!throttledExchanges.includes(exchange) && !state.exchangeStatus[exchange].failure) {
        dispatch(recordFullListRefresh({ exchange, startedAt: context.startedAt }));
      }
    }
    return dispatch(recordSnapshot());
  };
}

export const portfolioTasks: FeatureTasks = {
  initialize: startListening => dispatch => {
    dispatch(updateFullListExchanges());
    startListening({
      predicate: (_action, state, previousState) => state.holdings !== previousState.holdings,
      effect: () => dispatch(updateFullListExchanges()),
    });
    // An empty portfolio takes no snapshot, so today's would keep the value of a deleted holding.
    startListening({
      predicate: (_action, state, previousState) =>
        state.holdings.length === 0 && previousState.holdings.length > 0,
      effect: () => dispatch(saveChange(deleteSnapshot(formatSnapshotDate(Date.now())))),
    });
  },
  selectHasBackgroundWork: state => state.holdings.length > 0,
  selectPriceRequest,
  finishCycle,
};
