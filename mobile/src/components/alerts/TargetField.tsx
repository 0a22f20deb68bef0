import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { palette, sizes, space, textStyles, tints } from '../../theme';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import type { AlertFormInput, AlertFormOutput } from './alertFormSchema';

/** Average character widths of the system font, in em. */
const DIGIT_WIDTH_EM = 0.58;
const CAPITAL_WIDTH_EM = 0.72;

type Props = {
  control: Control<AlertFormInput, unknown, AlertFormOutput>;
  currency: string;
  placeholder: string;
  /** Shown below the value while there is no error. */
  children: ReactNode;
};

/** Shrinks centred `text` until `currency` fits beside it. */
function computeFontSize(text: string, currency: string, rowWidth: number): number {
  const currencyWidth = currency.length * CAPITAL_WIDTH_EM * textStyles.bodyMedium.fontSize;
  const fittingSize = (rowWidth - 2 * (currencyWidth + space.x2)) / (text.length * DIGIT_WIDTH_EM);
  return Math.max(
    textStyles.bodyMedium.fontSize,
    Math.min(textStyles.displayLarge.fontSize, Math.floor(fittingSize)),
  );
}

export default function TargetField({
  control,
  currency,
  placeholder,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const { field, fieldState } = useController({ control, name: 'target' });
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(windowWidth);
  const [isFocused, setIsFocused] = useState(false);
  const shownText = field.value || placeholder;
  const fontSize = computeFontSize(shownText, currency, rowWidth / fontScale);
  const { error } = fieldState;
  return (
    <Card
      variant="headline"
      style={[styles.card, isFocused && styles.focused, error && styles.invalid]}
    >
      <ThemedText variant="labelMedium" color="textSecondary" align="center">
        {t('alerts.form.target')}
      </ThemedText>
      <View onLayout={event => setRowWidth(event.nativeEvent.layout.width)} style={styles.inputRow}>
        {/* A transparent copy of the text positions the currency, so that the input never resizes. */}
        <View aria-hidden style={styles.currencyRow}>
          <View style={styles.side} />
          <ThemedText variant="displayLarge" numberOfLines={1} style={[styles.copy, { fontSize }]}>
            {shownText}
          </ThemedText>
          <View style={styles.side}>
            <ThemedText color="textSecondary" numberOfLines={1}>
              {currency}
            </ThemedText>
          </View>
        </View>
        <TextInput
          ref={field.ref}
          aria-label={t('alerts.form.targetInCurrency', { currency })}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          autoComplete="off"
          autoFocus={!isTv && field.value === ''}
          cursorColor={palette.accent}
          disableFullscreenUI
          inputMode="decimal"
          placeholder={placeholder}
          placeholderTextColor={palette.textTertiary}
          selectionColor={tints.accentBorder}
          style={[styles.input, { fontSize }]}
        />
      </View>
      {error ? (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="labelMedium"
          color="negative"
          align="center"
        >
          {error.message}
        </ThemedText>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x1, paddingHorizontal: space.x2 },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.negative },
  inputRow: { justifyContent: 'center' },
  currencyRow: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: space.x2,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  side: { flex: 1 },
  copy: { flexShrink: 1, opacity: 0 },
  input: {
    color: palette.textPrimary,
    fontVariant: ['tabular-nums'],
    fontWeight: textStyles.displayLarge.fontWeight,
    minHeight: sizes.control + space.x2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    textAlign: 'center',
    width: '100%',
  },
});
