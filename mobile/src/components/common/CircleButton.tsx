import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, sizes, type ColorToken } from '../../theme';
import FocusPressable from './FocusPressable';
import ThemedIcon from './ThemedIcon';

type Props = {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isIconFilled?: boolean;
  /** Draws the icon alone, with the same touch target. */
  isBorderless?: boolean;
  isDisabled?: boolean;
  hasInitialFocus?: boolean;
};

export default function CircleButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  isIconFilled,
  isBorderless = false,
  isDisabled,
  hasInitialFocus,
}: Props): ReactElement {
  return (
    <FocusPressable
      aria-label={label}
      disabled={isDisabled}
      hasTVPreferredFocus={hasInitialFocus}
      onPress={onPress}
      style={[styles.button, !isBorderless && styles.outlined]}
    >
      <ThemedIcon icon={icon} color={color} isFilled={isIconFilled} />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: sizes.control,
    justifyContent: 'center',
    width: sizes.control,
  },
  outlined: { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
});
