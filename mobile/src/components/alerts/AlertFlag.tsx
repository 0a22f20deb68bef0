import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

type Props = { icon: LucideIcon; label: string };

export default function AlertFlag({ icon, label }: Props): ReactElement {
  return (
    <View style={styles.flag}>
      <ThemedIcon icon={icon} color="statusWarning" size={sizes.iconSmall} />
      <ThemedText variant="bodySmall" weight="medium" color="statusWarning" style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: space.x1 },
  label: { flexShrink: 1 },
});
