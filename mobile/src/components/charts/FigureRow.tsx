import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type ColorToken } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import ThemedText from '../common/ThemedText';

type Props = { label: string; value: string; color?: ColorToken };

export default function FigureRow({ label, value, color }: Props): ReactElement {
  return (
    <AccessibleView style={styles.row}>
      <ThemedText variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="bodySmall" weight="medium" color={color}>
        {value}
      </ThemedText>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.x3, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
