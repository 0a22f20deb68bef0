import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { PRICE_TAG_HEIGHT } from '../../domain/chart/priceLevels';
import { space, textStyles, tints } from '../../theme';
import { useFormatter } from '../hooks/storeHooks';
import AxisText from './AxisText';

const LABEL_HEIGHT = textStyles.axisLabel.lineHeight;
const MIN_TAG_DISTANCE = (PRICE_TAG_HEIGHT + LABEL_HEIGHT) / 2;

type TickProps = { price: number; decimals: number; plotWidth: number; hasLabel: boolean };

/** Memoized, because a refit moves most ticks without changing them. */
const PriceTick = memo(function PriceTickContent({
  price,
  decimals,
  plotWidth,
  hasLabel,
}: TickProps) {
  const formatter = useFormatter();
  return (
    <>
      <View style={[styles.gridLine, { width: plotWidth }]} />
      {hasLabel && (
        <AxisText testID="price-label">{formatter.formatFixed(price, decimals)}</AxisText>
      )}
    </>
  );
});

type Props = { layout: ChartLayout };

/** The grid lines and their labels. A label that a tag would overlap is omitted. */
function PriceAxis({ layout }: Props): ReactElement[] {
  const { priceScale, priceLevels, plotWidth } = layout;
  return priceScale.ticks.map(price => {
    const y = priceScale.getY(price);
    const isCovered = priceLevels.some(
      ({ tagY }) => tagY !== null && Math.abs(tagY - y) < MIN_TAG_DISTANCE,
    );
    return (
      <View key={price} style={[styles.tick, { top: Math.round(y - LABEL_HEIGHT / 2) }]}>
        <PriceTick
          price={price}
          decimals={priceScale.tickDecimals}
          plotWidth={plotWidth}
          hasLabel={!isCovered}
        />
      </View>
    );
  });
}

export default memo(PriceAxis);

const styles = StyleSheet.create({
  tick: {
    alignItems: 'center',
    flexDirection: 'row',
    height: LABEL_HEIGHT,
    justifyContent: 'space-between',
    left: 0,
    position: 'absolute',
    right: space.x1,
  },
  gridLine: { backgroundColor: tints.neutral, height: 1 },
});
