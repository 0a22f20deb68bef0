import { MINUTE_MS, type NewsItem } from '@goldwick/market-data';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import { useAppDispatch, useAppSelector, useLocalization } from '../../components/hooks/storeHooks';
import { useHasTwoColumns } from '../../components/hooks/useHasTwoColumns';
import { usePolling } from '../../components/hooks/usePolling';
import { usePullToRefresh } from '../../components/hooks/usePullToRefresh';
import EmptyNews from '../../components/news/EmptyNews';
import NewsFeed from '../../components/news/NewsFeed';
import type { StackScreenProps } from '../../config/routes';
import { useServices } from '../../platform/ServicesContext';
import { selectNewsView } from '../../store/news/selectors';
import { refreshNews } from '../../tasks/news/refreshNews';
import { palette } from '../../theme';

export default function NewsScreen({ navigation }: StackScreenProps<'News'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useLocalization();
  const { backendClient, device } = useServices();
  const hasTwoColumns = useHasTwoColumns();
  const { items, status } = useAppSelector(selectNewsView);
  const [isRefreshing, setIsRefreshing] = useState(false);

  usePolling(refreshNews(), MINUTE_MS, language);
  const refreshManually = (): Promise<void> => dispatch(refreshNews({ isManual: true }));
  const refreshControl = usePullToRefresh(refreshManually);

  function handleRefreshPress(): void {
    setIsRefreshing(true);
    void refreshManually().finally(() => setIsRefreshing(false));
  }

  const openArticle = useCallback(
    ({ url, title, source }: NewsItem) => navigation.navigate('Article', { url, title, source }),
    [navigation],
  );

  return (
    <ScreenLayout isFullWidth={hasTwoColumns}>
      <ScreenHeader title={t('news.title')} onBack={navigation.goBack}>
        {isRefreshing && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />
        )}
        {device.isTv && backendClient && (
          <CircleButton
            icon={RefreshCw}
            label={t('common.action.refresh')}
            onPress={handleRefreshPress}
          />
        )}
      </ScreenHeader>
      {items.length > 0 && backendClient ? (
        <NewsFeed
          items={items}
          refreshControl={refreshControl}
          onOpen={openArticle}
          onRetry={handleRefreshPress}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          <EmptyNews status={status} onRefresh={handleRefreshPress} />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}
