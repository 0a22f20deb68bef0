import type { PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MAX_AGE_MS } from '../../domain/prices/staleness';
import { palette, radii, sizes, space } from '../../theme';
import { buildBubbleDisplayList } from '../../widgets/buildBubbleDisplayList';
import Card from '../common/Card';
import { useLocalization } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';
import { usePricePolling } from '../hooks/usePricePolling';
import { usePriceState } from '../hooks/usePriceState';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import DisplayListView from '../widgets/DisplayListView';

const BACKDROP_LINE_WIDTHS = ['75%', '60%', '85%'] as const;

type Props = { pair: PairRef };

/** The live bubble at its real size, over the outline of another app. */
export default function BubblePreview({ pair }: Props): ReactElement {
  const localization = useLocalization();
  const priceState = usePriceState(pair);
  const now = useNow();
  const refreshPrice = usePricePolling({ pairs: [pair] });
  const displayList = buildBubbleDisplayList({
    price: { pair, ...priceState },
    now,
    localization,
    maxAgeMs: SCREEN_MAX_AGE_MS,
  });
  return (
    <>
      <Card variant="rows">
        <View aria-hidden style={styles.backdrop}>
          {BACKDROP_LINE_WIDTHS.map(width => (
            <View key={width} style={styles.backdropRow}>
              <View style={[styles.shape, styles.avatar]} />
              <View style={styles.lines}>
                <View style={[styles.shape, styles.titleLine]} />
                <View style={[styles.shape, { width }]} />
              </View>
            </View>
          ))}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <DisplayListView displayList={displayList} now={now} />
        </View>
      </Card>
      <PriceStatusBanner pairs={[pair]} onRetry={refreshPrice} />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { gap: space.x4, opacity: 0.6, padding: space.x4 },
  backdropRow: { alignItems: 'center', flexDirection: 'row', gap: space.x3 },
  lines: { flex: 1, gap: space.x2 },
  shape: { backgroundColor: palette.border, borderRadius: radii.full, height: space.x2 },
  avatar: { height: sizes.coinLogo, width: sizes.coinLogo },
  titleLine: { width: '30%' },
  overlay: { alignItems: 'flex-end', justifyContent: 'center', padding: space.x2 },
});
