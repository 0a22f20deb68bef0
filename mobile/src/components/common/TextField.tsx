import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { palette, radii, sizes, space, textStyles, tints } from '../../theme';
import ThemedText from './ThemedText';

type Props = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for TalkBack only. */
  isLabelHidden?: boolean;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export default function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <ThemedText variant="labelMedium" color="textSecondary">
          {label}
        </ThemedText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          cursorColor={palette.accent}

          placeholderTextColor={palette.textTertiary}
          selectionColor={tints.accentBorder}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {message ? (
        <ThemedText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="bodySmall"
          color={error ? 'negative' : 'textSecondary'}
        >
          {message}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.x1 },
  box: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x2,
    paddingHorizontal: space.x3,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.negative },
  input: {
    color: palette.textPrimary,
    flex: 1,
    fontSize: textStyles.titleMedium.fontSize,
    minHeight: sizes.control,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});
