import { hasElapsed, MINUTE_MS } from '@goldwick/market-data';
import { getExchangeProblem } from '../../domain/background/getExchangeProblem';
import { hasMissedUpdates } from '../../domain/background/missedUpdates';
import { updateBackgroundRuns } from '../../store/background/backgroundRunsSlice';
import type { AppThunk } from '../../store/types';
import type { CycleContext, FeatureTasks } from '../core/FeatureTasks';
import { selectScheduleFlags } from './schedulePublication';

/** After a boot, the first cycle can precede the broadcast by this much. */
const MAX_BROADCAST_DELAY_MS = 5 * MINUTE_MS;

export function restartGap(features: FeatureTasks[]): AppThunk {
  return (dispatch, getState) => {
    const { hasBackgroundWork } = selectScheduleFlags(getState(), features);
    dispatch(updateBackgroundRuns({ gapStartTime: hasBackgroundWork ? Date.now() : null }));
  };
}

/** Records the time since the previous cycle as missed when it is too long, and starts a new gap. */
export function detectMissedUpdates(features: FeatureTasks[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const endTime = Date.now();
    const gap = { startTime: state.backgroundRuns.gapStartTime ?? endTime, endTime };
    if (hasMissedUpdates(gap, selectScheduleFlags(state, features), state.settings.quietHours)) {
      dispatch(updateBackgroundRuns({ missedInterval: gap }));
    }
    dispatch(restartGap(features));
  };
}

/** No setting can fix a gap that was caused by a shutdown or a clock change. */
export function discardSystemGap(features: FeatureTasks[]): AppThunk {
  return (dispatch, getState) => {
    const { missedInterval } = getState().backgroundRuns;
    if (missedInterval && !hasElapsed(missedInterval.endTime, MAX_BROADCAST_DELAY_MS, Date.now())) {
      dispatch(updateBackgroundRuns({ missedInterval: null }));
    }
    dispatch(restartGap(features));
  };
}

export function recordCycleResult(features: FeatureTasks[], context: CycleContext): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectScheduleFlags(state, features).hasBackgroundWork) {
      return;
    }
    const requestedPairs = features
      .map(feature => feature.selectPriceRequest?.(state, context) ?? {})
      .flatMap(({ pairs = [], priceOnlyPairs = [] }) => [...pairs, ...priceOnlyPairs]);
    const exchanges = [...new Set(requestedPairs.map(pair => pair.exchange))];
    const failedExchanges = exchanges.filter(
      exchange => getExchangeProblem(state.exchangeStatus[exchange], context.startedAt) !== null,
    );
    const hasFailed = exchanges.length > 0 && failedExchanges.length === exchanges.length;
    const lastCheckAt = hasFailed ? state.backgroundRuns.lastCheckAt : Date.now();
    dispatch(updateBackgroundRuns({ failedExchanges, lastCheckAt }));
  };
}
