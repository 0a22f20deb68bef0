import { EXCHANGE_NAMES, getPairId } from '@goldwick/market-data';
import { buildChartLink } from '../../config/deepLinks';
import {
  getArmingKey,
  type AlertTrigger,
  type NotifyMode,
  type PriceAlert,
} from '../../domain/alerts/priceAlert';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { describeCrossing } from '../../i18n/describeCrossing';
import type { NotificationChannel, NotificationRequest } from '../../platform/Notifier';
import { clearPendingNotifications } from '../../store/alerts/alertsSlice';
import { recordPostedAlert } from '../../store/alerts/postedArmingKeysSlice';
import { selectPendingAlerts } from '../../store/alerts/selectors';
import { selectLocalization, selectPriceState } from '../../store/core/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk, RootState } from '../../store/types';
import { postNotification } from '../core/notifications';

export const ALERT_CHANNELS: Record<NotifyMode, NotificationChannel> = {
  sound: 'alertSound',
  vibrate: 'alertVibrate',
  both: 'alertBoth',
};

function buildNotification(
  state: RootState,
  alert: PriceAlert & { trigger: AlertTrigger },
): NotificationRequest {
  const { pair, trigger } = alert;
  const localization = selectLocalization(state);
  const { t, formatter } = localization;
  const { ticker } = selectPriceState(state, pair);
  // After process death the cached ticker can be older than the trigger.
  const { lastPrice } =
    ticker && ticker.exchangeTime > trigger.crossing.latestTime ? ticker : trigger;
  return {
    id: `alert:${getArmingKey(alert)}`,
    channel: ALERT_CHANNELS[alert.notify],
    title: t(`alerts.notification.${alert.condition}`, {
      pair: formatPairName(pair),
      target: formatter.formatExact(alert.target, pair.priceDecimals),
    }),
    body: t('alerts.notification.body', {
      crossing: describeCrossing(localization, trigger.crossing, pair.priceDecimals, Date.now()),
      price: formatter.formatExact(lastPrice, pair.priceDecimals),
      exchange: EXCHANGE_NAMES[pair.exchange],
    }),
    url: buildChartLink(pair),
  };
}

/**
 * Posts the pending notifications of `pairId` (default: all pairs), and then clears them. If the
 * process dies in between, the next call posts the same ids, which Android replaces silently.
 */
export function postPendingNotifications(pairId?: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator, logger }) =>
    taskCoordinator.runExclusive('alertNotifications', async () => {
      const alerts = selectPendingAlerts(getState())
        .filter(alert => pairId === undefined || getPairId(alert.pair) === pairId)
        .filter(alert => !getState().postedArmingKeys.includes(getArmingKey(alert)));
      for (const alert of alerts) {
        try {
          await dispatch(postNotification(buildNotification(getState(), alert)));
          dispatch(recordPostedAlert(getArmingKey(alert)));
        } catch (error) {
          logger.logError(`Posting the notification of alert ${alert.id} failed`, error);
        }
      }
      const { postedArmingKeys } = getState();
      if (postedArmingKeys.length > 0) {
        await dispatch(saveChange(clearPendingNotifications(postedArmingKeys)));
      }
    });
}
