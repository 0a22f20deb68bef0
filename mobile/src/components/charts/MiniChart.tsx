import { MINUTE_MS, type PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLastPosition } from '../../domain/chart/candleSeries';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { useServices } from '../../platform/ServicesContext';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import ChartSkeleton from './ChartSkeleton';
import StaticChart from './StaticChart';
import { useCandleSeries } from './useCandleSeries';

const CARD_HEIGHT = 176;
const TIMEFRAME = '4h';
/** One week of `TIMEFRAME` candles. */
const CANDLE_COUNT = 42;
const OPTIONS: ChartOptions = {
  chartType: 'candle',
  hasVolume: false,
  hasMovingAverages: false,
  isLogarithmic: false,
};

type Props = { pair: PairRef; targetPrice?: number };

/** A card that loads and draws the last week of `pair`, with `targetPrice` as a line. */
export default function MiniChart({ pair, targetPrice }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const { series, errorKind, refreshSeries } = useCandleSeries(pair, TIMEFRAME, MINUTE_MS);

  if (series && series.candles.length > 0) {
    const label = t('charts.weekChartLabel', { pair: formatPairName(pair) });
    return (
      <Card accessible={!isTv} role="img" aria-label={label} style={styles.card}>
        <StaticChart
          series={series}
          visibleRange={{ endPosition: getLastPosition(series), candleCount: CANDLE_COUNT }}
          options={OPTIONS}
          priceDecimals={pair.priceDecimals}
          targetPrice={targetPrice}
        />
      </Card>
    );
  }
  if (!series && !errorKind) {
    return (
      <Card style={styles.card}>
        <ChartSkeleton />
      </Card>
    );
  }
  return (
    <Card style={[styles.card, styles.message]}>
      <ThemedText color="textSecondary" align="center">
        {errorKind ? describeExchangeError(t, pair.exchange, errorKind) : t('charts.empty.title')}
      </ThemedText>
      <ActionButton variant="text" label={t('charts.reloadChart')} onPress={refreshSeries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: CARD_HEIGHT, paddingRight: space.x2, paddingVertical: space.x2 },
  message: { alignItems: 'center', justifyContent: 'center' },
});
