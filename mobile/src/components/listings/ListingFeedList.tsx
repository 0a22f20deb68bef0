import { getListingId, type ExchangeId, type Listing } from '@goldwick/market-data';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { space } from '../../theme';
import AdFooter from '../common/AdFooter';
import CardListItem from '../common/CardListItem';
import ThemedText from '../common/ThemedText';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useVisibleItems } from '../hooks/useVisibleItems';
import DayHeading from './DayHeading';
import EmptyFeed from './EmptyFeed';
import FeedStatusBanner from './FeedStatusBanner';
import ListingRow from './ListingRow';
import { useListingFeed, useListingPrices } from './useListingFeed';

type Props = { exchange: ExchangeId | null };

function isListedOnSameDay(listing: Listing, neighbor: Listing | undefined): boolean {
  return neighbor !== undefined && isSameDay(listing.listedAt, neighbor.listedAt);
}

/** The listings of `exchange` (null: all exchanges), in one card per day. */
export default function ListingFeedList({ exchange }: Props): ReactElement {
  const { t } = useTranslation();
  const { listings, status } = useListingFeed();
  const rows = useMemo(
    () => listings.filter(listing => exchange === null || listing.exchange === exchange),
    [exchange, listings],
  );
  const { visibleItems, onViewableItemsChanged } = useVisibleItems(rows);
  const refreshAll = useListingPrices(visibleItems);
  const refreshControl = usePullToRefresh(refreshAll);

  function renderRow({ item, index }: ListRenderItemInfo<Listing>): ReactElement {
    const isFirstOfDay = !isListedOnSameDay(item, rows[index - 1]);
    return (
      <View>
        {isFirstOfDay && <DayHeading time={Date.parse(item.listedAt)} />}
        <CardListItem isFirst={isFirstOfDay} isLast={!isListedOnSameDay(item, rows[index + 1])}>
          <ListingRow listing={item} hasDayHeading />
        </CardListItem>
      </View>
    );
  }

  const footer = (
    <View>
      <ThemedText variant="bodySmall" color="textTertiary" align="center" style={styles.footnote}>
        {t('listings.feed.footer')}
      </ThemedText>
      <AdFooter placement="listings" />
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={getListingId}
      renderItem={renderRow}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={refreshControl}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <FeedStatusBanner
          status={status}
          pairs={visibleItems}
          onRetry={refreshAll}
          style={styles.banner}
        />
      }
      ListEmptyComponent={<EmptyFeed status={status} exchange={exchange} onRetry={refreshAll} />}
      ListFooterComponent={rows.length > 0 ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.x4, paddingHorizontal: space.gutter },
  banner: { marginTop: space.x3 },
  footnote: { paddingTop: space.x4 },
});
