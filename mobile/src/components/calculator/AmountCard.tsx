import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { isAmbiguousAmount } from '../../domain/calculator/amount';
import { fontWeights, palette, sizes, space, tints } from '../../theme';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import AssetSelectorRow from './AssetSelectorRow';
import { findAssetName } from './findAssetName';
import type { AmountInput } from './parseAmountInput';
import { useFittedFontSize } from './useFittedFontSize';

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
  const [isFocused, setIsFocused] = useState(false);
  const hint =
    amount && isAmbiguousAmount(text, formatter.locale)
      ? t('calculator.parsedAmount', { amount: `${formatter.formatInput(amount)} ${asset}` })
      : (findAssetName(t, asset) ?? asset);

  return (
    <Card style={[styles.card, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      <AssetSelectorRow
        title={t('calculator.amount')}
        asset={asset}
        buttonLabel={t('calculator.fromAsset', { asset })}
        onPress={onPressAsset}
      />
      <TextInput
        aria-label={t('calculator.amount')}
        value={text}
        placeholder="0"
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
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
  input: {
    color: palette.textPrimary,
    fontVariant: ['tabular-nums'],
    fontWeight: fontWeights.bold,
    minHeight: sizes.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});
