import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PriceAlertList from '../../components/alerts/PriceAlertList';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import type { TabScreenProps } from '../../config/routes';

export default function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('common.tab.alerts')}>
        <CircleButton
          icon={Plus}
          label={t('alerts.newAlert')}
          onPress={() => navigation.navigate('AlertForm')}
        />
      </ScreenHeader>
      <PriceAlertList />
    </ScreenLayout>
  );
}
