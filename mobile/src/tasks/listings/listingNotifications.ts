import { EXCHANGE_NAMES } from '@goldwick/market-data';
import type { TFunction } from 'i18next';
import { buildChartLink, LISTINGS_LINK } from '../../config/deepLinks';
import {
  getNotificationId,
  type PendingNotification,
} from '../../domain/listings/pendingNotification';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { findQuietInterval } from '../../domain/quietHours';
import type { NotificationRequest } from '../../platform/Notifier';
import { selectLocalization } from '../../store/core/selectors';
import { clearPendingNotification } from '../../store/listings/listingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { postNotification } from '../core/notifications';

function buildContent(
  t: TFunction,
  { listing, summaryAssets }: PendingNotification,
): Pick<NotificationRequest, 'title' | 'body' | 'url'> {
  const exchange = EXCHANGE_NAMES[listing.exchange];
  if (summaryAssets) {
    return {
      title: t('listings.notification.summaryTitle', { count: summaryAssets.length, exchange }),
      body: summaryAssets.join(', '),
      url: LISTINGS_LINK,
    };
  }
  return {
    title: t('listings.notification.title', { token: listing.base, exchange }),
    body: t('listings.notification.body', { pair: formatPairName(listing) }),
    url: buildChartLink(listing),
  };
}

/**
 * Outside quiet hours, posts each pending notification and then clears it. If the process dies in
 * between, the next call posts the same id, which Android replaces silently. Never rejects.
 */
export function postListingNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator, logger }) =>
    taskCoordinator.runExclusive('listingNotifications', async () => {
      const state = getState();
      if (findQuietInterval(state.settings.quietHours, Date.now())) {
        return;
      }
      for (const notification of state.listings.pendingNotifications) {
        const id = getNotificationId(notification);
        const content = buildContent(selectLocalization(state).t, notification);
        try {
          await dispatch(postNotification({ id, channel: 'listings', ...content }));
          await dispatch(saveChange(clearPendingNotification(id)));
        } catch (error) {
          logger.logError(`Posting notification ${id} failed`, error);
        }
      }
    });
}
