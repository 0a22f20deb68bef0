import { getPairId, type PairRef } from '@goldwick/market-data';
import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';
import { NOTIFY_MODES, type PriceAlert } from '../../domain/alerts/priceAlert';
import { deriveCondition, getLivePrice } from '../../domain/alerts/target';
import { parseDecimalInput } from '../../domain/numbers/parseDecimalInput';
import { deleteAlerts, disableAlert } from '../../store/alerts/alertsSlice';
import { armAlert } from '../../tasks/alerts/armAlerts';
import { requestNotificationPermission } from '../../tasks/core/notifications';
import MiniChart from '../charts/MiniChart';
import ActionButton from '../common/ActionButton';
import ChipGroup from '../common/ChipGroup';
import NoticeBanner from '../common/NoticeBanner';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import ScreenScrollView from '../common/ScreenScrollView';
import SectionHeading from '../common/SectionHeading';
import { useAppDispatch, useLocalization } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useClockValue } from '../hooks/useNow';
import { usePricePolling } from '../hooks/usePricePolling';
import { usePriceState } from '../hooks/usePriceState';
import { useSaveChange } from '../hooks/useSaveChange';
import { useSnackbar } from '../hooks/useSnackbar';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import CheckFrequencyCard from '../refresh/CheckFrequencyCard';
import { buildAlertFormSchema, type AlertFormOutput } from './alertFormSchema';
import AlertPairRow from './AlertPairRow';
import DirectionField from './DirectionField';
import SavedAlertActions from './SavedAlertActions';
import TargetField from './TargetField';
import TargetShortcuts from './TargetShortcuts';
import TargetSummary from './TargetSummary';

type Props = {
  /** Absent for a new alert. */
  alert?: PriceAlert;
  initialPair: PairRef;
  initialTarget?: string;
};

export default function AlertForm({ alert, initialPair, initialTarget }: Props): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  // Generated once, so that a repeated submit cannot create a second alert.
  const [alertId] = useState(() => alert?.id ?? uuid.v4());
  const [pair, setPair] = useState(initialPair);
  const refreshPrice = usePricePolling({ pairs: [pair] });
  const priceState = usePriceState(pair);
  const livePrice = useClockValue(now => getLivePrice(priceState, now));
  const { control, formState, handleSubmit, setValue, clearErrors, watch } = useForm({
    resolver: zodResolver(buildAlertFormSchema(localization, livePrice)),
    defaultValues: {
      target: initialTarget ? formatter.formatInput(initialTarget) : '',
      direction: null,
      notify: alert?.notify ?? 'both',
    },
  });
  const hasPairChanged = alert !== undefined && getPairId(pair) !== getPairId(alert.pair);
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty || hasPairChanged);

  const { ticker, isUnavailable, hasFetchFailed } = priceState;
  const { target: targetText, direction, notify } = watch();
  const parsedTarget = parseDecimalInput(targetText, formatter.locale);
  const target = parsedTarget?.gt(0) ? parsedTarget : null;
  const condition = target && (livePrice === null ? direction : deriveCondition(target, livePrice));
  const isSavedTarget = alert !== undefined && !hasPairChanged && target?.eq(alert.target);
  // While the first fetch is in flight, an expired price is not yet a reason to ask.
  const needsDirection =
    livePrice === null && (hasFetchFailed || isUnavailable || formState.isSubmitted);

  function selectPair(selectedPair: PairRef): void {
    if (selectedPair.base !== pair.base || selectedPair.quote !== pair.quote) {
      setValue('target', '', { shouldDirty: true });
      setValue('direction', null, { shouldDirty: true });
      clearErrors();
    }
    setPair(selectedPair);
  }

  async function saveAndClose(
    change: Parameters<typeof saveChange>[0],
    text: string,
  ): Promise<boolean> {
    const isSaved = await saveChange(change);
    if (isSaved) {
      closeForm();
      showSnackbar({ text });
    }
    return isSaved;
  }

  async function submitAlert(values: AlertFormOutput): Promise<void> {
    const confirmation = t(alert ? 'alerts.confirmation.saved' : 'alerts.confirmation.created');
    if (await saveAndClose(armAlert({ ...values, id: alertId, pair }), confirmation)) {
      await dispatch(requestNotificationPermission());
    }
  }

  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t(alert ? `alerts.form.submit.${alert.state}` : 'alerts.form.create')}
          isBusy={formState.isSubmitting}
          // The keyboard would cover the direction field's error.
          onPress={handleSubmit(submitAlert, errors => errors.direction && Keyboard.dismiss())}
        />
      }
    >
      <ScreenHeader
        title={t(alert ? 'alerts.form.editTitle' : 'alerts.newAlert')}
        onClose={navigation.goBack}
      >
        {alert && (
          <SavedAlertActions
            alert={alert}
            onTurnOff={() => saveAndClose(disableAlert(alertId), t('alerts.confirmation.disabled'))}
            onDelete={() => saveAndClose(deleteAlerts([alertId]), t('alerts.confirmation.deleted'))}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        {needsDirection && <PriceStatusBanner pairs={[pair]} onRetry={refreshPrice} />}
        <AlertPairRow pair={pair} onSelect={selectPair} />
        <TargetField
          control={control}
          currency={pair.quote}
          placeholder={formatter.formatExact(ticker?.lastPrice ?? 0, pair.priceDecimals)}
        >
          <TargetSummary pair={pair} target={target} condition={condition} livePrice={livePrice} />
        </TargetField>
        {isSavedTarget && livePrice !== null && condition && condition !== alert.condition && (
          <NoticeBanner icon={ArrowUpDown} message={t(`alerts.form.reversed.${condition}`)} />
        )}
        {needsDirection && <DirectionField control={control} pair={pair} />}
        {ticker && !needsDirection && (
          <TargetShortcuts
            ticker={ticker}
            onSelect={text => setValue('target', text, { shouldDirty: true, shouldValidate: true })}
          />
        )}
        {!needsDirection && <MiniChart pair={pair} targetPrice={target?.toNumber()} />}
        <SectionHeading title={t('alerts.notify.title')} />
        <ChipGroup
          label={t('alerts.notify.title')}
          options={NOTIFY_MODES.map(value => ({ value, label: t(`alerts.notify.${value}`) }))}
          selectedValue={notify}
          onSelect={value => setValue('notify', value, { shouldDirty: true })}
        />
        <CheckFrequencyCard subtitle={t('alerts.form.spikesCount')} />
      </ScreenScrollView>
      {discardSheet}
    </ScreenLayout>
  );
}
