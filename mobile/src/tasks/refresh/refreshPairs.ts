import {
  EXCHANGE_IDS,
  getPairId,
  SECOND_MS,
  type ExchangeId,
  type PairRef,
  type TickerResult,
} from '@goldwick/market-data';
import { listDistinctPairs } from '../../domain/pairs/listDistinctPairs';
import { recordFailedPairs } from '../../store/core/pricesSlice';
import { recordTickerFailure, storeTickers } from '../../store/core/tickerActions';
import type { AppThunk } from '../../store/types';
import { evaluateAlerts } from '../alerts/evaluateAlerts';
import { runIsolated } from '../core/runIsolated';
import { callExchange, getErrorKind, RequestSkippedError } from './callExchange';
import { excludeHaltedPairs } from './excludeHaltedPairs';
import type { RefreshOptions } from './PriceRequest';

/** Just under the 30 s polling interval, so that timer jitter does not skip a tick. */
const FULL_LIST_MAX_AGE_MS = 29.5 * SECOND_MS;

type PairRefreshOptions = RefreshOptions & { displayedPairs?: PairRef[] };

function listOmittedPairs(pairs: PairRef[], result: TickerResult): PairRef[] {
  const pricedSymbols = result.pairs.map(({ symbol }) => symbol);
  const reportedSymbols = new Set([...pricedSymbols, ...result.unavailableSymbols]);
  return pairs.filter(({ symbol }) => !reportedSymbols.has(symbol));
}

function fetchAndStoreTickers(
  exchange: ExchangeId,
  pairs: PairRef[],
  { displayedPairs = [], isManual }: PairRefreshOptions,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const tickerOptions = {
      maxFullListAgeMs: isManual ? 0 : FULL_LIST_MAX_AGE_MS,
      displayedSymbols: displayedPairs
        .filter(pair => pair.exchange === exchange)
        .map(pair => pair.symbol),
    };
    const requestedAt = Date.now();
    try {
      const sourceResult = await dispatch(
        callExchange(exchange, source => source.fetchTickers(pairs, tickerOptions), { isManual }),
      );
      const result = await dispatch(excludeHaltedPairs(exchange, sourceResult));
      const omittedPairs = listOmittedPairs(pairs, result);
      if (omittedPairs.length > 0) {
        dispatch(recordFailedPairs(omittedPairs.map(getPairId)));
      }
      dispatch(storeTickers({ ...result, exchange, receivedAt: Date.now() }));
    } catch (error) {
      dispatch(recordFailedPairs(pairs.map(getPairId)));
      if (!(error instanceof RequestSkippedError)) {
        const kind = getErrorKind(error);
        dispatch(recordTickerFailure({ exchange, kind, requestedAt, failedAt: Date.now() }));
      }
    }
  };
}

function refreshExchangePairs(
  exchange: ExchangeId,
  pairs: PairRef[],
  options: PairRefreshOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { taskCoordinator }) => {
    if (pairs.length === 0) {
      return;
    }
    await taskCoordinator.runSharedBatch(
      pairs,
      pair => `ticker:${getPairId(pair)}`,
      newPairs => dispatch(fetchAndStoreTickers(exchange, newPairs, options)),
    );
    await dispatch(evaluateAlerts(pairs));
  };
}

/** Fetches each exchange concurrently, and stores and evaluates each result as it arrives. */
export function refreshPairs(
  pairs: PairRef[],
  options: PairRefreshOptions,
): AppThunk<Promise<void>> {
  const distinctPairs = listDistinctPairs(pairs);
  return runIsolated(
    EXCHANGE_IDS.map(exchange => {
      const exchangePairs = distinctPairs.filter(pair => pair.exchange === exchange);
      return refreshExchangePairs(exchange, exchangePairs, options);
    }),
  );
}
