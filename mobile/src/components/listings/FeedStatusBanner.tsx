import type { PairRef } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { selectPriceStatus } from '../../store/core/selectPriceStatus';
import type { FeedStatus } from '../../store/listings/selectors';
import { space } from '../../theme';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';
import PriceStatusBanner from '../prices/PriceStatusBanner';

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
  const arePricesLive = useAppSelector(
    state => selectPriceStatus(state, pairs, now).kind === 'live',
  );
  // Without rows, the empty state reports a failure.
  const isOutdated = status.kind === 'stale' || (status.kind === 'failed' && pairs.length > 0);
  if (arePricesLive && !isOutdated) {
    return null;
  }
  const message =
    status.kind === 'stale'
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
