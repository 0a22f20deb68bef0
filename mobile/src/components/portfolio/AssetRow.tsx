import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import AssetLogo from '../prices/AssetLogo';
import { findAssetName } from '../prices/findAssetName';

type Props = { coin: string; subtitle: string; accessibilityHint?: string; onPress: () => void };

export default function AssetRow({ coin, subtitle, ...pressableProps }: Props): ReactElement {
  const { t } = useTranslation();
  const coinName = findAssetName(t, coin) ?? coin;
  return (
    <FocusPressable {...pressableProps} style={styles.row}>
      <AssetLogo asset={coin} />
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
