import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCoinName } from '../../config/coins';
import { sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import CoinLogo from '../prices/CoinLogo';

type Props = { coin: string; subtitle: string; accessibilityHint?: string; onPress: () => void };

export default function AssetRow({ coin, subtitle, ...pressableProps }: Props): ReactElement {
  const coinName = findCoinName(coin) ?? coin;
  return (
    <FocusPressable {...pressableProps} style={styles.row}>
      <CoinLogo coin={coin} />
      <View style={styles.texts}>
        <ThemedText weight="bold" numberOfLines={1}>
          {coin}
          {coinName !== coin && (
            <ThemedText variant="bodySmall" color="textTertiary">{`  ${coinName}`}</ThemedText>
          )}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {subtitle}
        </ThemedText>
      </View>
      <ThemedIcon icon={ChevronRight} color="textTertiary" size={sizes.iconSmall} />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x2,
    minHeight: sizes.row,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  texts: { flex: 1 },
});
