import { getListingId, type Listing } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import Marquee from './Marquee';
import TickerItem from './TickerItem';

type Props = { listings: Listing[]; isLoading: boolean; emptyText: string };

export default function TickerContent({ listings, isLoading, emptyText }: Props): ReactElement {
  if (listings.length > 0) {
    return (
      <Marquee>
        {listings.map(listing => (
          <TickerItem key={getListingId(listing)} listing={listing} />
        ))}
      </Marquee>
    );
  }
  return (
    <View style={styles.placeholder}>
      {isLoading ? (
        <Skeleton width="70%" height={14} />
      ) : (
        <ThemedText variant="labelMedium" weight="regular" color="textSecondary">
          {emptyText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingLeft: space.x2 },
});
