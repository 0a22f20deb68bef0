import { DAY_MS, MarketSourceError, MINUTE_MS, type ExchangeId } from '@goldwick/market-data';
import { isRequestDue } from '../../domain/listings/requestStatus';
import { recordSymbolCheck } from '../../store/listings/listingChecksSlice';
import { recordSymbols } from '../../store/listings/listingsSlice';
import { selectIsCoveredByBackend, selectWatchedExchanges } from '../../store/listings/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk, RootState } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import { getErrorKind } from '../refresh/callExchange';
import { loadSymbols } from '../refresh/symbolLists';
import { postListingNotifications } from './listingNotifications';

const FALLBACK_INTERVAL_MS = 15 * MINUTE_MS;
const COVERED_INTERVAL_MS = DAY_MS;

type DiffOptions = { startedAt: number; isManual: boolean };

function selectIsDiffDue(state: RootState, exchange: ExchangeId, options: DiffOptions): boolean {
  const status = state.listingChecks.symbols[exchange];
  const hasFailed = status.failureCount > 0;
  const isFirstAttempt = !hasFailed && state.listings.watches[exchange].seededAt === null;
  if (isFirstAttempt || (hasFailed && options.isManual)) {
    return true;
  }
  const isCovered = selectIsCoveredByBackend(state, exchange);
  return isRequestDue(status, isCovered ? COVERED_INTERVAL_MS : FALLBACK_INTERVAL_MS, Date.now());
}

function diffSymbolList(exchange: ExchangeId, options: DiffOptions): AppThunk<Promise<void>> {
  const { startedAt: attemptedAt, isManual } = options;
  return async (dispatch, _getState, { taskCoordinator, logger }) => {
    await taskCoordinator.runShared(`listingDiff:${exchange}`, async () => {
      try {
        const symbols = await dispatch(loadSymbols(exchange, { maxAgeMs: 0, isManual }));
        await dispatch(saveChange(recordSymbols({ exchange, symbols, now: Date.now() })));
        dispatch(recordSymbolCheck({ exchange, attemptedAt, errorKind: null }));
      } catch (error) {
        dispatch(recordSymbolCheck({ exchange, attemptedAt, errorKind: getErrorKind(error) }));
        if (!(error instanceof MarketSourceError)) {
          logger.logError(`Saving the listings of ${exchange} failed`, error);
        }
      }
    });
    await dispatch(postListingNotifications());
  };
}

/**
 * Seeds or diffs each watched exchange that is due. Symbol lists are large, so `isManual` repeats
 * only a failed request early. Never rejects.
 */
export function diffSymbolLists(options: DiffOptions): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const dueExchanges = selectWatchedExchanges(getState()).filter(exchange =>
      selectIsDiffDue(getState(), exchange, options),
    );
    return dispatch(runIsolated(dueExchanges.map(exchange => diffSymbolList(exchange, options))));
  };
}
