import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { space, type ColorToken } from '../../theme';
import ThemedText from '../common/ThemedText';

type Props = { label: string; value: string; color?: ColorToken };

export default function FigureRow({ label, value, color }: Props): ReactElement {
  // The D-pad would stop on an accessible view, which has no focus ring.
  const { isTv } = useServices().device;
  return (
    <View accessible={!isTv} style={styles.row}>
      <ThemedText variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="bodySmall" weight="medium" color={color}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.x3, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
