import type { Timeframe } from '@goldwick/market-data';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CandleSeries } from '../../domain/chart/candleSeries';
import { buildChartLayout } from '../../domain/chart/chartLayout';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import ChartFrame from './ChartFrame';
import ChartSeries from './ChartSeries';
import TimeAxis, { TIME_AXIS_HEIGHT } from './TimeAxis';
import { usePlotSize } from './usePlotSize';

const TARGET_FIT_RATIO = 1.5;

/** A viewport that does not depend on the plot's width. */
export type VisibleRange = { endPosition: number; candleCount: number };

type Props = {
  /** Must have at least one candle. */
  series: CandleSeries;
  visibleRange: VisibleRange;
  options: ChartOptions;
  priceDecimals: number;
  /** Adds the time axis. */
  timeframe?: Timeframe;
  targetPrice?: number;
  /** Called once the chart has been measured and its series committed. */
  onRendered?: () => void;
};

/** A chart without gestures that fills its parent. */
export default function StaticChart({
  series,
  visibleRange: { endPosition, candleCount },
  options,
  priceDecimals,
  timeframe,
  targetPrice,
  onRendered,
}: Props): ReactElement {
  const timeAxisHeight = timeframe ? TIME_AXIS_HEIGHT : 0;
  const { handleLayout, ...plotSize } = usePlotSize(series.candles, priceDecimals, timeAxisHeight);
  const layout = buildChartLayout({
    ...plotSize,
    overscanWidth: 0,
    series,
    viewport: { endPosition, candleSpacing: plotSize.plotWidth / candleCount },
    options,
    priceDecimals,
    alertPrices: targetPrice && Number.isFinite(targetPrice) ? [targetPrice] : [],
    alertFitRatio: TARGET_FIT_RATIO,
  });

  const isRendered = layout !== null;
  useEffect(() => {
    if (isRendered) {
      onRendered?.();
    }
  }, [isRendered, onRendered]);

  return (
    <View testID="static-chart" onLayout={handleLayout} style={styles.chart}>
      {layout && (
        <ChartFrame layout={layout}>
          <ChartSeries layout={layout} />
          {timeframe && <TimeAxis layout={layout} timeframe={timeframe} />}
        </ChartFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
});
