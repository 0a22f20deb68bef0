import { EXCHANGE_IDS } from '@goldwick/market-data';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectWatchedExchanges } from '../../store/listings/selectors';
import { refreshListings } from '../../tasks/listings/listingCommands';
import { sizes, space } from '../../theme';
import Card from '../common/Card';
import NotificationsOffBanner from '../common/NotificationsOffBanner';
import RowGroup from '../common/RowGroup';
import ScreenScrollView from '../common/ScreenScrollView';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import CheckFrequencyCard from '../refresh/CheckFrequencyCard';
import LatestListings from './LatestListings';
import ListingWatchRow from './ListingWatchRow';

/** The "New listings" section of the Alerts tab. */
export default function ListingWatchList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWatching = useAppSelector(state => selectWatchedExchanges(state).length > 0);
  const refreshControl = usePullToRefresh(() => dispatch(refreshListings()));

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
      <LatestListings title={t('listings.latest.title')} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', flexDirection: 'row', gap: space.x4, paddingVertical: space.x3 },
  introTexts: { flex: 1, gap: 2 },
});
