import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import AppRows from '../../components/settings/AppRows';
import PreferenceRows from '../../components/settings/PreferenceRows';
import ToolGrid from '../../components/settings/ToolGrid';
import UpdateRows from '../../components/settings/UpdateRows';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('common.tab.more')} />
      <ScreenScrollView>
        <ToolGrid />
        <SectionHeading title={t('settings.section.updates')} />
        <UpdateRows />
        <SectionHeading title={t('settings.section.preferences')} />
        <PreferenceRows />
        <SectionHeading title={t('settings.section.app')} />
        <AppRows />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
