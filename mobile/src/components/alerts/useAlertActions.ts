import { useTranslation } from 'react-i18next';
import type { PriceAlert } from '../../domain/alerts/priceAlert';
import { deriveCondition, getLivePrice } from '../../domain/alerts/target';
import { disableAlert } from '../../store/alerts/alertsSlice';
import { selectPriceState } from '../../store/core/selectors';
import { armAlert } from '../../tasks/alerts/armAlerts';
import { useAppDispatch } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSaveChange } from '../hooks/useSaveChange';
import { useSnackbar } from '../hooks/useSnackbar';

type AlertActions = {
  openForm: () => void;
  /** Opens the form instead when no live price confirms the alert's condition. */
  rearmAlert: () => Promise<void>;
  turnOffAlert: () => Promise<void>;
};

export function useAlertActions(alert: PriceAlert): AlertActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();

  function openForm(): void {
    navigation.navigate('AlertForm', { alertId: alert.id });
  }

  async function rearmAlert(): Promise<void> {
    const priceState = dispatch((_dispatch, getState) => selectPriceState(getState(), alert.pair));
    const livePrice = getLivePrice(priceState, Date.now());
    if (livePrice === null || deriveCondition(alert.target, livePrice) !== alert.condition) {
      openForm();
    } else if (await saveChange(armAlert(alert))) {
      showSnackbar({ text: t('alerts.confirmation.armed') });
    }
  }

  async function turnOffAlert(): Promise<void> {
    if (await saveChange(disableAlert(alert.id))) {
      showSnackbar({ text: t('alerts.confirmation.disabled') });
    }
  }

  return { openForm, rearmAlert, turnOffAlert };
}
