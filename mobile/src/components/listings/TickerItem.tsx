import { EXCHANGE_NAMES, type Listing } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getListingAge } from '../../domain/listings/listingAge';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useClockValue } from '../hooks/useNow';

type Props = { listing: Listing };

export default function TickerItem({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const age = useClockValue(now => {
    const { unit, value } = getListingAge(listing, now);
    return t(`listings.ticker.${unit}`, { value });
  });
  return (
    <View style={styles.item}>
      <ThemedText variant="labelMedium" weight="bold" numberOfLines={1}>
        {listing.base}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {`${EXCHANGE_NAMES[listing.exchange]} · ${age}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
});
