import type { Timeframe } from '@goldwick/market-data';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { listTimeLabels, TIME_LABEL_WIDTH, type TimeLabel } from '../../domain/chart/timeAxis';
import { getPanDistance, type Viewport } from '../../domain/chart/viewport';
import type { Formatter } from '../../i18n/localization';
import { useFormatter } from '../hooks/storeHooks';
import AxisText from './AxisText';

export const TIME_AXIS_HEIGHT = 24;

/** A label whose centre is closer to an edge of the plot would be clipped. */
const EDGE_MARGIN = 24;

type LabelProps = Pick<TimeLabel, 'time' | 'unit'> & { x: number };

function formatTimeLabel({ time, unit }: LabelProps, formatter: Formatter): string {
  switch (unit) {
    case 'time':
      return formatter.formatClockTime(time);
    case 'day':
      return formatter.formatMonthDay(time);
    case 'month':
      return formatter.formatMonth(time);
    case 'year':
      return String(new Date(time).getFullYear());
  }
}

const TimeAxisLabel = memo(function TimeAxisLabelContent(label: LabelProps) {
  return (
    <View style={[styles.label, { left: label.x - TIME_LABEL_WIDTH / 2 }]}>
      <AxisText testID="time-label">{formatTimeLabel(label, useFormatter())}</AxisText>
    </View>
  );
});

type Props = {
  layout: ChartLayout;
  timeframe: Timeframe;
  /** Differs from `layout.viewport` while a pan reuses the layout. */
  viewport?: Viewport;
};

export default function TimeAxis({
  layout,
  timeframe,
  viewport = layout.viewport,
}: Props): ReactElement[] {
  const { candles, getX, plotWidth } = layout;
  const { candleSpacing } = viewport;
  const labels = useMemo(
    () => listTimeLabels(candles, timeframe, candleSpacing),
    [candles, candleSpacing, timeframe],
  );
  const minX = EDGE_MARGIN - getPanDistance(layout.viewport, viewport);
  const maxX = minX + plotWidth - 2 * EDGE_MARGIN;
  return labels
    .filter(({ index }) => getX(index) >= minX && getX(index) <= maxX)
    .map(({ index, time, unit }) => (
      <TimeAxisLabel key={time} time={time} unit={unit} x={getX(index)} />
    ));
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    bottom: 0,
    height: TIME_AXIS_HEIGHT,
    justifyContent: 'center',
    position: 'absolute',
    width: TIME_LABEL_WIDTH,
  },
});
