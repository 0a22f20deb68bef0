import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo, type ViewToken } from 'react-native';
import { buildAlertListRows, type AlertListRow } from '../../domain/alerts/alertListRows';
import { ALERT_CHANNELS } from '../../tasks/alerts/alertNotifications';
import { space } from '../../theme';
import AdFooter from '../common/AdFooter';
import NotificationsOffBanner from '../common/NotificationsOffBanner';
import StatusMessage from '../common/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePricePolling } from '../hooks/usePricePolling';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import BackgroundStatusRow from '../refresh/BackgroundStatusRow';
import AlertCard from './AlertCard';
import AlertSectionHeading from './AlertSectionHeading';

/** More rows than the tallest screen shows. The background cycle polls the other active alerts. */
const POLLED_ROW_COUNT = 14;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 300 };

function renderRow({ item }: ListRenderItemInfo<AlertListRow>): ReactElement {
  if (item.kind === 'heading') {
    return <AlertSectionHeading section={item.section} />;
  }
  return (
    <View style={styles.card}>
      <AlertCard alert={item.alert} />
    </View>
  );
}

export default function PriceAlertList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const alerts = useAppSelector(state => state.alerts);
  const rows = useMemo(() => buildAlertListRows(alerts), [alerts]);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const visiblePairs = rows
    .slice(0, firstVisibleIndex + POLLED_ROW_COUNT)
    .slice(-POLLED_ROW_COUNT)
    .flatMap(row => (row.kind === 'alert' ? row.alert.pair : []));
  const refreshPrices = usePricePolling({ priceOnlyPairs: visiblePairs });
  const refreshControl = usePullToRefresh(refreshPrices);
  const channels = alerts
    .filter(alert => alert.state !== 'disabled')
    .map(alert => ALERT_CHANNELS[alert.notify]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setFirstVisibleIndex(viewableItems[0]?.index ?? 0),
    [],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      windowSize={7}
      // Android dismisses the sheet of a section heading once its row is clipped.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.notices}>
          <BackgroundStatusRow />
          <NotificationsOffBanner channels={[...new Set(channels)]} />
          <PriceStatusBanner pairs={visiblePairs} onRetry={refreshPrices} />
        </View>
      }
      ListEmptyComponent={
        <StatusMessage
          icon={BellPlus}
          title={t('alerts.empty.title')}
          message={t('alerts.empty.message')}
          action={{
            label: t('alerts.empty.action'),
            onPress: () => navigation.navigate('AlertForm'),
          }}
        />
      }
      ListFooterComponent={alerts.length > 0 ? <AdFooter placement="alerts" /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.x4, paddingHorizontal: space.gutter },
  notices: { gap: space.x2 },
  card: { marginTop: space.x2 },
});
