import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ListRow from '../common/ListRow';
import { useSnackbar } from '../hooks/useSnackbar';
import { useBillingRequest, type BillingResult } from './useBillingRequest';

export default function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { pendingRequest, sendRequest } = useBillingRequest(showResult);
  const isPending = pendingRequest !== null;

  function showResult({ request, outcome }: BillingResult): void {
    const retryAction = { label: t('common.action.retry'), onPress: () => sendRequest(request) };
    showSnackbar({
      text: t(`settings.removeAds.outcome.${outcome}`),
      isError: outcome !== 'restored',
      action: outcome === 'unreachable' ? retryAction : undefined,
    });
  }

  return (
    <FocusPressable
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => sendRequest('restore')}
    >
      <ListRow icon={RotateCcw} title={t('settings.removeAds.restore')}>
        {isPending && <ActivityIndicator color={palette.accent} />}
      </ListRow>
    </FocusPressable>
  );
}
