import type { Pair } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { computeShortcutTarget } from '../../domain/alerts/target';
import { sizes, space } from '../../theme';
import Chip from '../common/Chip';
import { useLocalization } from '../hooks/storeHooks';

/** The two groups wrap as units where six touch targets do not fit into one row. */
const CHANGE_GROUPS_PCT = [
  [-10, -5, -1],
  [1, 5, 10],
];

type Props = { ticker: Pair; onSelect: (targetText: string) => void };

export default function TargetShortcuts({ ticker, onSelect }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { fontScale } = useWindowDimensions();

  function renderShortcut(changePct: number): ReactElement {
    const change = `${formatter.formatSigned(changePct, 0)}%`;
    const target = computeShortcutTarget(ticker.lastPrice, changePct, ticker.priceDecimals);
    return (
      <Chip
        key={changePct}
        label={change}
        accessibilityLabel={t('alerts.form.shortcutLabel', { change })}
        onPress={() => onSelect(formatter.formatInput(target))}
        style={[styles.chip, { width: sizes.control * fontScale }]}
      />
    );
  }

  return (
    <View style={styles.shortcuts}>
      {CHANGE_GROUPS_PCT.map(changes => (
        <View key={changes[0]} style={styles.group}>
          {changes.map(renderShortcut)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  group: { flexDirection: 'row', flexGrow: 1, gap: space.x2 },
  chip: { flexGrow: 1, paddingHorizontal: space.x1 },
});
