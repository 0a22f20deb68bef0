import type { Pair, PairRef } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, textStyles, type TextVariant } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import ChangeBadge from '../prices/ChangeBadge';
import DailyStatistics from './DailyStatistics';
import { estimateNumberWidth } from './estimateNumberWidth';
import { useHeadlinePrice } from './useHeadlinePrice';

const PRICE_VARIANTS: TextVariant[] = ['displayLarge', 'titleLarge', 'titleHeader', 'titleMedium'];

type Props = { pair: PairRef };

function choosePriceVariant(text: string, maxWidth: number): TextVariant {
  const fittingVariant = PRICE_VARIANTS.find(
    variant => estimateNumberWidth(text, textStyles[variant].fontSize) <= maxWidth,
  );
  return fittingVariant ?? 'bodySmall';
}

function computePriceChange({ lastPrice, change24hPct }: Pair): number | null {
  return change24hPct === null || change24hPct <= -100
    ? null
    : lastPrice - lastPrice / (1 + change24hPct / 100);
}

/** The portrait header's figures: the price and its change, beside the 24h statistics. */
export default function PriceSummary({ pair }: Props): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [priceWidth, setPriceWidth] = useState(Infinity);
  const { ticker, isLoading, isStale, text, color } = useHeadlinePrice(pair);
  const priceChange = ticker && computePriceChange(ticker);
  const variant = choosePriceVariant(text, priceWidth / fontScale);
  const hasRoomForChange = PRICE_VARIANTS.includes(variant);
  return (
    <View style={styles.summary}>
      <View onLayout={event => setPriceWidth(event.nativeEvent.layout.width)} style={styles.price}>
        {isLoading ? (
          <Skeleton width="85%" height={textStyles.displayLarge.lineHeight} />
        ) : (
          <ThemedText testID="headline-price" variant={variant} weight="bold" color={color}>
            {text}
          </ThemedText>
        )}
        {ticker && (
          <View style={styles.change}>
            {priceChange !== null && hasRoomForChange && (
              <ThemedText variant="labelMedium" color={color}>
                {formatter.formatSigned(priceChange, pair.priceDecimals)}
              </ThemedText>
            )}
            <ChangeBadge
              variant="tinted"
              changePct={ticker.change24hPct}
              changeBasis={ticker.changeBasis}
              isStale={isStale}
            />
          </View>
        )}
      </View>
      <View style={styles.statistics}>
        <DailyStatistics pair={pair} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: space.x2, minHeight: 64 },
  price: { flex: 1 },
  change: { alignItems: 'center', columnGap: space.x2, flexDirection: 'row', flexWrap: 'wrap' },
  statistics: { maxWidth: '56%' },
});
