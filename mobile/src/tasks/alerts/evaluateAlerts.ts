import { getPairId, SECOND_MS, type PairRef } from '@goldwick/market-data';
import type { TrackedAlert } from '../../domain/alerts/alertProgress';
import { isTickerAfterArming, resolveArmedAt } from '../../domain/alerts/arming';
import { evaluateTicker } from '../../domain/alerts/evaluateTicker';
import { getArmingKey, hasExactTime } from '../../domain/alerts/priceAlert';
import { confirmArmingTimes } from '../../store/alerts/alertsSlice';
import {
  selectLastCandleSearchAt,
  selectPairAlerts,
  selectPendingAlerts,
  type PairAlerts,
} from '../../store/alerts/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk, RootState } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import { postPendingNotifications } from './alertNotifications';
import { backfillAlerts } from './backfillAlerts';
import { saveEvaluation, type Evaluation } from './saveEvaluation';

/** After this, a notification gives a time range in place of the minute of the crossing. */
const CROSSING_TIME_TIMEOUT_MS = 2 * SECOND_MS;

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function resolveArmingEstimates(pairs: PairRef[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const armingTimes: Record<string, number> = {};
    for (const { ticker, trackedAlerts } of selectPairAlerts(getState(), pairs)) {
      for (const { alert } of trackedAlerts) {
        const armedAt = resolveArmedAt(alert, ticker);
        if (armedAt !== null) {
          armingTimes[getArmingKey(alert)] = armedAt;
        }
      }
    }
    if (Object.keys(armingTimes).length > 0) {
      await dispatch(saveChange(confirmArmingTimes(armingTimes)));
    }
  };
}

/** `backfills` holds, for each pair, the alerts whose outcome or crossing time needs candles. */
function evaluateTickers(pairs: PairAlerts[]): { evaluation: Evaluation; backfills: PairAlerts[] } {
  const evaluation: Evaluation = { detections: {}, unreachedAlerts: [] };
  const backfills: PairAlerts[] = [];
  for (const { ticker, trackedAlerts } of pairs) {
    const armedAlerts = trackedAlerts.filter(({ alert }) => isTickerAfterArming(alert, ticker));
    const unresolvedAlerts: TrackedAlert[] = [];
    for (const trackedAlert of armedAlerts) {
      const { alert } = trackedAlert;
      const result = evaluateTicker(trackedAlert, ticker);
      if (result.kind === 'outsideRange') {
        evaluation.unreachedAlerts.push({ alert, progress: result.progress });
        continue;
      }
      if (result.kind === 'reached') {
        evaluation.detections[getArmingKey(alert)] = {
          crossing: result.crossing,
          lastPrice: ticker.lastPrice,
        };
      }
      if (result.kind === 'needsCandles' || !hasExactTime(result.crossing)) {
        unresolvedAlerts.push(trackedAlert);
      }
    }
    backfills.push({ ticker, trackedAlerts: unresolvedAlerts });
  }
  return { evaluation, backfills };
}

/** A rate limit or the queue timeout can end the searches early, so the longest-waiting go first. */
function sortByLastSearch(state: RootState, backfills: PairAlerts[]): PairAlerts[] {
  const getSearchTime = ({ ticker }: PairAlerts): number =>
    selectLastCandleSearchAt(state, ticker.id) ?? 0;
  return [...backfills].sort((first, second) => getSearchTime(first) - getSearchTime(second));
}

function backfillAndNotify(pairAlerts: PairAlerts, pairIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pairId = pairAlerts.ticker.id;
    const backfill = dispatch(backfillAlerts(pairAlerts, pairIndex));
    const needsCrossingTime = selectPendingAlerts(getState()).some(
      ({ pair, trigger }) => getPairId(pair) === pairId && !hasExactTime(trigger.crossing),
    );
    if (needsCrossingTime) {
      await waitWithTimeout(backfill, CROSSING_TIME_TIMEOUT_MS);
    }
    await dispatch(postPendingNotifications(pairId));
    await backfill;
    await dispatch(postPendingNotifications(pairId));
  };
}

/** Evaluates the active alerts of `pairs`, which share one exchange, against the stored tickers. */
export function evaluateAlerts(pairs: PairRef[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(resolveArmingEstimates(pairs));
    const { evaluation, backfills } = evaluateTickers(selectPairAlerts(getState(), pairs));
    await dispatch(saveEvaluation(evaluation));
    await dispatch(runIsolated(sortByLastSearch(getState(), backfills).map(backfillAndNotify)));
  };
}
