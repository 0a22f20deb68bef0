import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import AssetLogo from '../prices/AssetLogo';

type Props = { title: string; asset: string; buttonLabel: string; onPress: () => void };

/** The top row of a calculator card: its title, and the button that opens the asset picker. */
export default function AssetSelectorRow({
  title,
  asset,
  buttonLabel,
  onPress,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ThemedText color="textSecondary" style={styles.title}>
        {title}
      </ThemedText>
      <FocusPressable aria-label={buttonLabel} onPress={onPress} style={styles.button}>
        <AssetLogo asset={asset} />
        <ThemedText variant="titleMedium" numberOfLines={1} style={styles.code}>
          {asset}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} size={sizes.iconSmall} />
      </FocusPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  title: { flex: 1 },
  button: {
    alignItems: 'center',
    backgroundColor: palette.surfaceRaised,
    borderColor: palette.border,
    borderRadius: radii.full,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x2,
    maxWidth: '65%',
    minHeight: sizes.control,
    paddingLeft: space.x2,
    paddingRight: space.x3,
  },
  code: { flexShrink: 1 },
});
