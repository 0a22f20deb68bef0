import Moon from 'lucide-react-native/icons/moon';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/ServicesContext';
import LinkRow from '../common/LinkRow';
import RowGroup from '../common/RowGroup';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { describeFrequency, describeQuietHours } from '../refresh/describeRefresh';
import { useBackgroundStatus } from '../refresh/useBackgroundStatus';

export default function UpdateRows(): ReactElement {
  const localization = useLocalization();
  const { isTv } = useServices().device;
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const hasMissedUpdates = useBackgroundStatus().status.kind === 'missed';
  const { t } = localization;
  const { quietHours } = settings;
  return (
    <RowGroup>
      <LinkRow
        icon={RefreshCw}
        title={t('settings.refresh.title')}
        subtitle={t('settings.refresh.summary', {
          mode: t(`refresh.mode.${settings.refreshMode}.title`),
          frequency: describeFrequency(t, settings),
        })}
        onPress={() => navigation.navigate('RefreshSettings')}
      />
      <LinkRow
        icon={Moon}
        title={t('refresh.quietHours.title')}
        subtitle={quietHours ? describeQuietHours(localization, quietHours) : t('settings.off')}
        onPress={() => navigation.navigate('RefreshSettings')}
      />
      {!isTv && (
        <LinkRow
          icon={PictureInPicture2}
          title={t('settings.bubble.title')}
          subtitle={settings.bubbleEnabled ? t('settings.on') : t('settings.off')}
          onPress={() => navigation.navigate('BubbleSettings')}
        />
      )}
      <LinkRow
        icon={hasMissedUpdates ? ShieldAlert : ShieldCheck}
        iconColor={hasMissedUpdates ? 'statusWarning' : undefined}
        title={t('refresh.health.title')}
        subtitle={hasMissedUpdates ? t('refresh.status.missed') : undefined}
        onPress={() => navigation.navigate('BackgroundHealth')}
      />
    </RowGroup>
  );
}
