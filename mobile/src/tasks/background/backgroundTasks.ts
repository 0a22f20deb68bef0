import type { RootState } from '../../store/types';
import type { FeatureTasks } from '../core/FeatureTasks';
import { hasLocalizationChanged } from '../core/language';
import { runIsolated } from '../core/runIsolated';
import { refreshRestrictionStatus } from './refreshPermissions';
import {
  detectMissedUpdates,
  discardSystemGap,
  recordCycleResult,
  restartGap,
} from './runTracking';
import { publishSchedule, selectScheduleFlags } from './schedulePublication';

/** Publishes the refresh schedule that `features` need, and tracks whether Android follows it. */
export function createBackgroundTasks(features: FeatureTasks[]): FeatureTasks {
  function serializeScheduleInputs(state: RootState): string {
    return JSON.stringify([selectScheduleFlags(state, features), state.settings.quietHours]);
  }

  return {
    initialize: startListening => dispatch => {
      startListening({
        predicate: (action, state, previousState) =>
          hasLocalizationChanged(action, state, previousState) ||
          serializeScheduleInputs(state) !== serializeScheduleInputs(previousState),
        effect: () => {
          dispatch(restartGap(features));
          return dispatch(publishSchedule(features));
        },
      });
    },

    // Runs before any response, because a triggered alert changes the schedule and restarts the gap.
    fetchCycleData: () => async dispatch => dispatch(detectMissedUpdates(features)),

    finishCycle: context => dispatch => {
      dispatch(recordCycleResult(features, context));
      return dispatch(publishSchedule(features));
    },

    finishBackgroundEvent: event => dispatch => {
      const isSystemEvent = event.type === 'systemChanged';
      if (isSystemEvent) {
        dispatch(discardSystemGap(features));
      }
      return dispatch(publishSchedule(features, { isForced: isSystemEvent }));
    },

    handleAppResume: () => dispatch => {
      dispatch(detectMissedUpdates(features));
      return dispatch(
        runIsolated([publishSchedule(features, { isForced: true }), refreshRestrictionStatus()]),
      );
    },
  };
}
