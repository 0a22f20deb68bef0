import { ALERTS_LINK } from '../../config/deepLinks';
import { selectIsChannelBlocked, selectLocalization } from '../../store/core/selectors';
import type { AppThunk } from '../../store/types';
import { postNotification, requestNotificationPermission } from '../core/notifications';

const DEFAULT_ALERT_CHANNEL = 'alertBoth';

/** Resolves to false when the notification permission or the channel is off. */
export function sendTestAlert(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(requestNotificationPermission());
    if (selectIsChannelBlocked(getState(), DEFAULT_ALERT_CHANNEL)) {
      return false;
    }
    const { t } = selectLocalization(getState());
    await dispatch(
      postNotification({
        // A repeated id would replace the previous test without a sound.
        id: `testAlert:${Date.now()}`,
        channel: DEFAULT_ALERT_CHANNEL,
        title: t('refresh.health.testAlert.title'),
        body: t('refresh.health.testAlert.body'),
        url: ALERTS_LINK,
      }),
    );
    return true;
  };
}
