import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../components/common/ActionButton';
import BottomSheet from '../components/common/BottomSheet';
import ThemedText from '../components/common/ThemedText';
import { useAppSelector } from '../components/hooks/storeHooks';
import { useSaveChange } from '../components/hooks/useSaveChange';
import { clearStorageReport } from '../store/core/storageReportSlice';

const NAMED_SLICES = [
  'settings',
  'watchlist',
  'alerts',
  'widgets',
  'holdings',
  'snapshots',
  'listings',
] as const;

/** Tells the user which stored values could not be read. */
export default function StorageReportSheet(): ReactElement | null {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const corruptValues = useAppSelector(state => state.storageReport);
  const [isDismissed, setIsDismissed] = useState(false);
  if (corruptValues.length === 0 || isDismissed) {
    return null;
  }
  const names = corruptValues.map(({ sliceName }) =>
    t(`common.storage.name.${NAMED_SLICES.find(name => name === sliceName) ?? 'other'}`),
  );
  const dismissReport = (): void => {
    setIsDismissed(true);
    void saveChange(clearStorageReport());
  };
  return (
    <BottomSheet title={t('common.storage.corruptTitle')} onClose={dismissReport}>
      <ThemedText color="textSecondary">
        {t('common.storage.corruptMessage', { names: [...new Set(names)].join(', ') })}
      </ThemedText>
      <ActionButton label={t('common.action.ok')} onPress={dismissReport} />
    </BottomSheet>
  );
}
