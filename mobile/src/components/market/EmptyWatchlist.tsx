import CloudOff from 'lucide-react-native/icons/cloud-off';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_WATCHLIST_COINS } from '../../config/defaults';
import { ensureFirstRunDefaults } from '../../tasks/core/firstRun';
import Card from '../common/Card';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import AddPairPicker from './AddPairPicker';

/** The watchlist without rows: loading or offline on first run, and empty afterwards. */
export default function EmptyWatchlist(): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const isFirstRun = useAppSelector(state => state.settings.defaultExchange === null);
  const [isLoading, setIsLoading] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const loadDefaults = useCallback(() => {
    setIsLoading(true);
    void saveChange(ensureFirstRunDefaults()).then(() => setIsLoading(false));
  }, [saveChange]);

  useEffect(loadDefaults, [loadDefaults]);

  if (isFirstRun && isLoading) {
    return <SkeletonRows rowCount={DEFAULT_WATCHLIST_COINS.length} />;
  }
  return (
    <Card>
      {isFirstRun ? (
        <StatusMessage
          isError
          icon={CloudOff}
          title={t('market.watchlist.offlineTitle')}
          message={t('market.watchlist.offlineMessage')}
          action={{ label: t('common.action.retry'), onPress: loadDefaults }}
        />
      ) : (
        <StatusMessage
          icon={Star}
          title={t('market.watchlist.emptyTitle')}
          message={t('market.watchlist.emptyMessage')}
          action={{ label: t('market.watchlist.add'), onPress: () => setIsPickerOpen(true) }}
        />
      )}
      {isPickerOpen && <AddPairPicker onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
