import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import PriceAxis from './PriceAxis';
import PriceLevelMarker from './PriceLevelMarker';

type Props = {
  layout: ChartLayout;
  /** The series and the time axis, which are clipped to the plot's width. */
  children: ReactNode;
};

/** The parts of a chart that do not move horizontally: the grid below the series, the levels above. */
export default function ChartFrame({ layout, children }: Props): ReactElement {
  const { plotWidth, priceDecimals, priceLevels } = layout;
  return (
    <View style={styles.frame}>
      <PriceAxis layout={layout} />
      <View testID="chart-plot" style={[styles.plot, { width: plotWidth }]}>
        {children}
      </View>
      {priceLevels.map(level => (
        <PriceLevelMarker
          key={level.kind === 'alert' ? level.price : level.kind}
          {...level}
          plotWidth={plotWidth}
          priceDecimals={priceDecimals}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  plot: { flex: 1, overflow: 'hidden' },
});
