import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlertForm from '../../components/alerts/AlertForm';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import StatusMessage from '../../components/common/StatusMessage';
import { useAppSelector } from '../../components/hooks/storeHooks';
import PairPicker from '../../components/pairPicker/PairPicker';
import type { StackScreenProps } from '../../config/routes';
import { MAX_ALERT_COUNT } from '../../domain/alerts/priceAlert';
import { selectAlert, selectIsAlertLimitReached } from '../../store/alerts/selectors';

export default function AlertFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<'AlertForm'>): ReactElement {
  const { t } = useTranslation();
  // Read once, so that saving or deleting does not change the form while it slides out.
  const [alert] = useState(useAppSelector(state => selectAlert(state, params?.alertId)));
  const [isRefused] = useState(useAppSelector(selectIsAlertLimitReached) && !alert);
  const firstWatchlistPair = useAppSelector(state => state.watchlist[0]);
  const [initialPair, setInitialPair] = useState(alert?.pair ?? params?.pair ?? firstWatchlistPair);
  const [isPickerOpen, setIsPickerOpen] = useState(!initialPair && !isRefused);

  if (initialPair && !isRefused) {
    return (
      <AlertForm
        alert={alert}
        initialPair={initialPair}
        initialTarget={alert?.target ?? params?.target}
      />
    );
  }

  function openAlertList(): void {
    navigation.navigate('Tabs', { screen: 'Alerts', params: { section: 'prices' } }, { pop: true });
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={t('alerts.newAlert')} onClose={navigation.goBack} />
      {isRefused ? (
        <StatusMessage
          icon={BellRing}
          title={t('alerts.limit.title', { max: MAX_ALERT_COUNT })}
          message={t('alerts.limit.message')}
          action={{ label: t('alerts.limit.action'), onPress: openAlertList }}
          isError
        />
      ) : (
        <StatusMessage
          icon={BellPlus}
          title={t('alerts.form.pairRequired')}
          action={{ label: t('alerts.form.choosePair'), onPress: () => setIsPickerOpen(true) }}
        />
      )}
      {isPickerOpen && (
        <PairPicker onSelect={setInitialPair} onClose={() => setIsPickerOpen(false)} />
      )}
    </ScreenLayout>
  );
}
