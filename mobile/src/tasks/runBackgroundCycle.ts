import { hasElapsed } from '@goldwick/market-data';
import { AGGRESSIVE_INTERVAL_MS } from '../domain/settings';
import { selectPausedUntil } from '../store/core/selectors';
import { recordBackgroundCycleStart } from '../store/core/sessionSlice';
import type { AppThunk, RootState } from '../store/types';
import type { CycleContext } from './core/FeatureTasks';
import { runIsolated } from './core/runIsolated';
import { FEATURES } from './features';
import type { PriceRequest } from './refresh/PriceRequest';
import { runRefreshCycle } from './refresh/runRefreshCycle';

function selectBackgroundRequest(state: RootState, context: CycleContext): PriceRequest {
  const requests = FEATURES.map(feature => feature.selectPriceRequest?.(state, context) ?? {});
  return {
    pairs: requests.flatMap(request => request.pairs ?? []),
    priceOnlyPairs: requests.flatMap(request => request.priceOnlyPairs ?? []),
    conversionAssets: requests.flatMap(request => request.conversionAssets ?? []),
  };
}

/** Refreshes what widgets, alerts, holdings, listings and the bubble need. Never rejects. */
export function runBackgroundCycle(trigger: CycleContext['trigger']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const context = { trigger, isManual: trigger === 'manual', startedAt: Date.now() };
    if (!context.isManual && selectPausedUntil(getState(), context.startedAt) !== null) {
      return;
    }
    dispatch(recordBackgroundCycleStart(context.startedAt));
    await dispatch(
      runIsolated([
        runRefreshCycle(selectBackgroundRequest(getState(), context), context),
        ...FEATURES.map(feature => feature.fetchCycleData?.(context)),
      ]),
    );
    await dispatch(runIsolated(FEATURES.map(feature => feature.finishCycle?.(context))));
  };
}

/** Runs a cycle for the open app, unless the service or this timer ran one in the last 30 s. */
export function runForegroundCycleIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (hasElapsed(getState().session.lastBackgroundCycleAt, AGGRESSIVE_INTERVAL_MS, Date.now())) {
      await dispatch(runBackgroundCycle('foreground'));
    }
  };
}
