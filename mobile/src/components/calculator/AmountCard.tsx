import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { isAmbiguousAmount } from '../../domain/calculator/amount';
import { fontWeights, palette, sizes, space, tints } from '../../theme';
import Card from '../common/Card';
import CircleButton from '../common/CircleButton';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { findAssetName } from '../prices/findAssetName';
import AssetSelectorRow from './AssetSelectorRow';
import type { AmountInput } from './parseAmountInput';

type Props = {
  asset: string;
  input: AmountInput;
  onChangeText: (text: string) => void;
  onPressAsset: () => void;
};

export default function AmountCard({
  asset,
  input: { text, amount, error },
  onChangeText,
  onPressAsset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontSize, onLayout } = useFittedFontSize(text);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hint =
    amount && isAmbiguousAmount(text, formatter.locale)
      ? t('calculator.parsedAmount', { amount: `${formatter.formatInput(amount)} ${asset}` })
      : (findAssetName(t, asset) ?? asset);

  // `selectTextOnFocus` is no substitute: Android selects again on the next layout, while typing.
  function clearAmount(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Card style={[styles.card, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      <AssetSelectorRow
        title={t('calculator.amount')}
        asset={asset}
        buttonLabel={t('calculator.fromAsset', { asset })}
        onPress={onPressAsset}
      />
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          aria-label={t('calculator.amount')}
          value={text}
          placeholder="0"
          inputMode="decimal"
          enterKeyHint="done"
          autoComplete="off"
          disableFullscreenUI
          cursorColor={palette.accent}
          placeholderTextColor={palette.textTertiary}
          selectionColor={tints.accentBorder}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onLayout={onLayout}
          style={[styles.input, { fontSize }]}
        />
        {text !== '' && (
          <CircleButton
            icon={CircleX}
            label={t('common.action.clear')}
            color="textTertiary"
            isBorderless
            onPress={clearAmount}
          />
        )}
      </View>
      <ThemedText
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="labelMedium"
        color={error ? 'negative' : 'textSecondary'}
      >
        {error ?? hint}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps a long message clear of the swap button.
  card: { padding: space.x4, paddingBottom: space.x6, paddingTop: space.x3 },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.negative },
  inputRow: { flexDirection: 'row' },
  input: {
    color: palette.textPrimary,
    flex: 1,
    fontVariant: ['tabular-nums'],
    fontWeight: fontWeights.bold,
    minHeight: sizes.control,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});
