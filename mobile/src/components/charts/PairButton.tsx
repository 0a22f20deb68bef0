import { EXCHANGE_NAMES, type PairRef } from '@goldwick/market-data';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { palette, sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import CoinLogo from '../prices/CoinLogo';

type Props = {
  pair: PairRef;
  /** `title` heads the portrait screen; `field` is outlined and fills the side menu. */
  variant: 'title' | 'field';
  onPress: () => void;
};

export default function PairButton({ pair, variant, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const names = { pair: formatPairName(pair), exchange: EXCHANGE_NAMES[pair.exchange] };
  const isField = variant === 'field';
  return (
    <FocusPressable
      aria-label={t('charts.changePair', names)}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <CoinLogo coin={pair.base} />
      <View style={isField ? styles.fieldNames : styles.title}>
        <ThemedText
          variant={isField ? 'bodyMedium' : 'titleHeader'}
          weight="bold"
          numberOfLines={1}
        >
          {names.pair}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {names.exchange}
        </ThemedText>
      </View>
      <ThemedIcon icon={ChevronDown} size={sizes.iconSmall} />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: space.x2, minHeight: sizes.control },
  title: { flexShrink: 1 },
  field: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    paddingHorizontal: space.x2,
  },
  fieldNames: { flex: 1 },
});
