import BadgeCheck from 'lucide-react-native/icons/badge-check';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import LinkRow from '../common/LinkRow';
import RowGroup from '../common/RowGroup';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import RestorePurchaseRow from './RestorePurchaseRow';

export default function AppRows(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const navigation = useAppNavigation();
  const isAdFree = useAppSelector(state => state.settings.adFree);
  return (
    <RowGroup>
      {billing && (
        <LinkRow
          icon={isAdFree ? BadgeCheck : MegaphoneOff}
          iconColor="accent"
          title={isAdFree ? t('settings.removeAds.ownedTitle') : t('settings.removeAds.title')}
          subtitle={
            isAdFree
              ? t('settings.removeAds.ownedDescription')
              : t('settings.removeAds.description')
          }
          onPress={() => navigation.navigate('RemoveAds')}
        />
      )}
      {billing && <RestorePurchaseRow />}
      <LinkRow
        icon={DatabaseBackup}
        title={t('settings.backup.title')}
        subtitle={t('settings.backup.description')}
        onPress={() => navigation.navigate('Backup')}
      />
      <LinkRow
        icon={Info}
        title={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
