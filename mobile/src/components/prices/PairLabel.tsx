import { EXCHANGE_NAMES, type PairRef } from '@goldwick/market-data';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import CoinLogo from './CoinLogo';

type Props = {
  pair: PairRef;
  /** Default: the exchange's name. */
  subtitle?: string;
  /** Takes the width that the texts leave. */
  children?: ReactNode;
};

/** The left part of a pair's row: logo, name and subtitle. It takes the row's remaining width. */
export default function PairLabel({
  pair,
  subtitle = EXCHANGE_NAMES[pair.exchange],
  children,
}: Props): ReactElement {
  return (
    <View style={styles.label}>
      <CoinLogo coin={pair.base} />
      <View style={styles.texts}>
        <ThemedText weight="bold" numberOfLines={2}>
          {pair.base}
          <ThemedText variant="bodySmall" color="textTertiary">{` /${pair.quote}`}</ThemedText>
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.x2 },
  texts: { flexShrink: 1, paddingVertical: space.x1 },
});
