import {
  getCandleHistoryStartTime,
  hasElapsed,
  MarketSourceError,
  MINUTE_MS,
  type Candle,
  type Pair,
} from '@goldwick/market-data';
import { CandleSearch } from '../../domain/alerts/CandleSearch';
import { countCandles, type CandleWindow } from '../../domain/alerts/candleWindow';
import { getArmingKey } from '../../domain/alerts/priceAlert';
import { recordCandleSearch } from '../../store/alerts/alertProgressSlice';
import type { PairAlerts } from '../../store/alerts/selectors';
import type { AppThunk } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import { callExchange } from '../refresh/callExchange';
import { saveEvaluation, type Evaluation } from './saveEvaluation';

/** Per exchange. At a latency of 200 ms this stays within Coinbase's 10 requests a second. */
const MAX_CONCURRENT_SEARCH_COUNT = 2;

function fetchCandleWindow(
  { exchange, symbol, exchangeTime }: Pair,
  candleWindow: CandleWindow,
): AppThunk<Promise<Candle[] | null>> {
  const { timeframe, startTime, endTime } = candleWindow;
  const query = { limit: countCandles(candleWindow), startTime, endTime };
  return async dispatch => {
    if (endTime <= getCandleHistoryStartTime(exchange, timeframe, exchangeTime)) {
      return [];
    }
    try {
      return await dispatch(
        callExchange(exchange, source => source.fetchCandles(symbol, timeframe, query)),
      );
    } catch (error) {
      if (error instanceof MarketSourceError) {
        return null;
      }
      throw error;
    }
  };
}

function searchCandles({ ticker, trackedAlerts }: PairAlerts): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(recordCandleSearch({ pairId: ticker.id, startedAt: Date.now() }));
    const search = new CandleSearch(
      candleWindow => dispatch(fetchCandleWindow(ticker, candleWindow)),
      Math.min(...trackedAlerts.map(({ progress }) => progress.lastEvaluatedAt)),
      ticker.exchangeTime,
    );
    const evaluation: Evaluation = { detections: {}, unreachedAlerts: [] };
    for (const trackedAlert of trackedAlerts) {
      const { alert } = trackedAlert;
      const crossing = await search.findCrossing(trackedAlert);
      if (crossing) {
        evaluation.detections[getArmingKey(alert)] = { crossing, lastPrice: ticker.lastPrice };
      } else {
        evaluation.unreachedAlerts.push({
          alert,
          progress: await search.getProgress(trackedAlert),
        });
      }
    }
    await dispatch(saveEvaluation(evaluation));
  };
}

/**
 * Searches a pair's candles for crossings, at most once a minute, or joins the search that is
 * running. `pairIndex` spreads the pairs of one exchange over its request queues. Never rejects.
 */
export function backfillAlerts(pairAlerts: PairAlerts, pairIndex: number): AppThunk<Promise<void>> {
  const { id: pairId, exchange } = pairAlerts.ticker;
  const queueKey = `alertCandles:${exchange}:${pairIndex % MAX_CONCURRENT_SEARCH_COUNT}`;
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runShared(`alertBackfill:${pairId}`, async () => {
      const { alertProgress, exchangeStatus } = getState();
      const lastSearchAt = alertProgress[pairId]?.lastCandleSearchAt ?? null;
      const isDue =
        pairAlerts.trackedAlerts.length > 0 &&
        exchangeStatus[exchange].failure === null &&
        hasElapsed(lastSearchAt, MINUTE_MS, Date.now());
      if (isDue) {
        await taskCoordinator.runExclusive(queueKey, () =>
          dispatch(runIsolated([searchCandles(pairAlerts)])),
        );
      }
    });
}
