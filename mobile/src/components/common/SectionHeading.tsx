import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ThemedText from './ThemedText';

type Props = { title: string; children?: ReactNode };

export default function SectionHeading({ title, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x2, marginTop: space.x1 },
  title: { flex: 1 },
});
