import { EXCHANGE_NAMES, type PairRef, type Timeframe } from '@goldwick/market-data';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../config/defaults';
import type { CandleSeries } from '../../domain/chart/candleSeries';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { palette, sizes, space } from '../../theme';
import BrandMark from '../common/BrandMark';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import InlinePrice from './InlinePrice';
import MovingAverageLegend from './MovingAverageLegend';
import StaticChart, { type VisibleRange } from './StaticChart';

const CARD_SIZE = { width: 600, height: 450 };

/** The chart at the moment that the share button was pressed. */
export type ChartSnapshot = {
  pair: PairRef;
  timeframe: Timeframe;
  series: CandleSeries;
  options: ChartOptions;
  visibleRange: VisibleRange;
};

type Props = { snapshot: ChartSnapshot; onRendered: () => void; ref: Ref<View> };

/**
 * The shared image, without the user's alerts. Android captures only an attached, laid-out view, so
 * the screen renders this card behind its own opaque content.
 */
export default function ShareCard({ snapshot, onRendered, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pair, ...chartProps } = snapshot;
  const { timeframe, series, options, visibleRange } = chartProps;
  return (
    <View aria-hidden style={styles.backdrop}>
      <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <ThemedText variant="titleLarge">{formatPairName(pair)}</ThemedText>
            <ThemedText color="textSecondary">
              {`${EXCHANGE_NAMES[pair.exchange]} · ${t(`charts.timeframe.long.${timeframe}`)}`}
            </ThemedText>
          </View>
          <InlinePrice pair={pair} />
        </View>
        <View style={styles.fill}>
          {options.hasMovingAverages && (
            <MovingAverageLegend
              candles={series.candles}
              index={visibleRange.endPosition + series.originIndex}
              priceDecimals={pair.priceDecimals}
            />
          )}
          <StaticChart {...chartProps} priceDecimals={pair.priceDecimals} onRendered={onRendered} />
        </View>
        <View style={[styles.row, styles.footer]}>
          <BrandMark size={sizes.tabIcon} />
          <ThemedText variant="titleMedium" style={styles.fill}>
            {APP_NAME}
          </ThemedText>
          <ThemedText variant="labelMedium" color="textSecondary">
            {`${formatter.formatFullDate(series.updatedAt)} · ${formatter.formatClockTime(series.updatedAt)}`}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { inset: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute' },
  card: { ...CARD_SIZE, backgroundColor: palette.background, gap: space.x2, padding: space.x4 },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x1 },
  fill: { flex: 1 },
  footer: { borderColor: palette.border, borderTopWidth: 1, paddingTop: space.x3 },
});
