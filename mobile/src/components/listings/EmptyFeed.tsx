import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectWatchedExchanges, type FeedStatus } from '../../store/listings/selectors';
import { space } from '../../theme';
import Skeleton from '../common/Skeleton';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useOpenListingToggles } from './useOpenListingToggles';

type Props = { status: FeedStatus; exchange: ExchangeId | null; onRetry: () => void };

/** The feed without rows: loading, failed, or empty for `exchange` (null: all exchanges). */
export default function EmptyFeed({ status, exchange, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const openToggles = useOpenListingToggles();
  const watchedExchanges = useAppSelector(selectWatchedExchanges);

  if (status.kind === 'loading') {
    return (
      <View style={styles.skeleton}>
        <Skeleton width={64} height={18} />
        <SkeletonRows rowCount={5} />
      </View>
    );
  }
  if (status.kind === 'failed') {
    return (
      <StatusMessage
        isError
        icon={CloudOff}
        title={t('listings.feed.errorTitle')}
        message={t('listings.feed.errorMessage')}
        action={{ label: t('common.action.retry'), onPress: onRetry }}
      />
    );
  }

  const title = exchange
    ? t('listings.feed.emptyExchangeTitle', { exchange: EXCHANGE_NAMES[exchange] })
    : t('listings.feed.emptyTitle');
  const isWatched = exchange ? watchedExchanges.includes(exchange) : watchedExchanges.length > 0;
  return (
    <StatusMessage
      icon={Sparkles}
      title={title}
      message={t(isWatched ? 'listings.feed.emptyWatchingMessage' : 'listings.feed.emptyMessage')}
      action={{
        label: t(isWatched ? 'listings.feed.chooseExchanges' : 'listings.feed.notifyMe'),
        onPress: openToggles,
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.x2, paddingTop: space.x4 },
});
