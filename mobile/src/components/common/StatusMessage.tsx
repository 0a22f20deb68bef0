import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tints } from '../../theme';
import ActionButton from './ActionButton';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
};

/** The empty or error state of a screen or card. */
export default function StatusMessage({
  icon,
  title,
  message,
  action,
  isError = false,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, isError && styles.errorCircle]}>
        <ThemedIcon icon={icon} color={isError ? 'textSecondary' : 'accent'} size={28} />
      </View>
      <ThemedText role="heading" variant="titleMedium" align="center">
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="textSecondary" align="center" style={styles.message}>
          {message}
        </ThemedText>
      ) : null}
      {action && (
        <ActionButton {...action} variant={isError ? 'outlined' : 'filled'} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.x2,
    justifyContent: 'center',
    padding: space.x6,
  },
  iconCircle: {
    backgroundColor: tints.accent,
    borderRadius: radii.full,
    marginBottom: space.x2,
    padding: space.x4,
  },
  errorCircle: { backgroundColor: tints.neutral },
  message: { maxWidth: 320 },
  action: { marginTop: space.x3, paddingHorizontal: space.x6 },
});
