import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import ThemedText from '../../components/common/ThemedText';
import { useAppSelector } from '../../components/hooks/storeHooks';
import QuietHoursCard from '../../components/refresh/QuietHoursCard';
import RefreshModeFields from '../../components/refresh/RefreshModeFields';
import { useSaveRefreshSettings } from '../../components/refresh/useSaveRefreshSettings';
import type { StackScreenProps } from '../../config/routes';

export default function RefreshSettingsScreen({
  navigation,
}: StackScreenProps<'RefreshSettings'>): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(state => state.settings);
  const { saveRefreshSettings, exactAlarmSheet } = useSaveRefreshSettings();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('refresh.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ThemedText color="textSecondary">{t('refresh.scope')}</ThemedText>
        <RefreshModeFields value={settings} onChange={saveRefreshSettings} />
        <SectionHeading title={t('refresh.quietHours.title')} />
        <QuietHoursCard
          quietHours={settings.quietHours}
          onSave={quietHours => saveRefreshSettings({ quietHours })}
        />
      </ScreenScrollView>
      {exactAlarmSheet}
    </ScreenLayout>
  );
}
