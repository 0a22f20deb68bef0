import {
  getCandleHistoryStartTime,
  hasElapsed,
  MarketSourceError,
  MINUTE_MS,
  SECOND_MS,
  type Candle,
  type Pair,
} from '@goldwick/market-data';
import { CandleSearch } from '../../domain/alerts/CandleSearch';
import { countCandles, type CandleWindow } from '../../domain/alerts/candleWindow';
import { getArmingKey } from '../../domain/alerts/priceAlert';
import { isRateLimited } from '../../domain/prices/exchangeStatus';
import { recordCandleSearch } from '../../store/alerts/alertProgressSlice';
import { selectLastCandleSearchAt, type PairAlerts } from '../../store/alerts/selectors';
import type { AppThunk } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import { callExchange } from '../refresh/callExchange';
import { saveEvaluation, type Evaluation } from './saveEvaluation';

/** Per exchange. At a latency of 200 ms this stays within Coinbase's 10 requests a second. */
const MAX_CONCURRENT_SEARCH_COUNT = 2;

/** Leaves time for the ticker request and the last search within Android's 60 s task timeout. */
const QUEUE_TIMEOUT_MS = 30 * SECOND_MS;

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
  return async (dispatch, getState) => {
    const startedAt = Date.now();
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
    // A search that a rate limit refused keeps its position at the front of the queue.
    const status = getState().exchangeStatus[ticker.exchange];
    const isRefused = search.hasRequestFailed && isRateLimited(status, Date.now());
    if (!isRefused) {
      dispatch(recordCandleSearch({ pairId: ticker.id, startedAt }));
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
      const queuedAt = Date.now();
      const isDue =
        pairAlerts.trackedAlerts.length > 0 &&
        getState().exchangeStatus[exchange].failure === null &&
        hasElapsed(selectLastCandleSearchAt(getState(), pairId), MINUTE_MS, queuedAt);
      if (!isDue) {
        return;
      }
      await taskCoordinator.runExclusive(queueKey, async () => {
        if (!hasElapsed(queuedAt, QUEUE_TIMEOUT_MS, Date.now())) {
          await dispatch(runIsolated([searchCandles(pairAlerts)]));
        }
      });
    });
}
