import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BaseCurrency } from '../../domain/baseCurrency';
import {
  HISTORY_RANGES,
  type HistoryMetric,
  type HistoryPoint,
  type HistoryRange,
} from '../../domain/portfolio/history';
import { palette, space } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import UnderlineTabs from '../common/UnderlineTabs';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import HistoryChart, { HISTORY_CHART_HEIGHT } from './HistoryChart';
import MetricSwitch from './MetricSwitch';
import { useAmountFormatter } from './useAmountFormatter';
import { useHistoryPoints } from './useHistoryPoints';

function HistoryMessage({ name }: { name: 'startsToday' | 'noPoints' | 'noPnl' }): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.message}>
      <ThemedIcon icon={ChartLine} color="accent" />
      <ThemedText weight="medium" align="center">
        {t(`portfolio.history.${name}Title`)}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary" align="center">
        {t(`portfolio.history.${name}Message`)}
      </ThemedText>
    </View>
  );
}

function CrosshairReadout({ point }: { point: HistoryPoint }): ReactElement {
  const { t, formatter } = useLocalization();
  const { formatValue } = useAmountFormatter();
  const date = formatter.formatFullDate(point.time);
  return (
    <AccessibleView aria-live="polite" style={styles.readout}>
      <ThemedText variant="labelMedium" weight="bold" align="right">
        {formatValue(point.amount)}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary" align="right">
        {point.isPartial ? t('portfolio.history.partialDay', { date }) : date}
      </ThemedText>
    </AccessibleView>
  );
}

export default function HistoryPanel({ currency }: { currency: BaseCurrency }): ReactElement {
  const { t } = useLocalization();
  const hasBuyPrice = useAppSelector(state => state.holdings.some(({ buyPrice }) => buyPrice));
  const [chosenMetric, setChosenMetric] = useState<HistoryMetric | null>(null);
  const [range, setRange] = useState<HistoryRange>('month');
  const [crosshairTime, setCrosshairTime] = useState<number | null>(null);
  const metric = chosenMetric ?? (hasBuyPrice ? 'pnl' : 'value');
  const { points, hasPastDays } = useHistoryPoints(range, metric, currency);
  const crosshairPoint = points.find(point => point.time === crosshairTime);

  if (!hasPastDays) {
    return (
      <View style={styles.firstDay}>
        <HistoryMessage name="startsToday" />
      </View>
    );
  }
  return (
    <>
      <View style={styles.toolbar}>
        <MetricSwitch metric={metric} onSelect={setChosenMetric} />
        {crosshairPoint && <CrosshairReadout point={crosshairPoint} />}
      </View>
      {points.length > 1 ? (
        <HistoryChart
          points={points}
          crosshairPoint={crosshairPoint}
          onCrosshairChange={setCrosshairTime}
        />
      ) : (
        <HistoryMessage name={metric === 'pnl' && !hasBuyPrice ? 'noPnl' : 'noPoints'} />
      )}
      <UnderlineTabs
        isStretched
        options={HISTORY_RANGES.map(value => ({
          value,
          label: t(`portfolio.history.rangeShort.${value}`),
          accessibilityLabel: t(`portfolio.history.rangeLong.${value}`),
        }))}
        selectedValue={range}
        onSelect={setRange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  firstDay: { borderColor: palette.border, borderTopWidth: 1, marginTop: space.x4 },
  toolbar: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  readout: { flex: 1 },
  message: {
    alignItems: 'center',
    gap: space.x1,
    justifyContent: 'center',
    minHeight: HISTORY_CHART_HEIGHT,
    paddingHorizontal: space.x6,
    paddingVertical: space.x3,
  },
});
