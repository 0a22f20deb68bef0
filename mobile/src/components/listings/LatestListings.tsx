import { getListingId } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import { useAppNavigation } from '../hooks/useAppNavigation';
import FeedStatusBanner from './FeedStatusBanner';
import ListingRow from './ListingRow';
import { useListingFeed, useListingPrices } from './useListingFeed';

const LATEST_LISTING_COUNT = 3;

type Props = { title: string };

/** The newest listings with their prices. Renders nothing while the feed is empty. */
export default function LatestListings({ title }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { listings, status } = useListingFeed();
  const latestListings = listings.slice(0, LATEST_LISTING_COUNT);
  const refreshAll = useListingPrices(latestListings);
  if (latestListings.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={title}>
        <ActionButton
          variant="text"
          label={t('listings.latest.seeAll')}
          onPress={() => navigation.navigate('Listings')}
          style={styles.seeAll}
        />
      </SectionHeading>
      <FeedStatusBanner
        status={status}
        pairs={latestListings}
        onRetry={refreshAll}
        style={styles.banner}
      />
      <RowGroup>
        {latestListings.map(listing => (
          <ListingRow key={getListingId(listing)} listing={listing} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of "See all" supplies the gap above the heading.
  section: { marginTop: -space.x3 },
  seeAll: { marginRight: -space.x2 },
  banner: { marginBottom: space.x2 },
});
