import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendTestAlert } from '../../tasks/background/sendTestAlert';
import ActionButton from '../common/ActionButton';
import { useAppDispatch } from '../hooks/storeHooks';
import { useSnackbar } from '../hooks/useSnackbar';

export default function TestAlertButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  async function handlePress(): Promise<void> {
    const isSent = await dispatch(sendTestAlert());
    showSnackbar({
      text: isSent ? t('refresh.health.testAlert.sent') : t('common.notificationsOff.message'),
      isError: !isSent,
    });
  }

  return (
    <ActionButton
      icon={BellRing}
      label={t('refresh.health.testAlert.send')}
      onPress={handlePress}
    />
  );
}
