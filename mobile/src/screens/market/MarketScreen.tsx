import { getPairId, MINUTE_MS, type Pair, type PairRef } from '@goldwick/market-data';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import AdFooter from '../../components/common/AdFooter';
import CardListItem from '../../components/common/CardListItem';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '../../components/hooks/storeHooks';
import { useOpenChart } from '../../components/hooks/useAppNavigation';
import { useIsWideLayout } from '../../components/hooks/useIsWideLayout';
import { usePolling } from '../../components/hooks/usePolling';
import { usePricePolling } from '../../components/hooks/usePricePolling';
import { usePullToRefresh } from '../../components/hooks/usePullToRefresh';
import { useVisibleItems } from '../../components/hooks/useVisibleItems';
import LatestListings from '../../components/listings/LatestListings';
import EmptyRanking from '../../components/market/EmptyRanking';
import EmptyWatchlist from '../../components/market/EmptyWatchlist';
import MarketHeader from '../../components/market/MarketHeader';
import MarketListTabs, { type MarketListName } from '../../components/market/MarketListTabs';
import MarketOverview from '../../components/market/MarketOverview';
import RankingBanner from '../../components/market/RankingBanner';
import RankingRow from '../../components/market/RankingRow';
import { useMarketSummary } from '../../components/market/useMarketSummary';
import WatchlistBanner from '../../components/market/WatchlistBanner';
import WatchlistRow from '../../components/market/WatchlistRow';
import { ensureFirstRunDefaults } from '../../tasks/core/firstRun';
import { runIsolated } from '../../tasks/core/runIsolated';
import { refreshListings } from '../../tasks/listings/listingCommands';
import { refreshMarketSummary, refreshSentiment } from '../../tasks/market/refreshDashboard';
import { refreshSparklines } from '../../tasks/market/refreshSparklines';
import { space } from '../../theme';

/** A column fits a row with a sparkline. */
const MIN_COLUMN_WIDTH = 360;
const SIDE_RAIL_WIDTH = 100;

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openChart = useOpenChart();
  const { width } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const columnWidth = (isWideLayout ? width - SIDE_RAIL_WIDTH : width) / 2;
  const hasTwoColumns = columnWidth >= MIN_COLUMN_WIDTH;
  const rowProps = { reservedWidth: hasTwoColumns ? width - columnWidth : 0, onPress: openChart };
  const [listName, setListName] = useState<MarketListName>('watchlist');
  const watchlist = useAppSelector(state => state.watchlist);
  const { exchange, summary, isStale } = useMarketSummary();
  const listRef = useRef<FlatList<PairRef | Pair>>(null);
  useScrollToTop(listRef);

  const isWatchlist = listName === 'watchlist';
  const rows: (PairRef | Pair)[] = isWatchlist ? watchlist : (summary?.rankings[listName] ?? []);
  const { visibleItems: pairs, onViewableItemsChanged } = useVisibleItems(
    isWatchlist ? watchlist : [],
  );
  const refreshPrices = usePricePolling({ pairs });
  usePolling(refreshSparklines(pairs), MINUTE_MS, pairs.map(getPairId).join());

  const refreshAll = (): Promise<void> =>
    dispatch(
      runIsolated([
        refreshPrices,
        refreshSparklines(pairs),
        refreshSentiment(),
        refreshListings(),
        refreshMarketSummary(exchange, { isManual: true }),
        ensureFirstRunDefaults(),
      ]),
    );
  const refreshControl = usePullToRefresh(refreshAll);

  return (
    <ScreenLayout isFullWidth={hasTwoColumns}>
      <MarketHeader onRefresh={refreshAll} />
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={styles.column}>
            <ScreenScrollView contentContainerStyle={styles.overview}>
              <MarketOverview />
              {isWideLayout && <LatestListings title={t('listings.title')} />}
            </ScreenScrollView>
          </View>
        )}
        <View style={styles.column}>
          <FlatList
            ref={listRef}
            data={rows}
            keyExtractor={getPairId}
            keyboardShouldPersistTaps="handled"
            onViewableItemsChanged={onViewableItemsChanged}
            refreshControl={refreshControl}
            // Android dismisses a modal whose host view is clipped, as when the keyboard opens.
            removeClippedSubviews={false}
            windowSize={7}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {!hasTwoColumns && <MarketOverview />}
                <MarketListTabs listName={listName} onSelect={setListName} />
                {isWatchlist ? (
                  <WatchlistBanner pairs={pairs} onRetry={refreshAll} />
                ) : (
                  <RankingBanner onRetry={refreshAll} />
                )}
              </View>
            }
            ListEmptyComponent={
              isWatchlist ? <EmptyWatchlist /> : <EmptyRanking onRetry={refreshAll} />
            }
            ListFooterComponent={<AdFooter placement="market" />}
            renderItem={({ item, index }) => (
              <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
                {'lastPrice' in item ? (
                  <RankingRow ticker={item} isStale={isStale} {...rowProps} />
                ) : (
                  <WatchlistRow pair={item} {...rowProps} />
                )}
              </CardListItem>
            )}
          />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  overview: { paddingRight: 0 },
  list: { paddingBottom: space.x4, paddingHorizontal: space.gutter },
  listHeader: { gap: space.x2, marginBottom: space.x3 },
});
