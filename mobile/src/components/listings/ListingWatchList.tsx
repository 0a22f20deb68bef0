import { EXCHANGE_IDS, getListingId } from '@goldwick/market-data';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectWatchedExchanges } from '../../store/listings/selectors';
import { sizes, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import NotificationsOffBanner from '../common/NotificationsOffBanner';
import RowGroup from '../common/RowGroup';
import ScreenScrollView from '../common/ScreenScrollView';
import SectionHeading from '../common/SectionHeading';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import CheckFrequencyCard from '../refresh/CheckFrequencyCard';
import FeedStatusBanner from './FeedStatusBanner';
import ListingRow from './ListingRow';
import ListingWatchRow from './ListingWatchRow';
import { useListingFeed, useListingPrices } from './useListingFeed';

const LATEST_LISTING_COUNT = 3;

/** The "New listings" section of the Alerts tab. */
export default function ListingWatchList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWatching = useAppSelector(state => selectWatchedExchanges(state).length > 0);
  const { listings, status } = useListingFeed();
  const latestListings = listings.slice(0, LATEST_LISTING_COUNT);
  const refreshAll = useListingPrices(latestListings);
  const refreshControl = usePullToRefresh(refreshAll);

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      {isWatching && <NotificationsOffBanner channels={['listings']} />}
      <Card variant="headline" style={styles.intro}>
        <ThemedIcon icon={Sparkles} color="accent" size={sizes.tabIcon} />
        <View style={styles.introTexts}>
          <ThemedText weight="bold">{t('listings.intro.title')}</ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('listings.intro.message')}
          </ThemedText>
        </View>
      </Card>
      <RowGroup>
        {EXCHANGE_IDS.map(exchange => (
          <ListingWatchRow key={exchange} exchange={exchange} />
        ))}
      </RowGroup>
      <CheckFrequencyCard />
      {latestListings.length > 0 && (
        <View style={styles.latest}>
          <SectionHeading title={t('listings.latest.title')}>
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
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', flexDirection: 'row', gap: space.x4, paddingVertical: space.x3 },
  introTexts: { flex: 1, gap: 2 },
  // The touch target of "See all" supplies the gap above the heading.
  latest: { marginTop: -space.x3 },
  seeAll: { marginRight: -space.x2 },
  banner: { marginBottom: space.x2 },
});
