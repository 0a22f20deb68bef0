import { EXCHANGE_NAMES, extractPairRef, type Listing } from '@goldwick/market-data';
import { isSameDay } from 'date-fns/isSameDay';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import CircleButton from '../common/CircleButton';
import { useFormatter } from '../hooks/storeHooks';
import { useOpenChart } from '../hooks/useAppNavigation';
import { useClockValue } from '../hooks/useNow';
import { useWatchlistToggle } from '../hooks/useWatchlistToggle';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';
import { useRowPrice } from '../prices/useRowPrice';

type Props = {
  listing: Listing;
  /** Without a heading, a listing of another day shows its date in place of its time. */
  hasDayHeading?: boolean;
};

function ListingRow({ listing, hasDayHeading = false }: Props): ReactElement {
  const formatter = useFormatter();
  const openChart = useOpenChart();
  const rowPrice = useRowPrice(listing);
  const { isListed, label, togglePair } = useWatchlistToggle(extractPairRef(listing));
  const listedAt = Date.parse(listing.listedAt);
  const time = useClockValue(now =>
    hasDayHeading || isSameDay(listedAt, now)
      ? formatter.formatClockTime(listedAt)
      : formatter.formatMonthDay(listedAt),
  );

  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        <PairRow
          pair={listing}
          subtitle={`${EXCHANGE_NAMES[listing.exchange]} · ${time}`}
          onPress={openChart}
        >
          <PriceWithChange {...rowPrice} reservedWidth={sizes.control} />
        </PairRow>
      </View>
      <CircleButton
        isBorderless
        icon={Star}
        label={label}
        color={isListed ? 'accent' : 'textSecondary'}
        isIconFilled={isListed}
        onPress={togglePair}
      />
    </View>
  );
}

export default memo(ListingRow);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  // The star's touch target covers the right padding of `PairRow`.
  pair: { flex: 1, marginRight: -space.x4 },
});
