import type { NotificationRequest } from '../../platform/Notifier';
import { selectLocalization } from '../../store/core/selectors';
import { setNotificationStatus } from '../../store/core/sessionSlice';
import type { AppThunk } from '../../store/types';
import type { FeatureTasks } from './FeatureTasks';
import { hasLocalizationChanged } from './language';

function registerChannels(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { notifier }) => {
    const { t } = selectLocalization(getState());
    return notifier.registerChannels({
      alertSound: t('common.channel.alertSound'),
      alertVibrate: t('common.channel.alertVibrate'),
      alertBoth: t('common.channel.alertBoth'),
      listings: t('common.channel.listings'),
    });
  };
}

function refreshNotificationStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    await dispatch(registerChannels());
    dispatch(setNotificationStatus(await notifier.getStatus()));
  };
}

/** Registers the channels first, because Android drops a notification whose channel is missing. */
export function postNotification(request: NotificationRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    await dispatch(registerChannels());
    await notifier.postNotification(request);
  };
}

/** Never rejects: what the user is saving does not depend on the answer. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier, logger }) => {
    try {
      if (!(await notifier.getStatus()).isPermitted) {
        await notifier.requestPermission();
      }
      await dispatch(refreshNotificationStatus());
    } catch (error) {
      logger.logError('requestNotificationPermission failed', error);
    }
  };
}

export const notificationTasks: FeatureTasks = {
  initialize: startListening => dispatch => {
    startListening({
      predicate: hasLocalizationChanged,
      effect: () => dispatch(registerChannels()),
    });
  },
  handleAppResume: refreshNotificationStatus,
};
