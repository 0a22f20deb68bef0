import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationChannel } from '../../platform/Notifier';
import { useServices } from '../../platform/ServicesContext';
import { selectIsChannelBlocked } from '../../store/core/selectors';
import { useAppSelector } from '../hooks/storeHooks';
import { useOpenExternalPage } from '../hooks/useOpenExternalPage';
import NoticeBanner from './NoticeBanner';

type Props = { channels: NotificationChannel[] };

/** Renders nothing unless the permission or one of `channels` is off. */
export default function NotificationsOffBanner({ channels }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const openExternalPage = useOpenExternalPage();
  const isPermitted = useAppSelector(state => state.session.notificationStatus?.isPermitted);
  const blockedChannel = useAppSelector(state =>
    channels.find(channel => selectIsChannelBlocked(state, channel)),
  );
  if (!blockedChannel) {
    return null;
  }
  return (
    <NoticeBanner
      icon={BellOff}
      message={t('common.notificationsOff.message')}
      action={{
        label: t('common.notificationsOff.action'),
        onPress: () =>
          openExternalPage(() => notifier.openSettings(isPermitted ? blockedChannel : undefined)),
      }}
    />
  );
}
