import { hasElapsed, MINUTE_MS, type ExchangeId, type PairRef } from '@goldwick/market-data';
import { listTopVolumeCandidates, rankTopVolumePairs } from '../../domain/widgets/topVolume';
import type { AppThunk, RootState } from '../../store/types';
import { storeTopVolumeRanking } from '../../store/widgets/topVolumeSlice';
import { callExchange, getErrorKind } from '../refresh/callExchange';
import type { RefreshOptions } from '../refresh/PriceRequest';
import { runRefreshCycle } from '../refresh/runRefreshCycle';
import { loadSymbols } from '../refresh/symbolLists';

const RANKING_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

function selectIsRankingDue(
  state: RootState,
  exchange: ExchangeId,
  { isManual = false }: RefreshOptions,
): boolean {
  const { requestedAt, errorKind } = state.topVolume[exchange];
  if (errorKind === null) {
    return hasElapsed(requestedAt, RANKING_INTERVAL_MS, Date.now());
  }
  return isManual || hasElapsed(requestedAt, RETRY_INTERVAL_MS, Date.now());
}

function fetchRanking(exchange: ExchangeId, options: RefreshOptions): AppThunk<Promise<PairRef[]>> {
  return async dispatch => {
    const candidates = listTopVolumeCandidates(await dispatch(loadSymbols(exchange, options)));
    const { pairs } = await dispatch(
      callExchange(
        exchange,
        source => source.fetchTickers(candidates, { maxFullListAgeMs: MINUTE_MS }),
        options,
      ),
    );
    return rankTopVolumePairs(pairs);
  };
}

/** Ranks the pairs of `exchange` when that is due, and fetches the prices of newly ranked pairs. */
export function refreshTopVolume(
  exchange: ExchangeId,
  options: RefreshOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { taskCoordinator }) => {
    if (!selectIsRankingDue(getState(), exchange, options)) {
      return;
    }
    await taskCoordinator.runShared(`topVolume:${exchange}`, async () => {
      const previousPairs = getState().topVolume[exchange].pairs;
      const previousSymbols = previousPairs.map(pair => pair.symbol);
      const requestedAt = Date.now();
      try {
        const pairs = await dispatch(fetchRanking(exchange, options));
        const newPairs = pairs.filter(pair => !previousSymbols.includes(pair.symbol));
        await dispatch(runRefreshCycle({ pairs: newPairs }, options));
        dispatch(storeTopVolumeRanking({ exchange, pairs, requestedAt, errorKind: null }));
      } catch (error) {
        const errorKind = getErrorKind(error);
        dispatch(storeTopVolumeRanking({ exchange, pairs: previousPairs, requestedAt, errorKind }));
      }
    });
  };
}
