import { MINUTE_MS, type PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CandleSeries } from '../../domain/chart/candleSeries';
import { buildChartLayout } from '../../domain/chart/chartLayout';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import ChartFrame from './ChartFrame';
import ChartSeries from './ChartSeries';
import ChartSkeleton from './ChartSkeleton';
import { useCandleSeries } from './useCandleSeries';
import { usePlotSize } from './usePlotSize';

const CARD_HEIGHT = 176;
const TIMEFRAME = '4h';
/** One week of `TIMEFRAME` candles. */
const CANDLE_COUNT = 42;
const TARGET_FIT_RATIO = 1.5;
const OPTIONS: ChartOptions = {
  chartType: 'candle',
  hasVolume: false,
  hasMovingAverages: false,
  isLogarithmic: false,
};

type Props = { pair: PairRef; targetPrice?: number };

function MiniChartPlot({
  pair,
  targetPrice,
  series,
}: Props & { series: CandleSeries }): ReactElement {
  const { t } = useTranslation();
  const { plotWidth, plotHeight, handleLayout } = usePlotSize(
    series.candles,
    pair.priceDecimals,
    0,
  );
  const layout =
    plotWidth > 0 &&
    buildChartLayout({
      series,
      viewport: {
        endPosition: series.candles.length - 1 - series.originIndex,
        candleSpacing: plotWidth / CANDLE_COUNT,
      },
      options: OPTIONS,
      plotWidth,
      plotHeight,
      priceDecimals: pair.priceDecimals,
      alertPrices: targetPrice && Number.isFinite(targetPrice) ? [targetPrice] : [],
      alertFitRatio: TARGET_FIT_RATIO,
    });
  return (
    <View
      accessible
      role="img"
      aria-label={t('charts.weekChartLabel', { pair: formatPairName(pair) })}
      onLayout={handleLayout}
      style={styles.plot}
    >
      {layout && (
        <ChartFrame layout={layout}>
          <ChartSeries layout={layout} />
        </ChartFrame>
      )}
    </View>
  );
}

/** A card that loads and draws the last week of `pair`, with `targetPrice` as a line. */
export default function MiniChart({ pair, targetPrice }: Props): ReactElement {
  const { t } = useTranslation();
  const { series, errorKind, refreshSeries } = useCandleSeries(pair, TIMEFRAME, MINUTE_MS);

  if (series && series.candles.length > 0) {
    return (
      <Card style={styles.card}>
        <MiniChartPlot pair={pair} targetPrice={targetPrice} series={series} />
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
  plot: { flex: 1 },
  message: { alignItems: 'center', justifyContent: 'center' },
});
