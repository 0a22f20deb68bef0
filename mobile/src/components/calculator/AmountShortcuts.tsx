import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requiresReferenceTicker } from '../../domain/prices/conversion';
import { space } from '../../theme';
import Chip from '../common/Chip';
import { useFormatter } from '../hooks/storeHooks';

const COIN_AMOUNTS = [0.1, 1, 10, 100];
const CURRENCY_AMOUNTS = [1, 100, 1000, 10_000];

type Props = { asset: string; amount: Big | null; onSelect: (amountText: string) => void };

export default function AmountShortcuts({ asset, amount, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shortcuts = requiresReferenceTicker(asset) ? COIN_AMOUNTS : CURRENCY_AMOUNTS;
  return (
    <View role="radiogroup" style={styles.row}>
      {shortcuts.map(shortcut => (
        <Chip
          key={shortcut}
          label={formatter.formatExact(shortcut)}
          accessibilityLabel={t('calculator.setAmount', {
            amount: formatter.formatExact(shortcut),
          })}
          isSelected={amount?.eq(shortcut) ?? false}
          onPress={() => onSelect(formatter.formatInput(shortcut))}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.x2 },
  chip: { flex: 1, paddingHorizontal: 0 },
});
