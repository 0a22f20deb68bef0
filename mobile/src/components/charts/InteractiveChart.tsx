import type { PairRef, Timeframe } from '@goldwick/market-data';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { CandleSeries } from '../../domain/chart/candleSeries';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import { createCachedLayoutBuilder } from '../../domain/chart/layoutCache';
import { getPositionX } from '../../domain/chart/viewport';
import { useServices } from '../../platform/ServicesContext';
import ChartAccessibilityTarget from './ChartAccessibilityTarget';
import { createChartCommands } from './chartCommands';
import ChartPlot from './ChartPlot';
import CrosshairOverlay from './CrosshairOverlay';
import GestureSurface from './GestureSurface';
import HistoryNotice from './HistoryNotice';
import LatestButton from './LatestButton';
import MovingAverageLegend from './MovingAverageLegend';
import RemoteControls from './RemoteControls';
import type { VisibleRange } from './StaticChart';
import { TIME_AXIS_HEIGHT } from './TimeAxis';
import { useChartViewport } from './useChartViewport';
import { useCrosshair } from './useCrosshair';
import { usePlotSize } from './usePlotSize';

const ALERT_FIT_RATIO = 0.3;
const OVERSCAN_WIDTH = 64;

/** State that changes on every frame, which the screen reads only when a button is pressed. */
export type ChartHandle = { crosshairPrice: number | null; visibleRange: VisibleRange };

export type InteractiveChartProps = {
  pair: PairRef;
  timeframe: Timeframe;
  /** Must have at least one candle. Positions are per series, so another series needs a new `key`. */
  series: CandleSeries;
  options: ChartOptions;
  alertPrices: readonly number[];
  initialCandleSpacing: number;
  onLoadOlder: () => void;
  ref?: Ref<ChartHandle>;
};

export default function InteractiveChart({
  pair,
  timeframe,
  series,
  options,
  alertPrices,
  initialCandleSpacing,
  onLoadOlder,
  ref,
}: InteractiveChartProps): ReactElement {
  const { isTv } = useServices().device;
  const { priceDecimals } = pair;
  const { candles, originIndex, historyStatus } = series;
  const { plotWidth, plotHeight, handleLayout } = usePlotSize(
    candles,
    priceDecimals,
    TIME_AXIS_HEIGHT,
  );
  const { viewport, liveViewport, bounds, animateViewport } = useChartViewport(
    series,
    plotWidth,
    initialCandleSpacing,
  );

  const [buildLayout] = useState(createCachedLayoutBuilder);
  const layout = buildLayout({
    series,
    viewport,
    options,
    plotWidth,
    plotHeight,
    overscanWidth: OVERSCAN_WIDTH,
    priceDecimals,
    alertPrices,
    alertFitRatio: ALERT_FIT_RATIO,
  });

  const { crosshair, setCrosshair, handlePointerChange } = useCrosshair(layout);
  const commands = useMemo(
    () => createChartCommands({ liveViewport, bounds, animateViewport }, crosshair, setCrosshair),
    [animateViewport, bounds, crosshair, liveViewport, setCrosshair],
  );
  const selectedIndex = (crosshair?.position ?? bounds.lastPosition) + originIndex;
  const candle = candles[selectedIndex];
  const selection =
    crosshair && candle
      ? { candle, position: crosshair.position, price: crosshair.price ?? candle.close }
      : null;
  const visibleCount = plotWidth / viewport.candleSpacing;
  const firstCandleX = getPositionX(bounds.firstPosition, viewport, plotWidth);
  // One candle of tolerance hides the button while the viewport follows a new candle.
  const isInHistory = viewport.endPosition < bounds.lastPosition - 1;
  const needsOlderCandles =
    layout !== null && historyStatus === 'idle' && firstCandleX > -plotWidth;

  useImperativeHandle(ref, () => ({
    crosshairPrice: selection?.price ?? null,
    visibleRange: { endPosition: viewport.endPosition, candleCount: visibleCount },
  }));

  // `originIndex` repeats the request when a short page leaves the first candle within reach.
  useEffect(() => {
    if (needsOlderCandles) {
      onLoadOlder();
    }
  }, [needsOlderCandles, onLoadOlder, originIndex]);

  return (
    <View style={styles.fill}>
      {options.hasMovingAverages && (
        <MovingAverageLegend
          candles={candles}
          index={selectedIndex}
          priceDecimals={priceDecimals}
        />
      )}
      <View testID="chart" onLayout={handleLayout} style={styles.fill}>
        {layout && (
          <>
            <ChartPlot
              layout={layout}
              timeframe={timeframe}
              viewport={viewport}
              liveViewport={liveViewport}
            />
            {!isTv && (
              <ChartAccessibilityTarget pair={pair} timeframe={timeframe} commands={commands} />
            )}
            <GestureSurface
              liveViewport={liveViewport}
              bounds={bounds}
              onPointerChange={handlePointerChange}
            />
            {firstCandleX > 0 && (
              <HistoryNotice status={historyStatus} width={firstCandleX} onRetry={onLoadOlder} />
            )}
            {isInHistory && !isTv && (
              <LatestButton plotWidth={plotWidth} onPress={commands.showLatest} />
            )}
            {selection && (
              <CrosshairOverlay
                layout={layout}
                viewport={viewport}
                pair={pair}
                timeframe={timeframe}
                {...selection}
              />
            )}
          </>
        )}
      </View>
      {isTv && <RemoteControls commands={commands} hasCrosshair={crosshair !== null} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
