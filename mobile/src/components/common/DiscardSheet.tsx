import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

type Props = { onDiscard: () => void; onCancel: () => void };

export default function DiscardSheet({ onDiscard, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
