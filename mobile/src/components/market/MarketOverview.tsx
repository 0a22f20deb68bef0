import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import ListingTicker from '../listings/ListingTicker';
import WidgetPromoCard from '../widgets/WidgetPromoCard';
import FearGreedPanel from './FearGreedPanel';
import MarketShortcuts from './MarketShortcuts';
import MarketSummaryPanel from './MarketSummaryPanel';

/** The cards above the pair lists. Each loads, fails and goes stale by itself. */
export default function MarketOverview(): ReactElement {
  return (
    <View style={styles.column}>
      <Card variant="headline" style={styles.card}>
        <FearGreedPanel />
        <MarketSummaryPanel />
      </Card>
      <ListingTicker />
      <MarketShortcuts />
      <WidgetPromoCard />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.x3 },
  card: { flexDirection: 'row', padding: 0 },
});
