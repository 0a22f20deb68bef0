import type { PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textStyles } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import ChangeBadge from '../prices/ChangeBadge';
import { useHeadlinePrice } from './useHeadlinePrice';

type Props = { pair: PairRef };

/** The price and its 24h change on one line. */
export default function InlinePrice({ pair }: Props): ReactElement {
  const { ticker, isLoading, isStale, text, color } = useHeadlinePrice(pair);
  if (isLoading) {
    return <Skeleton width={160} height={textStyles.titleLarge.fontSize} />;
  }
  return (
    <View style={styles.row}>
      <ThemedText variant="titleLarge" color={color}>
        {text}
      </ThemedText>
      {ticker && (
        <ChangeBadge
          variant="tinted"
          changePct={ticker.change24hPct}
          changeBasis={ticker.changeBasis}
          isStale={isStale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: space.x2,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});
