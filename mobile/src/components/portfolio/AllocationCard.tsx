import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildDonutPaths } from '../../domain/buildDonutPaths';
import { buildAllocation } from '../../domain/portfolio/allocation';
import type { PortfolioValuation } from '../../domain/portfolio/valuePortfolio';
import { radii, space } from '../../theme';
import { allocationColors } from '../../theme/allocationColors';
import AccessibleView from '../common/AccessibleView';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';

const RADIUS = 48;
const GEOMETRY = { centerX: RADIUS, centerY: RADIUS, outerRadius: RADIUS, innerRadius: 32, gap: 2 };

type Props = { valuation: PortfolioValuation };

export default function AllocationCard({ valuation }: Props): ReactElement | null {
  const { t, formatter } = useLocalization();
  const slices = buildAllocation(valuation, allocationColors);
  if (slices.length === 0) {
    return null;
  }
  const paths = buildDonutPaths(
    slices.map(slice => slice.fraction),
    GEOMETRY,
  );
  return (
    <Card style={styles.card}>
      <AccessibleView role="img" aria-label={t('portfolio.allocation')}>
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          {slices.map(({ color }, index) => (
            <Path key={color} d={paths[index]} fill={color} />
          ))}
        </Svg>
      </AccessibleView>
      <View style={styles.legend}>
        {slices.map(({ coin, fraction, color }) => (
          <View key={color} accessible style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <ThemedText variant="labelMedium" numberOfLines={1} style={styles.name}>
              {coin ?? t('widget.otherHoldings')}
            </ThemedText>
            <ThemedText variant="labelMedium" color="textSecondary" weight="regular">
              {`${formatter.formatFixed(100 * fraction, 1)}%`}
            </ThemedText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: space.x6, paddingHorizontal: space.x4 },
  legend: { flex: 1, gap: space.x1 },
  entry: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  swatch: { borderRadius: radii.full, height: space.x2, width: space.x2 },
  name: { flex: 1 },
});
