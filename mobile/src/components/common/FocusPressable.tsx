import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, radii, sizes } from '../../theme';
import { useHapticTick } from '../hooks/useHapticTick';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The only pressable in the app: pressed feedback, the haptic tick and the D-pad focus ring. */
export default function FocusPressable({
  onPress,
  onFocus,
  onBlur,
  style,
  role = 'button',
  ...pressableProps
}: Props): ReactElement {
  const playHapticTick = useHapticTick();
  const [hasFocusRing, setHasFocusRing] = useState(false);

  // A disabled control loses its focus, not always with a blur event.
  useEffect(() => {
    if (pressableProps.disabled) {
      setHasFocusRing(false);
    }
  }, [pressableProps.disabled]);

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => {
        playHapticTick();
        onPress();
      }}
      onFocus={event => {
        setHasFocusRing(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setHasFocusRing(false);
        onBlur?.(event);
      }}
      style={({ pressed }) => [
        styles.pressable,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        hasFocusRing && styles.focused,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressable: { borderRadius: radii.card },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  focused: {
    outlineColor: palette.textPrimary,
    outlineOffset: -sizes.focusRing,
    outlineStyle: 'solid',
    outlineWidth: sizes.focusRing,
  },
});
