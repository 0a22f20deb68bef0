import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestrictionSettingsPage } from '../../platform/BackgroundRestrictions';
import { useServices } from '../../platform/ServicesContext';
import { HEALTH_CHECKS, type HealthState } from '../../store/background/healthChecks';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import { useAppSelector } from '../hooks/storeHooks';
import { useOpenExternalPage } from '../hooks/useOpenExternalPage';

const SEVERITY_ICONS = {
  ok: { icon: CircleCheck, iconColor: 'positive' },
  advice: { icon: Info, iconColor: 'textSecondary' },
  problem: { icon: TriangleAlert, iconColor: 'statusWarning' },
} as const;

type Props = { healthState: HealthState };

export default function HealthCheckRow({ healthState }: Props): ReactElement {
  const { t } = useTranslation();
  const { backgroundRestrictions, notifier } = useServices();
  const openExternalPage = useOpenExternalPage();
  const blockedChannel = useAppSelector(
    state => state.session.notificationStatus?.blockedChannels[0],
  );
  const check = HEALTH_CHECKS[healthState];
  const title = t(`refresh.health.checkTitle.${check.name}`);

  function openSettings(page: RestrictionSettingsPage | 'notifications'): Promise<void> {
    if (page !== 'notifications') {
      return backgroundRestrictions.openSettings(page);
    }
    return notifier.openSettings(healthState === 'channelOff' ? blockedChannel : undefined);
  }

  return (
    <ListRow
      {...SEVERITY_ICONS[check.severity]}
      title={title}
      subtitle={t(`refresh.health.checkState.${healthState}`)}
    >
      {check.severity !== 'ok' && (
        <ActionButton
          variant="text"
          label={check.severity === 'problem' ? t('refresh.status.fix') : t('refresh.health.open')}
          accessibilityLabel={t('refresh.health.fixLabel', { name: title })}
          onPress={() => openExternalPage(() => openSettings(check.page))}
        />
      )}
    </ListRow>
  );
}
