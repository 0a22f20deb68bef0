import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, sizes, space, tints, type ColorToken } from '../../theme';
import FocusPressable from './FocusPressable';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const CONTENT_COLORS = {
  filled: 'textOnFill',
  outlined: 'accent',
  neutral: 'textPrimary',
  destructive: 'negative',
  text: 'accent',
} satisfies Record<string, ColorToken>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  hasInitialFocus?: boolean;
  /** Replaces `label` for TalkBack, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  hasInitialFocus,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <FocusPressable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      hasTVPreferredFocus={hasInitialFocus}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <ThemedIcon icon={icon} color={color} />}
      <ThemedText color={color} weight="bold" align="center" style={styles.label}>
        {label}
      </ThemedText>
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x2,
    justifyContent: 'center',
    minHeight: sizes.control,
    minWidth: sizes.control,
    paddingHorizontal: space.x4,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.accent },
  outlined: { borderColor: palette.accent, borderWidth: 1 },
  neutral: { backgroundColor: palette.surfaceRaised, borderColor: palette.border, borderWidth: 1 },
  destructive: { backgroundColor: tints.negative },
  text: { paddingHorizontal: space.x2 },
});
