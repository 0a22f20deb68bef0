import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import ThemedText from './ThemedText';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <ThemedText color="textSecondary">{message}</ThemedText>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('common.action.cancel')}
        variant="neutral"
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
