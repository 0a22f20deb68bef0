import type { Candle, PairRef, Timeframe } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { PRICE_TAG_HEIGHT } from '../../domain/chart/priceLevels';
import { clampValue, getPositionX, type Viewport } from '../../domain/chart/viewport';
import { space } from '../../theme';
import { useFormatter } from '../hooks/storeHooks';
import AxisTag, { getPriceTagStyle } from './AxisTag';
import CandleTooltip, { TOOLTIP_MIN_WIDTH } from './CandleTooltip';
import DashedLine from './DashedLine';
import { formatCandleTime } from './formatCandleTime';

/** Fits "Dec 28, 12:00 PM" in every language. */
const TIME_TAG_SLOT_WIDTH = 128;
const TOOLTIP_SLOT_WIDTH = TOOLTIP_MIN_WIDTH + space.x3;

type Props = {
  layout: ChartLayout;
  viewport: Viewport;
  pair: PairRef;
  timeframe: Timeframe;
  candle: Candle;
  position: number;
  price: number;
};

/** Keeps the tooltip beside the crosshair. A narrow plot puts it over the axis, away from the price tag. */
function getTooltipAreaStyle(
  x: number,
  y: number,
  { plotWidth, plotHeight }: ChartLayout,
): ViewStyle {
  if (x >= Math.max(plotWidth / 2, TOOLTIP_SLOT_WIDTH)) {
    return { alignItems: 'flex-start' };
  }
  const width = Math.max(plotWidth, x + TOOLTIP_SLOT_WIDTH);
  const isAtBottom = width > plotWidth && y < plotHeight / 2;
  return {
    alignItems: 'flex-end',
    justifyContent: isAtBottom ? 'flex-end' : 'flex-start',
    minHeight: plotHeight,
    width,
  };
}

export default function CrosshairOverlay({
  layout,
  viewport,
  pair,
  timeframe,
  candle,
  position,
  price,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { plotWidth, plotHeight, priceScale } = layout;
  const x = clampValue(getPositionX(position, viewport, plotWidth), 0, plotWidth);
  const y = clampValue(priceScale.getY(price), 0, plotHeight);
  const timeText = formatCandleTime(candle.openTime, timeframe, formatter);
  return (
    <View style={styles.overlay}>
      <DashedLine orientation="vertical" offset={x} length={plotHeight} color="textPrimary" />
      <DashedLine orientation="horizontal" offset={y} length={plotWidth} color="textPrimary" />
      <AxisTag
        kind="crosshair"
        text={formatter.formatExact(price, pair.priceDecimals)}
        style={getPriceTagStyle(Math.max(y, PRICE_TAG_HEIGHT / 2))}
      />
      <View
        style={[styles.timeTagSlot, { left: Math.max(-space.x2, x - TIME_TAG_SLOT_WIDTH / 2) }]}
      >
        <AxisTag kind="crosshair" text={timeText} />
      </View>
      <View style={[styles.tooltipArea, getTooltipAreaStyle(x, y, layout)]}>
        <CandleTooltip candle={candle} pair={pair} timeText={timeText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  timeTagSlot: {
    alignItems: 'center',
    bottom: 2,
    position: 'absolute',
    width: TIME_TAG_SLOT_WIDTH,
  },
  tooltipArea: { paddingRight: space.x1, paddingVertical: space.x1 },
});
