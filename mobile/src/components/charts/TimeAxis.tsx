import type { Timeframe } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { listTimeLabels, TIME_LABEL_WIDTH, type TimeLabel } from '../../domain/chart/timeAxis';
import type { Formatter } from '../../i18n/localization';
import { useFormatter } from '../hooks/storeHooks';
import AxisText from './AxisText';

export const TIME_AXIS_HEIGHT = 24;

/** A label whose centre is closer to an edge of the plot would be clipped. */
const EDGE_MARGIN = 24;

type LabelProps = Pick<TimeLabel, 'time' | 'unit'>;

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

/** Memoized, because a pan moves the labels without changing them. */
const TimeLabelText = memo(function TimeLabelContent(label: LabelProps) {
  return <AxisText testID="time-label">{formatTimeLabel(label, useFormatter())}</AxisText>;
});

type Props = { layout: ChartLayout; timeframe: Timeframe };

export default function TimeAxis({ layout, timeframe }: Props): ReactElement[] {
  const { candles, viewport, getX, plotWidth } = layout;
  return listTimeLabels(candles, timeframe, viewport.candleSpacing)
    .filter(({ index }) => getX(index) >= EDGE_MARGIN && getX(index) <= plotWidth - EDGE_MARGIN)
    .map(({ index, time, unit }) => (
      <View key={time} style={[styles.label, { left: getX(index) - TIME_LABEL_WIDTH / 2 }]}>
        <TimeLabelText time={time} unit={unit} />
      </View>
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
