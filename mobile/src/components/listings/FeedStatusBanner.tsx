import type { PairRef } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FeedStatus } from '../../store/listings/selectors';
import { space } from '../../theme';
import NoticeBanner from '../common/NoticeBanner';
import { useLocalization } from '../hooks/storeHooks';
import { useIsStaleNoticeDue } from '../hooks/useIsStaleNoticeDue';
import { useNow } from '../hooks/useNow';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import { usePriceStatus } from '../prices/usePriceStatus';

type Props = {
  status: FeedStatus;
  pairs: PairRef[];
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Says that the listings or the prices of `pairs` are stale. Renders nothing while both are live. */
export default function FeedStatusBanner({
  status,
  pairs,
  onRetry,
  style,
}: Props): ReactElement | null {
  const { t, formatter } = useLocalization();
  const now = useNow();
  const arePricesLive = usePriceStatus(pairs, now).kind === 'live';
  const isStale = status.kind === 'stale';
  const isNoticeDue = useIsStaleNoticeDue({ isStale, hasFailed: isStale && status.hasFailed });
  // Without rows, the empty state reports a failure.
  const isOutdated = isNoticeDue || (status.kind === 'failed' && pairs.length > 0);
  if (arePricesLive && !isOutdated) {
    return null;
  }
  const message = isStale
    ? t('listings.feed.stale', { time: formatter.formatTimestamp(status.updatedAt, now) })
    : t('listings.feed.incomplete');
  const retryAction = { label: t('common.action.retry'), onPress: onRetry };

  return (
    <View style={[styles.banners, style]}>
      {isOutdated && (
        <NoticeBanner
          icon={CloudOff}
          message={message}
          action={arePricesLive ? retryAction : undefined}
        />
      )}
      <PriceStatusBanner pairs={pairs} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.x2 },
});
