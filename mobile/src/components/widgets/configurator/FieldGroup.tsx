import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import ThemedText from '../../common/ThemedText';

type Props = { label: string; hint?: string; children: ReactNode };

export default function FieldGroup({ label, hint, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <ThemedText variant="labelMedium" color="textSecondary">
        {label}
      </ThemedText>
      {children}
      {hint ? (
        <ThemedText variant="bodySmall" color="textTertiary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.x2, marginBottom: space.x1 },
});
