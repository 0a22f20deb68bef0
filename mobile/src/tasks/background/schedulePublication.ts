import { getPeriodicIntervalMinutes } from '../../domain/background/refreshRules';
import { listQuietIntervals } from '../../domain/quietHours';
import type { RefreshSchedule } from '../../domain/refreshSchedule';
import { selectActiveAlerts } from '../../store/alerts/selectors';
import { setPublishedScheduleJson } from '../../store/background/backgroundSessionSlice';
import { selectLocalization } from '../../store/core/selectors';
import type { AppThunk, RootState } from '../../store/types';
import type { FeatureTasks } from '../core/FeatureTasks';

/** Kotlin follows quiet hours for this long without JS. */
const QUIET_INTERVAL_DAY_COUNT = 14;

type ScheduleFlags = Omit<RefreshSchedule, 'quietIntervals' | 'notificationText'>;

/** The schedule's primitive fields, which are cheap enough to compare after every action. */
export function selectScheduleFlags(state: RootState, features: FeatureTasks[]): ScheduleFlags {
  return {
    mode: state.settings.refreshMode,
    intervalMinutes: getPeriodicIntervalMinutes(state.settings),
    hasBackgroundWork: features.some(feature => feature.selectHasBackgroundWork?.(state)),
    hasActiveAlerts: selectActiveAlerts(state).length > 0,
    bubbleEnabled: state.settings.bubbleEnabled,
  };
}

function selectSchedule(state: RootState, features: FeatureTasks[], now: number): RefreshSchedule {
  const { t } = selectLocalization(state);
  const { refreshMode, quietHours } = state.settings;
  return {
    ...selectScheduleFlags(state, features),
    quietIntervals: listQuietIntervals(quietHours, now, QUIET_INTERVAL_DAY_COUNT),
    notificationText: {
      channelName: t('refresh.service.channel'),
      // In classic mode the service runs for the bubble alone.
      serviceTitle:
        refreshMode === 'aggressive'
          ? t('refresh.service.aggressiveTitle')
          : t('refresh.service.bubbleTitle'),
      serviceBody: t('refresh.service.body'),
      resumeTitle: t('refresh.service.resume'),
    },
  };
}

/**
 * Skips a schedule that this process has already published, unless `isForced`. Publishing an
 * unchanged schedule makes Kotlin retry a service start that Android refused.
 */
export function publishSchedule(
  features: FeatureTasks[],
  { isForced = false } = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { scheduler, taskCoordinator }) =>
    taskCoordinator.runExclusive('publishSchedule', async () => {
      const schedule = selectSchedule(getState(), features, Date.now());
      const scheduleJson = JSON.stringify(schedule);
      if (isForced || scheduleJson !== getState().backgroundSession.publishedScheduleJson) {
        await scheduler.publishSchedule(schedule);
        dispatch(setPublishedScheduleJson(scheduleJson));
      }
    });
}
