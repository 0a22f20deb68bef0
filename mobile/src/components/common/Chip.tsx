import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, sizes, space, tints } from '../../theme';
import FocusPressable from './FocusPressable';
import ThemedText from './ThemedText';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that runs an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Chip({
  label,
  onPress,
  isSelected,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  return (
    <FocusPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <ThemedText
        variant="labelMedium"
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
      >
        {label}
      </ThemedText>
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    minWidth: sizes.control,
    paddingHorizontal: space.x3,
  },
  selected: { backgroundColor: tints.accent, borderColor: palette.accent },
});
